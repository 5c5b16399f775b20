import { lazy, type ComponentType, type LazyExoticComponent } from "react";
import type * as charts from "./charts";

/** A browser that is offline may fail to fetch the charts. Their figures are always there as text. */
function lazyChart<Props>(
  pick: (loaded: typeof charts) => ComponentType<Props>,
): LazyExoticComponent<ComponentType<Props>> {
  const nothing = (): null => null;
  return lazy(async () => ({ default: await import("./charts").then(pick, () => nothing) }));
}

export const LazyBars = lazyChart((loaded) => loaded.Bars);
export const LazyPie = lazyChart((loaded) => loaded.Pie);
