import { GROUPS, LANGUAGES } from "@destinos/core";
import { z } from "zod";

export const preferencesSchema = z.lazy(() =>
  z.object({
    language: z.enum(["system", ...LANGUAGES]),
    scheme: z.enum(["system", "light", "dark"]),
    // Only format 1 wrote these two. They start off the user's situation.
    group: z.enum(GROUPS).nullish(),
    triennia: z.partialRecord(z.enum(GROUPS), z.number()).optional(),
  }),
);

export type Preferences = z.infer<typeof preferencesSchema>;
export const DEFAULT_PREFERENCES: Preferences = { language: "system", scheme: "system" };
