import { distinct, phraseOf, type GazetteNature } from "@destinos/core";
import { reasonOf } from "../../domain/errors.ts";
import type { DocumentFacts, HolderMention } from "../../domain/gazetteFacts.ts";
import { readNewTerm, readOrders } from "./amendments.ts";
import { readAnnex } from "./annex/annex.ts";
import type { NamedRow } from "./annex/draft.ts";
import { readCorrections } from "./corrections.ts";
import { readDeadline } from "./deadline.ts";
import { htmlLayout } from "./htmlPage.ts";
import { isGrid, isText, PICTURE, type Block } from "./layout.ts";
import { pdfLayout } from "./pdf/pdfLayout.ts";
import { postCodesIn, referencesIn } from "./references.ts";

export interface Reading {
  facts: DocumentFacts;
  mentions: HolderMention[];
}

export interface ReadDocument extends Reading {
  /** Why the posts are still missing, where a later try may find them. */
  unreadReason: string | null;
}

const NO_POSTS = "no list of posts was found in the text";
const MAX_PROBLEMS = 20;
/** An application form takes one or two pictures. More may be a second list of posts. */
const MAX_FORM_PICTURES = 2;
const SPARES_THE_REST =
  /\b(anula(r|n|cion)?|sin efecto) parcial|\ben lo (relativo|referente|que (se refiere|respecta|afecta))|\b(solo|unicamente|exclusivamente)\b|\bnumero de orden\b/;

/** Takes the awardees' names out of the rows, so that they reach only the holders' table. */
function readingOf(rows: NamedRow[], found: Partial<DocumentFacts>, renames: HolderMention[] = []): Reading {
  const problems = distinct(found.problems ?? []);
  if (problems.length > MAX_PROBLEMS)
    problems.splice(MAX_PROBLEMS, Infinity, `and ${problems.length - MAX_PROBLEMS} more problems`);
  return {
    facts: {
      // Free text beside an awardee may name them too.
      rows: rows.map(({ person, ...row }) => (person ? { ...row, duties: null, merits: null } : row)),
      deadlineText: null,
      closingDates: [],
      extension: null,
      mentionedCodes: [],
      changes: [],
      withdrawn: [],
      partial: false,
      ...found,
      problems,
    },
    mentions: [
      ...rows.flatMap(({ person }, rowIndex) => (person ? { name: person, rowIndex, replaces: null } : [])),
      ...renames,
    ],
  };
}

function readCall(annexBlocks: Block[], bases: Block[], publishedOn: string | null): Reading {
  const { rows, problems } = readAnnex(annexBlocks, "call");
  const deadline = readDeadline(bases, publishedOn);
  if (rows.length === 0) problems.push(NO_POSTS);
  if (!deadline.deadlineText) problems.push("no term for applying was found");
  const unnamed = rows.map((row) => ({ ...row, person: null }));
  return readingOf(unnamed, { ...deadline, problems: [...problems, ...deadline.problems] });
}

function readAward(blocks: Block[]): Reading {
  const annex = readAnnex(blocks, "award");
  const { reassigned, withdrawn, problems } =
    annex.rows.length > 0 ? { ...annex, reassigned: [], withdrawn: [] } : readOrders(blocks);
  const rows = [...annex.rows, ...reassigned];
  if (rows.length === 0) return readingOf([], { problems: [NO_POSTS] });
  const unnamed = rows.every(({ person }) => !person) && !/desiert/i.test(JSON.stringify(blocks));
  return readingOf(rows, { withdrawn, problems: unnamed ? [...problems, "no awardee was read"] : problems });
}

/** A correction, an annulment or a notice of unfilled posts. Each is about the rows of an earlier document. */
function readAmendment(blocks: Block[], nature: GazetteNature, publishedOn: string | null): Reading {
  const text = blocks.filter(isText).join(" ");
  const corrections = readCorrections(
    blocks,
    /resuelve|resolvi|adjudic|designa |cese/i.test(text) || !/convoca/i.test(text),
  );
  const orders = readOrders(corrections.blocks);
  const annex = readAnnex(orders.blocks, "excerpt");
  const term = nature === "correction" ? readNewTerm(corrections.blocks, publishedOn) : undefined;
  const isReassigned = (row: NamedRow): boolean =>
    orders.reassigned.some(({ postCode }) => postCode && postCode === row.postCode);
  const problems = [annex, corrections, orders, term].flatMap((part) => part?.problems ?? []);
  const isUnread = !corrections.hasPairs && annex.rows.length + orders.withdrawn.length === 0;
  if (nature === "correction" && isUnread && referencesIn(text).length > 0)
    problems.push("it corrects a post in a way that was not understood");
  return readingOf(
    [...annex.rows.filter((row) => !isReassigned(row)), ...orders.reassigned],
    {
      ...term,
      extension: term?.extension ?? corrections.extension,
      mentionedCodes: postCodesIn(text.replace(/\b(NRP|N\.R\.P|DNI)\b.{0,120}?deb\S+ decir.{0,30}/g, " ")),
      changes: corrections.changes,
      withdrawn: orders.withdrawn,
      partial: orders.withdrawn.length > 0 || SPARES_THE_REST.test(phraseOf(text)),
      problems,
    },
    corrections.renames,
  );
}

/** `bases` is the text that gives a call's term, where that is not in the same file as its annex. */
export function readBlocks(
  blocks: Block[],
  nature: GazetteNature,
  publishedOn: string | null,
  bases = blocks,
): Reading {
  if (nature === "call") return readCall(blocks, bases, publishedOn);
  return nature === "award" ? readAward(blocks) : readAmendment(blocks, nature, publishedOn);
}

/** Reads a gazette page. The PDF is asked for only when the page may show posts as pictures. */
export async function readDocument(
  html: string,
  nature: GazetteNature,
  getPdf: () => Promise<Buffer | null>,
  publishedOn: string | null = null,
): Promise<ReadDocument> {
  const { blocks } = htmlLayout(html);
  const fromPage = readBlocks(blocks, nature, publishedOn);
  const { rows, problems } = fromPage.facts;
  const pictures = blocks.filter((block) => block === PICTURE).length;
  const lacksPosts = rows.length === 0;
  const mayLackSome =
    problems.length > 0 ||
    pictures > MAX_FORM_PICTURES ||
    blocks.indexOf(PICTURE) < blocks.findLastIndex(isGrid);
  if (pictures === 0 || !(lacksPosts || mayLackSome)) return { ...fromPage, unreadReason: null };

  const withoutPdf = (why: string): ReadDocument => ({
    ...fromPage,
    unreadReason: lacksPosts ? `the annex is an image, and the PDF ${why}` : null,
  });
  const pdf = await getPdf();
  if (!pdf) return withoutPdf("is missing");
  let printed: Block[];
  try {
    printed = (await pdfLayout(pdf)).blocks;
  } catch (error) {
    return withoutPdf(`cannot be read: ${reasonOf(error)}`);
  }
  const bases = fromPage.facts.deadlineText ? blocks : printed;
  const fromPdf = readBlocks(printed, nature, publishedOn, bases);
  const isBetter =
    fromPdf.facts.rows.length > rows.length ||
    (fromPdf.facts.rows.length === rows.length && fromPdf.facts.problems.length < problems.length);
  return { ...(isBetter ? fromPdf : fromPage), unreadReason: null };
}
