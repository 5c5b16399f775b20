import { startTransition, useEffect, useState } from "react";

/**
 * Follows a value one frame later, for what may wait until the urgent part of a change is on screen.
 * React's `useDeferredValue` starts its second render at once, and that often delays the frame.
 */
export function useAfterPaint<Value extends object | string | boolean>(
  value: Value,
  first: Value = value,
): Value {
  const [shown, setShown] = useState(first);
  useEffect(() => {
    if (shown === value) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setShown(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [shown, value]);
  return shown;
}
