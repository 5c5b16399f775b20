import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState, type ReactElement } from "react";
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { press, size } from "@/theme";

export interface TouchProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}

const SpringingPressable = Animated.createAnimatedComponent(Pressable);
const ON_PHONE = Platform.OS !== "web";

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: "center" },
  disabled: { opacity: 0.5 },
});

/** Anything that can be tapped: large enough for a thumb, it springs under the finger and gives a light haptic tap. */
export function Touch({ style, onPress, ...rest }: TouchProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number): void =>
    Animated.spring(scale, { toValue, ...press.spring, useNativeDriver: ON_PHONE }).start();
  const tapped = (event: GestureResponderEvent): void => {
    // Some phones have no haptics.
    if (ON_PHONE) impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onPress?.(event);
  };
  return (
    <SpringingPressable
      role="button"
      {...rest}
      onPress={tapped}
      onPressIn={() => springTo(press.scale)}
      onPressOut={() => springTo(1)}
      style={[styles.target, style, rest.disabled && styles.disabled, { transform: [{ scale }] }]}
    />
  );
}
