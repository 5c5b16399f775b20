import type { Plan, PlanId, PlanStatus } from "./plans.ts";
import { compareText } from "./text.ts";

/** Times are epoch milliseconds. `signedAt` is when the store vouched for the fact. */
interface Fact {
  periodId: string;
  signedAt: number;
}

/** What was bought: one paid or trial period of a subscription. */
export interface PeriodFact extends Fact {
  kind: "period";
  planId: PlanId | null;
  startsAt: number;
  expiresAt: number;
  trial: boolean;
  refunded: boolean;
}

/** What the store will bill at the next renewal, in the buyer's own currency. */
export interface Charge {
  planId: PlanId;
  amount: number;
  currency: string;
}

/** What happens when that period ends. */
export interface RenewalFact extends Fact {
  kind: "renewal";
  autoRenew: boolean;
  billingIssue: boolean;
  graceUntil: number | null;
  nextCharge?: Charge;
}

export type LedgerFact = PeriodFact | RenewalFact;

export interface Standing {
  /** GO holds before this time. */
  accessUntil: number;
  planId: PlanId | null;
  trial: boolean;
  autoRenew: boolean;
  billingIssue: boolean;
  nextCharge?: Charge;
}

export interface PlanState<Source> {
  plan: Plan;
  status: PlanStatus;
  /** The subscription that decides the state. */
  deciding: (Standing & { source: Source }) | null;
}

/** Orders two statements about one period: the newer wins, and on a tie the one that grants less. */
function precedence(fact: LedgerFact): number[] {
  return fact.kind === "period"
    ? [fact.signedAt, +fact.refunded, -fact.expiresAt, fact.startsAt, +fact.trial]
    : [fact.signedAt, -fact.autoRenew, -(fact.graceUntil ?? 0), +fact.billingIssue];
}

/** The fields that grant nothing. They only break a last tie, so that the order of arrival never matters. */
function detailsOf(fact: LedgerFact): string {
  if (fact.kind === "period") return fact.planId ?? "";
  return [fact.nextCharge?.planId, fact.nextCharge?.amount, fact.nextCharge?.currency].join(" ");
}

function supersedes(fact: LedgerFact, known: LedgerFact): boolean {
  const theirs = precedence(known);
  const difference = precedence(fact)
    .map((value, index) => value - (theirs[index] ?? 0))
    .find(Boolean);
  return (difference ?? compareText(detailsOf(fact), detailsOf(known))) > 0;
}

/** Keeps one fact of each kind per period. The result does not depend on order or repetition. */
export function mergeFacts(facts: readonly LedgerFact[]): LedgerFact[] {
  const winners = new Map<string, LedgerFact>();
  for (const fact of facts) {
    const key = `${fact.periodId} ${fact.kind}`;
    const known = winners.get(key);
    if (!known || supersedes(fact, known)) winners.set(key, fact);
  }
  return [...winners].sort(([a], [b]) => compareText(a, b)).map(([, fact]) => fact);
}

/** The period that started last decides, so refunding an earlier one changes nothing. */
export function standingOf(facts: readonly LedgerFact[]): Standing | null {
  const merged = mergeFacts(facts);
  const current = merged
    .filter((fact) => fact.kind === "period")
    .sort(
      (a, b) => a.startsAt - b.startsAt || a.expiresAt - b.expiresAt || compareText(a.periodId, b.periodId),
    )
    .at(-1);
  if (!current) return null;
  const { planId, trial } = current;
  if (current.refunded) return { accessUntil: 0, planId, trial, autoRenew: false, billingIssue: false };
  const renewal = merged
    .filter((fact) => fact.kind === "renewal")
    .find((fact) => fact.periodId === current.periodId);
  const billingIssue = renewal?.billingIssue ?? false;
  return {
    accessUntil: Math.max(current.expiresAt, renewal?.graceUntil ?? 0),
    planId,
    trial: trial && !billingIssue,
    autoRenew: renewal?.autoRenew ?? true,
    billingIssue,
    nextCharge: renewal?.nextCharge,
  };
}

function statusOf(standing: Standing, active: boolean): PlanStatus {
  if (standing.billingIssue && standing.autoRenew) return "payment_problem";
  if (!active) return "expired";
  if (standing.trial) return "trial";
  return standing.autoRenew ? "renews" : "ends";
}

/** A user has the best of all their subscriptions. */
export function planAt<Source extends { facts: readonly LedgerFact[] }>(
  subscriptions: readonly Source[],
  now: number,
): PlanState<Source> {
  const [deciding] = subscriptions
    .flatMap((source) => {
      const standing = standingOf(source.facts);
      return standing ? [{ ...standing, source }] : [];
    })
    .sort(
      (a, b) =>
        b.accessUntil - a.accessUntil ||
        +b.autoRenew - +a.autoRenew ||
        +a.trial - +b.trial ||
        +a.billingIssue - +b.billingIssue,
    );
  if (!deciding) return { plan: "free", status: "free", deciding: null };
  const active = deciding.accessUntil > now;
  return { plan: active ? "go" : "free", status: statusOf(deciding, active), deciding };
}
