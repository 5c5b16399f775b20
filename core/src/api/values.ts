// Single values that many requests and replies have.
import { z } from "zod";

export const MAX_QUERY_LENGTH = 200;

export const day = z.iso.date();
export const instant = z.iso.datetime();
export const countryCode = z
  .string()
  .regex(/^[A-Za-z]{2}$/, "expected a two-letter country code")
  .toUpperCase();
export const searchText = z.string().max(MAX_QUERY_LENGTH);
