import type { Cell } from "./cell.ts";

/** An empty cell says no. */
export function saysYes(cell: Cell): boolean {
  if (/^(yes|y|true|s[ií]?|verdadero|1|x)$/i.test(cell.text)) return true;
  if (cell.optional() === null || /^(no?|false|falso|0)$/i.test(cell.text)) return false;
  return cell.fail("is not yes or no");
}
