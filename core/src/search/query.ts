// What the reader makes of typed text. These are schemas because the API sends a query with its results.
import { z } from "zod";
import { day } from "../api/values.ts";
import { GAZETTE_KINDS, GAZETTE_NATURES, PROCEDURES } from "../api/gazette.ts";
import { MISSION_TYPES } from "../api/postings.ts";
import { GROUPS } from "../grades.ts";
import { REGIONS } from "./regions.ts";

/** A region, a country or a city. A city has its country where the catalogue knows it. */
const area = z.object({ region: z.enum(REGIONS), countryId: z.string(), city: z.string() }).partial();
export type Area = z.infer<typeof area>;

/** Both ends are included, and a missing end is open. */
export interface Range<T> {
  min?: T;
  max?: T;
}
const numbers = z.object({ min: z.number(), max: z.number() }).partial();
const days = z.object({ min: day, max: day }).partial();

/** The words that were typed for something, and where they stand in the text. */
const typed = z.object({ text: z.string(), start: z.int(), end: z.int() });
export type Typed = z.infer<typeof typed>;

const STATES = ["open", "closed", "vacant", "diplomatsOnly"] as const;
export type State = (typeof STATES)[number];

const flag = typed.extend({ negated: z.boolean().optional() });

const conditionSchema = z.discriminatedUnion("type", [
  flag.extend({ type: z.literal("place"), anyOf: z.array(area), namesakes: z.array(area).optional() }),
  // Each alternative is a list of folded words that a row must all have, such as a post's name.
  flag.extend({ type: z.literal("words"), anyOf: z.array(z.array(z.string())), whole: z.boolean() }),
  flag.extend({ type: z.literal("missionType"), anyOf: z.array(z.enum(MISSION_TYPES)) }),
  flag.extend({ type: z.literal("ministry"), anyOf: z.array(z.string()) }),
  flag.extend({ type: z.literal("group"), anyOf: z.array(z.enum(GROUPS)) }),
  flag.extend({ type: z.literal("level"), anyOf: z.array(numbers) }),
  flag.extend({ type: z.literal("allowance"), anyOf: z.array(numbers) }),
  flag.extend({ type: z.literal("procedure"), anyOf: z.array(z.enum(PROCEDURES)) }),
  flag.extend({ type: z.literal("state"), anyOf: z.array(z.enum(STATES)) }),
  flag.extend({ type: z.literal("kind"), anyOf: z.array(z.enum(GAZETTE_KINDS)) }),
  flag.extend({ type: z.literal("nature"), anyOf: z.array(z.enum(GAZETTE_NATURES)) }),
  flag.extend({ type: z.literal("reference"), anyOf: z.array(z.string()) }),
  flag.extend({ type: z.literal("published"), anyOf: z.array(days) }),
  flag.extend({ type: z.literal("closes"), anyOf: z.array(days) }),
  // Only the filter of that name gives this one.
  flag.extend({ type: z.literal("postName"), anyOf: z.array(z.string()) }),
]);

/** A row meets a condition if it fits any of its alternatives, or none of them where it is negated. */
export type Condition = z.infer<typeof conditionSchema>;

type Untyped<Each> = Each extends Typed ? Omit<Each, keyof Typed> : never;
/** A condition apart from the words that gave it. A filter's values become these too. */
export type Criterion = Untyped<Condition>;

export const querySchema = z.object({
  conditions: z.array(conditionSchema).describe("A row must meet all of them"),
  locked: z.array(conditionSchema).describe("Understood, but not applied without GO"),
  corrections: z.array(z.object({ typed: z.string(), read: z.string() })),
  unknown: z.array(z.string()).describe("Words that were not understood. With any, nothing is found"),
});
export type Query = z.infer<typeof querySchema>;
