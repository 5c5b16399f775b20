// Finds the word that a slip of the finger was meant to be.

/** One edit from five letters, and two from nine. Codes and numbers are never corrected. */
function editsAllowed(word: string): number {
  if (word.length < 5 || !/^[a-z]+$/.test(word)) return 0;
  return word.length < 9 ? 1 : 2;
}

/**
 * Whether `typed` becomes `word` in so many edits. An edit adds, drops or changes a letter, or swaps two.
 * An `unfinished` word only has to become the start of `word`.
 */
function isWithin(edits: number, typed: string, word: string, unfinished: boolean): boolean {
  const from = (i: number, j: number, left: number): boolean => {
    while (i < typed.length && typed[i] === word[j]) [i, j] = [i + 1, j + 1];
    if (i >= typed.length) return unfinished || word.length - j <= left;
    if (left === 0) return false;
    const swapped = typed[i] === word[j + 1] && typed[i + 1] === word[j];
    return (
      (swapped && from(i + 2, j + 2, left - 1)) ||
      from(i + 1, j + 1, left - 1) ||
      from(i + 1, j, left - 1) ||
      from(i, j + 1, left - 1)
    );
  };
  return from(0, 0, edits);
}

/** One bit for each letter from a to z that the word has. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) - 97);
  return letters;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The words that a slip may be corrected to. */
export class Speller {
  private readonly words: string[];
  private readonly letters: number[];

  /** Give the likeliest words first: between two that are equally near, the earlier wins. */
  constructor(words: Iterable<string>) {
    this.words = [...new Set(words)].filter((word) => /^[a-z]{4,}$/.test(word));
    this.letters = this.words.map(lettersOf);
  }

  /** The nearest word. With `unfinished`, a word that only starts like it will do where no whole one does. */
  correct(typed: string, unfinished = false): string | undefined {
    const allowed = editsAllowed(typed);
    if (allowed === 0) return undefined;
    // Each typed letter that a word lacks costs an edit, which rules out most words cheaply.
    const letters = lettersOf(typed);
    const candidates = this.words.filter((_, at) => countBits(letters & ~(this.letters[at] ?? 0)) <= allowed);
    for (const asStart of unfinished ? [false, true] : [false]) {
      for (let edits = 1; edits <= allowed; edits++) {
        const found = candidates.find((word) => isWithin(edits, typed, word, asStart));
        if (found) return found;
      }
    }
    return undefined;
  }
}
