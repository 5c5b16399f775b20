// What every kind of answer is made from.
import { needsGo, planAllows, type AnswerLink, type Language, type Plan } from "@destinos/core";
import type { Question } from "../../domain/questions/question.ts";
import type { CatalogueSnapshot } from "../catalogue/snapshot.ts";
import type { Context } from "../ports.ts";
import type { Evidence } from "./ports.ts";

export interface Scene {
  context: Context;
  snapshot: CatalogueSnapshot;
  plan: Plan;
  language: Language;
}

export interface Finding {
  total: number;
  /** The best rows. */
  evidence: Evidence[];
  /** What must be said after them. */
  notes: string[];
  links: AnswerLink[];
}

const USUAL_ROWS = 5;
const MAX_ROWS = 10;

/** The rows that pass the test, then the others, each in their order. */
export function firstThose<Row>(rows: Row[], test: (row: Row) => boolean): Row[] {
  return [...rows.filter(test), ...rows.filter((row) => !test(row))];
}

export function bestOf<Row>(rows: readonly Row[], { top }: Question, usual = USUAL_ROWS): Row[] {
  return rows.slice(0, Math.min(top ?? usual, MAX_ROWS));
}

/** A question may name a group or a level, but a list applies them only for GO. */
export function seeAll(
  path: string | undefined,
  { conditions }: Question,
  { plan }: Scene,
  type: AnswerLink["type"] = "list",
): AnswerLink[] {
  const isLocked = conditions.some(needsGo) && !planAllows(plan, "advancedFilters");
  return path ? [{ type, path, needs: isLocked ? "advancedFilters" : null }] : [];
}

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** Labels that differ: rows that share one get as many of their further details as it takes. */
export function distinctLabels(details: string[][]): string[] {
  return details.map((own, at) => {
    let rivals = details.filter((other) => other !== own && other[0] === own[0]);
    const parts = own.slice(0, 1);
    for (const [field, detail] of own.entries()) {
      if (rivals.every((other) => other[field] === detail)) continue;
      parts.push(detail);
      rivals = rivals.filter((other) => other[field] === detail);
    }
    if (rivals.length > 0) parts.push(`${at + 1}`);
    return parts.filter(Boolean).join(" · ");
  });
}
