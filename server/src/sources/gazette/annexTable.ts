import { distinct, parseGroups } from "@destinos/core";
import { tidyPostName } from "../../domain/names.ts";
import type { AnnexHeader, Role } from "./annexColumns.ts";
import { roleOf } from "./annexColumns.ts";
import type { Headings } from "./headings.ts";
import { textOf, type Grid, type GridCell } from "./layout.ts";
import {
  codeIn,
  namesUnit,
  readAllowance,
  readLevel,
  readLocality,
  readPerson,
  splitPostText,
  type Annex,
} from "./postText.ts";

/** Reads the posts in a table's body. A figure that cannot be read is left unknown and reported. */
export function readAnnexRows(
  body: Grid,
  { columns, monthly, width }: AnnexHeader,
  headings: Headings,
): Annex {
  const annex: Annex = { rows: [], unread: [] };
  let headingRow: string[] = [];

  for (const cells of body) {
    const postCell = cells[columns.post ?? -1];
    const cell = (role: Role): GridCell => {
      const found = cells[columns[role] ?? -1] ?? [];
      return role !== "post" && found === postCell ? [] : found;
    };
    const text = (role: Role): string => textOf(cell(role));
    const filled = distinct(cells).filter((content) => content.length > 0);
    if (
      filled.filter((content) => roleOf(textOf(content)) && !/\d/.test(textOf(content))).length >= 3 &&
      !/\d/.test(text("level") + text("order"))
    )
      continue;

    const post = splitPostText(cell("post"));
    const postCode = codeIn(text("code")) ?? post.postCode;
    if (filled.length <= 1 && !postCode) {
      // A lone value in a later column continues the row above, and may be a person's name.
      const isHeading =
        filled[0] &&
        cells.indexOf(filled[0]) <= Math.max(columns.post ?? 0, columns.unit ?? 0) &&
        cells.indexOf(filled[0]) !== columns.person;
      headings.add(...headingRow);
      headingRow = isHeading ? (filled[0] ?? []) : [];
      continue;
    }
    // Some annexes give the post's name a row of its own, above the row with its code and figures.
    const above = post.name || namesUnit(headingRow.at(-1) ?? "") ? undefined : headingRow.at(-1);
    headings.add(...(above ? headingRow.slice(0, -1) : headingRow), ...cell("unit"), ...post.headings);
    headingRow = [];
    const postName = tidyPostName(above ?? post.name);
    const label = `row ${text("order") || annex.rows.length + 1}${postCode ? ` (post ${postCode})` : ""}`;
    if (cells.length !== width && !readLevel(text("level"))) {
      annex.unread.push(`${label} does not have the header's columns`);
      continue;
    }
    if (!postName) {
      if (postCode || text("level")) annex.unread.push(`${label} names no post`);
      continue;
    }

    const figure = <T>(role: Role, read: (value: string) => T | null): T | null => {
      const value = read(text(role));
      if (value === null && /[\p{L}\d]/u.test(text(role)))
        annex.unread.push(`${label}: the ${role} cannot be read`);
      return value;
    };
    annex.rows.push({
      order: Number(/^\d{1,4}/.exec(text("order"))?.[0]) || null,
      unit: headings.unit(),
      headings: [headings.unit() ?? []].flat(),
      duties: null,
      merits: null,
      corps: null,
      locality: readLocality([text("locality"), text("country")].filter(Boolean).join(" ")),
      postName,
      postCode,
      level: figure("level", readLevel),
      groups: figure("groups", parseGroups) ?? [],
      yearlyAllowanceCents: figure("allowance", (value) => readAllowance(value, monthly)),
      person: readPerson(
        [`${text("person")} ${text("surname")}`.replace(/[. ]+$/, ""), text("givenName")]
          .filter(Boolean)
          .join(", "),
      ),
    });
  }
  headings.add(...headingRow);
  return annex;
}
