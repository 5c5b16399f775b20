import type { ReactElement } from "react";
import { View } from "react-native";
import { layout, round, space, themed } from "@/theme";
import { Touch } from "../base/Touch";
import { Txt } from "../base/Txt";

export interface Option<Value> {
  value: Value;
  label: string;
  note?: string;
}

const useStyles = themed((palette) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: palette.tint,
    borderRadius: round.button,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.tiny, borderRadius: round.button },
  chosen: { backgroundColor: palette.accent },
}));

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Txt kind="label" ink={chosen ? "onAccent" : "accent"} style={layout.centred}>
              {option.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}
