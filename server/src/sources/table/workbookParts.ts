// An .xlsx workbook is a zip of XML files, its "parts". They are read as streams, and never unpacked whole.
import { on } from "node:events";
import { promisify } from "node:util";
import { Parser } from "htmlparser2";
import yauzl, { type Entry, type ZipFile } from "yauzl";

const MB = 1024 * 1024;
/** The staffing list of all ministries unpacks to about half of this. */
const MAX_UNPACKED_BYTES = 600 * MB;
/** Real sheets shrink 5 to 25 times. Only endless repetition shrinks more. */
const MAX_SHRINKAGE = 100;
const MAX_NESTING = 50;
/** Excel's own limit for a cell. */
const MAX_TEXT_LENGTH = 32_767;

/** What to do at the start and the end of an element. Its name comes without a namespace prefix. */
export interface ElementHandlers {
  open?(name: string, attributes: Record<string, string>): void;
  close?(name: string, text: string): void;
}

const localName = (name: string): string => name.slice(name.indexOf(":") + 1);

function xmlParser({ open, close }: ElementHandlers): Parser {
  let text = "";
  let depth = 0;
  return new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > MAX_NESTING) throw new Error("its contents are nested too deeply");
        text = "";
        open?.(localName(name), attributes);
      },
      ontext(more) {
        text += more;
        if (text.length > MAX_TEXT_LENGTH) throw new Error(`a cell has over ${MAX_TEXT_LENGTH} characters`);
      },
      onclosetag(name) {
        depth--;
        close?.(localName(name), text);
      },
    },
    { xmlMode: true },
  );
}

export class WorkbookParts {
  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: Map<string, Entry>,
  ) {}

  static async open(bytes: Buffer): Promise<WorkbookParts> {
    const zip = await promisify<Buffer, yauzl.Options, ZipFile>(yauzl.fromBuffer)(bytes, {
      lazyEntries: true,
    });
    const entries = new Map<string, Entry>();
    const listed = on(zip, "entry", { close: ["end"] }) as AsyncIterable<[Entry]>;
    // The zip states each part's size, and yauzl stops a part that turns out larger.
    let unpacked = 0;
    zip.readEntry();
    for await (const [entry] of listed) {
      entries.set(entry.fileName, entry);
      unpacked += entry.uncompressedSize;
      zip.readEntry();
    }
    const limit = Math.min(MAX_UNPACKED_BYTES, Math.max(10 * MB, bytes.length * MAX_SHRINKAGE));
    if (unpacked > limit)
      throw new Error(
        `it unpacks to ${Math.ceil(unpacked / MB)} MB, over the limit of ${Math.floor(limit / MB)} MB for its size`,
      );
    return new WorkbookParts(zip, entries);
  }

  has(path: string): boolean {
    return this.entries.has(path);
  }

  /** Pauses after each piece of the part, so that the caller can use what it gave, or stop. */
  async *readInPieces(path: string, handlers: ElementHandlers): AsyncGenerator<void> {
    const entry = this.entries.get(path);
    if (!entry) throw new Error(`it has no ${path}`);
    const stream = await promisify(this.zip.openReadStream.bind(this.zip))(entry);
    const parser = xmlParser(handlers);
    for await (const piece of stream.setEncoding("utf8")) {
      parser.write(piece);
      yield;
    }
  }

  async read(path: string, handlers: ElementHandlers): Promise<void> {
    for await (const _piece of this.readInPieces(path, handlers));
  }
}
