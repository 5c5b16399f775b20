import { readdirSync, readFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { inTurn } from "../application/locking.ts";
import type { Context } from "../application/ports.ts";
import { referenceFiles } from "../db/schema.ts";
import { digestOf } from "../domain/ids.ts";
import { packageFile } from "./packageFiles.ts";

/** Loads the files in `data` into a database that has not seen them as they are: a new one, or an upgraded one. */
export async function loadReferenceFiles(context: Context): Promise<void> {
  const files = readdirSync(packageFile("data"))
    .filter((name) => name.endsWith(".csv"))
    .map((name) => ({ name, bytes: readFileSync(packageFile("data", name)) }));
  const digests = files.map(({ name, bytes }) => ({ name, digest: digestOf(bytes.toString()) }));
  const areLoaded = async (): Promise<boolean> =>
    isDeepStrictEqual(new Set(await context.db.select().from(referenceFiles)), new Set(digests));

  // Every command starts here, so the usual case takes one query, no lock and none of the parsers.
  if (await areLoaded()) return;
  const { changeCatalogue } = await import("../application/catalogue/rebuild.ts");
  const { storeReferenceData } = await import("../application/ingestion/referenceData.ts");
  await inTurn(context.locks, "setup", async () => {
    if (await areLoaded()) return;
    await changeCatalogue(context, async (tx) => {
      await storeReferenceData(tx, files);
      await tx.delete(referenceFiles);
      await tx.insert(referenceFiles).values(digests);
    });
  });
}
