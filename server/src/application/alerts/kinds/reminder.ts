import { closesOn, isOpenCall, shiftDay, startOfMadridDay } from "@destinos/core";
import { lt, or, sql } from "drizzle-orm";
import { alerts, users } from "../../../db/schema.ts";
import { callsIn, type Thread } from "../threads.ts";
import { wasAlerted, type AlertKind } from "./kind.ts";

const DAYS_BEFORE = 3;

/** The first day for a reminder of the call's next closing date. Null unless the call is open. */
export function reminderDay({ call }: Thread, today: string): string | null {
  return isOpenCall(call, today) ? shiftDay(closesOn(call, today) as string, -DAYS_BEFORE) : null;
}

/** A call is about to close. Whoever first heard of it in these last days needs no reminder. */
export const reminderAlert: AlertKind = {
  name: "reminder",
  wanted: users.reminderAlerts,
  occasions(thread, today) {
    const firstDay = reminderDay(thread, today);
    if (!firstDay || firstDay > today) return [];
    const followed = callsIn(thread);
    const notJustTold = or(lt(alerts.raisedAt, startOfMadridDay(firstDay)), sql`${alerts.silent}`);
    const lastDay = shiftDay(firstDay, DAYS_BEFORE);
    return [{ item: thread.call, followed, lastDay, onlyFor: wasAlerted("call", followed, notJustTold) }];
  },
};
