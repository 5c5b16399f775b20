import { z } from "zod";
import { idParams, type Endpoint } from "./common.ts";

export const CITY_METRICS = ["colIndex", "housingIndex", "groceriesIndex", "qualityOfLife"] as const;
export type CityMetric = (typeof CITY_METRICS)[number];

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
    z.object({
      metric: z.enum(CITY_METRICS),
      value: z.number(),
      year: z.int(),
      source: z.string(),
      excludesHousing: z.boolean(),
    }),
  ),
});
export type City = z.infer<typeof citySchema>;

export const citiesEndpoints = {
  city: {
    method: "GET",
    path: "/postings/:id/city",
    summary: "The cost and quality of life in a posting's city",
    needs: "city",
    params: idParams,
    response: citySchema,
  },
} as const satisfies Record<string, Endpoint>;
