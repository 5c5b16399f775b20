import { phraseOf, type GazetteNature } from "@destinos/core";
import { lastDayOf, termIn } from "../../domain/deadlines.ts";
import type { DocumentFacts, HolderMention } from "../../domain/gazetteFacts.ts";
import { pdfPages } from "../pdfText.ts";
import { readHeader, type AnnexHeader } from "./annexColumns.ts";
import { readAnnexProse } from "./annexProse.ts";
import { readAnnexRows } from "./annexTable.ts";
import { codesIn, readCorrections } from "./corrections.ts";
import { Headings } from "./headings.ts";
import { parseHtmlPage } from "./htmlPage.ts";
import type { Block } from "./layout.ts";
import { pdfBlocks } from "./pdfAnnex.ts";
import { namesUnit, type Annex } from "./postText.ts";

export interface ReadDocument {
  facts: DocumentFacts;
  mentions: HolderMention[];
  /** Why the posts are still missing, where a later try may find them. */
  unreadReason: string | null;
}

const isText = (block: Block): block is string => typeof block === "string";

/** Drops what a correction quotes as wrong: the blocks between "donde dice:" and "debe decir". */
function withoutMistakes(blocks: Block[]): Block[] {
  let mistaken = false;
  return blocks.flatMap((block) => {
    const marks = isText(block) ? [...block.matchAll(/donde dice|debe(?:ría)? decir/gi)] : [];
    const last = marks.at(-1);
    if (!last) return mistaken ? [] : [block];
    mistaken = /donde/i.test(last[0]);
    return [];
  });
}

function readAnnex(blocks: Block[]): Annex {
  const annex: Annex = { rows: [], unread: [] };
  const headings = new Headings();
  let header: AnnexHeader | null = null;
  for (const block of blocks) {
    if (isText(block)) {
      if (block.length < 200 && namesUnit(block)) headings.add(block);
      if (/^anexo/i.test(block)) header = null;
      continue;
    }
    const own = readHeader(block);
    const continues: boolean = header !== null && block.some((row) => row.length === header?.width);
    header = own ?? (continues ? header : null);
    if (!header) continue;
    const { rows, unread } = readAnnexRows(block.slice(own?.rows ?? 0), header, headings);
    annex.rows.push(...rows);
    annex.unread.push(...unread);
  }
  return annex.rows.length > 0 ? annex : { ...annex, rows: readAnnexProse(blocks.filter(isText)) };
}

/** The sentence that gives the term for applying, as opposed to the one for appealing or taking up the post. */
function deadlineIn(paragraphs: string[]): string | null {
  const sentences = paragraphs.flatMap((paragraph) =>
    paragraph.split(/(?<=[\p{Ll}»)]{2}\.)(?<!\b(?:Sra?|núm|Excm[oa]|Ilm[oa]|art|Avda)\.) (?=\p{Lu})/u),
  );
  const found = sentences.find((sentence) => {
    const phrase = phraseOf(sentence);
    return (
      /\bplazo\b/.test(phrase) &&
      /\b(dias|hasta el|finaliza)/.test(phrase) &&
      /\b(solicitud(es)?|instancias?|presenta)/.test(phrase) &&
      !/\b(recurso|toma de posesion)\b/.test(phrase)
    );
  });
  return found?.slice(0, 1200) ?? null;
}

/** Reads a gazette page. The PDF is asked for only when the page shows its annex as an image. */
export async function readDocument(
  html: string,
  nature: GazetteNature,
  getPdf: () => Promise<Buffer | null>,
  publishedOn: string | null = null,
): Promise<ReadDocument> {
  const { blocks, hasImages } = parseHtmlPage(html);
  const paragraphs = blocks.filter(isText);
  const text = paragraphs.join(" ");
  const corrections = nature === "correction" ? readCorrections(text) : { changes: [], renames: [] };
  const listsPosts = nature === "call" || nature === "award";
  const mentionedCodes = listsPosts ? [] : codesIn(text);

  let annex = readAnnex(withoutMistakes(blocks));
  let unreadReason: string | null = null;
  if (annex.rows.length === 0 && hasImages) {
    const pdf = await getPdf();
    if (pdf) annex = readAnnex(withoutMistakes(pdfBlocks(await pdfPages(pdf))));
    else unreadReason = "the annex is an image, and the PDF is missing";
  }
  if (annex.rows.length === 0 && listsPosts) unreadReason ??= "no list of posts was found in the text";

  const partial =
    /\b(anula(r|n|cion)?|sin efecto) parcial|\ben lo (relativo|referente|que (se refiere|respecta|afecta))|\b(solo|unicamente|exclusivamente)\b|\bnumero de orden\b/.test(
      phraseOf(text),
    );
  const awardees = annex.rows.flatMap(({ person }, rowIndex) =>
    person && nature !== "call" ? [{ name: person, rowIndex, replaces: null }] : [],
  );
  const deadlineText = nature === "call" || nature === "correction" ? deadlineIn(paragraphs) : null;
  const term = termIn(deadlineText ?? "");
  return {
    facts: {
      rows: annex.rows.map(({ person: _, ...row }) => row),
      deadlineText,
      closingDates: term && publishedOn ? [{ day: lastDayOf(term, publishedOn), label: null }] : [],
      extension: null,
      withdrawn: [],
      problems: annex.unread,
      mentionedCodes,
      changes: corrections.changes,
      partial,
      unread: annex.unread,
    },
    mentions: [...awardees, ...corrections.renames],
    unreadReason,
  };
}
