// Corrections are stored apart from the sources' facts, so they outlive any later ingestion.
import { madridDay } from "@destinos/core";
import { eq, sql } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import {
  closingCorrections,
  gazetteItems,
  linkCorrections,
  postingCorrections,
  postings,
} from "../../db/schema.ts";
import type { PostingData } from "../../domain/catalogue/postings.ts";
import { InputError } from "../../domain/errors.ts";
import { tidyPostCode, type PostingCorrection } from "../../domain/facts.ts";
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

async function findItem(db: Db, gazetteRef: string): Promise<typeof gazetteItems.$inferSelect> {
  const [item] = await db.select().from(gazetteItems).where(eq(gazetteItems.gazetteRef, gazetteRef));
  if (!item) throw new InputError(`No gazette item has the reference ${gazetteRef}.`);
  return item;
}

export async function correctMatch(
  context: Context,
  gazetteRef: string,
  idOrCode: string,
  linked: boolean,
): Promise<void> {
  await changeCatalogue(context, async (tx) => {
    await findItem(tx, gazetteRef);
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

/** Sets the day on which a call closes, over whatever it and its corrections say. Null withdraws that. */
export async function correctClosingDay(
  context: Context,
  gazetteRef: string,
  closesOn: string | null,
): Promise<void> {
  await changeCatalogue(context, async (tx) => {
    const { nature, publishedOn } = await findItem(tx, gazetteRef);
    if (nature !== "call")
      throw new InputError(`${gazetteRef} is no call. Give the reference of the call itself.`);
    if (closesOn && closesOn < publishedOn)
      throw new InputError(`The call would close (${closesOn}) before it was published (${publishedOn}).`);
    await tx.delete(closingCorrections).where(eq(closingCorrections.gazetteRef, gazetteRef));
    if (closesOn) await tx.insert(closingCorrections).values({ gazetteRef, closesOn });
  });
  await sendAlerts(context);
}
