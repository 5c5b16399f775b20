import { MAX_MONTHLY_EUR } from "@destinos/core";
import type { PostingData } from "../../domain/catalogue/postings.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import { cityKey } from "../../domain/places.ts";
import type { SourceFile } from "../table/sheet.ts";
import { readTable, UniqueRows } from "../table/table.ts";

/** An amount for a posting's id or a city's key. Null, written "unknown", withdraws the stored one. */
export interface ModuleRow {
  target: string;
  monthlyCents: number | null;
}

export async function parseModulesFile(
  file: SourceFile,
  directory: MissionDirectory,
  postings: readonly PostingData[],
): Promise<ModuleRow[]> {
  const rows = await readTable(file, {
    headers: {
      posting: ["posting", "post_code", "posting_id"],
      city: ["city"],
      country: ["country"],
      amount: ["monthly_eur", "abroad_module_eur"],
    },
    required: ["amount"],
  });
  const ids = new Map(
    postings.flatMap(({ id, postCode }) => [
      [id, id],
      [postCode ?? id, id],
    ]),
  );
  const modules = new UniqueRows<ModuleRow>();
  for (const { posting, city, country, amount } of rows) {
    let target: string;
    if (posting.optional()) {
      target =
        ids.get(posting.text.toLowerCase()) ??
        (/^[\d., ]+$/.test(posting.text) ? ids.get(posting.code() ?? "") : undefined) ??
        posting.fail("is no posting's code or id");
    } else {
      const place =
        directory.cityNamed(city.required(), country.country()) ?? city.fail("is not a city with a mission");
      target = cityKey(place.countryId, place.city);
    }
    modules.add(
      target,
      {
        target,
        monthlyCents: /^unknown$/i.test(amount.text)
          ? null
          : amount.need((cell) => cell.cents(MAX_MONTHLY_EUR)),
      },
      posting.optional() ? posting : city,
    );
  }
  return modules.values();
}
