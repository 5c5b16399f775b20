// Reads the rows under a header. A row is a post, more of the post above it, or a heading.
import { countryIn } from "../../../domain/places.ts";
import { isFilled, textOf, type Cell, type Row } from "../layout.ts";
import { Card } from "./card.ts";
import { cellsByColumn, rolesIn, type Column, type Roles } from "./columns.ts";
import { addField, type Draft } from "./draft.ts";
import type { Drafts } from "./drafts.ts";
import type { Role } from "./labels.ts";
import { continues, namesPost, namesUnit } from "./phrases.ts";
import { namesIn, readPostCell } from "./postCell.ts";
import { amountsIn, codesIn, holdsFigure, readLevel, readOrders, readPerson } from "./values.ts";

const NOTE = /^(\(?\*|\(\d\)|notas?\b|claves?\b|leyenda)|: ./i;
const DITTO = /^([ií]d(em)?\.?|["“”«»〃])$/i;
const MAX_HEADING_LENGTH = 400;
const SAMPLE_ROWS = 60;

const textIn = (cells: Cell[] = []): string => cells.map((cell) => textOf(cell.paragraphs)).join(" ");

/** Whether a table lists posts, unlike a form or a scale of points, which may have some of the same labels. */
function listsPosts({ ofColumn }: Roles, rows: Cell[][][]): boolean {
  const text = (row: Cell[][], role: Role): string =>
    textIn(row[ofColumn.findIndex((roles) => roles.includes(role))] ?? []);
  // The first page of a list may hold only its header and some headings.
  const isOnlyHeader = !rows.some((row) => row.some((cells) => holdsFigure(textIn(cells))));
  if (
    isOnlyHeader &&
    (["post", "level", "allowance"] as const).every((role) => ofColumn.flat().includes(role))
  )
    return true;
  return rows.some((row) => {
    const name = text(row, "post");
    const hasFigure =
      codesIn(`${name} ${text(row, "code")}`).length + amountsIn(text(row, "allowance")).length > 0;
    const hasDetail =
      readLevel(text(row, "level")) ?? readOrders(text(row, "order"))[0] ?? readPerson(text(row, "person"));
    return name && (hasFigure || (hasDetail && namesIn([name]).some(namesPost)));
  });
}

const linesIn = (paragraphs: string[] = []): number => paragraphs.join("\n").split("\n").length;

/** Whether the text in a row with no figures is the rest of the post above it, and not a heading. */
function endsPost({ fields, above }: Draft, text: string, opensPage: boolean, othersGoOn: boolean): boolean {
  // Most rows end here: a whole post, and then the next unit's heading.
  if (!opensPage && namesUnit(text)) return false;
  const before = textOf(fields.post);
  const { name, codes } = readPostCell(fields.post ?? []);
  if (!name) return !above.some(namesPost);
  if (codes.length === 0 && !fields.code && codesIn(text).length > 0 && !namesPost(text)) return true;
  if (!opensPage) return false;
  // A page cuts a cell only if no other cell of the row is taller.
  const reachedFoot = Object.values(fields).every((other) => linesIn(other) <= linesIn(fields.post));
  const mayBeCut = reachedFoot && codes.length === 0 && !before.endsWith(".") && !countryIn(text);
  return continues(before, text) || ((othersGoOn || mayBeCut) && !namesUnit(text));
}

/** A row's filled cells by role. */
type RoleCells = Partial<Record<Role, Cell[]>>;

class TableReader {
  private readonly used = new Set<Cell>();
  private readonly postColumn: number;
  private card: Card | undefined;

  constructor(
    private readonly columns: Column[],
    private readonly roles: Role[][],
    private readonly drafts: Drafts,
  ) {
    this.postColumn = roles.findIndex((ofColumn) => ofColumn.includes("post"));
    this.card = drafts.current && new Card(drafts.current);
  }

  /** A cell that reaches over the post's column is a heading, and has no other column's role. */
  private byRole(row: Cell[][], cells: Cell[]): RoleCells {
    const found: RoleCells = {};
    row.forEach((under, at) => {
      for (const cell of under) {
        if (!cells.includes(cell) || (at !== this.postColumn && row[this.postColumn]?.includes(cell)))
          continue;
        for (const role of this.roles[at] ?? [])
          if (!found[role]?.includes(cell)) (found[role] ??= []).push(cell);
      }
    });
    return found;
  }

  read(cells: Row, row: Cell[][], opensTable: boolean): void {
    const filled = cells.filter(isFilled);
    const fresh = filled.filter((cell) => !this.used.has(cell));
    if (fresh.length === 0) return;
    for (const cell of fresh) this.used.add(cell);
    const own = this.byRole(row, fresh);
    const all = fresh.length === filled.length ? own : this.byRole(row, filled);
    const spans = (role: Role): boolean => !own[role] && all[role] !== undefined;

    const hasOrder = readOrders(textIn(own.order)).length > 0;
    const hasCode = codesIn(textIn(own.code)).length > 0;
    const hasLevel = readLevel(textIn(own.level)) !== null;
    const hasAmount = amountsIn(textIn(own.allowance)).length > 0;
    const isSurelyPost = hasCode || (hasLevel && (hasOrder || hasAmount));
    if (this.card && (!isSurelyPost || this.card.awaitsFigures()) && this.card.takes(fresh)) return;

    if (!(hasOrder || hasCode || hasLevel || hasAmount || readPerson(textIn(own.person))))
      return this.readWithoutFigures(row, fresh, spans("order") || spans("level"), opensTable);
    // A post's figures may stand a row below its order number.
    const { current } = this.drafts;
    const lacksFigures = current?.fields.order && !current.fields.level && !current.fields.allowance;
    if (current && !hasOrder && (spans("order") ? !hasCode || !current.fields.code : lacksFigures))
      return this.fill(current, row, own);
    this.card = new Card(this.drafts.startRow());
    this.fill(this.card.draft, row, all);
  }

  private fill(draft: Draft, row: Cell[][], found: RoleCells): void {
    for (const [role, cells] of Object.entries(found))
      for (const cell of cells) addField(draft, role as Role, cell.paragraphs);
    this.columns.forEach(({ aside, label }, at) => {
      if (this.roles[at]?.includes("allowance")) draft.allowanceLabel = label;
      if (!aside && this.roles[at]?.length === 0) draft.unclaimed.push(textIn(row[at]));
    });
  }

  private readWithoutFigures(row: Cell[][], fresh: Cell[], isSpanned: boolean, opensTable: boolean): void {
    const { current, above } = this.drafts;
    const { unit = [], post = [], ...others } = this.byRole(row, fresh);
    // A unit's name may stand alone under any of the post's figures.
    const isText = others.duties ?? others.merits ?? others.other;
    const isAside = this.columns.some(({ aside }, at) => aside && row[at]?.some(isFilled));
    const isLoneUnit = fresh.length === 1 && !isText && !isAside && namesUnit(textIn(fresh));
    const names = isLoneUnit ? fresh : fresh.filter((cell) => unit.includes(cell) || post.includes(cell));
    const text = textIn(names);

    if (current && above.length === 0) {
      const rest = fresh.filter((cell) => !names.includes(cell));
      if (isSpanned || endsPost(current, text, opensTable, rest.length > 0))
        return this.fill(current, row, this.byRole(row, fresh));
      this.fill(current, row, this.byRole(row, rest));
    }
    if (text.length < MAX_HEADING_LENGTH && (!NOTE.test(text) || namesUnit(text) || namesPost(text)))
      this.drafts.addHeading(names.flatMap((cell) => cell.paragraphs));
  }
}

export interface Table {
  columns: Column[];
  /** Its first rows, whose values tell its columns apart. */
  sample: Cell[][][];
  /** Roles that several columns could have. */
  doubtful: Role[];
}

const labelsOf = (columns: Column[]): string => columns.map(({ label }) => label).join();

/** Gives each cell that says "Ídem", or has ditto marks, the text of the last filled one above it. */
function fillDittos(body: Row[]): void {
  const above = new Map<number, string[]>();
  for (const cell of body.flat().filter(isFilled)) {
    if (DITTO.test(textOf(cell.paragraphs))) cell.paragraphs = above.get(cell.left) ?? cell.paragraphs;
    above.set(cell.left, cell.paragraphs);
  }
}

/** Adds a table's posts to `drafts`. Null if it lists none. With the labels of the table `before`, it is more of it. */
export function readTable(
  columns: Column[],
  body: Row[],
  drafts: Drafts,
  before: Table | null,
): Table | null {
  fillDittos(body);
  const rows = body.map((row) => cellsByColumn(row, columns));
  const goesOn = before && labelsOf(before.columns) === labelsOf(columns);
  const sample = [...(goesOn ? before.sample : []), ...rows].slice(0, SAMPLE_ROWS);
  const roles = rolesIn(columns, sample);
  if (!goesOn && !listsPosts(roles, rows)) return null;
  if (!goesOn) drafts.current = undefined;
  const reader = new TableReader(columns, roles.ofColumn, drafts);
  const first = body.findIndex((row) => row.some(isFilled));
  body.forEach((cells, at) => reader.read(cells, rows[at] ?? [], at === first));
  return { columns, sample, doubtful: roles.doubtful };
}
