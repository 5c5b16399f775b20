/** Lower case without accents, so that "TÁNGER" and "tanger" compare equal. */
export function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** The folded words of a text, without punctuation. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g) ?? [];
}

/** A comparison key: folded words joined by single spaces. */
export function phraseOf(text: string): string {
  return wordsOf(text).join(" ");
}

export function collapseSpace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export const LINKING_WORDS: ReadonlySet<string> = new Set(
  "a al ante con de del e el en la las los o para por y at for in of the".split(" "),
);
