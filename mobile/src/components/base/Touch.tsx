import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { size } from "@/theme";
import { SpringyPressable, type SpringyProps } from "./SpringyPressable";

export type TouchProps = SpringyProps;

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: "center" },
  disabled: { opacity: 0.5 },
});

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touch({ style, ...rest }: TouchProps): ReactElement {
  return (
    <SpringyPressable
      role="button"
      {...rest}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}
