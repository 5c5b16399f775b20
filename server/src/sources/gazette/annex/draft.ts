// A post as an annex gives it, whether in a table or in prose, and the rows that it becomes.
import { distinct, type Group } from "@destinos/core";
import type { AnnexRow } from "../../../domain/gazetteFacts.ts";
import { missionTypeIn } from "../../../domain/missions.ts";
import { tidyPostName } from "../../../domain/names.ts";
import { textOf } from "../layout.ts";
import type { Headings } from "./headings.ts";
import type { Role } from "./labels.ts";
import { continues, joinLines, lineOf, namesPost } from "./phrases.ts";
import { namesIn, readPostCell, type PostCell } from "./postCell.ts";
import {
  amountsIn,
  codesIn,
  groupsIn,
  isBlank,
  namesAdministration,
  readAllowance,
  readGroups,
  readLevel,
  readLocality,
  readOrders,
  readPerson,
} from "./values.ts";

export interface Draft {
  /** The paragraphs found for each role. */
  fields: Partial<Record<Role, string[]>>;
  /** The text between this post and the one before: unit headings, and sometimes the post's own name. */
  above: string[];
  /** Values in columns that nothing claimed. */
  unclaimed: string[];
  allowanceLabel: string;
  inTable: boolean;
}

export type NamedRow = AnnexRow & { person: string | null };

export interface Annex {
  rows: NamedRow[];
  problems: string[];
}

const MAX_TEXT_LENGTH = 4000;
const MAX_NAME_LENGTH = 200;
/** A name that starts with no known title, and is longer than this, is more likely a description. */
const MAX_UNKNOWN_NAME_LENGTH = 60;

export function newDraft(above: string[]): Draft {
  return { fields: {}, above, unclaimed: [], allowanceLabel: "", inTable: false };
}

export function addField({ fields }: Draft, role: Role, paragraphs: readonly string[]): void {
  if (paragraphs.length > 0) fields[role] = [...(fields[role] ?? []), ...paragraphs].slice(0, 200);
}

/** Duties or merits, a line for each item. */
function listOf(paragraphs: string[] = []): string | null {
  const items: string[] = [];
  for (const paragraph of paragraphs.flatMap((text) =>
    text.split(/(?<=\p{L}{3}[.:;])\n(?=\p{Lu})|\n(?=[–•·-] )/u),
  )) {
    const [last, item] = [items.at(-1), lineOf([paragraph])];
    if (last && !/[.:;]$/.test(last) && continues(last, item))
      items[items.length - 1] = joinLines([last, item]);
    else if (!isBlank(item)) items.push(item);
  }
  // Word's bullets are private characters of a symbol font.
  return (
    items
      .join("\n")
      .replace(/[\uE000-\uF8FF]/g, "•")
      .slice(0, MAX_TEXT_LENGTH) || null
  );
}

/** The post's cell, with the lines above it as more headings, or as its name where it has none of its own. */
function postOf({ fields, above }: Draft): PostCell {
  const own = readPostCell(fields.post ?? []);
  if (above.length === 0) return own;
  const names = namesIn(above);
  const last = names.at(-1) ?? "";
  if (!own.name || (namesPost(last) && continues(last, own.name)))
    return readPostCell([...above, ...(fields.post ?? [])]);
  return { ...own, headings: [...names, ...own.headings] };
}

function groupsOf({ groups, administration, merits }: Draft["fields"]): Group[] | null {
  if (!groups) return groupsIn(/\b(?:sub)?grupos?:? [^.;]{2,20}/i.exec(textOf(merits))?.[0] ?? "");
  const read = readGroups(textOf(groups));
  // In a cell that also gives the administration, "A2/C1 A1" may name two groups or three.
  const unclear =
    administration &&
    !textOf(groups).includes(":") &&
    !namesAdministration(textOf(groups)) &&
    /\S A[12]\b|\bA[12] \S/.test(textOf(groups));
  return unclear ? null : read;
}

/** One row for each post code. A figure that cannot be read is left unknown, and reported. */
export function rowsOf(draft: Draft, headings: Headings, position: number): Annex {
  const { fields } = draft;
  const text = (role: Role): string => textOf(fields[role]);
  const post = postOf(draft);
  headings.add([...post.headings, ...namesIn(fields.unit ?? [])]);

  const [orders, ownCodes] = [readOrders(text("order")), codesIn(text("code"))];
  const codes = ownCodes.length > 0 ? ownCodes : post.codes;
  const label = `row ${orders[0] ?? position}${codes[0] ? ` (post ${codes[0]})` : ""}`;
  const faults: string[] = [];
  const figure = <T>(role: Role, value: T | null, elsewhere: (other: string) => unknown): T | null => {
    if (value === null && (!isBlank(text(role)) || draft.unclaimed.some(elsewhere)))
      faults.push(`the ${role} cannot be read`);
    return value;
  };

  const postName = tidyPostName(post.name).slice(0, MAX_NAME_LENGTH);
  const person = [text("person").replace(/[. ]+$/, ""), text("givenName")].filter(Boolean).join(", ");
  const row = {
    ...headings.next(),
    postName,
    locality: readLocality(lineOf(text("locality") === text("post") ? post.rest : (fields.locality ?? []))),
    level: figure("level", readLevel(text("level")), () => false),
    groups: figure("groups", groupsOf(fields), readGroups) ?? [],
    yearlyAllowanceCents: figure(
      "allowance",
      readAllowance(text("allowance"), draft.allowanceLabel),
      (other) => amountsIn(other).length,
    ),
    duties: listOf(fields.duties),
    merits: listOf(fields.merits),
    corps: readLocality(text("corps")),
    person: readPerson(lineOf([person])),
  };
  figure("code", codes[0] ?? null, (other) => codesIn(other).length);
  if (codes.length === 0 && /\(\d{3,}\)/.test(postName)) faults.push("the code cannot be read");
  if (!postName) faults.push("it names no post");
  else if (postName.length > MAX_UNKNOWN_NAME_LENGTH && !namesPost(postName))
    faults.push("its name is not that of a post");
  if (post.hasMissionAfter && post.headings.filter(missionTypeIn).length > 1)
    faults.push("it stands between two missions");
  const hasNameForEachCode = codes.length > 1 && distinct(fields.post ?? []).filter(namesPost).length > 1;
  if (post.rest.some(namesPost) || hasNameForEachCode) faults.push("it names several posts");
  if (row.person && codes.length > 1) faults.push("it has one awardee for several posts");

  const count = postName ? Math.max(codes.length, 1) : 0;
  return {
    rows: Array.from({ length: count }, (_, at) => ({
      ...row,
      order: (orders.length === count ? orders[at] : orders[0]) ?? null,
      postCode: codes[at] ?? null,
      person: count > 1 ? null : row.person,
    })),
    problems: distinct(faults).map((fault) => `${label}: ${fault}`),
  };
}
