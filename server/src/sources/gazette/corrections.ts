// Reads a correction's "donde dice … debe decir …" pairs. Only figures and names are kept, never the quoted text.
import { onlyOne, phraseOf } from "@destinos/core";
import { isDeepStrictEqual } from "node:util";
import { termIn, type Term } from "../../domain/deadlines.ts";
import type { FigureChange, HolderMention, RowReference } from "../../domain/gazetteFacts.ts";
import { tidyPostName } from "../../domain/names.ts";
import { readAnnex } from "./annex/annex.ts";
import { namesPost, namesUnit } from "./annex/phrases.ts";
import { readPostCell } from "./annex/postCell.ts";
import { fieldsOf } from "./annex/prose.ts";
import { rolesOf, type Role } from "./annex/labels.ts";
import { amountsIn, groupsIn, readAllowance, readLevel, readLocality, readPerson } from "./annex/values.ts";
import { DATE } from "./closingDates.ts";
import { isGrid, isText, type Block } from "./layout.ts";
import { postCodesIn, referencesIn } from "./references.ts";

export interface Corrections {
  /** The document without the text that it quotes, and with the tables that it gives as right. */
  blocks: Block[];
  hasPairs: boolean;
  changes: FigureChange[];
  renames: HolderMention[];
  extension: Term | null;
  problems: string[];
}

interface Pair {
  /** The words that lead up to it, which say what it is about. */
  context: string;
  was: Block[];
  now: Block[];
}

const MARK =
  /((?:donde|dónde) (?:dice|pone|figura)|deb(?:e|en|ería|erá) (?:decir|figurar(?=:|,? «)))[:,]? ?/i;
const CLOSING_WORDS =
  /^(Madrid, \d|Contra (la presente|esta)|Lo que se|(En (la|el|los|las)|Asimismo|Por (lo )?tanto|El plazo|Los plazos|Se |Esta |La presente)\b)/;
/** What the app does not show, so that a correction of it changes nothing. */
const NOT_KEPT =
  /\b(meritos?|cursos?|funciones|descripcion|titulacion|observaciones|bases?|cuerpo|escala|nrp|n r p|dni|registro de personal|procedencia|cese|situacion|puntuacion|puntos|administracion|adm?|idiomas?|firma|parrafo|sumario|titulo|comision|ex ?\d\d)\b/;
const FREE_TEXT = /\b(meritos?|cursos?|funciones|descripcion|titulacion|observaciones)\b/;
const OTHER_TERM = /\b(posesion|reposicion|contencioso|sindicales|meritos?|cursos?)\b/;
const ABOUT_PERSON = /\b(procedencia|cese|datos personales|nrp|n r p|dni|registro de personal)\b/;

/** A quotation ends at its closing mark, or else with its sentence. */
function quoteAtStart(text: string): [quote: string, rest: string] {
  const quoted = /^[^«"“]{0,3}[«"“]([^»"”]*)[»"”][.,;]?/.exec(text);
  if (quoted) return [quoted[1] as string, text.slice(quoted[0].length)];
  const end = text.search(/[.;] (?=En |Y |Asimismo|Se |El plazo)/);
  return end < 0 ? [text.replace(/^[«"“]/, ""), ""] : [text.slice(0, end), text.slice(end + 1)];
}

/** Parts a document into its pairs and the blocks around them. */
function pairsIn(blocks: readonly Block[]): { pairs: Pair[]; others: Block[] } {
  const pairs: Pair[] = [];
  const others: Block[] = [];
  let side: Block[] | null = null;
  let context = "";
  const add = (block: Block): void => {
    if (side && isText(block) && side.length > 0 && CLOSING_WORDS.test(block)) side = null;
    if (!side || !isText(block)) {
      if (isText(block)) context = `${context} ${block}`.slice(-400);
      return void (side ?? others).push(block);
    }
    const [quote, rest] = quoteAtStart(block);
    side.push(quote);
    if (quote !== block && /[»"”]|[.;] /.test(block.slice(quote.length))) side = null;
    if (/\p{L}{3}/u.test(rest)) add(rest.trim());
  };

  for (const block of blocks) {
    if (!isText(block)) add(block);
    else
      block.split(MARK).forEach((part, at) => {
        if (at % 2 === 0) return /[\p{L}\d]/u.test(part) && add(part.trim());
        if (/^d[oó]nde/i.test(part) || pairs.length === 0) pairs.push({ context, was: [], now: [] });
        side = (pairs.at(-1) as Pair)[/^d[oó]nde/i.test(part) ? "was" : "now"];
        context = "";
      });
  }
  return { pairs, others };
}

type Figures = { [Field in FigureChange["field"]]: FigureChange["was"] };

/** What a quotation says of a row. A bare value is known by the column that the context names. */
function figuresIn(text: string, context: string): Figures {
  const fields = fieldsOf(text);
  const labelled = (role: Role): string | undefined =>
    fields.find(({ label }) => rolesOf(label)[0] === role)?.value;
  const bare = fields.find(({ label }) => !label)?.value ?? "";
  const post = readPostCell([labelled("post") ?? bare]);
  const isName = namesPost(post.name) || labelled("post") !== undefined || /\bdenominacion\b/.test(context);
  const isPlace = /\b(localidad|provincia|ciudad)\b/.test(context) && !isName && !namesUnit(bare);
  const levels = text.match(
    /(?<=\b(?:nivel(?: c\.? ?d\.?)?:? |N ?))\d\d?\b|(?<=^|[\s;|])[123]\d(?=$|[\s;|]|[.,](?!\d))(?! de )/gi,
  );
  const showsLevel = /\bnivel\b/.test(`${context} ${phraseOf(text)}`) || amountsIn(text).length > 0;
  // "A1" is also an administration's code, and "C1" a level in a language.
  const showsGroups = !/\b(ad|adm|admon|administracion|idiomas?)\b/.test(context.slice(-60));
  return {
    level: showsLevel ? readLevel(labelled("level") ?? levels?.at(-1) ?? "") : null,
    yearlyAllowanceCents: readAllowance(
      amountsIn(text).length > 0 || /especifico/.test(context) ? text : "",
      context.slice(-40),
    ),
    groups: showsGroups
      ? groupsIn(labelled("groups") ?? text.replace(/\badm[^.;,]{0,20}\.?:? A\d/gi, ""))
      : null,
    unit: readLocality(labelled("unit") ?? post.headings.findLast(namesUnit) ?? ""),
    locality: readLocality(labelled("locality") ?? (isPlace ? bare : "")),
    postName: isName ? tidyPostName(post.name.replace(/([,;] |\. (nivel|\d)).*/i, "")) : null,
    // The code comes last, because the other changes find their row by the old one.
    postCode: onlyOne(postCodesIn(text)) ?? null,
  };
}

function changesBetween(before: Figures, after: Figures, row: RowReference): FigureChange[] {
  return (Object.keys(before) as (keyof Figures)[])
    .filter((field) => before[field] && after[field] && !isDeepStrictEqual(before[field], after[field]))
    .map((field) => ({ field, was: before[field], now: after[field], ...row }));
}

function renameIn(was: string, now: string, context: string): HolderMention | null {
  const isName = (quote: string): boolean => !/\d/.test(quote) && quote.length < 120;
  const saysPerson = /\b(apellidos?|nombre|adjudicatari[oa]|funcionari[oa]|don|dona)\b/.test(
    `${context} ${phraseOf(was)}`,
  );
  if (!isName(was) || !isName(now) || !(saysPerson || was.includes(","))) return null;
  const [replaces, name] = [was, now].map((quote) =>
    readPerson(quote.replace(/^.*(?::|\bdoña|\bdon) |[….]{2,}|…/gi, "")),
  );
  return replaces && name && replaces !== name ? { name, replaces, rowIndex: null } : null;
}

/** What a pair adds to the term for applying: five days, where "diez días" should say "quince días". */
function extensionIn(was: string, now: string, context: string): Term | null {
  const [oldTerm, newTerm] = [termIn(was), termIn(now)];
  if (!oldTerm || !newTerm || !/solicitud|instancia/.test(`${context} ${was}`)) return null;
  const count = newTerm.count - oldTerm.count;
  return oldTerm.unit === newTerm.unit && count > 0 ? { ...newTerm, count } : null;
}

/** Whether a pair changes a term or a last day that may be the one for applying. */
function movesTerm(was: string, now: string, context: string): boolean {
  const words = `${context} ${phraseOf(was)}`;
  const limitsIn = (quote: string): unknown[] => [termIn(quote), quote.match(DATE)];
  const isAboutTerm = /\b(plazo|solicitud\w*|instancias?|hasta|habiles|naturales)\b/.test(words);
  return isAboutTerm && !OTHER_TERM.test(words) && !isDeepStrictEqual(limitsIn(was), limitsIn(now));
}

/** A table given as right is read as rows. Only a row's new code needs the table given as wrong. */
function recodedRows({ was, now }: Pair): FigureChange[] {
  const [before = [], after = []] = [was, now].map((blocks) => readAnnex(blocks, "excerpt").rows);
  return before.flatMap(({ postCode, order }, at) => {
    const recoded = before.length === after.length ? after[at]?.postCode : null;
    return postCode && recoded && recoded !== postCode
      ? { field: "postCode" as const, was: postCode, now: recoded, postCode, order }
      : [];
  });
}

export function readCorrections(blocks: readonly Block[], namesPeople: boolean): Corrections {
  const { pairs, others } = pairsIn(blocks);
  const read: Corrections = {
    blocks: others,
    hasPairs: pairs.length > 0,
    changes: [],
    renames: [],
    extension: null,
    problems: [],
  };
  let rows: RowReference[] = [];

  pairs.forEach((pair, at) => {
    if (pair.now.some(isGrid)) {
      read.blocks.push("ANEXO", ...pair.now);
      return read.changes.push(...recodedRows(pair));
    }
    const [was, now] = [pair.was, pair.now].map((side) => side.filter(isText).join(" ").slice(0, 1500)) as [
      string,
      string,
    ];
    // The title of the corrected document, in the opening paragraph, says nothing of what is corrected.
    const lead = pair.context.replace(/^.*\b(rectificaci|correcci|subsan)[^.:]{0,80}[.:] /, "");
    const context = phraseOf(lead).replace(/concurso (especifico|(\w+ )?de meritos)/g, "concurso");
    const named = [referencesIn(lead).slice(-10), referencesIn(was)].find((found) => found.length > 0);
    // "…y donde dice…" goes on about the same row.
    rows = named ?? (/\b(puesto|pagina|anexo)\b/.test(context) ? [] : rows);
    const [before, after] = [figuresIn(was, context), figuresIn(now, context)];
    const targets = rows.length > 0 ? rows : [{ postCode: null, order: null }];
    const isAboutText =
      FREE_TEXT.test(context) &&
      !/\b(nivel|especifico|(sub)?grupo|localidad|denominacion)\b(?!.*\b(meritos?|funciones))/.test(context);
    const changes =
      ABOUT_PERSON.test(context) || isAboutText
        ? []
        : targets.flatMap((row) => changesBetween(before, after, row));
    const rename = namesPeople && changes.length === 0 ? renameIn(was, now, context) : null;
    const extension = extensionIn(was, now, context);

    read.changes.push(...changes);
    if (rename) read.renames.push(rename);
    else if (extension) read.extension = extension;
    else if (movesTerm(was, now, context))
      read.problems.push(`correction ${at + 1} changes the term for applying`);
    else if (changes.length === 0 && !NOT_KEPT.test(`${context} ${phraseOf(was)}`))
      read.problems.push(`correction ${at + 1} was not understood`);
  });
  return read;
}
