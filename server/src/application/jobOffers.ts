import { madridDay, Refusal, type JobOffer, type Page } from "@destinos/core";
import { and, eq, not, sql, type SQL } from "drizzle-orm";
import { jobOffers } from "../db/schema.ts";
import type { Context } from "./ports.ts";

/** An offer is open through its deadline day. */
function isOpen({ clock }: Context): SQL {
  return and(
    not(jobOffers.closed),
    sql`coalesce(${jobOffers.deadline} >= ${madridDay(clock.now())}, true)`,
  ) as SQL;
}

function selectOffers(context: Context) {
  const { id, missionName, city, role, deadline, sourceUrl, body } = jobOffers;
  const status = sql<JobOffer["status"]>`case when ${isOpen(context)} then 'open' else 'closed' end`;
  return context.db
    .select({ id, missionName, city, role, deadline, sourceUrl, body, status })
    .from(jobOffers);
}

/** Open offers first, the soonest deadline leading, then closed ones, the latest leading. */
export async function listOffers(
  context: Context,
  includeExpired: boolean,
  limit: number,
  offset: number,
): Promise<Page<JobOffer>> {
  const open = isOpen(context);
  const wanted = includeExpired ? undefined : open;
  const order = sql`${open} desc, case when ${open} then ${jobOffers.deadline} end, ${jobOffers.deadline} desc nulls last, ${jobOffers.id}`;
  return {
    items: await selectOffers(context).where(wanted).orderBy(order).limit(limit).offset(offset),
    total: await context.db.$count(jobOffers, wanted),
  };
}

export async function findOffer(context: Context, id: string): Promise<JobOffer> {
  const [offer] = await selectOffers(context).where(eq(jobOffers.id, id.replaceAll("\0", "")));
  if (!offer) throw new Refusal("not_found", "No such offer.");
  return offer;
}
