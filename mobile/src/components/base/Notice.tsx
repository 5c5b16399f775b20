import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { layout, round, space, themed, usePalette } from "@/theme";
import { TONES, type Tone } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

const ICONS: Record<Tone, IconName> = {
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "alert-circle-outline",
  danger: "alert-circle-outline",
};

const useStyles = themed(() => ({
  notice: { padding: space.gap, borderRadius: round.input, gap: space.small },
}));

/** A line of news, with any action below it. */
export function Notice({
  text,
  tone = "info",
  icon,
  children,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[useStyles().notice, { backgroundColor: usePalette()[ground] }]}>
      <View role={tone === "info" ? undefined : "alert"} style={layout.row}>
        <Icon name={icon ?? ICONS[tone]} ink={ink} />
        <Txt kind="label" ink={ink} style={layout.fill}>
          {text}
        </Txt>
      </View>
      {children}
    </View>
  );
}
