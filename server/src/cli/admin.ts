#!/usr/bin/env node
import { Command } from "commander";
import { runProgram } from "./program.ts";
import { addReadCommand } from "./readCommand.ts";
import { addRecordCommands } from "./recordCommands.ts";
import { addSourceCommands } from "./sourceCommands.ts";
import { addStatusCommand } from "./statusCommand.ts";
import { addUpkeepCommands } from "./upkeepCommands.ts";
import { addUserCommands } from "./userCommands.ts";

const program = new Command("destinos-admin").description(
  "The operator's commands. They work whether or not the server is running.",
);
for (const add of [
  addSourceCommands,
  addReadCommand,
  addStatusCommand,
  addUpkeepCommands,
  addRecordCommands,
  addUserCommands,
])
  add(program);
await runProgram(program);
