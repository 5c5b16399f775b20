import Ionicons from "@expo/vector-icons/Ionicons";
import {
  createContext,
  memo,
  startTransition,
  useContext,
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { size, usePalette, type Ink } from "@/theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

const FontLoading = createContext(false);

/** Loads the icons' font once, after the first frame. Left to themselves, each icon would load it and draw twice. */
export function IconFont({ children }: { children: ReactNode }): ReactElement {
  const painted = useAfterPaint(true, false);
  const [loading, setLoading] = useState(true);
  useEffect(() => {
    const done = (): void => startTransition(() => setLoading(false));
    if (painted) Ionicons.loadFont().then(done, done);
  }, [painted]);
  return <FontLoading value={loading}>{children}</FontLoading>;
}

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  ink = "accent",
  points = size.icon,
}: {
  name: IconName;
  ink?: Ink;
  points?: number;
}): ReactElement {
  const colour = usePalette()[ink];
  // It holds its place, so that nothing moves when the font arrives.
  if (useContext(FontLoading)) return <View style={{ width: points, height: points }} />;
  return <Ionicons aria-hidden name={name} size={points} color={colour} />;
});
