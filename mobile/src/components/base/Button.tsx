import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { layout, round, size, space, themed, usePalette, type Ink } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";
import { Txt } from "./Txt";

const INKS = { solid: "onAccent", outline: "accent", plain: "accent", danger: "danger" } as const;

interface Props extends TouchProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
}

const useStyles = themed((palette) => ({
  button: {
    minHeight: size.control,
    borderRadius: round.button,
    paddingHorizontal: space.edge,
    paddingVertical: space.small,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
  },
  solid: { backgroundColor: palette.accent },
  outline: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.accent },
  plain: { paddingHorizontal: space.small },
  danger: { backgroundColor: palette.dangerTint },
  icon: { alignItems: "center" },
}));

export function Button({ label, kind = "solid", icon, busy, disabled, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colour = usePalette()[INKS[kind]];
  return (
    <Touch {...rest} disabled={disabled || busy} style={[styles.button, styles[kind], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        icon && <Icon name={icon} ink={INKS[kind]} />
      )}
      <Txt kind="title" ink={INKS[kind]} style={[layout.shrink, layout.centred]}>
        {label}
      </Txt>
    </Touch>
  );
}

export function IconButton({
  icon,
  label,
  ink,
  style,
  ...rest
}: TouchProps & { icon: IconName; label: string; ink?: Ink }): ReactElement {
  return (
    <Touch {...rest} aria-label={label} style={[useStyles().icon, style]}>
      <Icon name={icon} ink={ink} />
    </Touch>
  );
}
