// Facts as ingestion stores them, for testing the catalogue's rules with no database and no reader.
import {
  assembleCatalogue,
  type AssembledCatalogue,
  type CatalogueFacts,
} from "../src/domain/catalogue/assemble.ts";
import type { StoredItem } from "../src/domain/catalogue/threads.ts";
import type { StaffingRow } from "../src/domain/facts.ts";
import type { AnnexRow, DocumentFacts } from "../src/domain/gazetteFacts.ts";
import { readTitle } from "../src/sources/gazette/title.ts";
import { FOREIGN_AFFAIRS, spelled } from "./inventedPages.ts";
import { realMissions } from "./inventedWorld.ts";

const units = await realMissions();

export function rowAt(unit: string, postCode: string | null, fields: Partial<AnnexRow> = {}): AnnexRow {
  const figures = {
    postName: "Canciller",
    level: 24,
    groups: ["A2" as const],
    yearlyAllowanceCents: 1_400_000,
  };
  const texts = { duties: null, merits: null, corps: null, locality: null };
  return { ...figures, ...texts, order: null, postCode, unit, headings: [unit], ...fields };
}

type Extras = Partial<DocumentFacts> & { department?: string; closes?: string[]; holders?: string[] };

/** An item signed and published on `day`. Its title ends in `act`, and `holders` are the people of its rows. */
export function itemOn(day: string, number: number, act: string, extras: Extras = {}): StoredItem {
  const { department = FOREIGN_AFFAIRS.name, closes = [], holders = [], ...facts } = extras;
  const title = `Resolución de ${spelled(day)}, de la Subsecretaría, por la que se ${act}.`;
  const titleFacts = readTitle(title, day);
  if (!titleFacts) throw new Error(`This title is not taken: ${title}`);
  const document: DocumentFacts = {
    ...{ rows: [], deadlineText: null, extension: null, mentionedCodes: [], changes: [], withdrawn: [] },
    ...{ partial: false, problems: [], closingDates: closes.map((date) => ({ day: date, label: null })) },
    ...facts,
  };
  return {
    ...titleFacts,
    gazetteRef: `BOE-A-${day.slice(0, 4)}-${number}`,
    publishedOn: day,
    department,
    title,
    document,
    reading: document.problems.length > 0 ? "partial" : "whole",
    unreadReason: null,
    ingestedAt: new Date(0),
    mentions: holders.map((name, rowIndex) => ({ name, rowIndex, replaces: null })),
  };
}

export const CALLS = "convoca la provisión de puestos de trabajo por el sistema de libre designación";

export function resolves(call: StoredItem): string {
  const procedure =
    call.procedure === "concurso"
      ? "el concurso, convocado"
      : "la convocatoria de libre designación, efectuada";
  return `resuelve ${procedure} por Resolución de ${spelled(call.publishedOn)}`;
}

export function amends(cited: StoredItem, verb = "corrigen errores en la"): string {
  return `${verb} de ${spelled(cited.publishedOn)}, por la que se ${cited.title.split(/por la que se (.*)\./)[1]}`;
}

export function listedAt(city: string, postCode: string, fields: Partial<StaffingRow> = {}): StaffingRow {
  const unit = units.find((mission) => mission.city === city && mission.missionType === "embassy");
  if (!unit) throw new Error(`There is no embassy in ${city}.`);
  const { unitCode, publishedName: unitName, missionType, countryId } = unit;
  const { postName, level, groups, yearlyAllowanceCents } = rowAt(unitName, postCode);
  return {
    ...{
      postCode,
      postName,
      level,
      groups,
      yearlyAllowanceCents,
      provision: null,
      corps: null,
      vacant: null,
    },
    ...{ ministry: "exteriores", unitCode, unitName, missionType, countryId, locality: null },
    ...fields,
  };
}

export function derive(facts: Partial<CatalogueFacts>): AssembledCatalogue {
  return assembleCatalogue({
    ...{ today: "2026-06-01", units, lists: [], items: [], known: [], links: [], addedHolders: [] },
    ...{ corrections: new Map(), closingCorrections: new Map(), holderCorrections: new Map() },
    ...facts,
  });
}
