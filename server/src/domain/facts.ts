// What the sources say, as stored. The catalogue is derived from these facts alone.
import type { Group, MissionType } from "@destinos/core";

export interface PostFigures {
  postName: string;
  postCode: string | null;
  level: number | null;
  groups: Group[];
  yearlyAllowanceCents: number | null;
}

export interface StaffingRow extends PostFigures {
  postCode: string;
  unitCode: string;
  unitName: string;
  missionType: MissionType;
  countryId: string | null;
  locality: string | null;
}

export type PostingCorrection = Partial<Omit<PostFigures, "postCode"> & { active: boolean }> & {
  madeOn: string;
};
export type HolderCorrection = Partial<{
  displayName: string;
  fromDate: string | null;
  toDate: string | null;
}>;

/** Digits with no leading zero. */
export function tidyPostCode(digits: string): string {
  return digits.replace(/^0+(?=\d)/, "");
}
