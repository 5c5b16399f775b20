import { newDraft, type Draft } from "./draft.ts";

/** The posts found so far, and the headings that wait for the next one. */
export class Drafts {
  readonly all: Draft[] = [];
  /** The table's post that later rows may still add to. */
  current: Draft | undefined;
  above: string[] = [];

  start(): Draft {
    const draft = newDraft(this.above);
    this.all.push(draft);
    this.above = [];
    return draft;
  }

  startRow(): Draft {
    this.current = Object.assign(this.start(), { inTable: true });
    return this.current;
  }

  addHeading(paragraphs: readonly string[]): void {
    this.above = [...this.above, ...paragraphs].slice(-30);
  }
}
