// Finds the term for applying. A concurso also sets terms for unions, certificates, amendments, taking up the
// post and appeals, and its bases mention the end of the term long before they give it.
import { distinct, phraseOf } from "@destinos/core";
import { termsIn } from "../../domain/deadlines.ts";
import type { ClosingDate } from "../../domain/gazetteFacts.ts";
import {
  closingOf,
  DATE,
  inOrder,
  lastDaysIn,
  PUBLICATION,
  SEVERAL_TERMS,
  type TermSentence,
} from "./closingDates.ts";
import { isGrid, isText, textOf, type Block } from "./layout.ts";
import { sentencesIn } from "./sentences.ts";

export interface Deadline {
  deadlineText: string | null;
  closingDates: ClosingDate[];
  problems: string[];
}

interface Candidate extends TermSentence {
  score: number;
}

const MAX_TEXT_LENGTH = 1200;
const MIGHT_SET_TERM = /d[ií]as|\bmes\b|semanas|plazo|hasta (el|las)|antes de|fecha l[ií]mite/i;

const APPLICATIONS =
  "solicitud(es)?|instancias?|peticion(es)?|candidaturas?|inscripcion(es)?|solicitar(l[oa]s?)?";
const APPLYING = new RegExp(`\\b(${APPLICATIONS}|plazo de presentacion)\\b`);
const TERM_IS_SUBJECT =
  /\b(plazos?|fecha limite) (\w+ ){0,2}(de|para) (la )?(presenta|admision|recepcion|solicit|inscripcion)/;
/** The plainest wording, which needs no word about publication to be believed. */
const STATES_TERM =
  /^(\w+ ){0,2}el plazo (de|para) (la )?presenta\w+ (\w+ ){0,2}(solicitudes|instancias) (sera|es|finalizara|terminara|concluira)\b/;
const BARE_TERM = /^(\w+ ){0,2}el plazo (\w+ ){0,2}sera/;
/** The next sentence may say when the term starts. */
const GOES_ON = /^(dicho|este|el) (citado )?plazo (comenzará|empezará|se (iniciará|contará|computará))/i;
/** Unions ask for a seat on the board with a "solicitud" of their own, a sentence after they are named. */
const UNIONS = /\bsindica(l|les|tos?)\b/;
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
const AFTER_LATER_LIST =
  /\bpublica\w+ (de )?(la|las|el|del|los) (listas?|listados?|valoraciones|relacion(es)? (provisional|definitiva)\w*)\b/;
const AUGUST_OFF =
  /\bagosto\b[^.]{0,80}(inhábil|no (se )?(comput|cont|consider))|(inhábil|exclu[iy])[^.]{0,80}\bagosto\b(?!,? de)/i;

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

/** How surely a sentence sets the term for applying. Zero if it sets another. `earlier` is the text before it. */
function scoreOf(sentence: string, earlier: string[]): number {
  const phrase = phraseOf(sentence).replace(END_OF_TERM, "finalizacion");
  const { before: lead = phrase.split(/ dia /, 1)[0] ?? "", after: tail = "" } = termsIn(phrase)[0] ?? {};
  if (isAboutAnother(lead) || /^(una vez )?finalizacion/.test(lead)) return 0;
  const fromPublication = PUBLICATION.exec(tail);
  if (AFTER_SOMETHING_ELSE.test(tail.slice(0, fromPublication?.index))) return 0;
  if (AFTER_LATER_LIST.test(`${lead} ${tail.slice(0, (fromPublication?.index ?? 0) + 50)}`)) return 0;
  const previous = phraseOf(earlier.at(-1) ?? "");
  if (UNIONS.test(previous) && !/\b(solicitudes|instancias)\b/.test(phrase)) return 0;

  // "Se presentarán en…" may leave its subject in the sentence before, and "El plazo será…" in a heading further up.
  const isBare = BARE_TERM.test(phrase);
  const applies = APPLYING.test(phrase)
    ? 2
    : Number(APPLYING.test(isBare ? phraseOf(earlier.join(" ")) : previous));
  const acts = TERM_IS_SUBJECT.test(phrase) || SENDING.test(phrase) || isBare;
  const isPlain = fromPublication !== null || STATES_TERM.test(phrase);
  return applies && (acts || isPlain) ? applies + Number(acts) + (isPlain ? 2 : 0) : 0;
}

function candidatesIn(blocks: readonly Block[], publishedOn: string | null): Candidate[] {
  return blocks.flatMap((block, at) => {
    if (!isText(block) || !MIGHT_SET_TERM.test(block)) return [];
    const sentences = sentencesIn(block);
    return sentences.flatMap((sentence, part) => {
      if (!MIGHT_SET_TERM.test(sentence)) return [];
      const next = sentences[part + 1] ?? "";
      const text = GOES_ON.test(next) ? `${sentence} ${next}` : sentence;
      const items = text.endsWith(":") ? itemsAfter(blocks.slice(at + 1, at + 13)) : [];
      const dates = [
        ...lastDaysIn(text, publishedOn),
        ...items.flatMap((item) => lastDaysIn(item, publishedOn, true)),
      ];
      const terms = termsIn(text);
      if (terms.length + dates.length === 0) return [];
      const paragraphsAbove = blocks.slice(Math.max(0, at - 3), at).filter(isText);
      const earlier = [
        ...paragraphsAbove.map((above) => above.slice(-600)),
        ...sentences.slice(0, part).slice(-3),
      ];
      const score = scoreOf(text, earlier);
      return score > 0 ? { text: [text, ...items].join(" "), terms, dates, score } : [];
    });
  });
}

/** Some summer calls leave August out of their terms, and ours would then end too soon. */
function maySkipAugust(blocks: readonly Block[], publishedOn: string, lastDay: string): boolean {
  const august = `${lastDay.slice(0, 4)}-08`;
  const reachesAugust = publishedOn.slice(0, 7) <= august && august <= lastDay.slice(0, 7);
  return reachesAugust && blocks.some((block) => isText(block) && AUGUST_OFF.test(block));
}

/** Where equally likely sentences disagree, the earliest date is taken, and the doubt is reported. */
export function readDeadline(blocks: readonly Block[], publishedOn: string | null): Deadline {
  const candidates = candidatesIn(blocks, publishedOn);
  const top = candidates.reduce((most, { score }) => Math.max(most, score), 0);
  const best = candidates
    .filter(({ score }) => score === top)
    .map((candidate) => ({ text: candidate.text, ...closingOf(candidate, publishedOn) }));
  const dates = best.flatMap((candidate) => candidate.dates);
  // Each rank of diplomats may have a sentence of its own.
  if (best.length > 1 && dates.length > 0 && dates.every(({ label }) => label))
    best.splice(0, Infinity, { text: best.map(({ text }) => text).join(" "), dates: inOrder(dates) });
  const lastDay = ({ dates }: (typeof best)[number]): string => dates.at(-1)?.day ?? "";
  const [chosen] = best.toSorted((a, b) => lastDay(a).localeCompare(lastDay(b)));
  const problems = chosen?.doubt ? [chosen.doubt] : [];
  if (distinct(best.map(lastDay)).length > 1) problems.push(SEVERAL_TERMS);
  if (chosen && publishedOn && maySkipAugust(blocks, publishedOn, lastDay(chosen)))
    problems.push("August may not count towards the term for applying");
  return {
    deadlineText: chosen?.text.slice(0, MAX_TEXT_LENGTH) ?? null,
    closingDates: chosen?.dates ?? [],
    problems,
  };
}
