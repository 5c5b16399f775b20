import { z } from "zod";
import { GROUPS, MAX_LEVEL, MIN_LEVEL } from "../grades.ts";
import { countryCode, day, instant, searchText } from "./common.ts";

export const MISSION_TYPES = ["embassy", "consulate", "permanent_representation"] as const;
export type MissionType = (typeof MISSION_TYPES)[number];

export const POSTING_SORTS = ["city", "allowance", "level"] as const;
export type PostingSort = (typeof POSTING_SORTS)[number];

export const postingSchema = z.object({
  id: z.string(),
  countryId: z.string(),
  countryNameEs: z.string(),
  countryNameEn: z.string(),
  city: z.string(),
  cityId: z.string(),
  missionType: z.enum(MISSION_TYPES),
  missionName: z.string(),
  postName: z.string(),
  postCode: z.string().nullable(),
  groups: z.array(z.enum(GROUPS)),
  level: z.int().nullable(),
  specificAllowanceEur: z.number().nullable().describe("Monthly: the published yearly amount ÷ 14"),
  abroadModuleEur: z.number().nullable().describe("Monthly"),
  figuresSource: z.enum(["staffing", "gazette", "operator"]),
  figuresDate: day.describe("The date of the allowance's source, or else of the newest source"),
  active: z.boolean(),
  updatedAt: instant,
});
export type Posting = z.infer<typeof postingSchema>;

const level = z.coerce.number<number>().int().min(MIN_LEVEL).max(MAX_LEVEL);

export const postingFilterSchema = z
  .object({
    q: searchText,
    country: countryCode,
    missionType: z.enum(MISSION_TYPES),
    sort: z.enum(POSTING_SORTS),
    group: z.enum(GROUPS).describe("GO only"),
    levelMin: level.describe("GO only"),
    levelMax: level.describe("GO only"),
    postName: searchText.describe("GO only"),
  })
  .partial();
export type PostingFilter = z.infer<typeof postingFilterSchema>;

export const holderSchema = z.object({
  id: z.string(),
  postingId: z.string(),
  displayName: z.string(),
  fromDate: day
    .nullable()
    .describe("The day the appointment was published; null if only the dismissal is known"),
  toDate: day.nullable(),
  sourceResolutionId: z.string().nullable(),
});
export type Holder = z.infer<typeof holderSchema>;
