import { callState, shiftDay } from "@destinos/core";
import { gte, not } from "drizzle-orm";
import { alerts, users } from "../../../db/schema.ts";
import { callsIn, type Item } from "../threads.ts";
import { wasAlerted, type AlertKind } from "./kind.ts";

const DAYS_WITHOUT_DEADLINE = 30;

/** The last day to alert of a call or its correction. Null once it has closed, or been annulled or resolved. */
function lastDayFor(item: Item, call: Item, today: string): string | null {
  const state = callState(call, today);
  if (state !== "open" && state !== null) return null;
  const lastDay = call.closingDates.at(-1)?.day ?? shiftDay(item.publishedOn, DAYS_WITHOUT_DEADLINE);
  return lastDay >= today ? lastDay : null;
}

/** A new call, or a correction to one. */
export const callAlert: AlertKind = {
  name: "call",
  wanted: users.callAlerts,
  occasions: (thread, today) =>
    callsIn(thread).flatMap((item) => {
      const lastDay = lastDayFor(item, thread.call, today);
      // An alert of the call that was raised after a correction came already had the corrected facts.
      const knowsAlready = wasAlerted("call", [thread.call], gte(alerts.raisedAt, new Date(item.ingestedAt)));
      return lastDay
        ? [{ item, followed: [item], lastDay, onlyFor: item === thread.call ? undefined : not(knowsAlready) }]
        : [];
    }),
};
