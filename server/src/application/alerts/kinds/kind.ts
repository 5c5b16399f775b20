import type { AlertKindName } from "@destinos/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isAnyOf } from "../../../db/bulk.ts";
import { alerts, users } from "../../../db/schema.ts";
import type { Item, Thread } from "../threads.ts";

/** A reason to alert. It goes to the GO users who follow one of `item`'s posts. */
export interface Occasion {
  /** What the alert is about, and what a tap opens. Each user gets one alert of a kind for it. */
  item: Item;
  /** The items whose followers are meant. */
  followed: Item[];
  /** The last day in Madrid on which the alert is worth sending. */
  lastDay: string;
  /** A further condition on `users`. */
  onlyFor?: SQL;
}

export interface AlertKind {
  name: AlertKindName;
  /** The user's switch. */
  wanted: PgColumn;
  /** What there is to say about a call today. It is asked in every round, and need not avoid repeats. */
  occasions(thread: Thread, today: string): Occasion[];
}

/** A condition on `users`: the user has an alert of this kind for one of the items, and it meets `more`. */
export function wasAlerted(kind: AlertKindName, items: Item[], more?: SQL): SQL {
  const references = items.map(({ gazetteRef }) => gazetteRef);
  const wanted = and(
    eq(alerts.userId, users.id),
    eq(alerts.kind, kind),
    isAnyOf(alerts.gazetteRef, references),
    more,
  );
  return sql`exists (select from ${alerts} where ${wanted})`;
}
