import { distinct, phraseOf } from "@destinos/core";
import { textOf, type Grid } from "./layout.ts";

export type Role =
  | "order"
  | "post"
  | "unit"
  | "code"
  | "level"
  | "allowance"
  | "groups"
  | "locality"
  | "country"
  | "person"
  | "givenName"
  | "surname";

export interface AnnexHeader {
  /** The first column with each role. Columns about the awardee's previous post have none. */
  columns: Partial<Record<Role, number>>;
  width: number;
  rows: number;
  monthly: boolean;
}

const PREVIOUS = /\b(procedencia|cese|anterior|origen)\b/;
const PERSONAL = /\b(datos personales|adjudicatari[oa]s?|apellidos?|nrp|n r p|dni|nif)\b/;
const AWARDED = /\b(adjudicados?|convocados?|obtenido)\b/;

/** The first match wins. */
const ROLES: [Role, RegExp][] = [
  ["order", /^(n|no|num|numero)( de)?( ord(en)?| conv(ocatoria)?)?$|^ord(en)?$/],
  ["code", /^(cod(igo)?( del?)?( puesto| pto| rcp)?( de trabajo)?|(n|no|num|numero)( del?)? puesto)$/],
  ["level", /^(niv(el)?|n ?c ?d|c ?d)\b/],
  ["allowance", /\b(espec(if(ico)?)?|esp)\b|^c ?e\b/],
  ["groups", /^(ads(c(ripcion)?)? )?(gr|grupos?|subgrupos?|gr sb|sb)\b/],
  ["locality", /^(localidad|residencia|ciudad|municipio)\b/],
  ["country", /^pais\b/],
  [
    "post",
    /^(?!.*\b(descripcion|funciones|tipo|meritos|requisitos|caracteristicas|cursos)\b|(n|no|num|numero) ).*\b(puestos?|denominacion)\b/,
  ],
  ["unit", /\b(centro directivo|unidad|destino|mision|representacion|organismo)\b/],
];

export function roleOf(label: string): Role | undefined {
  const phrase = phraseOf(label);
  if (/^(?!.*apellido)nombre$/.test(phrase)) return "givenName";
  if (/^(segundo apellido|apellido 2)/.test(phrase)) return "surname";
  if (/\bapellidos?\b|^(funcionari[oa]|adjudicatari[oa])( a| s)?$/.test(phrase)) return "person";
  return ROLES.find(([, pattern]) => pattern.test(phrase))?.[0];
}

const MAX_HEADER_ROWS = 4;

/** Finds the columns by their headers. Null for a table that lists no posts. */
export function readHeader(grid: Grid): AnnexHeader | null {
  const isLabels = (row: Grid[number]): boolean =>
    !row.some((cell) => /^\d/.test(textOf(cell))) &&
    distinct(row).filter((cell) => textOf(cell).length < 90 && roleOf(textOf(cell))).length >= 2;
  const rows = grid.slice(0, MAX_HEADER_ROWS).findLastIndex(isLabels) + 1;
  const width = Math.max(0, ...grid.slice(0, rows).map((row) => row.length));
  const columns: AnnexHeader["columns"] = {};
  let monthly = false;
  let pastThePost = false;

  for (let at = 0; at < width; at++) {
    const labels = distinct(grid.slice(0, rows).map((row) => textOf(row[at]))).filter(Boolean);
    const path = phraseOf(labels.join(" "));
    const role = roleOf(labels.at(-1) ?? "");
    const ofPerson = role === "person" || role === "givenName" || role === "surname";
    const aside = ofPerson || PREVIOUS.test(path) || PERSONAL.test(path);
    // With no grouping row, whatever follows the post's own columns is about the person or the previous post.
    const repeated = role === "level" && columns.level !== undefined;
    pastThePost = !AWARDED.test(path) && (pastThePost || ((aside || repeated) && columns.post !== undefined));
    if (!role || columns[role] !== undefined || (!ofPerson && (aside || pastThePost))) continue;
    columns[role] = at;
    if (role === "allowance") monthly = /\b(mensual|mes)\b/.test(path);
  }

  // "Puesto" beside "Denominación" holds the code.
  const name =
    grid[rows - 1]?.findIndex(
      (cell, at) =>
        at > (columns.post ?? width) &&
        at <= (columns.post ?? width) + 2 &&
        /^denominacion/.test(phraseOf(textOf(cell))),
    ) ?? -1;
  if (name >= 0 && columns.code === undefined) [columns.code, columns.post] = [columns.post, name];
  if (columns.post === undefined && columns.level !== undefined)
    [columns.post, columns.unit] = [columns.unit, undefined];
  const listsPosts =
    columns.post !== undefined &&
    (columns.level ?? columns.allowance ?? columns.person ?? columns.code ?? columns.locality) !== undefined;
  return listsPosts ? { columns, width, rows, monthly } : null;
}
