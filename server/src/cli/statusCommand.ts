import type { Command } from "commander";
import { statusOf, type Status } from "../application/operator/status.ts";
import type { Problem } from "../domain/catalogue/amendments.ts";
import { withContext } from "./commandContext.ts";

const SHOWN = 20;

function describeStatus(status: Status, all: boolean): string {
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
    Object.entries(status.totals)
      .map(([name, total]) => `${total} ${name}`)
      .join(", "),
    ...section("Needs attention", status.faults),
    ...section(
      "Last runs",
      status.runs.map(
        ({ name, state, startedAt, detail }) =>
          `${name}: ${state}, started ${startedAt.toISOString()}. ${detail}`,
      ),
    ),
    ...section("Notes", status.notes),
    ...section("Unread pages", status.unreadPages.map(problem)),
    ...section("Partly read", status.partlyRead.map(problem)),
    ...section("Unmatched rows", status.unmatchedRows.map(problem)),
    ...section("Other departments' items that may hide a post abroad", status.unsearched.map(problem)),
  ].join("\n");
}

export function addStatusCommand(program: Command): void {
  program
    .command("status")
    .description("what needs attention, each source's last run, items not read whole, and unmatched rows")
    .option("--all", `list more than ${SHOWN} of each`)
    .option("--check", "exit with 1 if anything needs attention")
    .action(({ all = false, check = false }: { all?: boolean; check?: boolean }) =>
      withContext(async (context) => {
        const status = await statusOf(context);
        if (check && status.faults.length > 0) process.exitCode = 1;
        return describeStatus(status, all);
      }),
    );
}
