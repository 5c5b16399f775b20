import { madridDay, type Alert, type ParsedRequestOf, type ResponseOf } from "@destinos/core";
import { and, desc, eq } from "drizzle-orm";
import { alerts } from "../../db/schema.ts";
import type { User } from "../accounts/sessions.ts";
import type { Context } from "../ports.ts";
import { shortText } from "./alertText.ts";
import { alertId } from "./raiseAlerts.ts";
import { loadPosts, threadsOf } from "./threads.ts";

/** Worded afresh, so that each has the user's language and its call's closing date as they are today. */
export async function pastAlerts(
  { db, clock }: Context,
  { id, language }: User,
  { limit, offset }: ParsedRequestOf<"pastAlerts">["query"],
): Promise<ResponseOf<"pastAlerts">> {
  const told = and(eq(alerts.userId, id), eq(alerts.silent, false));
  const rows = await db
    .select()
    .from(alerts)
    .where(told)
    .orderBy(desc(alerts.raisedAt), desc(alerts.kind), desc(alerts.gazetteRef))
    .limit(limit)
    .offset(offset);
  const threads = await threadsOf(
    db,
    rows.map(({ gazetteRef }) => gazetteRef),
  );
  const subjects = new Map(
    threads.flatMap(({ call, followUps }) =>
      [call, ...followUps].map((item) => [item.gazetteRef, { item, call }]),
    ),
  );
  const known = await loadPosts(
    db,
    rows.flatMap(({ postingIds }) => postingIds),
  );
  const today = madridDay(clock.now());

  const items = rows.flatMap(({ kind, gazetteRef, postingIds, raisedAt }): Alert[] => {
    const subject = subjects.get(gazetteRef);
    if (!subject) return [];
    const posts = postingIds.flatMap((postingId) => known.get(postingId) ?? []);
    const text = shortText({ kind, ...subject, posts, today, language });
    return [
      {
        id: alertId(kind, gazetteRef),
        kind,
        gazetteItemId: subject.item.id,
        dueAt: raisedAt.toISOString(),
        ...text,
      },
    ];
  });
  return { items, total: await db.$count(alerts, told) };
}
