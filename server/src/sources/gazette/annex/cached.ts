const MAX_ENTRIES = 5000;

/** The same labels, titles and units come up in thousands of documents, so what is found in each is kept. */
export function cached<T>(find: (text: string) => T): (text: string) => T {
  const found = new Map<string, T>();
  return (text) => {
    if (found.size > MAX_ENTRIES) found.clear();
    // A slice keeps its whole page in memory, so the key is a copy.
    if (!found.has(text)) found.set(structuredClone(text), find(text));
    return found.get(text) as T;
  };
}
