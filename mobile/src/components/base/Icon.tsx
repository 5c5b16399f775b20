import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { size, usePalette } from "@/theme";
import type { Ink } from "./Txt";

export type IconName = ComponentProps<typeof Ionicons>["name"];

/** Decoration: whatever holds it carries the label. */
export function Icon({
  name,
  ink = "accent",
  points = size.icon,
}: {
  name: IconName;
  ink?: Ink;
  points?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={points} color={usePalette()[ink]} />;
}
