import { startTransition, useEffect, useState } from "react";

/** Does the work once the next frame is on screen. Gives the function that cancels it. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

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
    if (shown !== value) return afterPaint(() => startTransition(() => setShown(value)));
  }, [shown, value]);
  return shown;
}
