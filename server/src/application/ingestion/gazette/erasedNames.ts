// A name that the operator has erased must not come back, however often its document is read.
import { groupBy } from "@destinos/core";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { isAnyOf } from "../../../db/bulk.ts";
import type { Db } from "../../../db/queries.ts";
import { erasedPeople, gazetteItems, holderMentions } from "../../../db/schema.ts";
import type { DocumentFacts, HolderMention } from "../../../domain/gazetteFacts.ts";
import { MASKED_NAME, personKey, tidyPersonName } from "../../../domain/names.ts";
import { readTitle } from "../../../sources/gazette/title.ts";
import type { Reading } from "./readEntry.ts";

/** A mention, with the code of the post that it is about. */
interface Awardee {
  name: string | null;
  postCode: string | null;
}

function awardeeOf({ name, rowIndex }: HolderMention, document?: DocumentFacts | null): Awardee {
  return { name, postCode: (rowIndex === null ? null : document?.rows[rowIndex]?.postCode) ?? null };
}

/** The stored awardees of those items from which someone has been erased. */
async function earlierAwardees(db: Db, references: string[]): Promise<Map<string, Awardee[]>> {
  const withErasure = db
    .select({ gazetteRef: holderMentions.gazetteRef })
    .from(holderMentions)
    .where(and(isAnyOf(holderMentions.gazetteRef, references), isNull(holderMentions.name)));
  const rows = await db
    .select({ mention: holderMentions, document: gazetteItems.document })
    .from(holderMentions)
    .innerJoin(gazetteItems, eq(gazetteItems.gazetteRef, holderMentions.gazetteRef))
    .where(inArray(holderMentions.gazetteRef, withErasure));
  return new Map(
    [...groupBy(rows, ({ mention }) => mention.gazetteRef)].map(([gazetteRef, ofItem]) => [
      gazetteRef,
      ofItem.map(({ mention, document }) => awardeeOf(mention, document)),
    ]),
  );
}

/** A new reader may spell the erased name another way, so a new name in a row that could be theirs is withheld. */
function mayBeErased({ name, postCode }: Awardee, earlier: Awardee[]): boolean {
  if (earlier.some((awardee) => awardee.name === name)) return false;
  return earlier.some(
    (awardee) => awardee.name === null && (!awardee.postCode || !postCode || awardee.postCode === postCode),
  );
}

export async function withoutErasedNames(db: Db, readings: Reading[]): Promise<Reading[]> {
  const erased = new Set((await db.select().from(erasedPeople)).map((row) => row.personKey));
  if (erased.size === 0) return readings;
  const unlessErased = (name: string | null): string | null =>
    name && erased.has(personKey(name)) ? null : name;
  const earlier = await earlierAwardees(
    db,
    readings.map(({ entry }) => entry.gazetteRef),
  );

  return readings.map((reading) => {
    const { entry, document } = reading;
    const person = entry.office && readTitle(entry.title, entry.publishedOn)?.person;
    const title =
      person && !unlessErased(tidyPersonName(person))
        ? entry.title.replaceAll(person, MASKED_NAME)
        : entry.title;
    const mentions = reading.mentions?.map((mention) => {
      const isWithheld = mayBeErased(awardeeOf(mention, document), earlier.get(entry.gazetteRef) ?? []);
      return {
        ...mention,
        name: isWithheld ? null : unlessErased(mention.name),
        replaces: isWithheld ? null : unlessErased(mention.replaces),
      };
    });
    return { ...reading, entry: { ...entry, title }, mentions };
  });
}
