const STOP =
  /(?<=[\p{Ll}»)\d]{2}\.)(?<!\b(?:Sra?|[Nn]úm|Excm[oa]|Ilm[oa]|[Aa]rt|Avda|Dña|Pza|Gral)\.) (?=[\p{Lu}¿«])/u;
/** Longer than any sentence of the gazette's. The cut bounds the time that patterns take. */
const MAX_SENTENCE_LENGTH = 2000;

export function sentencesIn(paragraph: string): string[] {
  return paragraph.split(STOP).map((sentence) => sentence.slice(0, MAX_SENTENCE_LENGTH));
}
