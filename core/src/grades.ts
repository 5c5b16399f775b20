export const GROUPS = ["A1", "A2", "B", "C1", "C2", "E"] as const;
export type Group = (typeof GROUPS)[number];

export const MIN_LEVEL = 14;
export const MAX_LEVEL = 30;
export const MAX_TRIENNIA = 20;

/** Allowances are published by the year and paid in this many equal parts. */
export const PAYMENTS_PER_YEAR = 14;

/** The levels that each group may hold: Real Decreto-ley 6/2023, transitional provision 6. */
export const LEVEL_INTERVALS: Partial<Record<Group, { min: number; max: number }>> = {
  A1: { min: 24, max: 30 },
  A2: { min: 20, max: 26 },
  B: { min: 18, max: 24 },
  C1: { min: 16, max: 22 },
  C2: { min: 14, max: 18 },
};

/** Reads "A1", "A2C1", "C1/C2" or "a1, a2". Anything else gives null. */
export function parseGroups(text: string): Group[] | null {
  const compact = text.toUpperCase().replace(/[\s/,;.|+\-–YO]/g, "");
  if (!/^(A1|A2|B|C1|C2|E)+$/.test(compact)) return null;
  return GROUPS.filter((group) => compact.includes(group));
}
