import { MISSION_TYPES } from "@destinos/core";
import type { Unit } from "../../domain/missions.ts";
import { titleCase } from "../../domain/names.ts";
import type { SourceFile } from "../table/sheet.ts";
import { headerKey, readTable, UniqueRows } from "../table/table.ts";

export async function parseDirectoryFile(file: SourceFile): Promise<Unit[]> {
  const rows = await readTable(file, {
    headers: {
      code: ["unit_code"],
      name: ["published_name"],
      type: ["mission_type"],
      country: ["country"],
      city: ["city"],
    },
    required: ["code", "name", "type", "country", "city"],
  });
  const units = new UniqueRows<Unit>();
  for (const { code, name, type, country, city } of rows) {
    const unitCode = code.need((cell) => cell.code());
    const missionType =
      type.optional() &&
      (MISSION_TYPES.find((known) => headerKey(known) === headerKey(type.text)) ??
        type.fail(`is not one of ${MISSION_TYPES.join(", ")}`));
    units.add(
      unitCode,
      {
        unitCode,
        publishedName: name.required(),
        missionType: missionType || null,
        countryId: country.country(),
        city: titleCase(city.required()),
      },
      code,
    );
  }
  return units.values();
}
