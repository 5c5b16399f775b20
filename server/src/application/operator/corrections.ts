// Corrections are stored apart from the sources' facts, so they outlive any later ingestion.
import { madridDay } from "@destinos/core";
import { eq, inArray, isNotNull, sql } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import {
  assistantMessages,
  erasedPeople,
  gazetteItems,
  holderCorrections,
  holderMentions,
  holders,
  linkCorrections,
  postingCorrections,
  postings,
} from "../../db/schema.ts";
import type { PostingData } from "../../domain/catalogue/postings.ts";
import { InputError } from "../../domain/errors.ts";
import { tidyPostCode, type HolderCorrection, type PostingCorrection } from "../../domain/facts.ts";
import { stableId } from "../../domain/ids.ts";
import { MASKED_NAME, personKey, tidyPersonName } from "../../domain/names.ts";
import { readTitle } from "../../sources/gazette/title.ts";
import { sendAlerts } from "../alerts/sendAlerts.ts";
import { changeCatalogue } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";

export async function findPosting(db: Db, idOrCode: string): Promise<PostingData> {
  const [row] = await db
    .select()
    .from(postings)
    .where(sql`${postings.id} = ${idOrCode} or ${postings.data} ->> 'postCode' = ${tidyPostCode(idOrCode)}`);
  if (!row) throw new InputError(`No posting has the id or post code ${idOrCode}.`);
  return row.data;
}

/** Null withdraws the posting's corrections. */
export function correctPosting(
  context: Context,
  idOrCode: string,
  fields: Omit<PostingCorrection, "madeOn"> | null,
): Promise<void> {
  return changeCatalogue(context, async (tx) => {
    const { id: postingId } = await findPosting(tx, idOrCode);
    const [earlier] = await tx
      .delete(postingCorrections)
      .where(eq(postingCorrections.postingId, postingId))
      .returning();
    if (!fields) return;
    const madeOn =
      earlier && !("yearlyAllowanceCents" in fields) ? earlier.fields.madeOn : madridDay(context.clock.now());
    await tx
      .insert(postingCorrections)
      .values({ postingId, fields: { ...earlier?.fields, ...fields, madeOn } });
  });
}

export async function correctMatch(
  context: Context,
  gazetteRef: string,
  idOrCode: string,
  linked: boolean,
): Promise<void> {
  await changeCatalogue(context, async (tx) => {
    if (!(await tx.$count(gazetteItems, eq(gazetteItems.gazetteRef, gazetteRef))))
      throw new InputError(`No gazette item has the reference ${gazetteRef}.`);
    const { id: postingId } = await findPosting(tx, idOrCode);
    await upsertAll(
      tx,
      linkCorrections,
      [linkCorrections.gazetteRef, linkCorrections.postingId],
      [{ gazetteRef, postingId, linked }],
    );
  });
  await sendAlerts(context);
}

async function findHolder(db: Db, id: string): Promise<typeof holders.$inferSelect> {
  const [holder] = await db.select().from(holders).where(eq(holders.id, id));
  if (!holder) throw new InputError(`No holder has the id ${id}. "posting show" lists them.`);
  return holder;
}

export function correctHolder(context: Context, holderId: string, fields: HolderCorrection): Promise<void> {
  return changeCatalogue(context, async (tx) => {
    const { fromDate, toDate } = { ...(await findHolder(tx, holderId)), ...fields };
    if (fromDate && toDate && toDate < fromDate)
      throw new InputError(`The term would end (${toDate}) before it starts (${fromDate}).`);
    const [earlier] = await tx
      .select()
      .from(holderCorrections)
      .where(eq(holderCorrections.holderId, holderId));
    await upsertAll(tx, holderCorrections, holderCorrections.holderId, [
      { holderId, fields: { ...earlier?.fields, ...fields } },
    ]);
  });
}

/** Removes a person from every post, title and stored answer, and from whatever is ingested later. Gives the number of mentions. */
export function eraseHolder(context: Context, idOrName: string): Promise<number> {
  return changeCatalogue(context, async (tx) => {
    const all = await tx.select().from(holders);
    const mentions = await tx.select().from(holderMentions);
    const name = all.find(({ id }) => id === idOrName)?.displayName ?? tidyPersonName(idOrName);
    const terms = all.filter(({ displayName }) => personKey(displayName) === personKey(name));

    // The person may also appear under the spelling that a correction replaced.
    const own = mentions.filter((mention) =>
      terms.some(({ id }) => id === stableId("holder", mention.gazetteRef, mention.rowIndex ?? 0)),
    );
    const keys = new Set([name, ...own.flatMap((mention) => mention.name ?? [])].map(personKey));
    const isErased = (text: string | null): text is string => text !== null && keys.has(personKey(text));
    const erased = mentions.filter((mention) => isErased(mention.name) || isErased(mention.replaces));
    if (terms.length + erased.length === 0) throw new InputError("No holder has that id or name.");

    await upsertAll(
      tx,
      erasedPeople,
      erasedPeople.personKey,
      [...keys].map((key) => ({ personKey: key })),
    );
    await upsertAll(
      tx,
      holderMentions,
      [holderMentions.gazetteRef, holderMentions.position],
      erased.map((mention) => ({ ...mention, name: null, replaces: null })),
    );
    await tx.delete(holderCorrections).where(
      inArray(
        holderCorrections.holderId,
        terms.map(({ id }) => id),
      ),
    );
    for (const { gazetteRef, title, publishedOn } of await tx
      .select()
      .from(gazetteItems)
      .where(isNotNull(gazetteItems.office))) {
      const person = readTitle(title, publishedOn)?.person;
      if (person && isErased(tidyPersonName(person)))
        await tx
          .update(gazetteItems)
          .set({ title: title.replaceAll(person, MASKED_NAME) })
          .where(eq(gazetteItems.gazetteRef, gazetteRef));
    }
    for (const spelling of new Set([name, ...erased.flatMap((mention) => mention.name ?? [])])) {
      await tx
        .update(assistantMessages)
        .set({ text: sql`replace(${assistantMessages.text}, ${spelling}, ${MASKED_NAME})` })
        .where(sql`strpos(${assistantMessages.text}, ${spelling}) > 0`);
    }
    return erased.length;
  });
}
