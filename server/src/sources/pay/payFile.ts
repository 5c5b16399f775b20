import {
  GROUPS,
  LEGAL_CHILD_MINIMUMS_EUR,
  MAX_LEVEL,
  MAX_MONTHLY_EUR,
  toEuros,
  type Group,
  type SalaryTable,
} from "@destinos/core";
import { InputError } from "../../domain/errors.ts";
import type { Cell } from "../table/cell.ts";
import type { SourceFile } from "../table/sheet.ts";
import { headerKey, readTable, UniqueRows, type Row } from "../table/table.ts";
import { saysYes } from "../table/yesNo.ts";

const euros = (cell: Cell): number => toEuros(cell.need(() => cell.cents(MAX_MONTHLY_EUR)));
const rate = (cell: Cell): number => cell.need(() => cell.rate());
const wholeFrom =
  (min: number, max: number) =>
  (cell: Cell): number =>
    cell.need(() => cell.whole(min, max));
const noKey = (): string => "";
const group = (cell: Cell): string =>
  GROUPS.find((known) => known === cell.text.toUpperCase()) ??
  cell.fail(`is not one of ${GROUPS.join(", ")}`);

/** A raise of "0.9" was surely meant as a percentage, and would nearly double every older allowance. */
function raise(cell: Cell): number {
  return rate(cell) <= 0.2
    ? rate(cell)
    : cell.fail("is a raise of over 20%; write a percentage with its sign");
}

/** How to read each concept's key and value. */
const CONCEPTS = {
  year: [noKey, wholeFrom(2000, 2100)],
  base: [group, (cell) => euros(cell) || cell.fail("is not an amount over 0")],
  triennium: [group, euros],
  extra_base: [group, euros],
  extra_triennium: [group, euros],
  level: [wholeFrom(1, MAX_LEVEL), euros],
  irpf_rate: [noKey, rate],
  irpf_bracket: [wholeFrom(0, 10_000_000), rate],
  personal_minimum: [noKey, euros],
  child_minimum: [wholeFrom(1, 10), euros],
  general_expenses: [noKey, euros],
  social_rate: [noKey, rate],
  social_ceiling: [noKey, euros],
  muface: [group, euros],
  pasivos: [group, euros],
  raise: [wholeFrom(2000, 2100), raise],
} satisfies Record<string, [(cell: Cell) => string | number, (cell: Cell) => number]>;
type Concept = keyof typeof CONCEPTS;

interface Figure {
  concept: Concept;
  key: string | number;
  value: number;
}

/** The numbers of one file, by concept and key. */
class PayFigures {
  private readonly rows = new UniqueRows<Figure>();

  constructor(readonly fileName: string) {}

  add(row: Row<"concept" | "key" | "value">): void {
    const known = Object.keys(CONCEPTS) as Concept[];
    const concept =
      known.find((name) => headerKey(name) === headerKey(row.concept.text)) ??
      row.concept.fail(`is not one of source, provisional, ${known.join(", ")}`);
    const [readKey, readValue] = CONCEPTS[concept];
    const key = readKey(row.key);
    this.rows.add(`${concept} ${key}`, { concept, key, value: readValue(row.value) }, row.concept);
  }

  find(concept: Concept, key: Figure["key"] = ""): number | null {
    return this.rows.get(`${concept} ${key}`)?.value ?? null;
  }

  need(concept: Concept, key: Figure["key"] = ""): number {
    return this.find(concept, key) ?? this.lacks(`${concept} ${key}`.trim());
  }

  lacks(what: string): never {
    throw new InputError(`${this.fileName} has no row for ${what}.`);
  }

  /** The rows of a concept whose keys are numbers, in their order. */
  numbered(concept: Concept): { key: number; value: number }[] {
    return this.rows
      .values()
      .filter((figure) => figure.concept === concept)
      .map(({ key, value }) => ({ key: Number(key), value }))
      .sort((a, b) => a.key - b.key);
  }

  groups(): Group[] {
    return GROUPS.filter((name) => this.rows.values().some(({ key }) => key === name));
  }
}

function taxScaleOf(figures: PayFigures): SalaryTable["irpfScale"] {
  const brackets = figures.numbered("irpf_bracket").map(({ key, value }) => ({ fromEur: key, rate: value }));
  if (brackets.length === 0) return null;
  if (figures.find("irpf_rate") !== null)
    throw new InputError(`${figures.fileName} has both irpf_rate and irpf_bracket rows. Keep one kind.`);
  figures.need("irpf_bracket", 0);
  const children = figures.numbered("child_minimum").map((_, at) => figures.need("child_minimum", at + 1));
  return {
    brackets,
    personalMinimumEur: figures.need("personal_minimum"),
    childMinimumsEur: children.length > 0 ? children : LEGAL_CHILD_MINIMUMS_EUR,
    generalExpensesEur: figures.need("general_expenses"),
  };
}

/** Either every group has both quotas, or the table has none. */
function quotasOf(figures: PayFigures): SalaryTable["quotas"] {
  const groups = figures.groups();
  if (groups.every((name) => (figures.find("muface", name) ?? figures.find("pasivos", name)) === null))
    return [];
  return groups.map((name) => ({
    group: name,
    mufaceEur: figures.need("muface", name),
    pasivosEur: figures.need("pasivos", name),
  }));
}

export async function parsePayFile(file: SourceFile): Promise<SalaryTable> {
  const rows = await readTable(file, {
    headers: { concept: ["concept"], key: ["key"], value: ["value"] },
    required: ["concept", "key", "value"],
  });
  const figures = new PayFigures(file.name);
  let source: string | null = null;
  let provisional = false;
  for (const row of rows) {
    const concept = headerKey(row.concept.text);
    if (concept === "source") source = row.value.optional();
    else if (concept === "provisional") provisional = saysYes(row.value);
    else figures.add(row);
  }

  const irpfScale = taxScaleOf(figures);
  const quotas = quotasOf(figures);
  // The scale and the general scheme work on the whole year, which includes the two extra payments.
  const extra = (concept: Concept, name: Group): number | null =>
    irpfScale || quotas.length > 0 ? figures.need(concept, name) : figures.find(concept, name);
  const groups = figures.groups().map((name) => ({
    group: name,
    baseMonthlyEur: figures.need("base", name),
    trienniumMonthlyEur: figures.need("triennium", name),
    extraBaseEur: extra("extra_base", name),
    extraTrienniumEur: extra("extra_triennium", name),
  }));
  const levelComplement = figures.numbered("level").map(({ key, value }) => ({ level: key, eur: value }));
  return {
    year: figures.need("year"),
    source,
    provisional,
    groups: groups.length > 0 ? groups : figures.lacks("base"),
    levelComplement: levelComplement.length > 0 ? levelComplement : figures.lacks("level"),
    irpfRate: irpfScale ? null : figures.need("irpf_rate"),
    irpfScale,
    socialRate: figures.need("social_rate"),
    socialCeilingEur: figures.find("social_ceiling"),
    quotas,
    raises: figures.numbered("raise").map(({ key, value }) => ({ year: key, rate: value })),
  };
}
