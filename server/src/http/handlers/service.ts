import { type serviceEndpoints } from "@destinos/core";
import { sql } from "drizzle-orm";
import { serviceInfo } from "../../application/serviceInfo.ts";
import { OK, type AppParts, type HandlersOf } from "../handlers.ts";

export function serviceHandlers({ context, testData }: AppParts): HandlersOf<typeof serviceEndpoints> {
  return {
    async health() {
      await context.db.execute(sql`select 1`);
      return OK;
    },
    info: () => serviceInfo(context, testData),
  };
}
