import { z } from "zod";
import { done, type Endpoint } from "./common.ts";
import { instant } from "./values.ts";
import { serviceInfoSchema } from "./service.ts";

export const serviceEndpoints = {
  health: { method: "GET", path: "/health", summary: "Answers 200 when ready", response: done },
  info: {
    method: "GET",
    path: "/info",
    summary: "The server's mode, sources and sign-in providers",
    response: serviceInfoSchema,
  },
  localClock: {
    method: "POST",
    path: "/local/clock",
    summary: "Set the clock; null returns to real time",
    body: z.object({ now: z.iso.datetime({ offset: true }).nullable() }),
    response: z.object({ now: instant }),
  },
  localIngest: {
    method: "POST",
    path: "/local/ingest",
    summary: "Run the daily ingestion now, and wait for it",
    response: done,
  },
} as const satisfies Record<string, Endpoint>;
