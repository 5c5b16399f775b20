import debounce from "lodash.debounce";
import { useEffect, useMemo } from "react";
import { DEBOUNCE_MS } from "@/application/typing";

/** Runs the work once typing has paused, unless the screen has gone. */
export function useDebounced<Values extends unknown[]>(
  work: (...values: Values) => void,
): (...values: Values) => void {
  const later = useMemo(() => debounce(work, DEBOUNCE_MS), [work]);
  useEffect(() => later.cancel, [later]);
  return later;
}
