import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { layout, round, size, space, themed } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";
import { Txt } from "./Txt";

const useStyles = themed((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    maxWidth: "100%",
    paddingHorizontal: space.gap,
    paddingVertical: space.tiny,
    borderRadius: round.chip,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  active: { backgroundColor: palette.accent, borderColor: palette.accent },
  bleed: { marginHorizontal: -space.edge, flexGrow: 0 },
  track: { paddingHorizontal: space.edge, gap: space.small },
}));

export function Chip({
  label,
  active,
  icon,
  ...rest
}: TouchProps & { label: string; active?: boolean; icon?: IconName }): ReactElement {
  const styles = useStyles();
  const ink = active ? "onAccent" : "text";
  return (
    <Touch {...rest} style={[styles.chip, active && styles.active]}>
      <Txt kind="label" ink={ink} style={layout.shrink}>
        {label}
      </Txt>
      {icon && <Icon name={icon} ink={active ? ink : "muted"} points={size.smallIcon} />}
    </Touch>
  );
}

/** A row of chips that scrolls to the screen's edges. */
export function ChipTrack({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.track}
    >
      {children}
    </ScrollView>
  );
}
