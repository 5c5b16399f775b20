import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";

/** False while the app draws its very first frame. */
export const OpenedContext = createContext(true);

/** Leaves controls out of the app's first frame, so that the list shows sooner. `height` keeps their room meanwhile. */
export function AfterOpening({ height, children }: { height?: number; children: ReactNode }): ReactNode {
  return useContext(OpenedContext) ? children : height && <View style={{ height }} />;
}
