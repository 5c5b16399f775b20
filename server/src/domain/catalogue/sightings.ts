// Turns rows of staffing lists and annexes, and decrees, into sightings: statements about a post at a place.
import { FOREIGN_MINISTRY, MAX_LEVEL, phraseOf, remembered } from "@destinos/core";
import { namesAnOffice, officeHeadings, whereaboutsOf, type Whereabouts } from "../abroad.ts";
import type { StaffingList, StaffingRow } from "../facts.ts";
import type { AnnexRow } from "../gazetteFacts.ts";
import { ministryOffice } from "../ministryOffices.ts";
import { cityIn, MissionDirectory, missionTypeIn, type Mission, type Place, type Unit } from "../missions.ts";
import { titleCase } from "../names.ts";
import { countryIn, countryName } from "../places.ts";
import { officeOf } from "./offices.ts";
import type { Sighting } from "./posts.ts";
import type { Item } from "./threads.ts";

/** The directory, with the missions and countries that only the staffing lists know. */
export function directoryOf(listed: readonly Unit[], lists: readonly StaffingList[]): MissionDirectory {
  const units = new Map(listed.map((unit) => [unit.unitCode, unit]));
  for (const list of lists.toReversed()) {
    for (const { unitCode, unitName, missionType, countryId, locality } of list.rows) {
      const known = units.get(unitCode);
      if (!missionType || known?.countryId) continue;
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
  }
  return new MissionDirectory([...units.values()]);
}

/** Leaves out the rows that cannot be placed. */
export function staffingSightings(lists: readonly StaffingList[], directory: MissionDirectory): Sighting[] {
  const offices = new Map<string, { mission: Mission | undefined }>();
  const officeOfRow = ({ ministry, unitName: name, countryId, locality }: StaffingRow): Mission | undefined =>
    remembered(offices, [ministry, name, countryId, locality].join("\n"), () => {
      const place = { headings: [name], unit: name, locality };
      const isAbroad = countryId !== null || whereaboutsOf(place, directory) === "abroad";
      return {
        mission: isAbroad ? ministryOffice({ ministry, name, countryId, locality }, directory) : undefined,
      };
    }).mission;

  return lists.flatMap(({ asOf, rows }) =>
    rows.flatMap((row): Sighting | [] => {
      const mission = row.missionType ? directory.ofUnit(row.unitCode) : officeOfRow(row);
      return mission ? sightingOf(row, { mission, vacant: row.vacant, source: "staffing", on: asOf }) : [];
    }),
  );
}

type Origin = Pick<Sighting, "mission" | "vacant" | "source" | "on" | "gazetteRef">;

/** Every sighting is built here, field by field. Objects of one shape keep a large catalogue small and quick. */
function sightingOf(post: Omit<Sighting, keyof Origin>, origin: Origin): Sighting {
  const { postName, postCode, level, groups, yearlyAllowanceCents, provision, corps } = post;
  const { mission, vacant, source, on, gazetteRef } = origin;
  return {
    postName,
    postCode,
    level,
    groups,
    yearlyAllowanceCents,
    provision,
    corps,
    mission,
    vacant,
    source,
    on,
    gazetteRef,
  };
}

interface Location {
  whereabouts: Whereabouts;
  mission: Mission | undefined;
  places: Place[];
}

/** A post that a gazette item names: a row of its annex, or a decree's office. */
export interface NamedPost {
  /** Absent for a decree. */
  row?: AnnexRow;
  location: Location;
  sighting: Sighting;
  /** A decree for a state with no resident mission is abroad, but is meant to join no posting. */
  needsPosting: boolean;
}

/** The cooperation agency publishes under the foreign ministry, but its offices are its own. */
const COOPERATION_OFFICE = /\b(cooperacion|coop|otc|aecid)\b|^centros? cultural(es)? de espana/;

function missionOfRow(row: AnnexRow, ministry: string, directory: MissionDirectory): Mission | undefined {
  const { unit, locality } = row;
  const name = officeHeadings(row).join(" - ");
  if (ministry === FOREIGN_MINISTRY) {
    if (missionTypeIn(unit ?? "")) return directory.locate(unit ?? "", locality);
    if (!namesAnOffice(name) || !COOPERATION_OFFICE.test(phraseOf(name))) return undefined;
  }
  const office = { ministry: ministry === FOREIGN_MINISTRY ? "aecid" : ministry, name, locality };
  const mission = ministryOffice(office, directory);
  return mission && { ...mission, unlisted: true };
}

function locate(row: AnnexRow, ministry: string, directory: MissionDirectory): Location {
  const whereabouts = whereaboutsOf(row, directory);
  if (whereabouts !== "abroad") return { whereabouts, mission: undefined, places: [] };
  const mission = missionOfRow(row, ministry, directory);
  const places = mission
    ? [mission]
    : directory.placesIn(`${row.unit ?? ""} ${row.locality ?? ""}`).found.flat();
  return { whereabouts, mission, places };
}

const DIPLOMATIC_CORPS = "Carrera Diplomática";

/** Reads the posts that each item names. Headings and offices repeat, so each is located once. */
export function postReader(directory: MissionDirectory): (item: Item) => NamedPost[] {
  const locations = new Map<string, Location>();
  const offices = new Map<string, ReturnType<typeof officeOf>>();

  return ({ office, rows, ministry, procedure, title, kind, publishedOn, gazetteRef }) => {
    const origin = (mission: Mission | undefined): Origin => ({
      mission,
      vacant: null,
      source: "gazette",
      on: publishedOn,
      gazetteRef,
    });
    if (office) {
      const { mission, countryId, postName, isHead } = remembered(offices, office, () =>
        officeOf(office, directory),
      );
      const places = mission ? [mission] : countryId ? [{ countryId, city: null }] : [];
      const post = { postName, postCode: null, level: isHead ? MAX_LEVEL : null, yearlyAllowanceCents: null };
      const sighting = sightingOf(
        { ...post, groups: ["A1"], provision: "decree", corps: null },
        origin(mission),
      );
      return [
        {
          location: { whereabouts: "abroad", mission, places },
          sighting,
          needsPosting: Boolean(mission) || !countryId,
        },
      ];
    }

    const corpsOfTitle = /en la carrera diplom[aá]tica/i.test(title) ? DIPLOMATIC_CORPS : null;
    return rows.map((row) => {
      const key = `${ministry}\n${row.headings.join("\n")}\n${row.unit}\n${row.locality}`;
      const location = remembered(locations, key, () => locate(row, ministry, directory));
      // The corps in an award's annex is the person's, not the post's.
      const corps = kind === "call" ? (row.corps ?? corpsOfTitle) : null;
      const sighting = sightingOf({ ...row, provision: procedure, corps }, origin(location.mission));
      return { row, location, sighting, needsPosting: location.whereabouts === "abroad" };
    });
  };
}
