// Reads the rows under a header. A row is a post, more of the post above it, or a heading.
import { distinct } from "@destinos/core";
import { isFilled, textOf, type Cell, type Row } from "../layout.ts";
import { cellsByColumn, rolesIn, type Column, type Roles } from "./columns.ts";
import { addField, type Draft } from "./draft.ts";
import type { Drafts } from "./drafts.ts";
import { isLabel, rolesOf, type Role } from "./labels.ts";
import { continues, namesPost, namesUnit } from "./phrases.ts";
import { amountsIn, codesIn, readLevel, readOrders, readPerson } from "./values.ts";

const FIGURES: Role[] = ["order", "code", "level", "allowance", "groups", "locality", "person"];
const NOTE = /^(\(?\*|\(\d\)|notas?\b|claves?\b|leyenda)|: ./i;
const MAX_HEADING_LENGTH = 400;

const textIn = (cells: Cell[]): string => textOf(cells.flatMap((cell) => cell.paragraphs));

/** Whether a table lists posts, unlike a form or a scale of points, which may have some of the same labels. */
function listsPosts({ ofColumn }: Roles, rows: Cell[][][]): boolean {
  const post = ofColumn.findIndex((roles) => roles.includes("post"));
  const figures = distinct(ofColumn.flat()).filter((role) => FIGURES.includes(role));
  const names = rows.map((row) => textIn(row[post] ?? []));
  const telling = figures.some((role) => role === "code" || role === "allowance" || role === "person");
  if (post < 0) return false;
  return (
    (telling && figures.length > 1) ||
    names.some((name) => codesIn(name).length > 0 || (figures.length > 0 && namesPost(name)))
  );
}

class TableReader {
  private readonly used = new Set<Cell>();
  /** A row of labels inside the table, which gives the cells below it their roles until the next post. */
  private labels: Cell[] = [];

  constructor(
    private readonly columns: Column[],
    private readonly roles: Role[][],
    private readonly drafts: Drafts,
  ) {}

  /** The cells with a role. One that also covers the post's column is a heading, and has no other role. */
  private cellsOf(role: Role, row: Cell[][]): Cell[] {
    const at = (wanted: Role): Cell[] =>
      distinct(row.filter((_, column) => this.roles[column]?.includes(wanted)).flat());
    const cells = at(role).filter(isFilled);
    const sharesColumn = this.roles.some((roles) => roles.includes(role) && roles.includes("post"));
    return sharesColumn ? cells : cells.filter((cell) => !at("post").includes(cell));
  }

  read(cells: Row, row: Cell[][], opensTable: boolean): void {
    const fresh = cells.filter((cell) => isFilled(cell) && !this.used.has(cell));
    if (fresh.length === 0) return;
    const freshText = (role: Role): string =>
      textIn(this.cellsOf(role, row).filter((cell) => fresh.includes(cell)));
    const hasOrder = readOrders(freshText("order")).length > 0;
    const hasCode = codesIn(freshText("code")).length > 0;
    const hasFigures =
      readLevel(freshText("level")) !== null ||
      amountsIn(freshText("allowance")).length > 0 ||
      readPerson(freshText("person")) !== null;
    const { current } = this.drafts;

    if (current && this.readLabelled(current, fresh, hasOrder)) {
      // The row was about the post above it.
    } else if (hasOrder || hasCode || hasFigures) {
      const spansOrder = this.cellsOf("order", row).some((cell) => this.used.has(cell));
      const lacksFigures = current?.fields.order && !current.fields.level && !current.fields.allowance;
      const goesOn = !hasOrder && (spansOrder ? !hasCode || !current?.fields.code : lacksFigures);
      this.labels = [];
      if (current && goesOn) this.fill(current, row, fresh);
      else this.fill(this.drafts.start(), row, cells);
    } else this.readWithoutFigures(row, fresh, opensTable);
    for (const cell of fresh) this.used.add(cell);
  }

  private fill(draft: Draft, row: Cell[][], cells: Cell[]): void {
    draft.inTable = true;
    for (const role of distinct(this.roles.flat()))
      for (const cell of this.cellsOf(role, row))
        if (cells.includes(cell)) addField(draft, role, cell.paragraphs);
    this.columns.forEach(({ aside, label }, at) => {
      if (this.roles[at]?.includes("allowance")) draft.allowanceLabel = label;
      if (!aside && this.roles[at]?.length === 0) draft.unclaimed.push(textIn(row[at] ?? []));
    });
  }

  /** Some annexes give each post a card, with its duties and merits under or beside labels of their own. */
  private readLabelled(draft: Draft, fresh: Cell[], hasOrder: boolean): boolean {
    const texts = fresh.map((cell) => textOf(cell.paragraphs));
    const roleIn = (text = ""): Role | undefined => (isLabel(text) ? rolesOf(text)[0] : undefined);
    const isTextRole = (role?: Role): role is Role =>
      role === "duties" || role === "merits" || role === "other";
    const [first = ""] = texts;

    if (texts.every(roleIn) && (texts.length > 1 || isTextRole(roleIn(first)))) {
      this.labels = fresh;
      return true;
    }
    const inline = /^([^:]{3,60}): ./.exec(first)?.[1];
    const role = roleIn(inline ?? first);
    if (isTextRole(role) && (inline || texts.length > 1)) {
      const [opening = "", ...more] = fresh[0]?.paragraphs ?? [];
      addField(
        draft,
        role,
        inline ? [opening.slice(opening.indexOf(":") + 1).trim(), ...more] : (fresh[1]?.paragraphs ?? []),
      );
      this.labels = inline ? fresh.map((cell) => ({ ...cell, paragraphs: [inline] })).slice(0, 1) : [];
      return true;
    }

    const labelRoles = this.labels.map((label) => roleIn(textOf(label.paragraphs)));
    const onlyText = labelRoles.every(isTextRole);
    const startsAnother =
      onlyText &&
      ((hasOrder && fresh.length > 2) ||
        texts.some((text) => codesIn(text).length > 0) ||
        (texts.length === 1 && first.length < 100 && namesUnit(first) && !first.endsWith(".")));
    if (this.labels.length === 0 || startsAnother) {
      this.labels = [];
      return false;
    }
    for (const cell of fresh) {
      const middle = (cell.left + cell.right) / 2;
      const under = labelRoles[this.labels.findIndex(({ left, right }) => left <= middle && middle <= right)];
      if (under && !(isTextRole(under) && /^[\d,. ]+$/.test(textOf(cell.paragraphs))))
        addField(draft, under, cell.paragraphs);
    }
    if (!onlyText) this.labels = [];
    return true;
  }

  private readWithoutFigures(row: Cell[][], fresh: Cell[], opensTable: boolean): void {
    const { current, above } = this.drafts;
    const elsewhere = (["duties", "merits", "other", "person"] as const).flatMap((role) =>
      this.cellsOf(role, row),
    );
    const named = [...this.cellsOf("unit", row), ...this.cellsOf("post", row)];
    const lone =
      fresh.length === 1 && !row.some((cells, at) => this.columns[at]?.aside && cells.some(isFilled));
    const cells = fresh.filter(
      (cell) =>
        named.includes(cell) || (lone && !elsewhere.includes(cell) && namesUnit(textOf(cell.paragraphs))),
    );
    const text = textIn(cells);

    if (current && above.length === 0) {
      const before = textOf(current.fields.post);
      const isNewName = namesUnit(text) || namesPost(text);
      const spanned = this.cellsOf("level", row)
        .concat(this.cellsOf("order", row))
        .some((cell) => this.used.has(cell));
      const bringsCode =
        codesIn(text).length > 0 && codesIn(`${before} ${textOf(current.fields.code)}`).length === 0;
      const cutByPage =
        opensTable && (continues(before, text) || (fresh.length > cells.length && !isNewName));
      const goesOn = spanned || cutByPage || (bringsCode && !isNewName) || (!before && !namesUnit(text));
      this.fill(current, row, goesOn ? fresh : fresh.filter((cell) => !cells.includes(cell)));
      if (goesOn) return;
    }
    if (text.length < MAX_HEADING_LENGTH && (!NOTE.test(text) || namesUnit(text) || namesPost(text)))
      this.drafts.addHeading(cells.flatMap((cell) => cell.paragraphs));
  }
}

/** Adds a table's posts to `drafts`. Null if it lists none; otherwise the columns that could not be told apart. */
export function readTable(columns: Column[], body: Row[], drafts: Drafts): Role[] | null {
  const rows = body.map((row) => cellsByColumn(row, columns));
  const roles = rolesIn(columns, rows);
  if (!listsPosts(roles, rows)) return null;
  const reader = new TableReader(columns, roles.ofColumn, drafts);
  const first = body.findIndex((row) => row.some(isFilled));
  body.forEach((cells, at) => reader.read(cells, rows[at] ?? [], at === first));
  return roles.doubtful;
}
