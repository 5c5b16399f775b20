export const PLANS = ["free", "go"] as const;
export type Plan = (typeof PLANS)[number];

export const BILLING_PERIODS = ["monthly", "yearly"] as const;
export type PlanId = (typeof BILLING_PERIODS)[number];

export const STORES = ["apple", "google", "local"] as const;
export type StoreName = (typeof STORES)[number];

export const FREE_QUESTIONS_PER_DAY = 5;
export const MAX_FAVOURITES = 200;

/** What each plan may do. The server's gates, the app's locks and the paywall all read this table. */
export const FEATURE_PLANS = {
  alerts: ["go"],
  unlimitedQuestions: ["go"],
  holders: ["go"],
  city: ["go"],
  advancedFilters: ["go"],
  support: ["go"],
} as const satisfies Record<string, readonly Plan[]>;

export type Feature = keyof typeof FEATURE_PLANS;
export const FEATURES = Object.keys(FEATURE_PLANS) as Feature[];

export function planAllows(plan: Plan, feature: Feature): boolean {
  return (FEATURE_PLANS[feature] as readonly Plan[]).includes(plan);
}

export const PLAN_STATUSES = ["free", "trial", "renews", "ends", "payment_problem", "expired"] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];
