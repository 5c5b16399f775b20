// One run of the daily ingestion, on a thread of its own, so that parsing never stalls a search.
import { parentPort, workerData } from "node:worker_threads";
import { ingestEverything, INGESTION_LOCK } from "../application/ingestion/daily.ts";
import { unlessBusy } from "../application/locking.ts";
import { createContext } from "./context.ts";
import { connectTo } from "./database/connection.ts";
import type { IngestionTask } from "./schedule.ts";
import { liveSources } from "./sources/liveSources.ts";
import { savedSources } from "./sources/savedSources.ts";

const { address, settings, mode, from } = workerData as IngestionTask;
const database = connectTo(address);
try {
  const context = await createContext(database, settings, mode, (line) => parentPort?.postMessage(line));
  // The server is stopping. In a thread, `process.exit` ends only the thread.
  parentPort?.once("message", () => context.rounds.stop().then(() => process.exit()));
  parentPort?.unref();
  const ran = await unlessBusy(context.locks, INGESTION_LOCK, () =>
    ingestEverything(context, from ? savedSources(from) : liveSources(settings)),
  );
  if (!ran) context.log("Another process is reading the sources.");
} finally {
  await database.close();
}
