import { MAX_LEVEL, phraseOf, remembered } from "@destinos/core";
import type { StaffingRow } from "../facts.ts";
import type { AnnexRow } from "../gazetteFacts.ts";
import type { ItemFacts } from "../itemFacts.ts";
import { cityIn, MissionDirectory, missionTypeIn, type Mission, type Place, type Unit } from "../missions.ts";
import { titleCase } from "../names.ts";
import { countryIn, countryName } from "../places.ts";
import { officeOf } from "./offices.ts";
import type { Sighting } from "./posts.ts";

export interface StaffingList {
  asOf: string;
  rows: StaffingRow[];
}

/** The directory, with the units and countries that only the staffing lists know. */
export function directoryOf(listed: readonly Unit[], lists: readonly StaffingList[]): MissionDirectory {
  const units = new Map(listed.map((unit) => [unit.unitCode, unit]));
  for (const { unitCode, unitName, missionType, countryId, locality } of lists
    .toReversed()
    .flatMap((list) => list.rows)) {
    const known = units.get(unitCode);
    if (known?.countryId) continue;
    const country = countryId ?? countryIn(unitName);
    const city =
      known?.city ?? cityIn(unitName) ?? (locality ? titleCase(locality) : country && countryName(country));
    if (city)
      units.set(unitCode, {
        unitCode,
        publishedName: unitName,
        missionType,
        ...known,
        countryId: country,
        city,
      });
  }
  return new MissionDirectory([...units.values()]);
}

export function staffingSightings(list: StaffingList, directory: MissionDirectory): Sighting[] {
  return list.rows.flatMap((row) => {
    const mission = directory.ofUnit(row.unitCode);
    return mission ? [{ ...row, mission, source: "staffing" as const, on: list.asOf }] : [];
  });
}

export interface GazetteSighting extends Sighting {
  /** The annex row; absent for a decree. */
  row?: AnnexRow;
  places: Place[];
  /** What to tell the operator if it joins no post; null where none is expected, as for a post in Madrid. */
  label: string | null;
}

/** Reads where each item's posts are. Headings repeat, so each is located once. */
export function gazetteSighter(directory: MissionDirectory): (item: ItemFacts) => GazetteSighting[] {
  const located = new Map<string, { mission: Mission | undefined; places: Place[]; abroad: boolean }>();
  const locate = ({ unit, locality }: AnnexRow) =>
    remembered(located, `${unit}\n${locality}`, () => {
      const atHome = /^(madrid|espana)\b/.test(phraseOf(locality ?? ""));
      const typed = !atHome && missionTypeIn(unit ?? "") !== null;
      const mission = typed ? directory.locate(unit ?? "", locality) : undefined;
      const places = mission
        ? [mission]
        : directory.placesIn(`${typed ? unit : ""} ${locality ?? ""}`).found.flat();
      return { mission, places, abroad: typed || places.length > 0 };
    });

  return (item) => {
    const origin = { source: "gazette" as const, on: item.publishedOn, gazetteRef: item.gazetteRef };
    if (item.office) {
      const { mission, countryId, postName, isHead } = officeOf(item.office, directory);
      const places = mission ? [mission] : countryId ? [{ countryId, city: null }] : [];
      const figures = {
        postName,
        postCode: null,
        level: isHead ? MAX_LEVEL : null,
        groups: ["A1" as const],
        yearlyAllowanceCents: null,
      };
      return [{ ...origin, ...figures, mission, places, label: countryId && !mission ? null : item.office }];
    }
    return (item.document?.rows ?? []).map((row) => {
      const { mission, places, abroad } = locate(row);
      const label = abroad
        ? [row.unit, row.locality, row.postName, row.postCode].filter(Boolean).join(" / ")
        : null;
      return { ...origin, ...row, mission, row, places, label };
    });
  };
}
