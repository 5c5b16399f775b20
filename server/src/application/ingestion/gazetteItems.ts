import { eq, inArray, max } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import { erasedPeople, gazetteItems, holderMentions } from "../../db/schema.ts";
import { reasonOf, SourceDown } from "../../domain/errors.ts";
import type { HolderMention } from "../../domain/gazetteFacts.ts";
import { MASKED_NAME, personKey, tidyPersonName } from "../../domain/names.ts";
import type { SummaryItem } from "../../sources/gazette/dailySummary.ts";
import { readDocument } from "../../sources/gazette/document.ts";
import { readTitle } from "../../sources/gazette/title.ts";
import type { Context } from "../ports.ts";
import type { GazetteSource } from "./ports.ts";

export type StoredItem = typeof gazetteItems.$inferSelect;

export async function newestItemDay(db: Db): Promise<string | null> {
  const [newest] = await db.select({ day: max(gazetteItems.publishedOn) }).from(gazetteItems);
  return newest?.day ?? null;
}

async function withoutErased(db: Db, mentions: HolderMention[]): Promise<HolderMention[]> {
  const keys = mentions.flatMap(({ name, replaces }) =>
    [name, replaces].flatMap((text) => (text ? personKey(text) : [])),
  );
  if (keys.length === 0) return mentions;
  const erased = new Set(
    (await db.select().from(erasedPeople).where(inArray(erasedPeople.personKey, keys))).map(
      (row) => row.personKey,
    ),
  );
  const kept = (name: string | null): string | null => (name && erased.has(personKey(name)) ? null : name);
  return mentions.map((mention) => ({
    ...mention,
    name: kept(mention.name),
    replaces: kept(mention.replaces),
  }));
}

async function saveMentions(tx: Db, gazetteRef: string, mentions: HolderMention[]): Promise<void> {
  await upsertAll(
    tx,
    holderMentions,
    [holderMentions.gazetteRef, holderMentions.position],
    mentions.map((mention, position) => ({ ...mention, gazetteRef, position })),
  );
}

/** Stores the items of one day that are taken and not yet known, and gives them. */
export async function storeNewItems(
  { db, clock }: Context,
  publishedOn: string,
  items: SummaryItem[],
): Promise<StoredItem[]> {
  const stored: StoredItem[] = [];
  for (const item of items) {
    const read = readTitle(item.title, publishedOn);
    if (!read) continue;
    const { person, ...facts } = read;
    const mentions = await withoutErased(
      db,
      person ? [{ name: tidyPersonName(person), rowIndex: null, replaces: null }] : [],
    );
    const title =
      person && mentions[0]?.name === null ? item.title.replaceAll(person, MASKED_NAME) : item.title;
    const titleSaysAll = facts.nature === "appointment" || facts.nature === "dismissal";
    await db.transaction(async (tx) => {
      const row = {
        ...item,
        ...facts,
        title,
        publishedOn,
        department: "MINISTERIO DE ASUNTOS EXTERIORES, UNIÓN EUROPEA Y COOPERACIÓN",
        reading: titleSaysAll ? ("whole" as const) : ("unread" as const),
        unreadReason: titleSaysAll ? null : "not fetched yet",
        ingestedAt: clock.now(),
      };
      const inserted = await tx.insert(gazetteItems).values(row).onConflictDoNothing().returning();
      if (inserted.length > 0 && titleSaysAll) await saveMentions(tx, item.gazetteRef, mentions);
      stored.push(...inserted);
    });
  }
  return stored;
}

export type PageOutcome = "read" | "unread" | "failed";

/** Reads an item's page. One that is missing or unreadable keeps what is stored, and is tried again on the next run. */
export async function readItemPage(
  { db }: Context,
  source: GazetteSource,
  item: StoredItem,
): Promise<PageOutcome> {
  const { gazetteRef } = item;
  const thisItem = eq(gazetteItems.gazetteRef, gazetteRef);
  const leaveUnread = async (unreadReason: string): Promise<void> => {
    if (item.unreadReason !== null && item.unreadReason !== unreadReason)
      await db.update(gazetteItems).set({ unreadReason }).where(thisItem);
  };

  let read;
  try {
    const html = await source.page(gazetteRef);
    read =
      html === null
        ? null
        : await readDocument(html, item.nature, () => source.pdf(gazetteRef, item.pdfPath), item.publishedOn);
  } catch (error) {
    await leaveUnread(reasonOf(error));
    return error instanceof SourceDown ? "failed" : "unread";
  }
  if (!read || (read.unreadReason && item.unreadReason === null)) {
    await leaveUnread("the page is missing");
    return "unread";
  }

  const { facts, mentions, unreadReason } = read;
  await db.transaction(async (tx) => {
    await tx
      .update(gazetteItems)
      .set({
        document: facts,
        unreadReason,
        reading: unreadReason ? "unread" : facts.problems.length > 0 ? "partial" : "whole",
      })
      .where(thisItem);
    if (item.document) await tx.delete(holderMentions).where(eq(holderMentions.gazetteRef, gazetteRef));
    await saveMentions(tx, gazetteRef, await withoutErased(tx, mentions));
  });
  return unreadReason ? "unread" : "read";
}
