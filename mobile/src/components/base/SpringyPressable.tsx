import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { press } from "@/theme";

export interface SpringyProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}

const MovingPressable = Animated.createAnimatedComponent(Pressable);

/** Springs under the finger, and answers a tap with a light haptic one. */
export function SpringyPressable({ style, onPress, ...rest }: SpringyProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number): void =>
    Animated.spring(scale, { toValue, ...press.spring, useNativeDriver: true }).start();
  return (
    <MovingPressable
      {...rest}
      onPress={(event) => {
        // Some phones have no haptics.
        impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
        onPress?.(event);
      }}
      onPressIn={() => springTo(press.scale)}
      onPressOut={() => springTo(1)}
      style={[style, { transform: [{ scale }] }]}
    />
  );
}
