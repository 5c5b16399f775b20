import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { DEBOUNCE_MS } from "@/application/typing";

/** The value, once it has stopped changing. */
export function useDebounced<T>(value: T): T {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, DEBOUNCE_MS), []);
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);
  return settled;
}
