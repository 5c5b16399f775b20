import { madridDay } from "@destinos/core";
import { eq } from "drizzle-orm";
import { gazetteCandidates, gazetteDays, gazetteItems } from "../../../db/schema.ts";
import { describeHole, holesIn } from "../../../domain/gazetteDays.ts";
import type { Context } from "../../ports.ts";
import type { Batch } from "./pass.ts";

/** What a run has done, for its log and its report. */
export class Tally {
  /** Each day asked for, with the fault of its last try. */
  private readonly days = new Map<string, string | null>();
  private newItems = 0;
  private pagesRead = 0;
  private reached = "";

  add({ days, readings, newItems }: Batch): void {
    for (const { day, fault } of days) this.days.set(day, fault);
    this.newItems += newItems;
    this.pagesRead += readings.filter(({ pages }) => pages).length;
    this.reached = days.at(-1)?.day ?? readings.at(-1)?.entry.publishedOn ?? this.reached;
  }

  faults(): string[] {
    return [...this.days].flatMap(([day, fault]) => (fault ? `${day}: ${fault}` : []));
  }

  private counts(): string {
    return `${this.days.size} days, ${this.newItems} new items, ${this.pagesRead} pages read`;
  }

  progress(): string {
    return `${this.counts()}, back to ${this.reached}`;
  }

  async report({ db, clock }: Context): Promise<string> {
    const unread = await db.$count(gazetteItems, eq(gazetteItems.reading, "unread"));
    const waiting = await db.$count(gazetteCandidates, eq(gazetteCandidates.reading, "unread"));
    const holes = holesIn(await db.select().from(gazetteDays), madridDay(clock.now()));
    const newestHole = holes.at(-1);
    return [
      `${this.counts()}, ${unread} still unread`,
      waiting > 0 && `${waiting} of other departments still to be searched for posts abroad`,
      newestHole &&
        describeHole(newestHole) + (holes.length > 1 ? `, and ${holes.length - 1} more holes` : ""),
    ]
      .filter(Boolean)
      .join("; ");
  }
}
