// Stage 4: stores days and readings together, so that no day is settled without its entries.
import { distinct } from "@destinos/core";
import { and, gt, or } from "drizzle-orm";
import { gzipSync } from "node:zlib";
import { isAnyOf } from "../../../db/bulk.ts";
import { upsertAll, type Db } from "../../../db/queries.ts";
import {
  callDocuments,
  gazetteCandidates,
  gazetteDays,
  gazetteItems,
  holderMentions,
  installation,
} from "../../../db/schema.ts";
import { ministryOf } from "../../../domain/ministries.ts";
import { listingTest } from "../../catalogue/listing.ts";
import type { Context } from "../../ports.ts";
import { isForeignMinistry, isListedByTitle, type Entry } from "./entries.ts";
import { withoutErasedNames } from "./erasedNames.ts";
import type { Day } from "./listDays.ts";
import type { Reading } from "./readEntry.ts";

export interface Stored {
  /** How many entries the app now lists for the first time. */
  newItems: number;
  /** Whether the catalogue has to be derived again. */
  hasNewFacts: boolean;
  /** Candidates that are due again, because an item that they cite is now listed. */
  reopened: Entry[];
}

const referencesOf = (readings: Reading[]): string[] => readings.map(({ entry }) => entry.gazetteRef);
const wasListed = ({ entry }: Reading): boolean => entry.ingestedAt !== null;

async function whichAreListed(db: Db, readings: Reading[]): Promise<Set<Reading>> {
  const listed = new Set<Reading>();
  let showsPostAbroad: Awaited<ReturnType<typeof listingTest>> | undefined;
  for (const reading of readings) {
    const { entry, document } = reading;
    // Only a whole reading may say that an item has no post abroad after all.
    const stays = wasListed(reading) && !(document && entry.reading === "whole");
    if (stays || isListedByTitle(entry)) listed.add(reading);
    else if (document) {
      showsPostAbroad ??= await listingTest(db);
      if (showsPostAbroad({ ...entry, document })) listed.add(reading);
    }
  }
  return listed;
}

async function remove(
  tx: Db,
  table: typeof gazetteItems | typeof gazetteCandidates | typeof holderMentions,
  readings: Reading[],
): Promise<void> {
  if (readings.length > 0) await tx.delete(table).where(isAnyOf(table.gazetteRef, referencesOf(readings)));
}

async function storeItems(tx: Db, readings: Reading[], now: Date): Promise<void> {
  const rowOf = ({ entry }: Reading) => ({ ...entry, ingestedAt: entry.ingestedAt ?? now });
  const withDocument = readings.flatMap((reading) =>
    reading.document ? [{ ...rowOf(reading), document: reading.document }] : [],
  );
  const withoutDocument = readings.filter(({ document }) => !document).map(rowOf);
  for (const rows of [withDocument, withoutDocument])
    await upsertAll(tx, gazetteItems, gazetteItems.gazetteRef, rows);

  await remove(
    tx,
    holderMentions,
    readings.filter((reading) => reading.mentions && wasListed(reading)),
  );
  await upsertAll(
    tx,
    holderMentions,
    [holderMentions.gazetteRef, holderMentions.position],
    readings.flatMap(({ entry: { gazetteRef }, mentions = [] }) =>
      mentions.map((mention, position) => ({ ...mention, gazetteRef, position })),
    ),
  );

  // Awards name people, so only calls are kept for a later reader.
  await upsertAll(
    tx,
    callDocuments,
    callDocuments.gazetteRef,
    readings.flatMap(({ entry: { gazetteRef, kind }, pages }) =>
      pages && kind === "call" ? [{ gazetteRef, gzippedHtml: gzipSync(pages.html), pdf: pages.pdf }] : [],
    ),
  );
}

/** The backfill goes back in time, so it meets a correction or annulment before the item that it is about. */
async function reopenFollowUps(tx: Db, newItems: Entry[]): Promise<Entry[]> {
  const cited = newItems.filter((item) => !isForeignMinistry(item));
  const days = distinct(cited.flatMap(({ signedOn }) => signedOn ?? []));
  if (days.length === 0) return [];
  const { citedOn, callSignedOn, readerVersion, gazetteRef } = gazetteCandidates;
  const citing = await tx
    .select()
    .from(gazetteCandidates)
    .where(and(gt(readerVersion, 0), or(isAnyOf(citedOn, days), isAnyOf(callSignedOn, days))));
  const reopened = citing
    .filter((candidate) =>
      cited.some(
        ({ signedOn, department }) =>
          signedOn &&
          [candidate.citedOn, candidate.callSignedOn].includes(signedOn) &&
          ministryOf(department) === ministryOf(candidate.department),
      ),
    )
    .map((candidate) => ({ ...candidate, readerVersion: 0, ingestedAt: null }));
  await upsertAll(tx, gazetteCandidates, gazetteRef, reopened);
  return reopened;
}

export async function storeFacts({ db, clock }: Context, days: Day[], readings: Reading[]): Promise<Stored> {
  const listed = await whichAreListed(db, readings);
  const items = [...listed];
  const newItems = items.filter((reading) => !wasListed(reading));
  const candidates = readings.filter((reading) => !listed.has(reading));
  const dropped = candidates.filter(wasListed);

  return db.transaction(async (tx) => {
    // Erasing a holder locks this row, so no name is erased between the check below and the commit.
    await tx.select({ id: installation.id }).from(installation).for("share");
    await storeItems(tx, await withoutErasedNames(tx, items), clock.now());
    await remove(tx, gazetteCandidates, newItems);
    await remove(tx, gazetteItems, dropped);
    await upsertAll(
      tx,
      gazetteCandidates,
      gazetteCandidates.gazetteRef,
      candidates.map(({ entry }) => entry),
    );
    await upsertAll(tx, gazetteDays, gazetteDays.day, days);
    return {
      newItems: newItems.length,
      hasNewFacts:
        newItems.length + dropped.length > 0 || items.some(({ pages, mentions }) => pages ?? mentions),
      reopened: await reopenFollowUps(
        tx,
        newItems.map(({ entry }) => entry),
      ),
    };
  });
}
