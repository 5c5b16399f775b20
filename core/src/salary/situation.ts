import { z } from "zod";
import { GROUPS } from "../grades.ts";

/** Those who joined before 2011 are in clases pasivas, and later entrants in the general scheme. */
export const PENSION_SCHEMES = ["general", "pasivos"] as const;
export type PensionScheme = (typeof PENSION_SCHEMES)[number];

/** What a person's pay depends on, whatever the post. */
export const situationSchema = z.lazy(() =>
  z.object({
    group: z.enum(GROUPS).nullable(),
    triennia: z.partialRecord(z.enum(GROUPS), z.int()),
    scheme: z.enum(PENSION_SCHEMES),
    children: z.int(),
    /** How many people move, counting the official. */
    movers: z.int(),
  }),
);
export type Situation = z.infer<typeof situationSchema>;

/** What is assumed of someone who has told us nothing. */
export const UNKNOWN_SITUATION: Situation = {
  group: null,
  triennia: {},
  scheme: "general",
  children: 0,
  movers: 1,
};

export function isSameSituation(a: Situation, b: Situation): boolean {
  const facts = ({ group, triennia, scheme, children, movers }: Situation): string =>
    [group, scheme, children, movers, GROUPS.map((name) => triennia[name] ?? 0)].join();
  return facts(a) === facts(b);
}
