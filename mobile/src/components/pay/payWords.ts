// What is said beside an estimate. Every screen and the PDF take it from here, so none can leave a caveat out.
import {
  estimateAt,
  groupMayApply,
  GROUPS,
  SAMPLE_MULTIPLIERS,
  toEuros,
  type Group,
  type LabelledEstimate,
  type Posting,
  type SalaryInput,
  type SalaryTable,
  type Situation,
} from "@destinos/core";
import type { Words } from "@/hooks/useWords";
import type { Tone } from "../base/Badge";

export function postingName({ postName, city }: Posting): string {
  return `${postName}, ${city}`;
}

export function amountText({ euros }: Words, cents: number): string {
  return euros(toEuros(cents));
}

/** "×2.5", with no more decimals than it needs. */
export function multiplierText({ number }: Words, multiplier: number): string {
  return `×${number(multiplier, 3).replace(/[.,]?0+$/, "")}`;
}

/** The label of a net figure, which itself says when most of the pay is missing from it. */
export function netLabel(
  { t }: Words,
  labelled: LabelledEstimate | null,
  period: "month" | "year" = "month",
): string {
  const net = t(`pay.net.${period}`);
  return labelled?.beforeIndemnity ? t("pay.beforeIndemnity", { net }) : net;
}

export function tableNote({ t }: Words, { year, provisional }: SalaryTable): string {
  return t(provisional ? "pay.provisionalTable" : "pay.table", { year });
}

export function allowanceNote({ t }: Words, labelled: LabelledEstimate): string | false {
  const { withoutAllowance, allowanceRaisedFrom: from, tableYear: to } = labelled;
  return withoutAllowance ? t("pay.withoutAllowance") : from !== null && t("pay.raised", { from, to });
}

export function sampleNets(table: SalaryTable, input: SalaryInput): { multiplier: number; net: number }[] {
  return SAMPLE_MULTIPLIERS.flatMap((multiplier) => {
    const estimate = estimateAt(table, input, multiplier);
    return estimate ? { multiplier, net: estimate.net } : [];
  });
}

export function roundedAmountText({ t, number }: Words, cents: number): string {
  return t("pay.wholeEuros", { amount: number(toEuros(cents)) });
}

function fromFirstToLast({ t }: Words, texts: string[]): string {
  return t("pay.between", { from: texts[0], to: texts.at(-1) });
}

/** "×1.5 to ×3". */
export function sampleMultipliersText(words: Words): string {
  return fromFirstToLast(
    words,
    SAMPLE_MULTIPLIERS.map((multiplier) => multiplierText(words, multiplier)),
  );
}

export function sampleNetsText(words: Words, table: SalaryTable, input: SalaryInput): string {
  return fromFirstToLast(
    words,
    sampleNets(table, input).map(({ net }) => roundedAmountText(words, net)),
  );
}

export function situationText({ t }: Words, { group, triennia, scheme, children }: Situation): string {
  const earned = GROUPS.flatMap((name) => {
    const count = triennia[name];
    return count ? t(name === group ? "pay.triennia" : "pay.trienniaIn", { count, group: name }) : [];
  });
  return [
    group && t("pay.group", { group }),
    earned.join(" + ") || t("pay.noTriennia"),
    t(`pay.schemes.${scheme}`),
    children > 0 ? t("pay.children", { count: children }) : t("pay.noChildren"),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Null where the user's group or the post's is not known. A fitting group is not enough for every post. */
export function eligibility(
  { t }: Words,
  posting: Posting,
  group: Group | null,
): { text: string; tone: Tone } | null {
  if (posting.provision === "decree") return { text: t("pay.eligibility.decree"), tone: "warning" };
  const fits = groupMayApply(posting, group);
  if (fits === null) return null;
  if (!fits) return { text: t("pay.eligibility.no", { group }), tone: "warning" };
  return posting.diplomatsOnly
    ? { text: t("pay.eligibility.diplomats", { group }), tone: "warning" }
    : { text: t("pay.eligibility.yes", { group }), tone: "success" };
}
