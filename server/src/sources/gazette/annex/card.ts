// Some annexes give each post a card: its row, and under it more rows with labels of their own.
import { textOf, type Cell } from "../layout.ts";
import { addField, type Draft } from "./draft.ts";
import { isLabel, rolesOf, type Role } from "./labels.ts";
import { namesUnit } from "./phrases.ts";

interface Label extends Omit<Cell, "paragraphs"> {
  role: Role | undefined;
}

const roleIn = (text: string): Role | undefined => (isLabel(text) ? rolesOf(text)[0] : undefined);
const isList = (role: Role | undefined): role is Role =>
  role === "duties" || role === "merits" || role === "other";
const isHeading = (text: string): boolean => text.length < 100 && !text.endsWith(".") && namesUnit(text);

export class Card {
  /** The labels that give the cells below them their roles. */
  private labels: Label[] = [];

  constructor(readonly draft: Draft) {}

  /** Takes a row that is a label, has one, or stands under one. False for any other row. */
  takes(cells: Cell[]): boolean {
    const texts = cells.map((cell) => textOf(cell.paragraphs));
    const [[cell, beside], [text = ""]] = [cells as [Cell, Cell?], texts];
    if (texts.every(roleIn) && (beside || isList(roleIn(text)))) {
      this.labels = cells.map((label, at) => ({ ...label, role: roleIn(texts[at] as string) }));
      return true;
    }

    const [opening = "", ...more] = cell.paragraphs;
    const [, inline, rest = ""] = /^([^:]{3,60}):\s*(.*)/s.exec(opening) ?? [];
    const role = roleIn(inline ?? text);
    if (isList(role)) {
      addField(this.draft, role, [
        ...(inline ? [rest, ...more] : []),
        ...(rest ? [] : (beside?.paragraphs ?? [])),
      ]);
      this.labels = [{ ...(rest ? cell : (beside ?? cell)), role }];
      return true;
    }
    if (!beside && isHeading(text)) this.labels = [];
    return this.labels.length > 0 && this.takesUnderLabels(cells);
  }

  /** True while the next row holds figures that belong to this post. */
  awaitsFigures(): boolean {
    return this.labels.some(({ role }) => !isList(role));
  }

  private takesUnderLabels(cells: Cell[]): true {
    for (const { paragraphs, left, right } of cells) {
      const role = this.labels.find(
        (label) => label.left <= (left + right) / 2 && (left + right) / 2 <= label.right,
      )?.role;
      const isPoints = isList(role) && /^[\d,. ]+$/.test(textOf(paragraphs));
      if (role && !isPoints) addField(this.draft, role, paragraphs);
    }
    if (this.awaitsFigures()) this.labels = [];
    return true;
  }
}
