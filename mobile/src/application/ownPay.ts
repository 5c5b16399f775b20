// What the user tells the app about their pay. It stays on the device, and belongs to no account.
import { situationSchema, typedIndemnitySchema, UNKNOWN_SITUATION } from "@destinos/core";
import { z } from "zod";
import type { Preferences } from "./preferences";

export const MAX_COMPARED = 3;

export const ownPaySchema = z.lazy(() =>
  z.object({
    /** Its group is null until the user has given it. */
    situation: situationSchema,
    /** By country. */
    indemnities: z.record(z.string(), typedIndemnitySchema.optional()),
    /** The ids of the postings in the comparison. */
    compared: z.array(z.string()),
  }),
);
export type OwnPay = z.infer<typeof ownPaySchema>;

/** Format 1 kept the group and the triennia among the preferences. */
export function firstOwnPay({ group, triennia = {} }: Preferences): OwnPay {
  return {
    situation: { ...UNKNOWN_SITUATION, group: group ?? null, triennia },
    indemnities: {},
    compared: [],
  };
}
