import { Refusal, type PlanId } from "@destinos/core";
import type { z } from "zod";
import type { Settings } from "../settings.ts";

const TIMEOUT_MS = 10_000;

export function planOfProduct(settings: Settings, ...productIds: (string | undefined)[]): PlanId | null {
  return productIds.includes(settings.PRODUCT_MONTHLY)
    ? "monthly"
    : productIds.includes(settings.PRODUCT_YEARLY)
      ? "yearly"
      : null;
}

/** Null where the store knows no such purchase. Any other fault asks the caller to try again. */
export async function callStore<Schema extends z.ZodType>(
  url: string,
  request: RequestInit,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const unavailable = (why: string): Refusal => new Refusal("unavailable", `The store ${why}. Try again.`);
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(() => {
    throw unavailable("did not answer");
  });
  const body: unknown = await response.json().catch(() => undefined);
  if ([400, 404, 410].includes(response.status)) return null;
  if (!response.ok) throw unavailable(`answered ${response.status}`);
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw unavailable("gave an unexpected reply");
  return parsed.data;
}
