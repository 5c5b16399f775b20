import type { Command } from "commander";
import { statusOf, type Status } from "../application/operator/status.ts";
import type { Problem } from "../domain/catalogue/amendments.ts";
import { InputError } from "../domain/errors.ts";
import { backUpEmbedded, restoreEmbedded } from "../infrastructure/database/embedded.ts";
import { readSettings } from "../infrastructure/settings.ts";
import { withContext } from "./commandContext.ts";
import { print } from "./program.ts";

const SHOWN = 20;
const NOT_EMBEDDED = "This command covers the embedded database. For PostgreSQL, use pg_dump and pg_restore.";

function describeStatus({ totals, runs, silent, unreadPages, unmatchedRows }: Status, all: boolean): string {
  const section = (title: string, lines: string[]): string[] => {
    const shown = all ? lines : lines.slice(0, SHOWN);
    return [
      "",
      `${title} (${lines.length})`,
      ...shown.map((line) => `  ${line}`),
      ...(shown.length < lines.length ? ["  … pass --all to see the rest"] : []),
    ];
  };
  const problem = ({ gazetteRef, text }: Problem): string => `${gazetteRef}: ${text}`;
  return [
    Object.entries(totals)
      .map(([name, total]) => `${total} ${name}`)
      .join(", "),
    ...section(
      "Last runs",
      runs.map(
        ({ name, state, startedAt, detail }) =>
          `${name}: ${state}, started ${startedAt.toISOString()}. ${detail}`,
      ),
    ),
    ...section("Silent sources", silent),
    ...section("Unread pages", unreadPages.map(problem)),
    ...section("Unmatched rows", unmatchedRows.map(problem)),
  ].join("\n");
}

export function addUpkeepCommands(program: Command): void {
  program
    .command("status")
    .description("each source's last run, silent sources, unread pages and unmatched rows")
    .option("--all", `list more than ${SHOWN} of each`)
    .action(({ all = false }: { all?: boolean }) =>
      withContext(async (context) => describeStatus(await statusOf(context), all)),
    );

  program
    .command("backup")
    .description("write the embedded database to a file, even while the server runs")
    .argument("<file>", "such as backup.tar.gz")
    .action((file: string) =>
      withContext(async (_context, _settings, { address }) => {
        if (!("socketDir" in address)) throw new InputError(NOT_EMBEDDED);
        await backUpEmbedded(address.socketDir, file);
        return `Wrote ${file}.`;
      }),
    );

  program
    .command("restore")
    .description("replace the embedded database with a backup; stop the server first")
    .argument("<file>", "a file that backup wrote")
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      if (settings.DATABASE_URL) throw new InputError(NOT_EMBEDDED);
      const kept = await restoreEmbedded(settings.DATA_DIR, file);
      print(`Restored ${file}.${kept ? ` The database that it replaced is kept in ${kept}.` : ""}`);
    });
}
