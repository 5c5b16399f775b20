import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { layout, round, size, space, themed, type Ink } from "@/theme";
import { Card, Heading } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";
import { Txt } from "./Txt";

const useStyles = themed((palette) => ({
  group: { gap: space.small, marginTop: space.small },
  rows: { paddingVertical: space.tiny, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    minHeight: size.control,
    paddingVertical: space.small,
  },
  track: {
    width: size.touch,
    padding: space.hair,
    borderRadius: round.chip,
    backgroundColor: palette.outline,
  },
  trackOn: { backgroundColor: palette.accent, alignItems: "flex-end" },
  thumb: {
    width: space.wide,
    height: space.wide,
    borderRadius: round.chip,
    backgroundColor: palette.surface,
  },
}));

/** A titled group of settings. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Heading>{title}</Heading>
      <Card style={styles.rows}>
        {Children.toArray(children).map((child, index) => (
          <View key={(child as ReactElement).key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface RowProps extends Omit<TouchProps, "children"> {
  label: string;
  note?: string | false | null;
  icon?: IconName;
  ink?: Ink;
  /** In place of the chevron. */
  end?: ReactNode;
}

/** With no `onPress` it is plain text, with no chevron to promise more. */
export function Row({ label, note, icon, ink, end, ...rest }: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} ink={ink} />}
      <View style={layout.grow}>
        <Txt ink={ink}>{label}</Txt>
        {note ? (
          <Txt kind="caption" ink="muted">
            {note}
          </Txt>
        ) : null}
      </View>
    </>
  );
  if (!rest.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch {...rest} style={styles.row}>
      {content}
      {end === undefined ? <Icon name="chevron-forward" ink="muted" points={size.smallIcon} /> : end}
    </Touch>
  );
}

/** The whole row is the switch, because the platform's own is smaller than a thumb. */
export function SwitchRow({
  value,
  onChange,
  ...rest
}: RowProps & { value: boolean; onChange(value: boolean): void }): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <Row {...rest} role="switch" aria-checked={value} onPress={() => onChange(!value)} end={track} />;
}
