import type { z } from "zod";
import { accountEndpoints } from "./accountEndpoints.ts";
import { alertsEndpoints } from "./alerts.ts";
import { assistantEndpoints } from "./assistant.ts";
import { catalogueEndpoints } from "./catalogueEndpoints.ts";
import { citiesEndpoints } from "./cities.ts";
import { favouritesEndpoints } from "./favourites.ts";
import { jobsEndpoints } from "./jobs.ts";
import { serviceEndpoints } from "./serviceEndpoints.ts";

/** Every route. Those named `local…` exist in local mode only. */
export const endpoints = {
  ...serviceEndpoints,
  ...catalogueEndpoints,
  ...citiesEndpoints,
  ...jobsEndpoints,
  ...accountEndpoints,
  ...alertsEndpoints,
  ...favouritesEndpoints,
  ...assistantEndpoints,
};

export type EndpointName = keyof typeof endpoints;
type Part = "params" | "query" | "body";
type Spec<Name extends EndpointName> = (typeof endpoints)[Name];

/** What a client sends to an endpoint. */
export type RequestOf<Name extends EndpointName> = {
  -readonly [P in Part & keyof Spec<Name>]: z.input<Spec<Name>[P]>;
};
/** What the server's handler receives, after validation. */
export type ParsedRequestOf<Name extends EndpointName> = {
  [P in Part & keyof Spec<Name>]: z.output<Spec<Name>[P]>;
};
export type ResponseOf<Name extends EndpointName> = z.output<Spec<Name>["response"]>;
