#!/usr/bin/env node
import { readSettings } from "../infrastructure/settings.ts";
import { runProgram } from "./program.ts";
import { serve, serveCommand, type ServeOptions } from "./serveCommand.ts";

await runProgram(
  serveCommand("destinos-server")
    .description("Serves the API. Settings come from the environment; see docs/deployment.md.")
    .option("--local", "local mode: stand-ins for sign-in, the store, push and mail")
    .action((options: ServeOptions & { local?: true }) =>
      serve(options.local ? "local" : "production", readSettings(process.env), options),
    ),
);
