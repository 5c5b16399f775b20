import { madridDay } from "@destinos/core";
import { desc } from "drizzle-orm";
import { staffingLists } from "../../db/schema.ts";
import { directoryOf, staffingSightings } from "../../domain/catalogue/sightings.ts";
import { InputError } from "../../domain/errors.ts";
import { digestOf } from "../../domain/ids.ts";
import { parseStaffingFile } from "../../sources/staffing/staffingFile.ts";
import type { SourceFile } from "../../sources/table/sheet.ts";
import { changeCatalogue, loadUnits } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";

export interface StaffingOptions {
  asOf?: string;
  /** Accept a list that deactivates over a fifth of the posts. */
  confirm?: boolean;
}

const MAX_LOSS = 0.2;

export async function importStaffing(
  context: Context,
  file: SourceFile,
  options: StaffingOptions = {},
): Promise<string> {
  const rows = await parseStaffingFile(file);
  const digest = digestOf(JSON.stringify(rows));
  const today = madridDay(context.clock.now());
  const asOf = options.asOf ?? today;
  if (asOf > today) throw new InputError(`The date ${asOf} is in the future.`);

  return changeCatalogue(context, async (tx) => {
    const lists = await tx
      .select()
      .from(staffingLists)
      .orderBy(desc(staffingLists.asOf), desc(staffingLists.id));
    const [newest] = lists;
    // An unchanged list keeps its first date: its figures are no newer for being read again.
    const same = options.asOf ? lists.find((list) => list.asOf === asOf) : newest;
    if (same?.digest === digest) return `unchanged since ${same.asOf}`;

    const codes = new Set(rows.map((row) => row.postCode));
    const lost =
      newest && asOf >= newest.asOf ? newest.rows.filter((row) => !codes.has(row.postCode)).length : 0;
    if (newest && lost > newest.rows.length * MAX_LOSS && !options.confirm) {
      throw new InputError(
        `${file.name} would deactivate ${lost} of ${newest.rows.length} posts. If that is right, import it with --confirm.`,
      );
    }
    await tx.insert(staffingLists).values({ asOf, digest, rows });

    const list = { asOf, rows };
    const posts = staffingSightings(list, directoryOf(await loadUnits(tx), [list]));
    const countries = new Set(posts.map(({ mission }) => mission?.countryId));
    const leftOut = rows.length - posts.length;
    return `${posts.length} posts in ${countries.size} countries, as of ${asOf}${leftOut > 0 ? `; ${leftOut} left out, at units with no mission type or country` : ""}`;
  });
}
