/** A workbook keeps numbers apart from text. In a text file every value is text. */
export type Value = string | number;

/** A row of a file. `number` is the one that a spreadsheet shows beside it. */
export interface Line {
  number: number;
  values: (Value | undefined)[];
}

/** Reads one sheet from its top, each time that it is called. */
export type Lines = () => AsyncIterable<Line>;

function textOf(value: Value = ""): string {
  if (typeof value === "string") return value.replaceAll("\0", "").trim();
  // Four decimals keep a typed number from looking like one with a thousands separator.
  return Number.isInteger(value) ? String(value) : value.toFixed(6).replace(/0{1,2}$/, "");
}

export function textsOf({ values }: Line): string[] {
  return [...values].map((value) => textOf(value));
}
