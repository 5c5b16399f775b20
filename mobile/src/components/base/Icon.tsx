import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ComponentProps, type ReactElement } from "react";
import { size, usePalette, type Ink } from "@/theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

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
  return <Ionicons aria-hidden name={name} size={points} color={usePalette()[ink]} />;
});
