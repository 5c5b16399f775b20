// How a document's prose points at the rows of another.
import { distinct } from "@destinos/core";
import type { RowReference } from "../../domain/gazetteFacts.ts";
import { CODE, codesIn } from "./annex/values.ts";

const PERSONAL_NUMBER = /\b(?:n\.? ?r\.? ?p|d\.?n\.?i|nif|registro de personal)\b[^\p{L}]{0,60}/giu;
const PAGES = /\bp[aá]g(?:inas?|s?\.)(?: n[.úºmero]{1,5})? [\d.]+(?:(?:,| y| a) [\d.]+){0,20}/gi;
const NUMBER = String.raw`(?:n(?:\.?[º°o]s?\.?|[úu]m(?:eros?|s?\.)?))`;
const ORDERS = new RegExp(
  String.raw`(?:\borden|\b(?:puestos?|plazas?)(?: de trabajo)?(?: con(?: el| los)?)?)(?: ${NUMBER})?:? (\d{1,4}(?:(?:, | y | e )\d{1,4}){0,40})(?![\d/]|[.,]\d| de \p{L}+ de)`,
  "giu",
);

/** The post codes in a text. A person's number, a page's and a postal code are none. */
export function postCodesIn(text: string): string[] {
  return codesIn(text.replace(PERSONAL_NUMBER, " ").replace(PAGES, " ")).filter((code) => code.length > 5);
}

export function ordersIn(text: string): number[] {
  const lists = [...text.replace(CODE, " ").matchAll(ORDERS)].map(([, list = ""]) => list);
  return distinct(lists.flatMap((list) => list.match(/\d+/g) ?? []).map(Number));
}

/** The rows that a text names, by code, by order number or by both. */
export function referencesIn(text: string): RowReference[] {
  const [codes, orders] = [postCodesIn(text), ordersIn(text)];
  if (codes.length === orders.length)
    return codes.map((postCode, at) => ({ postCode, order: orders[at] ?? null }));
  return codes.length > orders.length
    ? codes.map((postCode) => ({ postCode, order: null }))
    : orders.map((order) => ({ postCode: null, order }));
}
