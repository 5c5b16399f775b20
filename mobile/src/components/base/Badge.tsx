import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { layout, round, size, space, themed, usePalette } from "@/theme";
import { Txt } from "./Txt";

export const TONES = {
  info: { ink: "accent", ground: "tint" },
  success: { ink: "success", ground: "successTint" },
  warning: { ink: "warning", ground: "warningTint" },
  danger: { ink: "danger", ground: "dangerTint" },
} as const;
export type Tone = keyof typeof TONES;

const useStyles = themed(() => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: space.tiny,
    paddingHorizontal: space.small,
    paddingVertical: space.hair,
    borderRadius: round.badge,
  },
  dot: { width: size.dot, height: size.dot, borderRadius: size.dot },
}));

export function Dot({ colour }: { colour: string | undefined }): ReactElement {
  return <View style={[useStyles().dot, { backgroundColor: colour }]} />;
}

export const Badge = memo(function Badge({
  label,
  tone = "info",
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const palette = usePalette();
  const { ink, ground } = TONES[tone];
  return (
    <View style={[useStyles().badge, { backgroundColor: palette[ground] }]}>
      <Dot colour={palette[ink]} />
      <Txt kind="caption" ink={ink} style={layout.shrink}>
        {label}
      </Txt>
    </View>
  );
});
