/** Rounds half up, after dropping the binary noise of a product such as 0.065 × 52500. */
export function roundCents(cents: number): number {
  return Math.round(Number(cents.toFixed(6)));
}

export function toCents(euros: number): number {
  return roundCents(euros * 100);
}

export function toEuros(cents: number): number {
  return cents / 100;
}

/** "1.234" and "1,234" can be read as a whole number or as one with three decimals. */
export function hasAmbiguousSeparator(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.replace(/[^\d.,]/g, ""));
}

/**
 * Reads a non-negative number in Spanish or English spelling: "21.299,18 €", "21,299.18", "1 300".
 * An ambiguous separator groups thousands, because an amount of money has two decimals at most.
 */
export function parseDecimal(text: string): number | null {
  if (text.length > 40) return null;
  const bare = text
    .replace(/€|euros?|eur/gi, "")
    .trim()
    .replace(/[\s'’](?=\d{3}(\D|$))/g, "");
  if (hasAmbiguousSeparator(bare)) return /^[\d.,]+$/.test(bare) ? Number(bare.replace(/[.,]/, "")) : null;
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(bare)) return Number(bare.replace(",", "."));
  if (/^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/.test(bare)) return Number(bare.replace(/\./g, "").replace(",", "."));
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(bare)) return Number(bare.replace(/,/g, ""));
  return null;
}

/** An amount that someone typed. "3.0000" is refused: it is more likely a slip for 3.000 or 30.000 than 3. */
export function parseAmount(text: string): number | null {
  const euros = parseDecimal(text);
  const [, lastDigits = ""] = /[.,](\d*)\D*$/.exec(text) ?? [];
  const groupsThousands = lastDigits.length === 3 && euros === Number(text.replace(/\D/g, ""));
  return lastDigits.length <= 2 || groupsThousands ? euros : null;
}

/** A number too small to have thousands, such as a multiplier or a percentage: "1.234" has three decimals. */
export function parseFactor(text: string): number | null {
  return /^\d{1,3}([.,]\d{0,17})?$/.test(text) ? Number(text.replace(",", ".")) : null;
}
