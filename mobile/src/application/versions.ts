/** Compares versions such as "1.9.0" and "1.10.0" by their numbers. */
export function isOlder(version: string, than: string): boolean {
  const numbers = version.split(".").map(Number);
  const differences = than.split(".").map((part, place) => (numbers[place] ?? 0) - Number(part));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
