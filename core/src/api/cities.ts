import { z } from "zod";
import { idParams, type Endpoint } from "./common.ts";

export const CITY_METRICS = ["colIndex", "housingIndex", "groceriesIndex", "qualityOfLife"] as const;
export type CityMetric = (typeof CITY_METRICS)[number];

/** What each figure is about. Anyone may know a city's topics; the figures are GO's. */
export const CITY_TOPICS = {
  colIndex: "cost",
  housingIndex: "housing",
  groceriesIndex: "food",
  qualityOfLife: "quality",
} as const satisfies Record<CityMetric, string>;

/** Where a figure was measured. A reply that a phone has kept may lack these, and is then the city's own. */
const reachSchema = z.object({
  reach: z.enum(["city", "station", "country"]).default("city"),
  station: z.string().nullable().default(null).describe("The other city, where the reach is station"),
});
export type FigureReach = z.infer<typeof reachSchema>;

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  countryId: z.string(),
  colIndex: z.number().nullable().describe("Madrid = 100"),
  housingIndex: z.number().nullable(),
  groceriesIndex: z.number().nullable(),
  qualityOfLife: z.number().nullable().describe("0 to 100"),
  dataYear: z.int().nullable(),
  figures: z.array(
    reachSchema.extend({
      metric: z.enum(CITY_METRICS),
      value: z.number(),
      year: z.int(),
      source: z.string(),
      excludesHousing: z.boolean(),
    }),
  ),
});
export type City = z.infer<typeof citySchema>;
export type CityFigure = City["figures"][number];

const cityCoverageSchema = z.object({
  cities: z
    .record(z.string(), z.array(reachSchema.extend({ topic: z.enum(CITY_TOPICS) })))
    .describe("By a posting's cityId"),
});
export type CityCoverage = z.infer<typeof cityCoverageSchema>;

export const citiesEndpoints = {
  city: {
    method: "GET",
    path: "/postings/:id/city",
    summary: "The cost and quality of life in a posting's city",
    needs: "city",
    params: idParams,
    response: citySchema,
  },
  cityCoverage: {
    method: "GET",
    path: "/cities/coverage",
    summary: "Which figures exist for each city with a posting, without their values",
    response: cityCoverageSchema,
  },
} as const satisfies Record<string, Endpoint>;
