// Stage 2: an entry's page and PDF, from the gazette or from what was stored of them.
import { eq } from "drizzle-orm";
import { gunzipSync } from "node:zlib";
import type { Db } from "../../../db/queries.ts";
import { callDocuments } from "../../../db/schema.ts";
import { SourceBlocked } from "../../../domain/errors.ts";
import type { GazetteSource } from "../ports.ts";
import type { Entry } from "./entries.ts";

/** The PDF is fetched only if the reader asks for it. */
export class Pages {
  isPdfBlocked = false;

  constructor(
    readonly html: string,
    public pdf: Buffer | null,
    private readonly fetchPdf: () => Promise<Buffer | null>,
  ) {}

  /** Null if it is missing or robots.txt bars it. The reader then makes do with the page. */
  async getPdf(): Promise<Buffer | null> {
    try {
      this.pdf ??= await this.fetchPdf();
    } catch (error) {
      if (!(error instanceof SourceBlocked)) throw error;
      this.isPdfBlocked = true;
    }
    return this.pdf;
  }
}

/** Null if the page is missing. */
export async function fetchPages(db: Db, source: GazetteSource, entry: Entry): Promise<Pages | null> {
  const { gazetteRef, pdfPath, hasStoredPages } = entry;
  const [stored] = hasStoredPages
    ? await db.select().from(callDocuments).where(eq(callDocuments.gazetteRef, gazetteRef))
    : [];
  const html = stored ? gunzipSync(stored.gzippedHtml).toString() : await source.page(gazetteRef);
  return html === null ? null : new Pages(html, stored?.pdf ?? null, () => source.pdf(gazetteRef, pdfPath));
}
