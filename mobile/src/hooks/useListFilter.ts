import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { addressFor, filterFrom, queryString, type FilterSchema } from "@/application/filterAddress";
import { useAddress } from "./useAddress";

/** Writing the address renders the navigator again, so it waits for a longer pause in typing than the list does. */
const ADDRESS_DELAY_MS = 800;

export interface ListFilter<Filter> {
  filter: Filter;
  /** The filter as the end of a link, such as "?q=lima". */
  inLink: string;
  /** Changes some fields. A new `q` is also put in the search box. */
  change(fields: Filter): void;
  replace(filter: Filter): void;
  /** For the search box, while it is typed in and when it is left. */
  type(q: string): void;
  finishTyping(q: string): void;
  /** The box holds its own text, and starts again from `filter.q` when this key changes. */
  boxKey: number;
}

/** A list's filter, which follows the screen's address and is written back to it. */
export function useListFilter<Filter extends { q?: string }>(
  schema: FilterSchema<Filter>,
): ListFilter<Filter> {
  const linked = filterFrom(schema, useLocalSearchParams());
  const [filter, setFilter] = useState(linked);
  const [boxKey, setBoxKey] = useState(0);
  const latest = useRef(filter);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const show = useCallback((next: Filter, typed = false) => {
    clearTimeout(timer.current);
    if (!typed && (next.q ?? "") !== (latest.current.q ?? "")) setBoxKey((key) => key + 1);
    latest.current = next;
    setFilter(next);
  }, []);
  const write = useAddress(addressFor(schema, linked), () => show(linked));

  const replace = useCallback(
    (next: Filter, typed = false) => {
      show(next, typed);
      write(addressFor(schema, next));
    },
    [show, write, schema],
  );
  const type = useCallback(
    (q: string) => {
      show({ ...latest.current, q }, true);
      timer.current = setTimeout(() => write(addressFor(schema, latest.current)), ADDRESS_DELAY_MS);
    },
    [show, write, schema],
  );
  return {
    filter,
    inLink: queryString(addressFor(schema, filter)),
    boxKey,
    type,
    replace,
    change: useCallback((fields) => replace({ ...latest.current, ...fields }), [replace]),
    finishTyping: useCallback((q) => replace({ ...latest.current, q }, true), [replace]),
  };
}
