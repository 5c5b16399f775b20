// Stage 3: what an entry's title and pages say. A reading that fails never replaces one that worked.
import { reasonOf, SourceBlocked, SourceDown } from "../../../domain/errors.ts";
import { READER_VERSION, type DocumentFacts, type HolderMention } from "../../../domain/gazetteFacts.ts";
import { MASKED_NAME, tidyPersonName } from "../../../domain/names.ts";
import { readDocument } from "../../../sources/gazette/document.ts";
import { readTitle } from "../../../sources/gazette/title.ts";
import type { Entry } from "./entries.ts";
import type { Pages } from "./fetchPages.ts";

/** An entry as it now stands. What is absent stays as it is stored. */
export interface Reading {
  entry: Entry;
  document?: DocumentFacts;
  mentions?: HolderMention[];
  /** Present when the entry is done with, until there is a new reader. */
  pages?: Pages;
  /** Absent where no request was needed or allowed. */
  isSourceDown?: boolean;
}

const DONE = { readerVersion: READER_VERSION, failures: 0 };

const wasRead = (entry: Entry): boolean => entry.unreadReason === null;

/** The entry stays due. */
function failed(entry: Entry, reason: string): Entry {
  return { ...entry, failures: entry.failures + 1, unreadReason: wasRead(entry) ? null : reason };
}

/** Asking again would change nothing, so the entry is no longer due. */
function blocked(entry: Entry, unreadReason: string): Entry {
  return wasRead(entry) ? { ...entry, ...DONE } : { ...entry, ...DONE, reading: "blocked", unreadReason };
}

async function readPages(entry: Entry, pages: Pages): Promise<Reading> {
  const read = await readDocument(pages.html, entry.nature, () => pages.getPdf(), entry.publishedOn);
  const facts = { document: read.facts, mentions: read.mentions };
  const factsIfFirst = wasRead(entry) ? {} : facts;
  if (pages.isPdfBlocked)
    return {
      entry: blocked(entry, "robots.txt forbids the PDF that holds the annex"),
      pages,
      ...factsIfFirst,
    };
  if (read.unreadReason) return { entry: failed(entry, read.unreadReason), ...factsIfFirst };
  const reading = read.facts.problems.length > 0 ? "partial" : "whole";
  return { entry: { ...entry, ...DONE, reading, unreadReason: null }, pages, ...facts };
}

/** A decree's title says everything. A stored one may have had its name erased. */
function readDecree(entry: Entry, person: string): Reading {
  const name = person === MASKED_NAME ? null : tidyPersonName(person);
  return {
    entry: { ...entry, ...DONE, reading: "whole", unreadReason: null },
    mentions: [{ name, rowIndex: null, replaces: null }],
  };
}

export async function readEntry(stored: Entry, fetchPages: () => Promise<Pages | null>): Promise<Reading> {
  // The title is read again too, because a new reader may see more in it.
  const { person, ...title } = readTitle(stored.title, stored.publishedOn) ?? { person: null };
  const entry = { ...stored, ...title };
  if (person && (entry.nature === "appointment" || entry.nature === "dismissal"))
    return readDecree(entry, person);
  try {
    const pages = await fetchPages();
    const reading = pages ? await readPages(entry, pages) : { entry: failed(entry, "the page is missing") };
    return { ...reading, isSourceDown: false };
  } catch (error) {
    if (error instanceof SourceBlocked) return { entry: blocked(entry, error.message) };
    return { entry: failed(entry, reasonOf(error)), isSourceDown: error instanceof SourceDown };
  }
}
