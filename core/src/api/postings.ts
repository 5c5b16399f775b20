import { z } from "zod";
import { GROUPS, MAX_LEVEL, MIN_LEVEL } from "../grades.ts";
import { FOREIGN_MINISTRY } from "../ministries.ts";
import { REGIONS } from "../search/regions.ts";
import { countryCode, day, instant, searchText } from "./values.ts";
import { ministryId, yesOrNo } from "./filterValues.ts";

export const MISSION_TYPES = ["embassy", "consulate", "permanent_representation"] as const;
export type MissionType = (typeof MISSION_TYPES)[number];

export const POSTING_SORTS = ["closing", "city", "allowance", "level"] as const;
export type PostingSort = (typeof POSTING_SORTS)[number];

/** How a post is filled. `eventual` is open to career staff and to political appointees alike. */
export const PROVISIONS = ["libre_designacion", "concurso", "eventual", "decree"] as const;
export type Provision = (typeof PROVISIONS)[number];

// A field with a default is missing from replies that phones cached in stored format 1.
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
  abroadMultiplier: z
    .number()
    .nullable()
    .default(null)
    .describe("The country's M1 × M2, where abroadModuleEur is null"),
  figuresSource: z.enum(["staffing", "gazette", "operator"]),
  figuresDate: day.describe("The date of the allowance's source, or else of the newest source"),
  ministry: z.string().default(FOREIGN_MINISTRY).describe("An id that outlives the ministry's renamings"),
  vacant: z.boolean().nullable().default(null).describe("By the staffing list. Vacant does not mean open"),
  vacantAsOf: day.nullable().default(null).describe("The date of the staffing list that says so"),
  provision: z.enum(PROVISIONS).nullable().default(null).describe("Nobody applies where it is `decree`"),
  diplomatsOnly: z.boolean().nullable().default(null),
  corps: z.string().nullable().default(null).describe("As published: a corps, or a key such as EX11"),
  closingDays: z.array(day).default([]).describe("Of its calls that were not annulled, earliest first"),
  openUntil: day.nullable().default(null).describe("The next closing day, today's included"),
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
    region: z.enum(REGIONS),
    ministry: ministryId,
    open: yesOrNo,
    vacant: yesOrNo,
    diplomatsOnly: yesOrNo.describe("False leaves out the posts known to be reserved to diplomats"),
    sort: z.enum(POSTING_SORTS),
    group: z.enum(GROUPS).describe("GO only"),
    levelMin: level.describe("GO only"),
    levelMax: level.describe("GO only"),
    postName: searchText.describe("GO only"),
  })
  .partial();
export type PostingFilter = z.infer<typeof postingFilterSchema>;
