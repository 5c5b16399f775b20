import { madridDay } from "@destinos/core";
import { staffingLists } from "../../db/schema.ts";
import { newestListsOf } from "../../domain/catalogue/postings.ts";
import { directoryOf, staffingSightings } from "../../domain/catalogue/sightings.ts";
import { InputError } from "../../domain/errors.ts";
import type { StaffingList } from "../../domain/facts.ts";
import { digestOf } from "../../domain/ids.ts";
import { listDateIn } from "../../sources/staffing/listDate.ts";
import { NoPostsAbroad, parseStaffingFile } from "../../sources/staffing/staffingFile.ts";
import type { SourceFile } from "../../sources/table/sheet.ts";
import { loadLists, loadUnits } from "../catalogue/facts.ts";
import { changeCatalogue } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";

export interface StaffingOptions {
  asOf?: string;
  /** Accept a list that deactivates over a fifth of its ministries' posts. */
  confirm?: boolean;
}

const MAX_LOSS = 0.2;

/** Counts the posts of the list's own ministries only. An older list takes none away. */
function refuseLargeLoss(name: string, list: StaffingList, stored: readonly StaffingList[]): void {
  const newest = newestListsOf(stored);
  const current = list.ministries.flatMap((ministry) => {
    const last = newest.get(ministry);
    return last && last.asOf <= list.asOf ? [...last.codes] : [];
  });
  const codes = new Set(list.rows.map((row) => row.postCode));
  const lost = current.filter((code) => !codes.has(code)).length;
  if (lost > current.length * MAX_LOSS)
    throw new InputError(
      `${name} would deactivate ${lost} of ${current.length} posts. If that is right, import it with --confirm.`,
    );
}

export async function importStaffing(
  context: Context,
  file: SourceFile,
  options: StaffingOptions = {},
): Promise<string> {
  const { title, ministries, rows } = await parseStaffingFile(file);
  const today = madridDay(context.clock.now());
  const stated = options.asOf ?? listDateIn(file.name, title, today);
  const list = { asOf: stated ?? today, ministries, rows };
  if (list.asOf > today) throw new InputError(`The date ${list.asOf} is in the future.`);

  const posts = staffingSightings([list], directoryOf(await loadUnits(context.db), [list]));
  if (posts.length === 0) throw new NoPostsAbroad(`${file.name} has no post abroad.`);

  // An unchanged list keeps its first date: its figures are no newer for being read again.
  const digest = digestOf(JSON.stringify([ministries, rows]));
  const { asOf, id } = staffingLists;
  const earlier = await context.db
    .select({ asOf, digest: staffingLists.digest, ministries: staffingLists.ministries })
    .from(staffingLists)
    .orderBy(asOf, id);
  const same = earlier.findLast(
    (other) => (!stated || other.asOf === stated) && other.ministries.join() === ministries.join(),
  );
  if (same?.digest === digest) return `unchanged since ${same.asOf}`;

  await changeCatalogue(context, async (tx) => {
    if (!options.confirm) refuseLargeLoss(file.name, list, await loadLists(tx));
    await tx.insert(staffingLists).values({ ...list, digest });
  });
  const countries = new Set(posts.map(({ mission }) => mission?.countryId));
  const leftOut = rows.length - posts.length;
  const note = leftOut > 0 ? `; ${leftOut} left out, at units with no mission type or country` : "";
  return `${posts.length} posts in ${countries.size} countries, as of ${list.asOf}${note}`;
}
