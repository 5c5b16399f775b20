import { z } from "zod";
import type { Feature } from "../plans.ts";

export const MAX_PAGE_SIZE = 200;
export const DEFAULT_PAGE_SIZE = 20;

export const idParams = z.object({ id: z.string().max(100) });
export const done = z.object({ ok: z.literal(true) });

/** Text that a person or a store sent. PostgreSQL cannot hold the NUL character. */
export function givenText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "required")
    .max(max, "too long")
    .regex(/^[^\0]*$/, "invalid character");
}

export const paging = {
  limit: z.coerce.number<number>().int().min(0).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  offset: z.coerce.number<number>().int().min(0).default(0),
};

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), total: z.int() });
}

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_receipt: 400,
  store_unavailable: 400,
  provider_unavailable: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_token: 401,
  plan_required: 403,
  not_found: 404,
  timed_out: 408,
  owned_elsewhere: 409,
  too_large: 413,
  limit_reached: 429,
  too_many_devices: 429,
  rate_limited: 429,
  headers_too_large: 431,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

/** A request that the server turns down, as thrown on the server and again in the app. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** One route of the API. The server's validation, the OpenAPI document and the app's client come from it. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  /** Who may call: anyone unless it says a signed-in account, or a plan with a feature. */
  needs?: "account" | Feature;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}
