import { Option, type Command } from "commander";
import { eq } from "drizzle-orm";
import { sendAlerts } from "../application/alerts/sendAlerts.ts";
import { importCities } from "../application/ingestion/cityImports.ts";
import { INGESTION_LOCK } from "../application/ingestion/daily.ts";
import { ingestGazette, type GazetteRange } from "../application/ingestion/gazette.ts";
import { importMissions, type Importer } from "../application/ingestion/imports.ts";
import { importJobs } from "../application/ingestion/jobImports.ts";
import { ingestJobs } from "../application/ingestion/jobs.ts";
import { importModules, importPay } from "../application/ingestion/payImports.ts";
import type { Sources } from "../application/ingestion/ports.ts";
import { recordRun } from "../application/ingestion/sourceRuns.ts";
import { importStaffing, type StaffingOptions } from "../application/ingestion/staffing.ts";
import { ingestStaffing } from "../application/ingestion/staffingPortal.ts";
import { inTurn } from "../application/locking.ts";
import { notifyOperator } from "../application/operator/faults.ts";
import type { Context } from "../application/ports.ts";
import { jobPages } from "../db/schema.ts";
import { InputError } from "../domain/errors.ts";
import { liveSources } from "../infrastructure/sources/liveSources.ts";
import { readSourceFile, savedSources } from "../infrastructure/sources/savedSources.ts";
import { argument, dayArgument, withContext } from "./commandContext.ts";
import { print } from "./program.ts";

const fromOption = (): Option => new Option("--from <dir>", "read a sources folder, with no network");

function withSources(
  from: string | undefined,
  work: (context: Context, sources: Sources) => Promise<void>,
): Promise<void> {
  const saved = from ? savedSources(from) : null;
  return withContext(async (context, settings) => {
    const run = (): Promise<void> =>
      work(context, saved ?? liveSources(settings)).finally(() => notifyOperator(context));
    if (saved) await run();
    else
      await inTurn(context.locks, INGESTION_LOCK, run, () =>
        print("Waiting for the ingestion that is running."),
      );
  });
}

function addIngestCommands(ingest: Command): void {
  ingest
    .command("gazette")
    .description("read the BOE's daily summaries and their pages, then send alerts")
    .addOption(fromOption())
    .option("--since <date>", "the first day, which is read even if it was read before", dayArgument)
    .option("--until <date>", "the last day", dayArgument)
    .option("--reread", "fetch and read pages again, even those that were read before")
    .action(({ from, ...range }: GazetteRange & { from?: string }) => {
      if (range.since && range.until && range.since > range.until)
        throw new InputError("--since is after --until.");
      return withSources(from, async (context, { gazette }) => {
        if ((await gazette.savedDays?.())?.length === 0)
          throw new InputError(`${from} has no boe/sumario/AAAAMMDD.json file.`);
        await ingestGazette(context, gazette, range);
      });
    });
  ingest
    .command("staffing")
    .description("find and read the published staffing lists")
    .addOption(fromOption())
    .action(({ from }: { from?: string }) => withSources(from, ingestStaffing));
  ingest
    .command("jobs")
    .description("read the mission pages that job-pages lists")
    .action(() =>
      withSources(
        undefined,
        async (context, { missionPage }) => missionPage && ingestJobs(context, missionPage),
      ),
    );
}

const IMPORTERS: [string, string, Importer][] = [
  ["missions", "the mission directory", importMissions],
  ["pay", "one year's pay table", importPay],
  ["modules", "abroad multipliers by country, or amounts by posting or city", importModules],
  ["cities", "cost and quality of life", importCities],
  ["jobs", "offers for local staff", importJobs],
];

function addImportCommands(imports: Command): void {
  imports
    .command("staffing")
    .description("the staffing list (RPT)")
    .argument("<file>", ".xlsx or .csv")
    .option(
      "--as-of <date>",
      "the date of the list (default: the date in its name or title, or else today)",
      dayArgument,
    )
    .option("--confirm", "accept a list that deactivates over a fifth of the posts")
    .action(async (path: string, options: StaffingOptions) => {
      const file = await readSourceFile(path);
      await withContext(async (context) => {
        await recordRun(context, "staffing", () => importStaffing(context, file, options));
        await sendAlerts(context);
      });
    });
  for (const [name, description, importer] of IMPORTERS) {
    imports
      .command(name)
      .description(description)
      .argument("<file>", ".csv, .tsv or .xlsx")
      .action(async (path: string) => {
        const file = await readSourceFile(path);
        await withContext(async (context) => `${name}: ${await importer(context, file)}`);
      });
  }
}

function addJobPageCommands(pages: Command): void {
  const address = argument(
    (text) => (/^https?:\/\//i.test(text) ? URL.parse(text)?.href : null),
    "an http or https address",
  );
  const list = async ({ db }: Context): Promise<string> =>
    (await db.select().from(jobPages).orderBy(jobPages.url)).map(({ url }) => url).join("\n") ||
    "No pages are listed.";
  pages
    .command("list")
    .description("show the pages")
    .action(() => withContext(list));
  pages
    .command("add")
    .description("read this page at each ingestion")
    .argument("<url>", "a mission's page", address)
    .action((url: string) =>
      withContext((context) =>
        context.db
          .insert(jobPages)
          .values({ url })
          .onConflictDoNothing()
          .then(() => list(context)),
      ),
    );
  pages
    .command("remove")
    .description("stop reading this page")
    .argument("<url>", "a listed page", address)
    .action((url: string) =>
      withContext((context) =>
        context.db
          .delete(jobPages)
          .where(eq(jobPages.url, url))
          .then(() => list(context)),
      ),
    );
}

export function addSourceCommands(program: Command): void {
  addIngestCommands(program.command("ingest").description("read a source"));
  addImportCommands(
    program.command("import").description("load a file, all or nothing; docs/operator.md has the formats"),
  );
  addJobPageCommands(
    program.command("job-pages").description("the mission pages that are read for job offers"),
  );
}
