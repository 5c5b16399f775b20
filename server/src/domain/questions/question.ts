import { isAboutJobs, type CityMetric, type Condition, type Criterion, type Situation } from "@destinos/core";

export type Subject = "postings" | "pay" | "holders" | "cities" | "gazette" | "jobs";

export type Order =
  | { by: "allowance" | "level" | "figure" | "published"; highestFirst: boolean }
  | { by: "closing"; highestFirst: false };

/** A question that was understood whole. It is stored with its answer, for a follow-up to build on. */
export interface Question {
  subject: Subject;
  conditions: Condition[];
  order?: Order;
  /** How many rows were asked for. */
  top?: number;
  /** Which figure of a city. */
  metric?: CityMetric;
  /** Whether it asks what the posts require. */
  requirements?: boolean;
  /** What the asker said of themselves, for an estimate. */
  person: { triennia?: number } & Partial<Pick<Situation, "children" | "scheme">>;
}

/** A condition that nobody typed. */
export function implied(criterion: Criterion): Condition {
  return { ...criterion, text: "", start: 0, end: 0 };
}

export function isAboutItems({ type }: Criterion): boolean {
  return type === "kind" || type === "nature" || type === "reference" || type === "published";
}

export function canApply(subject: Subject, condition: Criterion): boolean {
  if (subject === "jobs") return isAboutJobs(condition);
  return subject === "gazette" || !isAboutItems(condition);
}

export function canOrder(subject: Subject, { by }: Order): boolean {
  if (subject === "gazette") return by === "published" || by === "closing";
  if (subject === "jobs") return by === "closing";
  return subject === "cities" ? by === "figure" : by !== "figure" && by !== "published";
}

/** "Puedo optar" asks which posts suit the asker as much as which are open. */
export function asksWhatIsPossible(condition: Condition): boolean {
  return asksState(condition, "open") && /pued|can/i.test(condition.text);
}

export function asksState({ type, anyOf, negated }: Criterion, state: string): boolean {
  return type === "state" && !negated && anyOf.length === 1 && anyOf[0] === state;
}
