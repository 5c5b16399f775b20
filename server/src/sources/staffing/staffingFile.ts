// Reads a staffing list (RPT) of one ministry or of all. Rows in Spain are dropped as the file streams past.
import {
  compareText,
  FOREIGN_MINISTRY,
  MAX_LEVEL,
  phraseOf,
  remembered,
  type MissionType,
  type Provision,
} from "@destinos/core";
import { isInSpain } from "../../domain/abroad.ts";
import { InputError } from "../../domain/errors.ts";
import type { StaffingRow } from "../../domain/facts.ts";
import { ministryOf } from "../../domain/ministries.ts";
import { missionTypeIn } from "../../domain/missions.ts";
import { tidyPostName } from "../../domain/names.ts";
import { readCountry } from "../../domain/places.ts";
import type { Cell } from "../table/cell.ts";
import type { SourceFile } from "../table/sheet.ts";
import { readTitledTable, UniqueRows, type Row } from "../table/table.ts";

export const MAX_YEARLY_ALLOWANCE_EUR = 200_000;

export class NoPostsAbroad extends InputError {}

export interface StaffingFile {
  /** The text above the header. */
  title: string;
  /** Every ministry with a row in the file, at home or abroad. */
  ministries: string[];
  rows: StaffingRow[];
}

const HEADERS = {
  ministry: ["Minis.", "Ministerio"],
  ministryName: ["Denominación Ministerio"],
  directorate: ["C.Dir", "Centro directivo"],
  unit: ["Unidad"],
  unitName: ["Denominación Unidad"],
  unitCountry: ["País U.", "Denominación País U."],
  unitProvince: ["Provincia U.", "Denominación Provincia U."],
  unitLocality: ["Denominación Localidad U."],
  country: ["País", "Denominación País"],
  province: ["Provincia", "Denominación Provincia"],
  locality: ["Denominación Localidad"],
  residence: ["Residencia", "Localidad y provincia"],
  code: ["Puesto", "Código puesto"],
  name: ["Denominación Larga", "Denominación puesto", "Denominación corta"],
  shortName: ["Denominación corta"],
  level: ["Nivel"],
  allowance: ["C.Específ.", "C. Específico", "Complemento específico"],
  groups: ["Gr/Sb", "Grupo", "Grupo/Subgrupo"],
  provision: ["Provis.", "Provisión", "Forma de provisión"],
  corps: ["Agr.cuer/cuer", "Cuerpo"],
  state: ["Estado"],
};
type ListRow = Row<keyof typeof HEADERS>;

/** The foreign ministry's directorates abroad. */
const DIRECTORATES: Record<string, MissionType> = {
  1107: "permanent_representation",
  1108: "embassy",
  1109: "consulate",
};
const PROVISIONS: Record<string, Provision> = {
  c: "concurso",
  concurso: "concurso",
  l: "libre_designacion",
  "libre designacion": "libre_designacion",
  i: "eventual",
};
const VACANCIES: Record<string, boolean> = { v: true, vacante: true, nv: false, "no vacante": false };
/** The province "60" is the rest of the world. */
const PROVINCE_ABROAD = /^(60|extranjero)$/i;

/** A key that the legend may gain is unknown, which is no reason to refuse the list. */
function keyIn<Value>(keys: Record<string, Value>, cell: Cell): Value | null {
  const key = phraseOf(cell.text);
  return Object.hasOwn(keys, key) ? (keys[key] ?? null) : null;
}

function countryOf(country: Cell, province: Cell): string | null {
  const provinceText = province.optional() && province.codeOrText();
  return (
    readCountry(country.codeOrText()) ?? (provinceText && !PROVINCE_ABROAD.test(provinceText) ? "ES" : null)
  );
}

/** A post is at its unit's place, unless the row gives it one of its own. */
function placeOf(row: ListRow): Pick<StaffingRow, "countryId" | "locality"> {
  const unitCountry = countryOf(row.unitCountry, row.unitProvince);
  const ownCountry =
    countryOf(row.country, row.province) ?? readCountry(row.residence.text.split("-")[0] ?? "");
  const isElsewhere = ownCountry !== null && unitCountry !== null && ownCountry !== unitCountry;
  const locality =
    (row.locality.optional() ?? (isElsewhere ? null : row.unitLocality.optional()))?.toUpperCase() ?? null;
  const countryId = ownCountry ?? unitCountry ?? (locality && isInSpain(locality) ? "ES" : null);
  return { countryId, locality };
}

/** A list that names no ministry is the foreign ministry's. One column may hold both the code and the name. */
function ministryOfRow({ ministry, ministryName }: ListRow): string {
  const [, code, name = ""] =
    /^(\d+)?[\s-]*(.*)$/.exec(ministry.optional() ? ministry.codeOrText() : "") ?? [];
  const text = ministryName.optional() ?? name;
  return text || code ? ministryOf(text, code ? Number(code) : undefined) : FOREIGN_MINISTRY;
}

/** The foreign ministry also runs a hospital abroad, which is no mission. */
function missionTypeOf(row: ListRow): MissionType | null {
  if (/^hospital\b/i.test(row.unitName.text)) return null;
  return DIRECTORATES[row.directorate.codeOrText().replace(/\D/g, "")] ?? missionTypeIn(row.unitName.text);
}

type UnitFacts = Pick<StaffingRow, "ministry" | "missionType" | "countryId" | "locality"> & {
  isKept: boolean;
};

function unitFactsOf(row: ListRow): UnitFacts {
  const ministry = ministryOfRow(row);
  const place = placeOf(row);
  const missionType = ministry === FOREIGN_MINISTRY ? missionTypeOf(row) : null;
  const isKept = place.countryId !== "ES" && (ministry !== FOREIGN_MINISTRY || missionType !== null);
  return { ministry, missionType, ...place, isKept };
}

const UNIT_COLUMNS: (keyof ListRow)[] = [
  "ministry",
  "ministryName",
  "directorate",
  "unitName",
  "unitCountry",
  "unitProvince",
  "unitLocality",
  "country",
  "province",
  "locality",
  "residence",
];

export async function parseStaffingFile(file: SourceFile): Promise<StaffingFile> {
  // Hundreds of rows share a unit, so each unit is read once.
  const units = new Map<string, UnitFacts>();
  const unitOf = (row: ListRow): UnitFacts =>
    remembered(units, UNIT_COLUMNS.map((name) => row[name].text).join("\n"), () => unitFactsOf(row));
  const { title, rows } = await readTitledTable(file, {
    headers: HEADERS,
    required: ["unit", "unitName", "code", "name", "level", "allowance", "groups"],
    keep: (row) => unitOf(row).isKept,
  });

  const posts = new UniqueRows<StaffingRow>();
  for (const row of rows) {
    const { ministry, missionType, countryId, locality } = unitOf(row);
    const postCode = row.code.need((cell) => cell.code());
    const name = row.name.optional() ?? row.shortName.optional() ?? row.name.required();
    const post: StaffingRow = {
      postCode,
      postName: tidyPostName(name.toUpperCase()),
      level: row.level.whole(0, MAX_LEVEL) || null,
      groups: row.groups.groups() ?? [],
      yearlyAllowanceCents: row.allowance.cents(MAX_YEARLY_ALLOWANCE_EUR) || null,
      provision: keyIn(PROVISIONS, row.provision),
      corps: row.corps.optional()?.toUpperCase() ?? null,
      vacant: keyIn(VACANCIES, row.state),
      ministry,
      unitCode: row.unit.need((cell) => cell.code()),
      unitName: row.unitName.required().toUpperCase(),
      missionType,
      countryId,
      locality,
    };
    posts.add(postCode, post, row.code);
  }
  if (rows.length === 0) throw new NoPostsAbroad(`${file.name} has no post abroad.`);
  return {
    title,
    ministries: [...new Set([...units.values()].map(({ ministry }) => ministry))].sort(),
    rows: posts.values().sort((a, b) => compareText(a.postCode, b.postCode)),
  };
}
