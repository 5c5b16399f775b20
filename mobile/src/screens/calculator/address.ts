// The calculator's address holds its inputs, so that a link gives everyone the same estimate.
import {
  groupPaidAt,
  GROUPS,
  toEuros,
  typedIndemnityAt,
  UNKNOWN_SITUATION,
  type Language,
  type Posting,
  type SalaryFields,
} from "@destinos/core";
import type { OwnPay } from "@/application/ownPay";
import { situationFields } from "../situation/useLiveForm";

export type CalculatorFields = SalaryFields & { postingId: string };

const SITUATION_NAMES = ["group", "triennia", "scheme", "children", "movers"] as const;
const POST_NAMES = ["postingId", "level", "allowance", "multiplier", "module"] as const;
const NAMES = [...POST_NAMES, ...SITUATION_NAMES, "irpfRate", "socialRate"] as const;

export type Address = Partial<Record<(typeof NAMES)[number], string>>;

/** Has every name, in one order. One that is empty is undefined, which takes it out of the address. */
export function tidyAddress(params: Partial<Record<string, string | string[]>>): Address {
  return Object.fromEntries(NAMES.map((name) => [name, [params[name]].flat().at(-1)?.trim() || undefined]));
}

export function describesSomeone(address: Address): boolean {
  return SITUATION_NAMES.some((name) => address[name]);
}

/** "3" is in the given group, and "C1:2,C2:4" names its own. Other text is kept, to be shown as a mistake. */
function trienniaFrom(text: string, group: string): Record<string, string> {
  const parts = text.split(",").map((part) => part.split(":").map((word) => word.trim().toUpperCase()));
  const counts = Object.fromEntries(parts);
  const eachGroupOnce = GROUPS.filter((name) => counts[name]).length === parts.length;
  if (eachGroupOnce && parts.every((part) => part.length === 2)) return counts;
  return { [GROUPS.find((name) => name === group) ?? GROUPS[0]]: text };
}

/** The fields that follow from the choice of a posting. */
export function postingFields(
  posting: Posting | undefined,
  { indemnities }: OwnPay,
  language: Language,
): Pick<CalculatorFields, (typeof POST_NAMES)[number]> {
  const typed = (value: number | null): string =>
    `${value ?? ""}`.replace(".", language === "es" ? "," : ".");
  const { module, multiplier } = typedIndemnityAt(
    posting?.id ?? "",
    posting && indemnities[posting.countryId],
  );
  return {
    postingId: posting?.id ?? "",
    level: `${posting?.level ?? ""}`,
    allowance: "",
    multiplier: typed(multiplier),
    module: typed(module && toEuros(module)),
  };
}

/** An address that describes someone takes nothing from the user's own situation. */
export function fieldsFrom(
  address: Address,
  posting: Posting | undefined,
  ownPay: OwnPay,
  language: Language,
): CalculatorFields {
  const situation = describesSomeone(address) ? UNKNOWN_SITUATION : ownPay.situation;
  const own = situationFields(situation);
  const { triennia, ...given } = address;
  const group =
    address.group?.toUpperCase() ?? (posting ? groupPaidAt(posting, situation.group) : situation.group) ?? "";
  return {
    ...own,
    ...postingFields(posting, ownPay, language),
    ...((address.multiplier ?? address.module) && { multiplier: "", module: "" }),
    irpfRate: "",
    socialRate: "",
    ...Object.fromEntries(Object.entries(given).filter(([, text]) => text)),
    group,
    scheme: address.scheme?.toLowerCase() ?? own.scheme,
    triennia: { ...own.triennia, ...(triennia && trienniaFrom(triennia, group)) },
  };
}

export function addressOf(fields: CalculatorFields): Address {
  const earned = GROUPS.filter((name) => fields.triennia[name].trim());
  const count = (name: (typeof GROUPS)[number]): string =>
    (earned.length === 1 && name === fields.group ? "" : `${name}:`) + fields.triennia[name].trim();
  return tidyAddress({ ...fields, triennia: earned.map(count).join(",") });
}
