import { GROUPS, MAX_LEVEL, MAX_MONTHLY_EUR, toEuros, type SalaryTable } from "@destinos/core";
import { InputError } from "../../domain/errors.ts";
import type { Cell } from "../table/cell.ts";
import type { SourceFile } from "../table/sheet.ts";
import { headerKey, readTable, UniqueRows } from "../table/table.ts";

const euros = (cell: Cell): number => toEuros(cell.need(() => cell.cents(MAX_MONTHLY_EUR)));
const rate = (cell: Cell): number => cell.need(() => cell.rate());
const noKey = (): string => "";
const group = (cell: Cell): string =>
  GROUPS.find((known) => known === cell.text.toUpperCase()) ??
  cell.fail(`is not one of ${GROUPS.join(", ")}`);

/** How to read each concept's key and value. */
const CONCEPTS = {
  year: [noKey, (cell) => cell.need(() => cell.whole(2000, 2100))],
  base: [group, euros],
  triennium: [group, euros],
  extra_base: [group, euros],
  extra_triennium: [group, euros],
  level: [(cell) => cell.need(() => cell.whole(1, MAX_LEVEL)), euros],
  irpf_rate: [noKey, rate],
  irpf_bracket: [(cell) => cell.need(() => cell.whole(0, 10_000_000)), rate],
  personal_minimum: [noKey, euros],
  general_expenses: [noKey, euros],
  social_rate: [noKey, rate],
  social_ceiling: [noKey, euros],
} satisfies Record<string, [(cell: Cell) => string | number, (cell: Cell) => number]>;
type Concept = keyof typeof CONCEPTS;

export async function parsePayFile(file: SourceFile): Promise<SalaryTable> {
  const rows = await readTable(file, {
    headers: { concept: ["concept"], key: ["key"], value: ["value"] },
    required: ["concept", "key", "value"],
  });
  const figures = new UniqueRows<{ concept: Concept; key: string | number; value: number }>();
  let source: string | null = null;
  for (const row of rows) {
    if (headerKey(row.concept.text) === "source") {
      source = row.value.optional();
      continue;
    }
    const known = Object.keys(CONCEPTS) as Concept[];
    const concept =
      known.find((name) => headerKey(name) === headerKey(row.concept.text)) ??
      row.concept.fail(`is not one of source, ${known.join(", ")}`);
    const [readKey, readValue] = CONCEPTS[concept];
    const key = readKey(row.key);
    figures.add(`${concept} ${key}`, { concept, key, value: readValue(row.value) }, row.concept);
  }

  const find = (concept: Concept, key = ""): number | null => figures.get(`${concept} ${key}`)?.value ?? null;
  const lacks = (what: string): never => {
    throw new InputError(`${file.name} has no row for ${what}.`);
  };
  const need = (concept: Concept, key = ""): number =>
    find(concept, key) ?? lacks(`${concept} ${key}`.trim());
  const numbered = (concept: Concept) =>
    figures
      .values()
      .filter((figure) => figure.concept === concept)
      .map(({ key, value }) => ({ key: Number(key), value }))
      .sort((a, b) => a.key - b.key);

  const brackets = numbered("irpf_bracket").map(({ key, value }) => ({ fromEur: key, rate: value }));
  const scaled = brackets.length > 0;
  if (scaled && find("irpf_rate") !== null)
    throw new InputError(`${file.name} has both irpf_rate and irpf_bracket rows. Keep one kind.`);
  if (scaled) need("irpf_bracket", "0");
  // The scale works on the whole year, which includes the two extra payments.
  const extra = scaled ? need : find;
  const groups = GROUPS.filter((name) => figures.values().some(({ key }) => key === name)).map((name) => ({
    group: name,
    baseMonthlyEur: need("base", name),
    trienniumMonthlyEur: need("triennium", name),
    extraBaseEur: extra("extra_base", name),
    extraTrienniumEur: extra("extra_triennium", name),
  }));
  const levelComplement = numbered("level").map(({ key, value }) => ({ level: key, eur: value }));
  return {
    year: need("year"),
    source,
    groups: groups.length > 0 ? groups : lacks("base"),
    levelComplement: levelComplement.length > 0 ? levelComplement : lacks("level"),
    irpfRate: scaled ? null : need("irpf_rate"),
    irpfScale: scaled
      ? {
          brackets,
          personalMinimumEur: need("personal_minimum"),
          generalExpensesEur: need("general_expenses"),
        }
      : null,
    socialRate: need("social_rate"),
    socialCeilingEur: find("social_ceiling"),
  };
}
