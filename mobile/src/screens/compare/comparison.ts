// The rows of a comparison. The screen and the PDF both draw these.
import {
  canBeRanked,
  CITY_METRICS,
  distinct,
  netAtMadridPrices,
  openUntil,
  placeOfHighest,
  type City,
  type Group,
  type LabelledEstimate,
  type Posting,
  type SalaryTable,
} from "@destinos/core";
import { figureScope, sourceName } from "@/components/pay/cityWords";
import {
  allowanceNote,
  amountText,
  eligibility,
  multiplierText,
  netLabel,
  sampleMultipliersText,
  sampleNetsText,
  tableNote,
} from "@/components/pay/payWords";
import type { Words } from "@/hooks/useWords";

export interface Compared {
  posting: Posting;
  labelled: LabelledEstimate | null;
  /** For GO, once it has loaded. */
  city?: City;
}

export interface Cell {
  text: string;
  note?: string | false;
  /** The text says why there is no figure. */
  missing?: boolean;
  highest?: boolean;
}

export interface Section {
  title: string;
  rows: { label: string; cells: Cell[]; main?: boolean }[];
  notes: string[];
}

const missing = (text: string): Cell => ({ text, missing: true });

/** Leaves out the rows that have nothing to compare. */
function section(title: string, rows: Section["rows"], notes: (string | false | null)[] = []): Section {
  return {
    title,
    rows: rows.filter(({ cells }) => cells.some((cell) => !cell.missing)),
    notes: notes.flatMap((note) => note || []),
  };
}

/** A net without the indemnity never shares a row with one that has it. */
function whenAbroadIsKnown(
  { t }: Words,
  { labelled }: Compared,
  cell: (labelled: LabelledEstimate) => Cell,
): Cell {
  if (!labelled) return missing(t("compare.noEstimate"));
  return labelled.beforeIndemnity ? missing(t("compare.noIndemnity")) : cell(labelled);
}

export function paySection(words: Words, table: SalaryTable | null, entries: Compared[]): Section {
  const { t } = words;
  const amount = (cents: number | null | undefined): Cell =>
    typeof cents === "number" ? { text: amountText(words, cents) } : missing(t("common.notPublished"));
  const abroad = (cell: (labelled: LabelledEstimate) => Cell): Cell[] =>
    entries.map((entry) => whenAbroadIsKnown(words, entry, cell));
  const each = (cell: (labelled: LabelledEstimate) => Cell): Cell[] =>
    entries.map(({ labelled }) => (labelled ? cell(labelled) : missing(t("compare.noEstimate"))));
  const range = ({ beforeIndemnity, input }: LabelledEstimate): Cell =>
    beforeIndemnity && table ? { text: sampleNetsText(words, table, input) } : missing("—");

  const estimates = entries.map(({ labelled }) => labelled);
  const highest = placeOfHighest(estimates);
  const nets = abroad((labelled) => ({
    ...amount(labelled.estimate.net),
    note: labelled.withoutAllowance
      ? allowanceNote(words, labelled)
      : multiplierText(words, labelled.estimate.multiplier ?? 1),
  }));
  return section(
    t("compare.pay"),
    [
      {
        label: netLabel(words, null),
        main: true,
        cells: nets.map((cell, at) => ({ ...cell, highest: at === highest })),
      },
      { label: t("compare.range", { multipliers: sampleMultipliersText(words) }), cells: each(range) },
      { label: t("compare.madrid"), cells: each(({ madrid }) => amount(madrid.net)) },
      {
        label: t("calculator.difference"),
        cells: abroad(({ estimate, madrid }) => ({
          text: `+${amountText(words, estimate.net - madrid.net)}`,
        })),
      },
      {
        label: netLabel(words, null, "year"),
        cells: abroad(({ estimate }) => amount(estimate.yearly?.total.net)),
      },
      {
        label: t("calculator.parts.allowance"),
        cells: each((labelled) => ({
          ...amount(labelled.estimate.allowance),
          note: allowanceNote(words, labelled),
        })),
      },
      {
        label: t("compare.paidAs"),
        cells: each(({ input }) => ({
          text: t("compare.grade", { group: input.group, level: input.level }),
        })),
      },
    ],
    [
      entries.length > 1 && !canBeRanked(estimates) && t("compare.unranked"),
      table && tableNote(words, table),
    ],
  );
}

export function stateText({ t }: Words, posting: Posting, today: string): string {
  if (openUntil(posting, today)) return t("compare.states.open");
  if (!posting.active) return t("postings.inactive");
  return t(posting.vacant ? "compare.states.vacant" : "compare.states.closed");
}

export function applyingSection(
  words: Words,
  postings: Posting[],
  group: Group | null,
  today: string,
): Section {
  const { t, day } = words;
  const unknown = t("common.notPublished");
  const closing = (posting: Posting): Cell => {
    const until = openUntil(posting, today);
    return until ? { text: day(until) } : missing("—");
  };
  return section(t("compare.applying"), [
    {
      label: t("compare.state"),
      cells: postings.map((posting) => ({ text: stateText(words, posting, today) })),
    },
    { label: t("compare.closes"), cells: postings.map(closing) },
    {
      label: t("compare.mayApply"),
      cells: postings.map((posting) => ({
        text: posting.groups.join("/") || unknown,
        note: eligibility(words, posting, group)?.text,
      })),
    },
    { label: t("posting.code"), cells: postings.map(({ postCode }) => ({ text: postCode ?? unknown })) },
  ]);
}

export function citySection(words: Words, entries: Compared[]): Section {
  const { t, number } = words;
  const noFigure = missing(t("city.noFigure"));
  const figures = CITY_METRICS.map((metric) => ({
    label: t(`city.metrics.${metric}`),
    cells: entries.map(({ city }) => {
      const figure = city?.figures.find((candidate) => candidate.metric === metric);
      return figure ? { text: number(figure.value, 1), note: figureScope(words, figure) } : noFigure;
    }),
  }));
  const realNets = entries.map((entry) =>
    whenAbroadIsKnown(words, entry, ({ estimate }) =>
      entry.city?.colIndex
        ? { text: amountText(words, netAtMadridPrices(estimate.net, entry.city.colIndex)) }
        : noFigure,
    ),
  );
  const sources = distinct(entries.flatMap(({ city }) => city?.figures ?? []).map(({ source }) => source));
  return section(
    t("city.title"),
    [{ label: t("compare.madridPrices"), main: true, cells: realNets }, ...figures],
    sources.length === 0
      ? [t("compare.noCityFigures")]
      : [
          t("city.base"),
          realNets.some((cell) => !cell.missing) && t("compare.madridPricesNote"),
          t("sources.cities", { names: sources.map((source) => sourceName(words, source)).join("; ") }),
        ],
  );
}
