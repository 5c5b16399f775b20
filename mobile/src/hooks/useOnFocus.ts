import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

/** Runs each time that the screen comes into view. */
export function useOnFocus(work: () => unknown): void {
  const latest = useRef(work);
  useEffect(() => {
    latest.current = work;
  });
  useFocusEffect(useCallback(() => void latest.current(), []));
}
