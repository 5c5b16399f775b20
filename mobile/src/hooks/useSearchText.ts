import { useState } from "react";

interface SearchText {
  q: string;
  setQ(q: string): void;
  /** The search box's key. The box holds the typed text, and a new key empties it. */
  boxKey: number;
  clearSearch(): void;
}

export function useSearchText(): SearchText {
  const [q, setQ] = useState("");
  const [boxKey, setBoxKey] = useState(0);
  const clearSearch = (): void => {
    setQ("");
    setBoxKey(boxKey + 1);
  };
  return { q, setQ, boxKey, clearSearch };
}
