import { distinct, onlyOne, parseGroups } from "@destinos/core";
import { isDeepStrictEqual } from "node:util";
import type { FigureChange, HolderMention } from "../../domain/gazetteFacts.ts";
import { codeIn, readAllowance, readLevel, readPerson } from "./postText.ts";

const PAIR =
  /donde dice:?,? ?[«"“]([^»"”]{1,600})[»"”][^«"“]{0,40}?debe(?:ría)? decir:?,? ?[«"“]([^»"”]{1,600})[»"”]/gi;

/** Post codes that a text quotes as such, in brackets, between dashes or after the word "código" or "puesto". */
export function codesIn(text: string): string[] {
  const quoted = text.matchAll(
    /(?:\(|[–—]|c[oó]digo(?: del?)?(?: puesto)?(?: de trabajo)?(?: n[.úºmero]{1,5})?:? ?|puesto(?: de trabajo)?(?: n[.úºmero]{1,5})?:? )(\d{6,8})\b(?![/*])/gi,
  );
  return distinct([...quoted].flatMap(([, digits = ""]) => codeIn(digits) ?? []));
}

function figuresIn(
  text: string,
  context: string,
): Record<"level" | "yearlyAllowanceCents" | "postCode" | "groups", FigureChange["was"]> {
  const level = /\bnivel:? ?(\d\d?)\b/i.exec(text)?.[1] ?? (/\bnivel\b/i.test(context) ? text : "");
  return {
    level: readLevel(level),
    yearlyAllowanceCents: readAllowance(/\d[\d.]{0,8},\d\d\b/.exec(text)?.[0] ?? ""),
    postCode: /\b(n\.? ?r\.? ?p|dni|registro de personal)\b/i.test(context + text) ? null : codeIn(text),
    groups: parseGroups(/\b(?:A1|A2|B|C1|C2|E)(?:[/ ]?(?:A2|B|C1|C2|E))?\b/.exec(text)?.[0] ?? ""),
  };
}

/** Reads a correction's "donde dice «…», debe decir «…»" pairs. Only figures and names are kept, never the quoted text. */
export function readCorrections(text: string): { changes: FigureChange[]; renames: HolderMention[] } {
  const changes: FigureChange[] = [];
  const renames: HolderMention[] = [];
  let from = 0;
  for (const pair of text.matchAll(PAIR)) {
    const [whole, was = "", now = ""] = pair;
    const context = text.slice(Math.max(from, pair.index - 300), pair.index);
    from = pair.index + whole.length;
    const [before, after] = [figuresIn(was, context), figuresIn(now, context)];
    const postCode = onlyOne(codesIn(`${context} ${was}`)) ?? null;
    const order = postCode
      ? null
      : Number(/(?:orden|puesto n[.úºmero]{1,5}):? (\d{1,3})\b/i.exec(context)?.[1]) || null;
    // The code changes last, because the other changes find their row by the old one.
    for (const field of ["level", "yearlyAllowanceCents", "groups", "postCode"] as const) {
      if (before[field] && after[field] && !isDeepStrictEqual(before[field], after[field]))
        changes.push({ field, was: before[field], now: after[field], postCode, order });
    }
    const [replaces, name] = [was, now].map((quote) =>
      /\d/.test(quote) ? null : readPerson(quote.replace(/^.*(?::|\bdoña|\bdon) |[….]{2,}|…/gi, "")),
    );
    if (replaces && name && replaces !== name) renames.push({ name, replaces, rowIndex: null });
  }
  return { changes, renames };
}
