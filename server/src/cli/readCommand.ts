import { readFile } from "node:fs/promises";
import type { Command } from "commander";
import { InputError, reasonOf } from "../domain/errors.ts";
import { readBlocks, readDocument, type Reading } from "../sources/gazette/document.ts";
import { htmlLayout } from "../sources/gazette/htmlPage.ts";
import { pdfLayout } from "../sources/gazette/pdf/pdfLayout.ts";
import { dayArgument } from "./commandContext.ts";
import { print } from "./program.ts";

/** A page whose annex is a picture is completed from the PDF of the same name, as in a sources folder. */
async function readCallFile(path: string, published: string | undefined): Promise<Reading> {
  const bytes = await readFile(path);
  if (/\.pdf$/i.test(path)) {
    const { blocks, publishedOn } = await pdfLayout(bytes);
    return readBlocks(blocks, "call", published ?? publishedOn);
  }
  const html = bytes.toString();
  const twin = (): Promise<Buffer | null> => readFile(path.replace(/\.html?$/i, ".pdf")).catch(() => null);
  const read = await readDocument(html, "call", twin, published ?? htmlLayout(html).publishedOn);
  if (read.unreadReason) read.facts.problems.unshift(read.unreadReason);
  return read;
}

export function addReadCommand(program: Command): void {
  program
    .command("read")
    .description("show, as JSON, what one saved call gives; needs no database")
    .argument("<file>", "a gazette page (.html) or its PDF (.pdf)")
    .option(
      "--published <date>",
      "the day of publication (default: the one that the document prints)",
      dayArgument,
    )
    .action(async (path: string, { published }: { published?: string }) => {
      if (!/\.(html?|pdf)$/i.test(path)) throw new InputError(`${path} is neither an .html nor a .pdf file.`);
      const { facts } = await readCallFile(path, published).catch((error: unknown) => {
        throw new InputError(`${path} cannot be read: ${reasonOf(error)}`);
      });
      const { closingDates, deadlineText, problems } = facts;
      const rows = facts.rows.map(
        ({ order, postCode, postName, level, groups, yearlyAllowanceCents: cents, ...rest }) => ({
          order,
          postCode,
          postName,
          level,
          groups,
          allowanceYearlyEur: cents === null ? null : cents / 100,
          ...rest,
        }),
      );
      const closesOn = closingDates.at(-1)?.day ?? null;
      print(JSON.stringify({ closesOn, closingDates, deadlineText, problems, rows }, null, 2));
    });
}
