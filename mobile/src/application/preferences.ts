import { GROUPS, LANGUAGES } from "@destinos/core";
import { z } from "zod";

export const preferencesSchema = z.object({
  language: z.enum(["system", ...LANGUAGES]),
  scheme: z.enum(["system", "light", "dark"]),
  group: z.enum(GROUPS).nullable(),
  triennia: z.partialRecord(z.enum(GROUPS), z.number()),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export const DEFAULT_PREFERENCES: Preferences = {
  language: "system",
  scheme: "system",
  group: null,
  triennia: {},
};
