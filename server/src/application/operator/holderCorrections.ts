// What the operator says about holders. Like every correction, it outlives any later ingestion.
import { madridDay } from "@destinos/core";
import { eq, inArray, isNotNull, sql } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import {
  addedHolders,
  assistantMessages,
  erasedPeople,
  gazetteItems,
  holderCorrections,
  holderMentions,
  holders,
} from "../../db/schema.ts";
import { InputError } from "../../domain/errors.ts";
import type { HolderCorrection } from "../../domain/facts.ts";
import { stableId } from "../../domain/ids.ts";
import { MASKED_NAME, personKey, tidyPersonName } from "../../domain/names.ts";
import { readTitle } from "../../sources/gazette/title.ts";
import { changeCatalogue } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";
import { findPosting } from "./corrections.ts";

interface Term {
  fromDate: string | null;
  toDate: string | null;
}

function checkTerm({ fromDate, toDate }: Term): void {
  if (fromDate && toDate && toDate < fromDate)
    throw new InputError(`The term would end (${toDate}) before it starts (${fromDate}).`);
}

/** Adds a holder whom no resolution names. The term before theirs ends, as it would after an award. */
export function addHolder(
  context: Context,
  idOrCode: string,
  holder: Term & { name: string; fromDate: string },
): Promise<void> {
  return changeCatalogue(context, async (tx) => {
    const { fromDate, toDate } = holder;
    const name = tidyPersonName(holder.name);
    if (!name) throw new InputError(`"${holder.name}" is not a name.`);
    checkTerm(holder);
    if (fromDate === toDate) throw new InputError("The term would end on the day it starts.");
    if (fromDate > madridDay(context.clock.now()))
      throw new InputError(`The date ${fromDate} is in the future.`);
    if (await tx.$count(erasedPeople, eq(erasedPeople.personKey, personKey(name))))
      throw new InputError("That person was erased, and cannot be added again.");
    const { id: postingId } = await findPosting(tx, idOrCode);
    const id = stableId("added holder", postingId, fromDate);
    await upsertAll(tx, addedHolders, addedHolders.id, [{ id, postingId, name, fromDate, toDate }]);
  });
}

export function removeAddedHolder(context: Context, holderId: string): Promise<void> {
  return changeCatalogue(context, async (tx) => {
    const removed = await tx.delete(addedHolders).where(eq(addedHolders.id, holderId)).returning();
    if (removed.length === 0) throw new InputError(`No holder added by "holder add" has the id ${holderId}.`);
    await tx.delete(holderCorrections).where(eq(holderCorrections.holderId, holderId));
  });
}

async function findHolder(db: Db, id: string): Promise<typeof holders.$inferSelect> {
  const [holder] = await db.select().from(holders).where(eq(holders.id, id));
  if (!holder) throw new InputError(`No holder has the id ${id}. "posting show" lists them.`);
  return holder;
}

export function correctHolder(context: Context, holderId: string, fields: HolderCorrection): Promise<void> {
  return changeCatalogue(context, async (tx) => {
    checkTerm({ ...(await findHolder(tx, holderId)), ...fields });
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
    const added = (await tx.select().from(addedHolders)).filter(
      (holder) => isErased(holder.name) || terms.some(({ id }) => id === holder.id),
    );
    if (terms.length + erased.length + added.length === 0)
      throw new InputError("No holder has that id or name.");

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
    await upsertAll(
      tx,
      addedHolders,
      addedHolders.id,
      added.map((holder) => ({ ...holder, name: null })),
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
    return erased.length + added.length;
  });
}
