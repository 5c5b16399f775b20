import { OIDC_PROVIDERS, type ServiceInfo } from "@destinos/core";
import { cityValues, sourceRuns } from "../db/schema.ts";
import type { Context } from "./ports.ts";

/** Raise this when an older app would misread the API, or work out a wrong figure from it. */
const MIN_APP_VERSION = "2.0.0";

/** The part of the status that the app shows. */
export async function serviceInfo(
  { db, mode, providers, stores, operator }: Context,
  testData: boolean,
): Promise<ServiceInfo> {
  const runs = await db.select().from(sourceRuns).orderBy(sourceRuns.name);
  return {
    mode,
    testData,
    minAppVersion: MIN_APP_VERSION,
    operator: { name: operator.name, contact: operator.contact },
    sources: runs.map(({ name, state, lastSuccessAt }) => ({
      name,
      state,
      lastSuccessAt: lastSuccessAt?.toISOString() ?? null,
    })),
    citySources: (
      await db.selectDistinct({ source: cityValues.source }).from(cityValues).orderBy(cityValues.source)
    ).map(({ source }) => source),
    providers: OIDC_PROVIDERS.filter((name) => providers[name]),
    appStoreProducts: stores.apple?.productIds ?? null,
  };
}
