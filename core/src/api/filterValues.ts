import { z } from "zod";

/** "true" in a query string, and `true` in a JSON body such as a saved search's. */
export const yesOrNo = z.union([z.boolean(), z.stringbool()], "expected true or false");

export const ministryId = z.string().max(100).describe("A posting's or an item's `ministry`");
