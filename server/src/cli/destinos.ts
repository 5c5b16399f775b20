#!/usr/bin/env node
import { packageFile } from "../infrastructure/packageFiles.ts";
import { readSettings } from "../infrastructure/settings.ts";
import { runProgram } from "./program.ts";
import { serve, serveCommand, type ServeOptions } from "./serveCommand.ts";

await runProgram(
  serveCommand("destinos")
    .description(
      "Serves the web app and its API in local mode. The data is kept in DATA_DIR, or else in ./.data.",
    )
    .action((options: ServeOptions) =>
      serve("local", { WEB_DIR: packageFile("dist", "web"), ...readSettings(process.env) }, options),
    ),
);
