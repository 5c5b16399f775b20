/** The words that stay in lower case between two parts of a name. */
const PARTICLES = new Set("da das de del dels den der di do dos du e i van von y".split(" "));
/** Lower case in "de la Torre", but a capital in "La Torre". */
const ARTICLES = new Set(["la", "las", "los"]);
const APOSTROPHE = /['’´`]/;

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/**
 * Recases the words of a person's name that are in capitals: "ANA O'NEILL DE LA TORRE" becomes
 * "Ana O'Neill de la Torre". "Mac" gets no second capital, because Macías and Machado have none.
 */
export function personCase(name: string): string {
  return name.replace(/[\p{L}\p{M}·]+/gu, (word, at: number) => {
    const lower = word.toLowerCase();
    const next = name.charAt(at + word.length);
    if (lower === "o" && APOSTROPHE.test(next)) return "O";
    if (/\p{Ll}/u.test(word.replace(/^Mc/, ""))) return word;

    const isParticle = PARTICLES.has(lower) || (ARTICLES.has(lower) && /\bde[ -]$/i.test(name.slice(0, at)));
    if (isParticle && at > 0 && /[ -]/.test(next)) return lower;
    return lower.startsWith("mc") ? `Mc${capitalised(lower.slice(2))}` : capitalised(withAccent(lower));
  });
}

/** Lists in capitals often drop accents. The one in Asunción or Concepción is certain. */
function withAccent(word: string): string {
  return word.replace(/(?<=..[cs])ion$/, "ión");
}
