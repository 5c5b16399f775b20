import type { Command } from "commander";
import { statusOf, type Status } from "../application/operator/status.ts";
import type { Problem } from "../domain/catalogue/amendments.ts";
import { withContext } from "./commandContext.ts";

const SHOWN = 20;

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

export function addStatusCommand(program: Command): void {
  program
    .command("status")
    .description("each source's last run, silent sources, unread pages and unmatched rows")
    .option("--all", `list more than ${SHOWN} of each`)
    .action(({ all = false }: { all?: boolean }) =>
      withContext(async (context) => describeStatus(await statusOf(context), all)),
    );
}
