import type { Command } from "commander";
import { InputError } from "../domain/errors.ts";
import { backUpEmbedded, restoreEmbedded } from "../infrastructure/database/embedded.ts";
import { commandSettings, withContext } from "./commandContext.ts";
import { print } from "./program.ts";
const NOT_EMBEDDED = "This command covers the embedded database. For PostgreSQL, use pg_dump and pg_restore.";

export function addUpkeepCommands(program: Command): void {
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
      const settings = commandSettings();
      if (settings.DATABASE_URL) throw new InputError(NOT_EMBEDDED);
      const kept = await restoreEmbedded(settings.DATA_DIR, file);
      print(`Restored ${file}.${kept ? ` The database that it replaced is kept in ${kept}.` : ""}`);
    });
}
