// Reads posts that are given as labelled sentences: "Puesto de trabajo: Canciller (4687305). Nivel 22. …".
import { LINKING_WORDS } from "@destinos/core";
import { isFilled, textOf, type Row } from "../layout.ts";
import { addField, type Draft } from "./draft.ts";
import type { Drafts } from "./drafts.ts";
import { isLabel, labelOf, rolesOf, type Role } from "./labels.ts";
import { isUnfinished, namesPost, namesUnit } from "./phrases.ts";
import { codesIn, readOrders } from "./values.ts";

interface Field {
  label: string;
  value: string;
}

/** A stop that ends a sentence, unlike those of "N.º", "C. específico" or "Núm. orden". */
const STOP = /(?<!\b(?:[cnr]|n[úu]m|comp\w{0,2}|c[oó]d|ads\w?|niv))[.;] /gi;
const UNSTOPPED_FIGURE =
  /(?<=^|[.;,] )(?:(?:y|con)(?: un)? )?(nivel(?: c\.? ?d\.?)?(?= \d)|(?:sub)?grupos?|complemento específico(?: anual)?)(?: de)? (?=[AC]?\d)/gi;
const MAX_LABEL_WORDS = 7;

/** The label at the end of the text before a colon. */
function labelEnding(text: string, afterColon: boolean): string {
  const sentences = text.split(STOP);
  const sentence = sentences.at(-1) ?? "";
  const words = sentence.split(" ").slice(-MAX_LABEL_WORDS - 1);
  const standsAlone = sentences.length > 1 || !afterColon;
  if (standsAlone && words.length <= MAX_LABEL_WORDS && !/[\d(,]/.test(sentence)) return sentence;
  // With no stop before it, a label is the last run of label words that starts with a capital.
  const endings = words.map((_, at) => words.slice(at).join(" ")).filter(isLabel);
  const startsLabel = (ending: string): boolean =>
    !LINKING_WORDS.has(ending.split(" ", 1)[0]?.toLowerCase() ?? "") &&
    !/^[(\d]|^\S*,/.test(ending) &&
    !sentence.endsWith(`(${ending}`);
  const fitting = endings.filter(
    (ending) => startsLabel(ending) && (/^\p{Lu}/u.test(ending) || sentence.endsWith(`, ${ending}`)),
  );
  return (
    fitting.find((ending) => rolesOf(ending).length === 1 || /^c[oó]d/i.test(ending)) ?? fitting.at(-1) ?? ""
  );
}

/** The text before the first label is a field with no label. */
export function fieldsOf(paragraph: string): Field[] {
  const parts = paragraph.replace(UNSTOPPED_FIGURE, "$1: ").split(/:(?: |$|(?=[\d\p{Lu}]))/u);
  const fields: Field[] = [{ label: "", value: "" }];
  parts.forEach((part, at) => {
    const field = fields.at(-1) as Field;
    const isLast = at === parts.length - 1;
    const label = isLast ? "" : labelEnding(part.slice(-200), at > 0 && !isLabel(part));
    field.value += label ? part.slice(0, -label.length) : isLast ? part : `${part}: `;
    if (label) fields.push({ label, value: "" });
  });
  return fields
    .map(({ label, value }) => ({ label, value: value.trim().replace(/[;,]$/, "") }))
    .filter(({ label, value }) => label || value);
}

/** A table that is no list of posts may be a post's card. Each value takes the label to its left, or above it. */
export function sentencesOf(rows: Row[]): string[] {
  const filled = rows.map((row, at) => row.filter((cell) => isFilled(cell) && !rows[at - 1]?.includes(cell)));
  const labels = (row: Row = []): boolean =>
    row.length > 1 && row.every((cell) => isLabel(textOf(cell.paragraphs)));
  const asLabel = (paragraphs: string[]): string => `${textOf(paragraphs).replace(/:$/, "")}:`;
  return filled.flatMap((row, at) =>
    labels(row)
      ? []
      : row.flatMap(({ paragraphs, left, right }, column) => {
          const middle = (left + right) / 2;
          const over =
            labels(filled[at - 1]) &&
            filled[at - 1]?.find((cell) => cell.left <= middle && middle <= cell.right);
          const lines = paragraphs.map((text) => text.replaceAll("\n", " "));
          if (over) return [asLabel(over.paragraphs), ...lines];
          return isLabel(textOf(paragraphs)) && (column < row.length - 1 || row.length === 1)
            ? asLabel(paragraphs)
            : lines;
        }),
  );
}

/** The role of a field. "Puesto" may give a name, a code or an order number. */
function roleOf({ label, value }: Field): Role | undefined {
  const roles = rolesOf(label);
  if (!roles.includes("post") || roles.includes("level") || roles.includes("allowance"))
    return roles.find((role) => role !== "post") ?? "other";
  if (/\p{L}{4}/u.test(value) || !value) return roles[0] === "locality" ? "locality" : "post";
  return codesIn(value).length > 0 ? "code" : readOrders(value).length > 0 ? "order" : undefined;
}

/** Fields that a post has once, so that a second one starts the next post. */
const ONCE: Role[] = ["order", "post", "code", "level"];

const FIGURES: Role[] = ["order", "level", "allowance", "groups"];

export class ProseReader {
  private draft: Draft | undefined;
  /** Set inside an award's fields about the awardee or the post that they leave. */
  private aside: "person" | "previous" | null = null;
  /** The label of a field whose value goes on in the next paragraphs. */
  private open = "";

  constructor(private readonly drafts: Drafts) {}

  /** Ends the current post, as a table or a new annex does. */
  end(): void {
    [this.draft, this.aside, this.open] = [undefined, null, ""];
  }

  read(paragraph: string): void {
    for (const field of paragraph.includes(":") || /nivel/i.test(paragraph)
      ? fieldsOf(paragraph)
      : [{ label: "", value: paragraph }]) {
      const { words } = labelOf(field.label || field.value);
      if (field.label || isLabel(field.value)) {
        if (words.includes("procedencia") || (words.includes("cese") && words[0] !== "fecha"))
          this.aside = "previous";
        else if (words.includes("personales")) this.aside = "person";
        else if (words.includes("adjudicado") || words.includes("convocado")) this.leaveAside();
      }
      // "Conocimientos de:" inside a list of merits is one more line of it.
      if (field.label && this.open && (rolesOf(field.label).length === 0 || isUnfinished(field.label)))
        this.readUnlabelled(`${field.label}: ${field.value}`.trim());
      else if (field.label) this.readField(field);
      else this.readUnlabelled(field.value);
    }
  }

  private leaveAside(): void {
    if (this.aside) this.end();
  }

  private readUnlabelled(text: string): void {
    const [role] = rolesOf(this.open);
    const isList = role === "duties" || role === "merits" || role === "other";
    const isHeading = text.length < 200 && namesUnit(text) && !(isList && text.endsWith("."));
    const numbered = /^(\d{1,3})[.)]-? (.+)/.exec(text);
    if (this.open && !(isList && isHeading)) this.readField({ label: this.open, value: text });
    else if (isHeading && this.draft && !this.draft.fields.post && !this.aside)
      addField(this.draft, "unit", [text]);
    else if (isHeading && this.aside !== "previous") {
      this.drafts.addHeading([text]);
      this.end();
    } else if (!this.aside && text.length < 300 && namesPost(numbered?.[2] ?? text)) {
      if (numbered) this.readField({ label: "Orden", value: numbered[1] as string });
      this.readField({ label: "Puesto", value: numbered?.[2] ?? text });
    }
  }

  private readField(field: Field): void {
    const role = roleOf(field);
    const isList = role === "duties" || role === "merits";
    this.open = (!field.value && role !== "other") || isList ? field.label : "";
    if (!role || !field.value || role === "other") return;

    const has = (wanted: Role): boolean => this.draft?.fields[wanted] !== undefined;
    if (role === "person" || role === "givenName") {
      if (this.draft && !has(role)) addField(this.draft, role, [field.value]);
      this.aside = "person";
      return;
    }
    const opens = role === "order" || role === "post" || role === "code" || role === "unit";
    if (this.aside && role !== "order" && !(role === "post" && this.aside === "person")) return;
    const isNext =
      this.aside || (ONCE.includes(role) && has(role)) || (role === "unit" && has("unit") && has("level"));
    if (!this.draft || isNext) {
      if (!opens) return;
      [this.draft, this.aside] = [this.drafts.start(), null];
    }
    if (role === "allowance") this.draft.allowanceLabel = field.label;
    if (isList || !has(role))
      addField(this.draft, role, [FIGURES.includes(role) ? firstSentence(field.value) : field.value]);
  }
}

/** A figure's field may run on into a sentence with no label. */
function firstSentence(value: string): string {
  return value.split(/(?<=\S\S)\. (?=\p{Lu}\p{L})/u, 1)[0] as string;
}
