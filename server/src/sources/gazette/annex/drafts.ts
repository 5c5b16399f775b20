import { newDraft, type Draft } from "./draft.ts";

/** The posts found so far, and the headings that wait for the next one. */
export class Drafts {
  readonly all: Draft[] = [];
  /** The post that later text may still add to. */
  current: Draft | undefined;
  above: string[] = [];

  start(): Draft {
    this.current = newDraft(this.above);
    this.all.push(this.current);
    this.above = [];
    return this.current;
  }

  addHeading(paragraphs: readonly string[]): void {
    this.above = [...this.above, ...paragraphs].slice(-30);
  }
}
