import { shiftDay } from "@destinos/core";
import { createEvents, type DateArray } from "ics";

export interface Deadline {
  /** The same for the same deadline, so that adding it twice gives one event. */
  id: string;
  day: string;
  title: string;
  description: string;
  url: string;
}

const dateOf = (day: string): DateArray => day.split("-").map(Number) as DateArray;

/** An iCalendar file with one all-day event for each deadline, and a reminder at 9:00 on the day before. */
export function calendarFile(deadlines: Deadline[]): string {
  const { error, value } = createEvents(
    deadlines.map(({ id, day, title, description, url }) => ({
      uid: `${id}@destinos`,
      start: dateOf(day),
      end: dateOf(shiftDay(day, 1)),
      title,
      description,
      url,
      transp: "TRANSPARENT",
      alarms: [{ action: "display", description: title, trigger: { hours: 15, before: true } }],
    })),
    { productId: "Destinos" },
  );
  if (!value) throw error;
  return value;
}
