import { parseGroups, phraseOf } from "@destinos/core";
import { tidyPostName } from "../../domain/names.ts";
import { Headings } from "./headings.ts";
import {
  codeIn,
  namesUnit,
  readAllowance,
  readLevel,
  readLocality,
  readPerson,
  splitPostText,
  type NamedRow,
} from "./postText.ts";

const LABELS = {
  previous: "(?:puesto|destino) de (?:procedencia|cese)|procedencia",
  personal: "datos personales[^:.]{0,40}",
  person: "apellidos y nombre|nombre y apellidos|adjudicatari[oa](?:/a)?",
  order: "n(?:\\.º|úm\\.|úmero|º)(?: de)? orden",
  code: "c[oó]digo(?: del?)?(?: puesto)?",
  post: "denominaci[oó]n(?: del puesto)?|puesto(?: de trabajo| adjudicado)?",
  level: "nivel(?: c\\.? ?d\\.?)?",
  groups: "grupo(?:/subgrupo)?|subgrupo",
  allowance: "(?:complemento|c\\.) espec[ií]fico(?: anual)?",
  locality: "localidad(?: y provincia)?",
  unit: "centro directivo|unidad|destino",
  other: "[\\p{L}./]{2,20}(?: [\\p{L}./]{1,20}){0,4}",
};
type Label = keyof typeof LABELS;

const LABELLED = new RegExp(
  `(?<=^|[.;,] )(?:${Object.entries(LABELS)
    .filter(([name]) => name !== "other")
    .map(([name, pattern]) => `(?<${name}>${pattern})`)
    .join("|")}|(?<other>${LABELS.other.replaceAll("./", "/")}|N\\.R\\.P\\.)):`,
  "giu",
);

function fieldsOf(paragraph: string): [Label, string][] {
  const text = paragraph.replace(/\b(nivel) (?=\d)/gi, "$1: ");
  const marks = [...text.matchAll(LABELLED)];
  return marks.map((mark, at) => [
    Object.entries(mark.groups ?? {}).find(([, value]) => value)?.[0] as Label,
    text
      .slice(mark.index + mark[0].length, marks[at + 1]?.index)
      .trim()
      .replace(/[.;,]$/, ""),
  ]);
}

/** Reads posts given as labelled sentences: "Puesto de trabajo: Canciller (Código 4687305). Nivel 22. …". */
export function readAnnexProse(paragraphs: readonly string[]): NamedRow[] {
  const headings = new Headings();
  const posts: { fields: Partial<Record<Label, string>>; unit: string | null }[] = [];
  let order: string | undefined;
  let aside = false;

  for (const paragraph of paragraphs) {
    const fields = fieldsOf(paragraph);
    if (fields.length === 0 && !aside && paragraph.length < 200 && namesUnit(paragraph))
      headings.add(paragraph);
    if (fields.length === 0 && /^(puesto de (procedencia|cese)|datos personales)/.test(phraseOf(paragraph)))
      aside = true;
    else if (/^puesto (adjudicado|convocado)/.test(phraseOf(paragraph))) aside = false;

    for (const [label, value] of fields) {
      const current = posts.at(-1);
      if (label === "previous" || label === "personal") aside = true;
      else if (label === "order") [order, aside] = [value, false];
      else if (label === "person" && current) {
        current.fields.person ??= value;
        aside = true;
      } else if (label === "post" && value && (!aside || current?.fields.person)) {
        headings.add(...splitPostText([value]).headings);
        posts.push({ fields: { post: value, order }, unit: headings.unit() });
        [order, aside] = [undefined, false];
      } else if (current && !aside) current.fields[label] ??= value;
    }
  }

  return posts.flatMap(({ fields, unit }) => {
    const { name, postCode } = splitPostText([fields.post ?? ""]);
    const row = {
      order: Number(fields.order) || null,
      unit: fields.unit ?? unit,
      headings: [fields.unit ?? unit ?? []].flat(),
      duties: null,
      merits: null,
      corps: null,
      locality: readLocality(fields.locality ?? ""),
      postName: tidyPostName(name),
      postCode: postCode ?? codeIn(fields.code ?? ""),
      level: readLevel(fields.level ?? ""),
      groups: parseGroups(fields.groups ?? "") ?? [],
      yearlyAllowanceCents: readAllowance(fields.allowance ?? ""),
      person: readPerson(fields.person ?? ""),
    };
    return row.postName && (row.level ?? row.postCode) ? [row] : [];
  });
}
