// Finds the term for applying. A concurso also sets terms for unions, certificates, amendments, taking up the
// post and appeals, and its bases mention the end of the term long before they give it.
import { distinct, phraseOf, shiftDay, yearOf } from "@destinos/core";
import { spelledDays } from "../../domain/calendar.ts";
import { lastDayOf, termIn, type Term } from "../../domain/deadlines.ts";
import type { ClosingDate } from "../../domain/gazetteFacts.ts";
import { isGrid, isText, textOf, type Block } from "./layout.ts";
import { sentencesIn } from "./sentences.ts";

export interface Deadline {
  deadlineText: string | null;
  closingDates: ClosingDate[];
  problems: string[];
}

interface Candidate {
  text: string;
  term: Term | null;
  dates: ClosingDate[];
  score: number;
}

const MAX_TEXT_LENGTH = 1200;
const MONTH = "enero|febrero|marzo|abril|mayo|junio|julio|agosto|sep?tiembre|octubre|noviembre|diciembre";
const DATE = new RegExp(String.raw`\b(\d{1,2})(?: de (${MONTH})(?: del? (\d{4}))?|/(\d\d?)/(\d{4}))\b`, "gi");
/** The words before a date that make it a last day, and not a law's date or a first day. */
const ENDS_ON =
  /(?:\b(?:hasta|al|y el|antes del?|no m[aá]s tarde del|l[ií]mite(?: es| será)?|(?:finaliz|termin|conclu|expir|venc)\p{L}*|será el)|[:,] el|:)(?: (?:el|del|d[ií]a|próximo|las|horas|de|a|\d\d?[:.]\d\d|\d\d|h\.?|\p{L}+es,?|sábado,?))* $/iu;
const STARTS_ON = /\b(?:desde|a partir de|comenzará|empezará)l?(?: (?:el|d[ií]a|próximo))* $/i;
const MIGHT_SET_TERM = /d[ií]as|\bmes\b|plazo|hasta (el|las)|antes de|fecha l[ií]mite/i;

const APPLICATIONS = "solicitud(es)?|instancias?|peticion(es)?|candidaturas?|solicitar(l[oa]s?)?";
const APPLYING = new RegExp(`\\b(${APPLICATIONS}|plazo de presentacion)\\b`);
const TERM_IS_SUBJECT =
  /\b(plazos?|fecha limite) (\w+ ){0,2}(de|para) (la )?(presenta|admision|recepcion|solicit)/;
const SENDING =
  /\b(presenta(r|ran?|rse|rl[ao]s?|das?)|dirigi\w+|remiti\w+|cursa\w+|envia\w+|formula\w+|tener entrada|recibi\w+)\b/;
const OTHER_TERM =
  /\b(recursos? (\w+ )?(de reposicion|contencioso|de alzada)|interpon\w+|posesion|cese|subsan\w+|alegaciones|reclamaciones|sindical(es)?|renunci\w+|desist\w+|resolvera|resolverse|retirar\w*|permanencia|prorroga)\b/;
/** A mention of the term's end, which many other rules count from. */
const END_OF_TERM =
  /\b(fin|finali\w+|termin\w+|conclu\w+|expira\w+|transcurrido|cierre) (del|el) plazo (de|para) (la )?presenta\w+( de)?( las?)?( solicitud(es)?| instancias)?\b/g;
const OTHER_PAPER = /\b(certifica\w+|informes?|documentacion|memoria|adaptacion(es)?)\b/;
const AFTER_SOMETHING_ELSE =
  /^(\w+ ){0,16}?(finaliza\w+|terminacion|conclusion|fin del|expiracion|antelacion|anteriores|antes de|notificacion|requerimiento)\b/;

/** The next such date from the day of publication on, where the text gives no year. */
function dayIn(
  [text, date, , year, month, slashedYear]: RegExpExecArray,
  publishedOn: string | null,
): string | undefined {
  if (month)
    return spelledDays(`${date} ${MONTH.split("|")[Number(month) - 1]?.replace("?", "")} ${slashedYear}`)[0];
  if (year) return spelledDays(text)[0];
  if (!publishedOn) return undefined;
  const years = [yearOf(publishedOn), yearOf(publishedOn) + 1];
  return years.flatMap((next) => spelledDays(`${text} ${next}`)).find((day) => day >= publishedOn);
}

const RANK =
  /\b(?:embajador|ministr[oa]s?(?: y ministras)? (?:pleni|de (?:prim|seg|terc))|(?:consejer|secretari)[oa](?:s| de (?:embajada|prim|seg|terc)))[^:;]{0,160}?(?=,? (?:hasta|antes|el|podrán|deberán|y el)\b|[:;]|\.?$)/i;

/** The last days that a text gives. In a list each item has one, whatever its words. */
function lastDaysIn(text: string, publishedOn: string | null, isItem = false): ClosingDate[] {
  const all = [...text.matchAll(DATE)];
  const ends = all.filter((match) => ENDS_ON.test(text.slice(Math.max(0, match.index - 60), match.index)));
  const dates = ends.length === 0 && isItem && !/\b(ley|decreto|madrid,)/i.test(text) ? all.slice(-1) : ends;
  const rankComesFirst = RANK.test(text.slice(0, dates[0]?.index));
  return dates.flatMap((match, at) => {
    const day = dayIn(match, publishedOn);
    if (!day || (publishedOn && day < publishedOn)) return [];
    const [previous, end] = [dates[at - 1], match.index + match[0].length];
    const words = rankComesFirst
      ? text.slice(previous ? previous.index + previous[0].length : 0, match.index)
      : text.slice(end, dates[at + 1]?.index);
    const label =
      isItem || dates.length > 1 || rankComesFirst ? (RANK.exec(words.trim())?.[0] ?? null) : null;
    const isDayAfter = /antes del (día )?$/i.test(text.slice(0, match.index));
    return { day: isDayAfter ? shiftDay(day, -1) : day, label: label?.replace(/[,.]$/, "") ?? null };
  });
}

/** The items of the list, or the rows of the table, that a sentence announces. */
function itemsAfter(blocks: readonly Block[]): string[] {
  const [next] = blocks;
  if (isGrid(next)) return next.map((row) => row.map((cell) => textOf(cell.paragraphs)).join(": "));
  const end = blocks.findIndex((block) => !isText(block) || block.length > 400 || block.search(DATE) < 0);
  return blocks.slice(0, end < 0 ? undefined : end).filter(isText);
}

/** Whether the words before a term are about something else: "La solicitud del certificado se presentará en…". */
function isAboutAnother(lead: string): boolean {
  const topic = lead.search(APPLYING);
  const comesFirst = (at: number): boolean =>
    at >= 0 && (topic < 0 || at < topic || /^\w+ del? (\w+ )?$/.test(lead.slice(topic, at)));
  const other = lead.search(OTHER_TERM);
  return (
    comesFirst(lead.search(OTHER_PAPER)) ||
    comesFirst(other) ||
    (other >= 0 && !SENDING.test(lead.slice(other)))
  );
}

/** How surely a sentence sets the term for applying. Zero if it sets another. */
function scoreOf(sentence: string, before: string): number {
  const phrase = phraseOf(sentence).replace(END_OF_TERM, "finalizacion");
  const [lead = "", tail = ""] = phrase.split(/ (?:dias?|mes(?:es)?) (.*)/);
  if (isAboutAnother(lead) || /^(una vez )?finalizacion/.test(lead)) return 0;
  const fromPublication = /\bpublica(cion|da|do)\b|\bpublique/.exec(tail);
  if (AFTER_SOMETHING_ELSE.test(tail.slice(0, fromPublication?.index))) return 0;
  // "Se presentarán en el plazo de…" may leave its subject in the sentence before.
  const applies = APPLYING.test(phrase) ? 2 : Number(APPLYING.test(phraseOf(before)));
  const acts = TERM_IS_SUBJECT.test(phrase) || SENDING.test(phrase) || /^el plazo sera/.test(phrase);
  return applies && (acts || fromPublication) ? applies + Number(acts) + (fromPublication ? 2 : 0) : 0;
}

function candidatesIn(blocks: readonly Block[], publishedOn: string | null): Candidate[] {
  return blocks.flatMap((block, at) => {
    if (!isText(block) || !MIGHT_SET_TERM.test(block)) return [];
    const sentences = sentencesIn(block);
    return sentences.flatMap((text, part) => {
      if (!MIGHT_SET_TERM.test(text)) return [];
      const items = text.endsWith(":") ? itemsAfter(blocks.slice(at + 1, at + 13)) : [];
      const dates = [
        ...lastDaysIn(text, publishedOn),
        ...items.flatMap((item) => lastDaysIn(item, publishedOn, true)),
      ];
      const term = termIn(text);
      if (!term && dates.length === 0) return [];
      const previous = blocks[at - 1];
      const score = scoreOf(text, sentences[part - 1] ?? (isText(previous) ? previous.slice(-600) : ""));
      return score > 0 ? { text: [text, ...items].join(" "), term, dates, score } : [];
    });
  });
}

const inOrder = (dates: ClosingDate[]): ClosingDate[] => dates.toSorted((a, b) => a.day.localeCompare(b.day));

function closingDatesOf({ text, term, dates }: Candidate, publishedOn: string | null): ClosingDate[] {
  if (dates.length > 0 || !term) return inOrder(dates);
  const start = [...text.matchAll(DATE)].find((match) => STARTS_ON.test(text.slice(0, match.index)));
  const firstDay = start && dayIn(start, publishedOn);
  const dayBefore = firstDay ? shiftDay(firstDay, -1) : publishedOn;
  return dayBefore ? [{ day: lastDayOf(term, dayBefore), label: null }] : [];
}

/** Where equally likely sentences disagree, the earliest date is taken, and the doubt is reported. */
export function readDeadline(blocks: readonly Block[], publishedOn: string | null): Deadline {
  const candidates = candidatesIn(blocks, publishedOn);
  const top = candidates.reduce((most, { score }) => Math.max(most, score), 0);
  const best = candidates
    .filter(({ score }) => score === top)
    .map((candidate) => ({ text: candidate.text, dates: closingDatesOf(candidate, publishedOn) }));
  const dates = best.flatMap((candidate) => candidate.dates);
  // Each rank of diplomats may have a sentence of its own.
  if (best.length > 1 && dates.length > 0 && dates.every(({ label }) => label))
    best.splice(0, Infinity, { text: best.map(({ text }) => text).join(" "), dates: inOrder(dates) });
  const lastDay = ({ dates }: (typeof best)[number]): string => dates.at(-1)?.day ?? "";
  const [chosen] = best.toSorted((a, b) => lastDay(a).localeCompare(lastDay(b)));
  return {
    deadlineText: chosen?.text.slice(0, MAX_TEXT_LENGTH) ?? null,
    closingDates: chosen?.dates ?? [],
    problems: distinct(best.map(lastDay)).length > 1 ? ["the text gives several terms for applying"] : [],
  };
}
