// What the sources say, as stored. The catalogue is derived from these facts alone.
import type { Group, MissionType, Provision } from "@destinos/core";

export interface PostFigures {
  postName: string;
  postCode: string | null;
  level: number | null;
  groups: Group[];
  yearlyAllowanceCents: number | null;
}

/** How a post is filled, and who may apply. */
export interface PostAccess {
  provision: Provision | null;
  /** As published: "0001-01" is the diplomatic corps, and a key such as "EX11" excludes some corps. */
  corps: string | null;
}

export interface StaffingRow extends PostFigures, PostAccess {
  postCode: string;
  ministry: string;
  vacant: boolean | null;
  unitCode: string;
  unitName: string;
  /** Null for another ministry's office, which takes the type of the mission that hosts it. */
  missionType: MissionType | null;
  countryId: string | null;
  locality: string | null;
}

export interface StaffingList {
  asOf: string;
  /** The ministries that the list speaks for, with or without posts abroad. */
  ministries: string[];
  rows: StaffingRow[];
}

/** A holder that the operator added. `name` is null once the person has been erased. */
export interface AddedHolder {
  id: string;
  postingId: string;
  name: string | null;
  fromDate: string;
  toDate: string | null;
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
