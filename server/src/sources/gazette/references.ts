// How a document's prose points at the rows of another.
import { distinct } from "@destinos/core";
import type { RowReference } from "../../domain/gazetteFacts.ts";
import { CODE, codesIn } from "./annex/values.ts";

const PERSONAL_NUMBER = /\b(?:n\.? ?r\.? ?p|d\.?n\.?i|nif|registro de personal)\b[^\p{L}]{0,60}/giu;
const NUMBER = String.raw`(?:n(?:\.?[º°o]s?\.?|[úu]m(?:eros?|s?\.)?))`;
const ORDERS = new RegExp(
  String.raw`(?:\borden|\b(?:puestos?|plazas?)(?: de trabajo)?(?: con(?: el| los)?)?)(?: ${NUMBER})?:? (\d{1,4}(?:(?:, | y | e )\d{1,4}){0,40})(?![\d/]|[.,]\d| de \p{L}+ de)`,
  "giu",
);

/** The post codes in a text. A number given as a person's is none, nor is a postal code. */
export function postCodesIn(text: string): string[] {
  return codesIn(text.replace(PERSONAL_NUMBER, " ")).filter((code) => code.length > 5);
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
