// Decides what each column of a table holds. Labels propose, and values confirm or choose.
import { distinct, onlyOne } from "@destinos/core";
import { textOf, type Cell, type Row } from "../layout.ts";
import { labelOf, rolesOf, type Role } from "./labels.ts";
import { namesPost } from "./phrases.ts";
import {
  amountsIn,
  codesIn,
  holdsFigure,
  isBlank,
  namesAdministration,
  readGroups,
  readLevel,
  readOrders,
} from "./values.ts";

export interface Column {
  left: number;
  right: number;
  label: string;
  /** What its label allows. None means that the label is unknown. */
  proposed: Role[];
  /** About the awardee or the post that they leave, so its figures are not the post's. */
  aside: boolean;
}

export interface Roles {
  /** The roles of each column. */
  ofColumn: Role[][];
  /** Roles that several columns could have, and that none was given. */
  doubtful: Role[];
}

const PREVIOUS = ["procedencia", "cese", "anterior", "origen", "actual"];
const PERSONAL = ["personales", "adjudicatario", "adjudicataria", "apellidos", "nrp", "dni", "nif"];
const AWARDED = ["adjudicado", "convocado", "nuevo"];
const ONCE: Role[] = ["level", "post", "unit"];
const isPerson = (role: Role): boolean => role === "person" || role === "givenName";
const covers = (outer: Cell, inner: Cell): boolean =>
  outer.left <= inner.left + 0.5 && outer.right >= inner.right - 0.5;

/** The columns under a header of one or more rows. A label over several columns only says whose they are. */
export function columnsUnder(header: Row[]): Column[] {
  const cells = distinct(header.flat());
  const narrowest = cells
    .filter((cell) => !cells.some((other) => covers(cell, other) && !covers(other, cell)))
    .filter((cell, at, all) => all.findIndex((other) => covers(cell, other)) === at)
    .sort((a, b) => a.left - b.left);
  const hasPerson = cells.some((cell) => rolesOf(textOf(cell.paragraphs)).includes("person"));
  const seen = new Set<Role>();
  let aside = false;

  return narrowest.map((column) => {
    const above = cells.filter((cell) => covers(cell, column));
    const own = above.filter((cell) => covers(column, cell)).map((cell) => textOf(cell.paragraphs));
    const label = own.join(" ").trim() || textOf(above.at(-1)?.paragraphs);
    const proposed = distinct([label, ...own].flatMap(rolesOf));
    const words = above.flatMap((cell) => labelOf(textOf(cell.paragraphs)).words);
    const says = (telling: string[]): boolean => telling.some((word) => words.includes(word));

    // Where no label groups the columns, the awardee's start at their name, a ministry, or a label said twice.
    const leavesPost =
      proposed.some(isPerson) ||
      (seen.has("level") &&
        (words[0] === "ministerio" || proposed.some((role) => ONCE.includes(role) && seen.has(role))));
    if (says(PREVIOUS) && (hasPerson || words.includes("puesto"))) aside = true;
    else if (says(AWARDED)) aside = false;
    else if (hasPerson && (says(PERSONAL) || leavesPost)) aside = true;
    else if (!seen.has("post") && proposed.some((role) => ["post", "order", "code"].includes(role)))
      aside = false;
    if (!aside) for (const role of proposed) seen.add(role);
    return { left: column.left, right: column.right, label, proposed, aside };
  });
}

/** The cells of a row under each column. */
export function cellsByColumn(row: Row, columns: Column[]): Cell[][] {
  if (row.length === columns.length) return row.map((cell) => [cell]);
  return columns.map(({ left, right }) =>
    row.filter((cell) => {
      const overlap = Math.min(right, cell.right) - Math.max(left, cell.left);
      return overlap > Math.min(right - left, cell.right - cell.left) / 2;
    }),
  );
}

const share = (values: string[], fits: (text: string) => unknown): number =>
  values.filter(fits).length / (values.length || 1);

const countsUp = (values: string[]): boolean =>
  values.every((text, at) => at === 0 || Number.parseInt(text) === Number.parseInt(values[at - 1] ?? "") + 1);

const isCodeOnly = (text: string): boolean =>
  codesIn(text).length > 0 && !/\p{L}{4}/u.test(text.replace(/c[oó]digo|puesto/gi, ""));

interface Figure {
  role: Role;
  fits: (text: string) => unknown;
  /** Whether values that fit are enough to name a column whose label is unknown. */
  tells?: (values: string[]) => boolean;
}

const FIGURES: Figure[] = [
  { role: "code", fits: isCodeOnly, tells: (values) => values.some((text) => /\d{6}/.test(text)) },
  { role: "allowance", fits: (text) => amountsIn(text).length > 0, tells: () => true },
  {
    role: "groups",
    fits: readGroups,
    tells: (values) => !values.some(namesAdministration) && values.some((text) => /[AC][12]/.test(text)),
  },
  {
    role: "level",
    fits: readLevel,
    tells: (values) => values.every((text) => (readLevel(text) ?? 0) >= 10),
  },
  {
    role: "order",
    fits: (text) => readOrders(text).length > 0,
    tells: (values) => values.length > 1 && countsUp(values),
  },
];

interface Candidate {
  column: Column;
  values: string[];
  roles: Role[];
}

/** True where a label names a figure that the values under it are not. */
function refutes(values: string[], role: Role): boolean {
  return FIGURES.some((figure) => figure.role === role && share(values, figure.fits) < 0.5);
}

function columnFor({ role, fits, tells }: Figure, candidates: Candidate[]): Candidate[] {
  // Diplomats' posts fall into groups of hardship, A, B and C, which are not the groups of the civil service.
  const isHardship = (text: string): boolean => role === "groups" && /^[AC]\b(?![ -]?[12])/.test(text);
  const labelled = candidates.filter(
    ({ column, values }) => column.proposed.includes(role) && !values.some(isHardship),
  );
  const confirmed = labelled.filter(({ values }) => share(values, fits) >= 0.5);
  // Of "Complemento" and "Complemento específico", or of a monthly and a yearly amount, the second is meant.
  const named = confirmed.filter(
    ({ column }) => /espec|esp\b|anual/i.test(column.label) && !/mensual/i.test(column.label),
  );
  if (confirmed.length > 0) return role === "allowance" && named.length > 0 ? named : confirmed;
  const unknown = candidates.filter(
    ({ column, values, roles }) =>
      roles.every((other) => refutes(values, other)) &&
      (column.proposed.every((other) => refutes(values, other)) ||
        (role === "code" && column.proposed.includes("post"))) &&
      share(values, fits) >= 0.8 &&
      tells?.(values),
  );
  // A label that allows nothing else keeps its column, and each value that cannot be read is then reported.
  return unknown.length > 0
    ? unknown
    : labelled.filter(({ column }) => column.proposed.length === 1).slice(0, 1);
}

function postColumn(candidates: Candidate[]): Candidate | undefined {
  const score = ({ column: { proposed, label }, values, roles }: Candidate): number => {
    if (roles.length > 0 || share(values, (text) => !/\p{L}{4}/u.test(text)) > 0.5) return 0;
    const names = share(values, (text) => text.split(/\n|(?<=\.) /).some(namesPost));
    if (proposed.includes("post"))
      return 2 + names + Number(values.length > 0) + Number(/denom/i.test(label)) / 2 - proposed.length / 100;
    const canHoldIt = proposed.every((role) => role === "unit" || role === "duties" || role === "givenName");
    return canHoldIt && names >= 0.5 ? names + Number(!proposed.includes("duties")) / 2 : 0;
  };
  const [best] = candidates
    .map((candidate) => ({ candidate, score: score(candidate) }))
    .sort((a, b) => b.score - a.score);
  return best?.score ? best.candidate : undefined;
}

/** The filled values of each column, in the rows that have figures. A cell that spans columns is no value. */
function valuesOf(columns: Column[], rows: Cell[][][]): string[][] {
  const withFigures = rows.filter((row) =>
    row.some((cells) => cells.some(({ paragraphs: [first = ""] }) => holdsFigure(first))),
  );
  return columns.map((_, at) => {
    const cells = withFigures.flatMap((row) =>
      (row[at] ?? []).filter((cell) => !row[at - 1]?.includes(cell) && !row[at + 1]?.includes(cell)),
    );
    return distinct(cells)
      .map((cell) => cell.paragraphs.join("\n").slice(0, 300))
      .filter((text) => !isBlank(text));
  });
}

export function rolesIn(columns: Column[], rows: Cell[][][]): Roles {
  const values = valuesOf(columns, rows);
  const all = columns.map((column, at): Candidate => ({ column, values: values[at] ?? [], roles: [] }));
  const ofPost = all.filter(({ column }) => !column.aside);
  const doubtful: Role[] = [];
  for (const figure of FIGURES) {
    const fitting = columnFor(figure, ofPost);
    const labelled = fitting.filter(({ column }) => onlyOne(column.proposed) === figure.role);
    const chosen =
      onlyOne(fitting) ?? onlyOne(labelled) ?? (figure.role === "order" ? fitting[0] : undefined);
    if (chosen) chosen.roles.push(figure.role);
    else if (fitting.length > 1) doubtful.push(figure.role);
  }
  // Where the posts' column has only codes, each name is in a row of its own above.
  const withCodes = ofPost.find(
    ({ column, roles }) => roles.includes("code") && column.proposed.includes("post"),
  );
  (postColumn(ofPost) ?? withCodes)?.roles.push("post");

  const isAward = columns.some(({ proposed }) => proposed.includes("person"));
  for (const { column, roles } of all) {
    const { proposed, aside } = column;
    if (roles.includes("groups") && proposed.includes("administration")) roles.push("administration");
    if (roles.includes("post") && proposed.includes("locality")) roles.push("locality");
    if (roles.length > 0) continue;
    // An award's free text may name people, so none of it is kept.
    const wanted: Role[] = aside
      ? []
      : isAward
        ? ["unit", "locality"]
        : ["unit", "locality", "corps", "duties", "merits"];
    const role = proposed.find((one) => wanted.includes(one) || (isAward && isPerson(one)));
    if (role) roles.push(role);
    else if (proposed.length > 0 && !aside) roles.push("other");
  }
  return { ofColumn: all.map(({ roles }) => roles), doubtful };
}
