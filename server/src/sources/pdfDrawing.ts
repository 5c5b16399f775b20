// pdf.js's own text extraction joins the text of neighbouring table cells and leaves out the rules between
// them. So this follows a page's drawing operators (ISO 32000-1, sections 8 and 9), which give both exactly.
import { getDocumentProxy, getResolvedPDFJS } from "unpdf";

/** A rectangle in points, with y growing up the page. */
export type Box = [left: number, bottom: number, right: number, top: number];

/** Letters drawn with no gap between them. */
export interface DrawnWord {
  text: string;
  /** Where its baseline starts. */
  x: number;
  y: number;
  width: number;
  size: number;
  /** Quarter turns to the left, from 0 to 3. */
  turn: number;
}

export interface DrawnPage {
  words: DrawnWord[];
  /** Straight lines along either edge of the page. */
  rules: Box[];
}

type Matrix = [number, number, number, number, number, number];
type Point = [x: number, y: number];
type Glyph = { unicode: string; width: number; isSpace: boolean };
type Operators = Awaited<ReturnType<typeof getResolvedPDFJS>>["OPS"];

const MAX_PAGES = 400;
const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
/** A filled shape thinner than this is a line. */
const MAX_RULE_WIDTH = 2.5;
/** A gap of this share of the font's size parts two words. */
export const WORD_GAP = 0.14;
/** How many numbers follow each step of a pdf.js path: move, line, two kinds of curve, and close. */
const STEP_SIZES = [2, 2, 6, 4, 0];

// pdf.js needs this method of Node 21 to load a font, and without it draws no text.
if (!("transferToFixedLength" in ArrayBuffer.prototype))
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(ArrayBuffer.prototype, "transferToFixedLength", {
    value(this: ArrayBuffer, length: number): ArrayBuffer {
      return this.slice(0, length);
    },
  });

function place([a, b, c, d, e, f]: Matrix, x: number, y: number): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** The matrix that applies `inner` and then `outer`. */
function within(outer: Matrix, [a, b, c, d, e, f]: Matrix): Matrix {
  const [p, q, r, s] = outer;
  return [a * p + b * r, a * q + b * s, c * p + d * r, c * q + d * s, ...place(outer, e, f)];
}

function boxAround(points: Point[]): Box {
  return points.reduce<Box>(
    ([left, bottom, right, top], [x, y]) => [
      Math.min(left, x),
      Math.min(bottom, y),
      Math.max(right, x),
      Math.max(top, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

function overlapOf(a: Box, b: Box): Box {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** The corners of each part of a path. A curve counts as a jump to its end. */
function partsOf(path: Float32Array, matrix: Matrix): Point[][] {
  const parts: Point[][] = [];
  for (let at = 0; at < path.length; at++) {
    const step = path[at] as number;
    at += STEP_SIZES[step] ?? 0;
    const part = parts.at(-1);
    const end = place(matrix, path[at - 1] as number, path[at] as number);
    if (step === 4) part?.push(part[0] as Point);
    else if (step === 1) part?.push(end);
    else parts.push([end]);
  }
  return parts;
}

class Pen {
  readonly page: DrawnPage = { words: [], rules: [] };
  private state = {
    matrix: IDENTITY,
    clip: [-Infinity, -Infinity, Infinity, Infinity] as Box,
    fontSize: 0,
    charSpacing: 0,
    wordSpacing: 0,
    stretch: 1,
    leading: 0,
  };
  private readonly saved: Pen["state"][] = [];
  private line = IDENTITY;
  /** How far along the line the next glyph goes. */
  private advance = 0;
  private clipsNext = false;

  constructor(private readonly ops: Operators) {}

  follow(operator: number, args: unknown[]): unknown {
    const { ops, state } = this;
    const [first, second] = args as [number, number];
    switch (operator) {
      case ops.save:
        return this.saved.push({ ...state });
      case ops.paintFormXObjectBegin:
        this.saved.push({ ...state });
        return (state.matrix = within(state.matrix, (args[0] as Matrix | null) ?? IDENTITY));
      case ops.restore:
      case ops.paintFormXObjectEnd:
        return (this.state = this.saved.pop() ?? state);
      case ops.transform:
        return (state.matrix = within(state.matrix, args as Matrix));
      case ops.clip:
      case ops.eoClip:
        return (this.clipsNext = true);
      case ops.constructPath:
        return this.drawPath(first, (args[1] as [Float32Array | null])[0]);
      case ops.setFont:
        return (state.fontSize = second);
      case ops.setCharSpacing:
        return (state.charSpacing = first);
      case ops.setWordSpacing:
        return (state.wordSpacing = first);
      case ops.setHScale:
        return (state.stretch = first / 100);
      case ops.setLeading:
        return (state.leading = first);
      case ops.beginText:
        return this.startLine(IDENTITY);
      case ops.setTextMatrix:
        return this.startLine(args[0] as Matrix);
      case ops.setLeadingMoveText:
        state.leading = -second;
        return this.moveLine(first, second);
      case ops.moveText:
        return this.moveLine(first, second);
      case ops.nextLine:
        return this.moveLine(0, -state.leading);
      case ops.showText:
        return this.drawText(args[0] as (Glyph | number)[]);
    }
  }

  private startLine(matrix: Matrix): void {
    this.line = matrix;
    this.advance = 0;
  }

  private moveLine(x: number, y: number): void {
    this.startLine(within(this.line, [1, 0, 0, 1, x, y]));
  }

  private drawPath(paint: number, path: Float32Array | null): void {
    const { ops, state } = this;
    const parts = path ? partsOf(path, state.matrix) : [];
    if (this.clipsNext) state.clip = overlapOf(state.clip, boxAround(parts.flat()));
    this.clipsNext = false;
    if (paint === ops.endPath) return;
    const shapes =
      paint === ops.fill || paint === ops.eoFill
        ? parts
        : parts.flatMap((part) => part.slice(1).map((_, at) => part.slice(at, at + 2)));
    for (const box of shapes.map(boxAround)) {
      const sides = [box[2] - box[0], box[3] - box[1]];
      if (Math.min(...sides) <= MAX_RULE_WIDTH && Math.max(...sides) > MAX_RULE_WIDTH)
        this.page.rules.push(box);
    }
  }

  private drawText(glyphs: (Glyph | number)[]): void {
    const { fontSize, charSpacing, wordSpacing, stretch } = this.state;
    const em = fontSize * stretch;
    const matrix = within(this.state.matrix, this.line);
    let word = { text: "", start: 0, end: 0 };
    for (const glyph of glyphs) {
      if (typeof glyph === "number") {
        this.advance -= (glyph * em) / 1000;
        continue;
      }
      const end = this.advance + (glyph.width * em) / 1000;
      if (glyph.unicode.trim() === "") word.text &&= `${word.text.trimEnd()} `;
      else {
        if (!word.text || word.text.endsWith(" ") || Math.abs(this.advance - word.end) > em * WORD_GAP) {
          this.keepWord(word, matrix);
          word = { text: "", start: this.advance, end };
        }
        word.text += glyph.unicode;
        word.end = end;
      }
      this.advance = end + (charSpacing + (glyph.isSpace ? wordSpacing : 0)) * stretch;
    }
    this.keepWord(word, matrix);
  }

  /** Text outside the clip is not on the printed page: a spreadsheet's overflow, or a pasted page's margin. */
  private keepWord({ text, start, end }: { text: string; start: number; end: number }, matrix: Matrix): void {
    if (!text) return;
    const { fontSize, clip } = this.state;
    const [a, b, c, d] = matrix;
    const [midX, midY] = place(matrix, (start + end) / 2, fontSize / 3);
    if (midX < clip[0] || midY < clip[1] || midX > clip[2] || midY > clip[3]) return;
    const [x, y] = place(matrix, start, 0);
    this.page.words.push({
      text: text.replace(/[\0\uFB00-\uFB06]/g, (sign) => (sign === "\0" ? "" : sign.normalize("NFKC"))),
      x,
      y,
      width: (end - start) * Math.hypot(a, b),
      size: Math.abs(fontSize) * Math.hypot(c, d),
      turn: (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4,
    });
  }
}

export async function drawnPages(bytes: Buffer): Promise<DrawnPage[]> {
  const { OPS, AnnotationMode } = await getResolvedPDFJS();
  // Pictures are never looked at, so none is decoded.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, maxImageSize: 0 });
  try {
    if (pdf.numPages > MAX_PAGES) throw new Error(`the PDF has over ${MAX_PAGES} pages`);
    const pages: DrawnPage[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
      const pen = new Pen(OPS);
      fnArray.forEach((operator, at) => pen.follow(operator, argsArray[at] ?? []));
      pages.push(pen.page);
      page.cleanup();
    }
    return pages;
  } finally {
    await pdf.loadingTask.destroy();
  }
}
