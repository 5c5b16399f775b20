// Finds the posts among a document's blocks.
import { distinct } from "@destinos/core";
import {
  BLANK_PAGE,
  CROWDED_TABLE,
  isAnnexTitle,
  isFilled,
  isGrid,
  isText,
  PICTURE,
  textOf,
  type Block,
  type Grid,
  type Row,
} from "../layout.ts";
import { looksLikePost, problemsOf, withoutRepeats, type AnnexKind } from "./checks.ts";
import { columnsUnder } from "./columns.ts";
import { rowsOf, type Annex, type Draft } from "./draft.ts";
import { Drafts } from "./drafts.ts";
import { Headings } from "./headings.ts";
import { isHeaderRow, isLabel, rolesOf } from "./labels.ts";
import { namesUnit } from "./phrases.ts";
import { ProseReader, sentencesOf } from "./prose.ts";
import { readTable, type Table } from "./table.ts";
import { codesIn, holdsFigure, readLevel, readPerson } from "./values.ts";

/** Rows that share a header. */
interface Part {
  header: Row[];
  body: Row[];
}

const MAX_HEADER_ROWS = 5;
/** Lists of posts are lettered, as in "Anexo I-B" or "Anexo A", while forms are numbered. */
const LIST_ANNEX = /^anexo ([I1][ .-]{0,3})?[AB]\b/i;
const textsOf = (row: Row): string[] => row.filter(isFilled).map((cell) => textOf(cell.paragraphs));

/** A row that alternates labels and values is part of a post's card, and no header. */
function opensList(row: Row): boolean {
  const texts = textsOf(row);
  const alternates = texts.length % 2 === 0 && texts.every((text, at) => isLabel(text) === (at % 2 === 0));
  return isHeaderRow(texts) && !(alternates && texts.length < 8);
}

/** Cuts a table at each header, since some repeat it for every unit or post. */
function partsOf(grid: Grid): Part[] {
  const parts: Part[] = [{ header: [], body: [] }];
  grid.forEach((row, at) => {
    const part = parts.at(-1) as Part;
    const inHeader = part.header.length > 0 && part.header.length < MAX_HEADER_ROWS && part.body.length === 0;
    const hangsFromHeader =
      inHeader && row.some((cell) => grid[at - 1]?.includes(cell)) && !textsOf(row).some(holdsFigure);
    const moreLabels = inHeader && textsOf(row).length > 1 && textsOf(row).every(isLabel);
    const namesPosts = (): boolean =>
      textsOf(row).some((text) => rolesOf(text).some((role) => role === "post" || role === "order"));
    if (hangsFromHeader || moreLabels || (inHeader && opensList(row))) part.header.push(row);
    else if (opensList(row) && (parts.length === 1 || namesPosts())) parts.push({ header: [row], body: [] });
    else part.body.push(row);
  });
  return parts.filter(({ header, body }) => header.length + body.length > 0);
}

/** The bases and forms also have labels such as "Puesto" and "Nivel", but no figures after them. */
function isPost({ fields, inTable }: Draft): boolean {
  const hasCode = codesIn(textOf([...(fields.code ?? []), ...(fields.post ?? [])])).length > 0;
  const isNamed = /\p{L}{3}/u.test(textOf(fields.post));
  return (
    hasCode ||
    /\d/.test(textOf(fields.allowance)) ||
    (isNamed &&
      (inTable || readPerson(textOf(fields.person)) !== null || readLevel(textOf(fields.level)) !== null))
  );
}

class AnnexReader {
  readonly drafts = new Drafts();
  readonly problems: string[] = [];
  /** The first post of each annex, where the headings of the annex before end. */
  readonly firstOfAnnex = new Set<number>();
  private readonly prose: ProseReader = new ProseReader(this.drafts);
  private readonly titles = new Set<string>();
  private table: Table | null = null;
  private annex = "";
  private postsBeforeAnnex = 0;

  read(block: Block): void {
    if (isGrid(block)) for (const part of partsOf(block)) this.readPart(part);
    else if (isText(block)) this.readParagraph(block);
    else if (block === CROWDED_TABLE && this.table)
      this.problems.push("the columns of a table run into each other");
    else if (block === BLANK_PAGE && this.drafts.all.slice(this.postsBeforeAnnex).some(isPost))
      this.problems.push("a page of the annex is a picture with no text");
    else if (
      block === PICTURE &&
      LIST_ANNEX.test(this.annex) &&
      this.drafts.all.length === this.postsBeforeAnnex
    )
      this.problems.push("an annex of posts is a picture");
  }

  private readParagraph(text: string): void {
    if (isAnnexTitle(text)) {
      // A PDF may repeat an annex's title, and its ministry's name, on every page.
      const annex = text.replace(/ ?\(?continuaci.*/i, "");
      if (annex === this.annex) return;
      [this.annex, this.table, this.postsBeforeAnnex] = [annex, null, this.drafts.all.length];
      this.firstOfAnnex.add(this.drafts.all.length);
      [this.drafts.above, this.drafts.current] = [[], undefined];
      this.titles.clear();
      this.prose.end();
    } else if (!this.titles.has(text)) {
      if (/^(ministerio|subsecretar|secretar)/i.test(text) && namesUnit(text)) this.titles.add(text);
      this.prose.read(text);
    }
  }

  private readPart({ header, body }: Part): void {
    // A table with no header goes on from the page before.
    const last = this.table?.columns;
    const fits = last && body.some((row) => row.length > 2 && Math.abs(row.length - last.length) <= 1);
    const columns = header.length > 0 ? columnsUnder(header) : fits && last;
    const table = columns && readTable(columns, body, this.drafts, this.table);
    if (!table) return this.readAsProse([...header, ...body]);
    this.table = table;
    this.prose.end();
    this.problems.push(...table.doubtful.map((role) => `several columns could be the ${role}`));
  }

  /** A table that is no list may be one post's card. */
  private readAsProse(rows: Row[]): void {
    const before = this.drafts.all.length;
    for (const sentence of sentencesOf(rows)) this.readParagraph(sentence);
    // A short table may give the figures of the post named just above it.
    const found = this.drafts.all.slice(rows.length < 4 ? Math.max(before - 1, 0) : before).filter(isPost);
    if (rows.filter((row) => looksLikePost(textsOf(row))).length > found.length)
      this.problems.push("a table of posts could not be read");
  }
}

export function readAnnex(blocks: readonly Block[], kind: AnnexKind): Annex {
  const reader = new AnnexReader();
  for (const block of blocks) reader.read(block);

  const annex: Annex = { rows: [], problems: reader.problems };
  let headings = new Headings();
  reader.drafts.all.forEach((draft, at) => {
    if (reader.firstOfAnnex.has(at)) headings = new Headings();
    if (!isPost(draft)) return headings.add(draft.above);
    const { rows, problems } = rowsOf(draft, headings, annex.rows.length + 1);
    annex.rows.push(...rows);
    annex.problems.push(...problems);
  });
  const { rows, problems } = withoutRepeats(annex);
  return { rows, problems: distinct([...problems, ...problemsOf(rows, reader.drafts.all, blocks, kind)]) };
}
