import { MADRID } from "@destinos/core";
import { Cron } from "croner";
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { sendAlerts } from "../application/alerts/sendAlerts.ts";
import { finishDeletions } from "../application/accounts/deletion.ts";
import { forgetOldMessages } from "../application/assistant/conversation.ts";
import { forgetOldUsage } from "../application/assistant/quota.ts";
import { reconcile } from "../application/billing/ledger.ts";
import type { LiveCatalogue } from "../application/catalogue/liveCatalogue.ts";
import { unlessBusy } from "../application/locking.ts";
import { notifyOperator } from "../application/operator/faults.ts";
import type { Context } from "../application/ports.ts";
import type { Mode } from "../db/schema.ts";
import { reasonOf } from "../domain/errors.ts";
import type { DatabaseAddress } from "./database/connection.ts";
import { packageFile } from "./packageFiles.ts";
import type { Settings } from "./settings.ts";

export interface IngestionTask {
  address: DatabaseAddress;
  settings: Settings;
  mode: Mode;
  from?: string;
}

/** The issue appears about 07:35. The later runs catch a late or extraordinary one. */
const INGESTION_TIMES = "15 8,14,22 * * *";
const UPKEEP_TIMES = "*/10 * * * *";
const REFRESH_MS = 200;

/** A server's background work. */
export class Schedule {
  private readonly crons: Cron[] = [];
  private refreshTimer?: NodeJS.Timeout;
  private thread?: Worker;
  private readonly inTurn = pLimit(1);
  private stopped = false;

  constructor(
    private readonly context: Context,
    private readonly catalogue: LiveCatalogue,
    private readonly task: IngestionTask,
  ) {}

  private readonly report = (error: unknown): void => {
    if (!this.stopped)
      this.context.log(`Background work failed, and will be tried again. ${reasonOf(error)}`);
  };

  /** Runs the ingestion once any run in progress has ended. */
  ingest(): Promise<void> {
    const run = this.inTurn(async () => {
      if (this.stopped) return;
      this.thread = new Worker(packageFile("dist", "ingestionThread.js"), { workerData: this.task }).on(
        "message",
        this.context.log,
      );
      await once(this.thread, "exit").finally(() => (this.thread = undefined));
    });
    run.catch(this.report);
    return run;
  }

  private async upkeep(): Promise<void> {
    const { context } = this;
    await unlessBusy(context.locks, "upkeep", async () => {
      await sendAlerts(context);
      await reconcile(context);
      await finishDeletions(context);
      await forgetOldUsage(context);
      await forgetOldMessages(context);
      // The ingestion thread tells the operator itself, and may not have recorded its run yet.
      if (!this.thread) await notifyOperator(context);
    }).catch(this.report);
  }

  private followCatalogue(failing = false): void {
    if (this.stopped) return;
    this.refreshTimer = setTimeout(() => {
      this.catalogue.refresh().then(
        () => this.followCatalogue(),
        (error: unknown) => {
          if (!failing) this.report(error);
          this.followCatalogue(true);
        },
      );
    }, REFRESH_MS);
  }

  start(ingestDaily: boolean): void {
    this.followCatalogue();
    this.crons.push(new Cron(UPKEEP_TIMES, { protect: true }, () => this.upkeep()));
    if (ingestDaily)
      this.crons.push(
        new Cron(INGESTION_TIMES, { timezone: MADRID, protect: true, catch: true }, () => this.ingest()),
      );
    void this.upkeep();
  }

  /** A run that is cut short resumes on the next start. Mail in flight is recorded first, or it would go again. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.refreshTimer);
    for (const cron of this.crons) cron.stop();
    this.thread?.postMessage("stop");
    const ingestionEnded = this.inTurn(() => undefined);
    await Promise.all([this.context.rounds.stop(), ingestionEnded]);
  }
}
