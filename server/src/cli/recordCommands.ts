import {
  hasAmbiguousSeparator,
  MAX_LEVEL,
  parseDecimal,
  parseGroups,
  toCents,
  type Group,
} from "@destinos/core";
import { Option, type Command } from "commander";
import { holdersAt } from "../application/catalogue/details.ts";
import {
  correctClosingDay,
  correctMatch,
  correctPosting,
  findPosting,
} from "../application/operator/corrections.ts";
import {
  addHolder,
  correctHolder,
  eraseHolder,
  removeAddedHolder,
} from "../application/operator/holderCorrections.ts";
import type { Context } from "../application/ports.ts";
import { InputError } from "../domain/errors.ts";
import { MAX_YEARLY_ALLOWANCE_EUR } from "../sources/staffing/staffingFile.ts";
import { argument, dayArgument, wholeArgument, withContext } from "./commandContext.ts";

const POSTING = ["<posting>", "a posting's id or post code"] as const;
const REFERENCE = ["<reference>", "such as BOE-A-2020-14254"] as const;
const nameArgument = argument((text) => text.trim() || null, "a name");
const UNKNOWN = "unknown";

const allowanceArgument = argument<number | typeof UNKNOWN>((text) => {
  if (text === UNKNOWN) return text;
  const euros = hasAmbiguousSeparator(text) ? null : parseDecimal(text);
  return euros && euros <= MAX_YEARLY_ALLOWANCE_EUR ? toCents(euros) : null;
}, 'euros a year, such as 12582.36, or "unknown"');

/** The options that were given. */
function given<Fields extends object>(fields: Fields): Partial<Fields> {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  if (entries.length === 0)
    throw new InputError("Give at least one field to change. Pass --help to see them.");
  return Object.fromEntries(entries) as Partial<Fields>;
}

async function describePosting(context: Context, idOrCode: string): Promise<string> {
  const posting = await findPosting(context.db, idOrCode);
  return JSON.stringify({ ...posting, holders: await holdersAt(context, posting.id) }, null, 2);
}

interface PostingOptions {
  name?: string;
  level?: number;
  groups?: Group[];
  yearlyAllowance?: number | typeof UNKNOWN;
  active?: "yes" | "no";
  clear?: true;
}

function addPostingCommands(posting: Command): void {
  posting
    .command("show")
    .description("print a posting and its holders")
    .argument(...POSTING)
    .action((id: string) => withContext((context) => describePosting(context, id)));
  posting
    .command("correct")
    .description("set fields, over whatever any source says")
    .argument(...POSTING)
    .option("--name <text>", "the post's name", nameArgument)
    .option("--level <level>", "the level", wholeArgument(1, MAX_LEVEL))
    .option("--groups <groups>", "such as A1 or A2/C1", argument(parseGroups, "groups such as A1 or A2/C1"))
    .option(
      "--yearly-allowance <euros>",
      'the specific allowance as published, or "unknown"',
      allowanceArgument,
    )
    .addOption(new Option("--active <yes|no>", "whether it is listed").choices(["yes", "no"]))
    .addOption(
      new Option("--clear", "withdraw every correction").conflicts([
        "name",
        "level",
        "groups",
        "yearlyAllowance",
        "active",
      ]),
    )
    .action((id: string, { name, level, groups, yearlyAllowance, active, clear }: PostingOptions) => {
      const fields = clear
        ? null
        : given({
            postName: name,
            level,
            groups,
            yearlyAllowanceCents: yearlyAllowance === UNKNOWN ? null : yearlyAllowance,
            active: active && active === "yes",
          });
      return withContext((context) =>
        correctPosting(context, id, fields).then(() => describePosting(context, id)),
      );
    });
}

function addHolderCommands(holder: Command): void {
  holder
    .command("add")
    .description("add a holder whom no resolution names")
    .argument(...POSTING)
    .requiredOption("--name <text>", "the person's full name", nameArgument)
    .requiredOption("--from <date>", "the start", dayArgument)
    .option("--to <date>", "the end, for a past holder", dayArgument)
    .action((id: string, { name, from, to }: { name: string; from: string; to?: string }) =>
      withContext(async (context) => {
        await addHolder(context, id, { name, fromDate: from, toDate: to ?? null });
        return describePosting(context, id);
      }),
    );
  holder
    .command("remove")
    .description('take back a "holder add"')
    .argument("<id>", 'from "posting show"')
    .action((id: string) => withContext((context) => removeAddedHolder(context, id).then(() => "Removed.")));
  holder
    .command("correct")
    .description("set a holder's name or dates")
    .argument("<id>", 'from "posting show"')
    .option("--name <text>", "the name to show", nameArgument)
    .option("--from <date>", "the start", dayArgument)
    .option("--to <date>", "the end", dayArgument)
    .addOption(new Option("--current", "the term has not ended").conflicts("to"))
    .action(
      (
        id: string,
        { name, from, to, current }: { name?: string; from?: string; to?: string; current?: true },
      ) => {
        const fields = given({ displayName: name, fromDate: from, toDate: current ? null : to });
        return withContext((context) => correctHolder(context, id, fields).then(() => "Corrected."));
      },
    );
  holder
    .command("erase")
    .description("remove a person everywhere and for good, titles included")
    .argument("<holder>", "a holder's id or full name")
    .action((person: string) =>
      withContext(async (context) => `Erased ${await eraseHolder(context, person)} mentions.`),
    );
}

function addCallCommands(call: Command): void {
  call
    .command("correct")
    .description("set a call's closing date, over whatever the gazette says")
    .argument(...REFERENCE)
    .option("--closes-on <date>", "the last day for applying", dayArgument)
    .addOption(new Option("--clear", "go back to the gazette's date").conflicts("closesOn"))
    .action((reference: string, options: { closesOn?: string; clear?: true }) => {
      const { closesOn = null } = given(options);
      return withContext(async (context) => {
        await correctClosingDay(context, reference.toUpperCase(), closesOn);
        return closesOn ? `The call closes on ${closesOn}.` : "The call closes when the gazette says.";
      });
    });
}

export function addRecordCommands(program: Command): void {
  addPostingCommands(program.command("posting").description("show or correct a posting"));
  const match = program.command("match").description("correct which postings a gazette item is about");
  for (const [name, linked] of [
    ["link", true],
    ["unlink", false],
  ] as const) {
    match
      .command(name)
      .description(`${name} an item and a posting`)
      .argument(...REFERENCE)
      .argument(...POSTING)
      .action((reference: string, id: string) =>
        withContext((context) =>
          correctMatch(context, reference.toUpperCase(), id, linked).then(() =>
            linked ? "Linked." : "Unlinked.",
          ),
        ),
      );
  }
  addCallCommands(program.command("call").description("correct a call"));
  addHolderCommands(program.command("holder").description("add, correct or erase a holder"));
}
