// Reads what a later resolution orders in prose: rows taken back, awards given to someone else, and new terms.
import { onlyOne, phraseOf } from "@destinos/core";
import { isForSomePosts, termIn, type Term } from "../../domain/deadlines.ts";
import type { RowReference } from "../../domain/gazetteFacts.ts";
import { tidyPostName } from "../../domain/names.ts";
import { readAnnex } from "./annex/annex.ts";
import type { NamedRow } from "./annex/draft.ts";
import { namesPost } from "./annex/phrases.ts";
import { readPerson } from "./annex/values.ts";
import { readDeadline, type Deadline } from "./deadline.ts";
import { isGrid, isText, type Block } from "./layout.ts";
import { referencesIn } from "./references.ts";
import { sentencesIn } from "./sentences.ts";

export interface Orders {
  /** The document without the tables of rows that it takes back. */
  blocks: Block[];
  withdrawn: RowReference[];
  reassigned: NamedRow[];
  problems: string[];
}

export interface NewTerm extends Deadline {
  extension: Term | null;
  restartsTerm: boolean;
}

const WITHDRAWS =
  /\b(?:anul(?:ar|an?|ad[oa]s?|arse|ación)|suprim(?:ir|irse|en?|id[oa]s?)|supresión|elimin(?:ar|arse|an?|ad[oa]s?)|exclu(?:ir|irse|yen?|id[oa]s?)|retir(?:ar|arse|an?|ad[oa]s?)|revoc(?:ar|an?)|sin efectos?)(?!\p{L})/iu;
/** Orders, unlike "adjudicando" or "se adjudicó", which tell what the earlier resolution did. */
const AWARDS =
  /\b(?:adjudicar(?:l[oa]|se)?|se adjudica|adjudicándo(?:se|lo)|queda(?:ndo)? adjudicado|nombrar)(?!\p{L})/iu;
/** "Se suprime el mérito…" leaves the post in the call. */
const PART_OF_ROW =
  /^[^.]{0,40}\b(?:mérito|curso|requisito|titulación|observaci|clave|párrafo|referencia|columna)/i;
const PARTICLE = "(?:de|del|la|las|los|y|i)";
const PERSON = new RegExp(
  String.raw`\b(?:a|de) (?:[Dd]on|[Dd]oña|D\.ª?|Dña\.) (\p{Lu}[\p{L}.'’-]{0,30}(?: (?:${PARTICLE} ){0,2}\p{Lu}[\p{L}'’-]{1,30}){1,7})`,
  "u",
);

/** The row that "Adjudicar el puesto número 1, Canciller (9200701), a doña…" gives. */
function reassignedRow(sentence: string, { postCode, order }: RowReference, person: string): NamedRow {
  const name = sentence
    .split(/[,(«»:]| en (?:el|la) | a do/)
    .map((part) => part.trim())
    .find(namesPost);
  return {
    postCode,
    order,
    person,
    postName: tidyPostName(name ?? ""),
    level: null,
    groups: [],
    yearlyAllowanceCents: null,
    headings: [],
    unit: null,
    locality: null,
    duties: null,
    merits: null,
    corps: null,
  };
}

export function readOrders(blocks: readonly Block[]): Orders {
  const orders: Orders = { blocks: [], withdrawn: [], reassigned: [], problems: [] };
  const withdraw = (rows: RowReference[]): void => {
    for (const { postCode, order } of rows.slice(0, 500))
      if (!orders.withdrawn.some((row) => (postCode ? row.postCode === postCode : row.order === order)))
        orders.withdrawn.push({ postCode, order });
  };
  /** True after "Se anulan los siguientes puestos:", until the list ends. */
  let listing = false;
  let lastNamed: RowReference[] = [];

  for (const block of blocks) {
    if (listing && isGrid(block)) {
      const { rows } = readAnnex([block], "excerpt");
      withdraw(rows.filter((row) => row.postCode ?? row.order));
      if (rows.length === 0 || rows.some((row) => !row.postCode && !row.order))
        orders.problems.push("a withdrawn post could not be identified");
      continue;
    }
    if (!isText(block)) {
      orders.blocks.push(block);
      continue;
    }
    const listed: RowReference[] =
      listing && !AWARDS.test(block) && !/\b(añad|inclu|incorpor)/i.test(block) ? referencesIn(block) : [];
    listing &&= listed.length > 0 || (block.length < 80 && !block.endsWith(":"));
    withdraw(listed);
    if (!listing) orders.blocks.push(block);

    for (const sentence of listed.length > 0 ? [] : sentencesIn(block)) {
      const [awardAt, withdrawAt] = [sentence.search(AWARDS), sentence.search(WITHDRAWS)];
      const named = referencesIn(sentence);
      if (withdrawAt >= 0 && !PART_OF_ROW.test(sentence.slice(withdrawAt))) {
        withdraw(awardAt > withdrawAt ? referencesIn(sentence.slice(0, awardAt)) : named);
        listing =
          named.length === 0 && /puesto|plaza/.test(sentence) && /:$|siguiente|continuación/.test(sentence);
      }
      if (named.length > 0) lastNamed = named;
      const person = awardAt >= 0 && readPerson(PERSON.exec(sentence.slice(awardAt))?.[1] ?? "");
      if (!person) continue;
      const row = onlyOne(referencesIn(sentence.slice(awardAt))) ?? onlyOne(lastNamed);
      if (!row) orders.problems.push("a post is awarded in prose, and could not be identified");
      else {
        withdraw([row]);
        orders.reassigned.push(reassignedRow(sentence, row, person));
      }
    }
  }
  return orders;
}

const KEEPS_TERM =
  /\b(no|sin|ni) (\w+ ){0,5}(nuevo plazo|afecta|modifica|altera|amplia|reab|reapertura|apertura)|\bse mantiene/;
const EXTENDS = /\b(amplia\w*|prorroga\w*)\b/;
const RESTARTS =
  /\bnuevo plazo|\breab\w+|\breapertura|\bde nuevo\b|\bnuevamente\b|\b(comenzar|empezar|contar|computar|iniciar)\w* .{0,80}publicacion de (esta|la presente)/;

/** What a correction does to the term of the call that it corrects. */
export function readNewTerm(blocks: readonly Block[], publishedOn: string | null): NewTerm {
  const none: NewTerm = {
    deadlineText: null,
    closingDates: [],
    problems: [],
    extension: null,
    restartsTerm: false,
  };
  const sentences = blocks
    .filter(isText)
    .flatMap(sentencesIn)
    .filter(
      (sentence) =>
        /plazo/i.test(sentence) &&
        !/recurso (de|cont|pot)|posesión/i.test(sentence) &&
        !KEEPS_TERM.test(phraseOf(sentence)),
    );

  const extending = sentences.filter((sentence) => EXTENDS.test(phraseOf(sentence)));
  for (const sentence of extending) {
    const added = termIn(
      /\b(?:en|por|otros) (?:un plazo de |otros )?\S+(?: \(\d+\))? (?:días?|mes(?:es)?)\b.{0,15}/.exec(
        sentence,
      )?.[0] ?? "",
    );
    if (added && !/publicación de (esta|la presente)/.test(sentence))
      return { ...none, deadlineText: sentence, extension: added };
  }
  // A sentence that only recalls the call's own term would be counted from the wrong day.
  const setting = sentences.filter(
    (sentence) =>
      RESTARTS.test(phraseOf(sentence)) ||
      /publicación de (esta|la presente)|hasta el|finalizará/.test(sentence),
  );
  const deadline = readDeadline(
    setting.map((sentence) => sentence.replace(/nuevo plazo(?!.*solicitud)/, "nuevo plazo de presentación")),
    publishedOn,
  );
  if (isForSomePosts(deadline.deadlineText))
    deadline.problems.push("the new term is for only some of the posts");
  if (deadline.deadlineText) return { ...none, ...deadline };
  const restart = setting.find((sentence) => RESTARTS.test(phraseOf(sentence)));
  if (restart && !termIn(restart)) return { ...none, deadlineText: restart, restartsTerm: true };
  return restart || extending.length > 0
    ? { ...none, problems: ["the new term for applying could not be read"] }
    : none;
}
