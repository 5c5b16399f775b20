import type { ReactElement } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";
import { press } from "@/theme";
import type { SpringyProps } from "./SpringyPressable";

const styles = StyleSheet.create({
  springy: { transitionProperty: "transform", ...press.springInCss } as ViewStyle,
  pressed: { transform: [{ scale: press.scale }] },
});

/** The browser runs the spring as a transition, which costs a list's cards nothing until one is pressed. */
export function SpringyPressable({ style, ...rest }: SpringyProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [styles.springy, style, pressed && styles.pressed]} />;
}
