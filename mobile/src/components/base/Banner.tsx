import type { ReactElement } from "react";
import { View } from "react-native";
import { layout, round, size, space, themed, usePalette } from "@/theme";
import { TONES, type Tone } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

const useStyles = themed(() => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.tiny,
    borderRadius: round.input,
  },
}));

interface Props {
  title: string;
  note?: string | null;
  icon: IconName;
  tone: Tone;
  /** Without it, the banner only informs. */
  onPress?(): void;
}

/** A piece of news that leads somewhere. */
export function Banner({ title, note, icon, tone, onPress }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  const style = [useStyles().banner, { backgroundColor: usePalette()[ground], minHeight: size.control }];
  const content = (
    <>
      <Icon name={icon} ink={ink} />
      <View style={layout.grow}>
        <Txt kind="title" ink={ink}>
          {title}
        </Txt>
        {note ? (
          <Txt kind="caption" ink={ink}>
            {note}
          </Txt>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touch onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" ink={ink} points={size.smallIcon} />
    </Touch>
  );
}
