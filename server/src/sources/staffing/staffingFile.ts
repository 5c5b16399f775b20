import { compareText, MAX_LEVEL, phraseOf, type MissionType } from "@destinos/core";
import { InputError } from "../../domain/errors.ts";
import type { StaffingRow } from "../../domain/facts.ts";
import { missionTypeIn } from "../../domain/missions.ts";
import { tidyPostName } from "../../domain/names.ts";
import { readCountry } from "../../domain/places.ts";
import type { SourceFile } from "../table/sheet.ts";
import { readTable, UniqueRows } from "../table/table.ts";

const FOREIGN_MINISTRY = "50239";
const DIRECTORATES: Record<string, MissionType> = {
  1107: "permanent_representation",
  1108: "embassy",
  1109: "consulate",
};
export const MAX_YEARLY_ALLOWANCE_EUR = 200_000;

/** The foreign ministry's posts at missions abroad, from the staffing list (RPT) of that ministry or of all. */
export async function parseStaffingFile(file: SourceFile): Promise<StaffingRow[]> {
  const rows = await readTable(file, {
    headers: {
      ministry: ["Minis.", "Ministerio"],
      ministryName: ["Denominación Ministerio"],
      directorate: ["C.Dir", "Centro directivo"],
      unit: ["Unidad"],
      unitName: ["Denominación Unidad"],
      unitCountry: ["País U."],
      country: ["País"],
      residence: ["Residencia", "Localidad y provincia"],
      locality: ["Denominación Localidad U.", "Denominación Localidad"],
      code: ["Puesto", "Código puesto"],
      name: ["Denominación Larga", "Denominación puesto", "Denominación corta"],
      shortName: ["Denominación corta"],
      level: ["Nivel"],
      allowance: ["C.Específ.", "C. Específico", "Complemento específico"],
      groups: ["Gr/Sb", "Grupo", "Grupo/Subgrupo"],
    },
    required: ["unit", "unitName", "code", "name", "level", "allowance", "groups"],
  });

  const posts = new UniqueRows<StaffingRow>();
  for (const row of rows) {
    const ministry = row.ministry.codeOrText().replace(/\D/g, "");
    const ours =
      ministry === FOREIGN_MINISTRY ||
      /asuntos exteriores/.test(phraseOf(`${row.ministry.text} ${row.ministryName.text}`)) ||
      row.ministry.text + row.ministryName.text === "";
    if (!ours) continue;
    const byDirectorate = /^hospital\b/.test(phraseOf(row.unitName.text))
      ? null
      : DIRECTORATES[row.directorate.codeOrText().replace(/\D/g, "")];
    const missionType = byDirectorate ?? missionTypeIn(row.unitName.text);
    const countryId =
      [row.unitCountry.codeOrText(), row.country.codeOrText(), row.residence.text.split("-")[0] ?? ""]
        .map(readCountry)
        .find(Boolean) ?? null;
    if (!missionType || countryId === "ES") continue;

    const postCode = row.code.need((cell) => cell.code());
    posts.add(
      postCode,
      {
        postCode,
        postName: tidyPostName(
          (row.name.optional() ?? row.shortName.optional() ?? row.name.required()).toUpperCase(),
        ),
        level: row.level.whole(0, MAX_LEVEL) || null,
        groups: row.groups.groups() ?? [],
        yearlyAllowanceCents: row.allowance.cents(MAX_YEARLY_ALLOWANCE_EUR) || null,
        unitCode: row.unit.need((cell) => cell.code()),
        unitName: row.unitName.required().toUpperCase(),
        missionType,
        countryId,
        locality: row.locality.optional()?.toUpperCase() ?? null,
      },
      row.code,
    );
  }
  if (posts.values().length === 0)
    throw new InputError(`${file.name} has no post of the foreign ministry at a mission abroad.`);
  return posts.values().sort((a, b) => compareText(a.postCode, b.postCode));
}
