import type { GazetteItem } from "@destinos/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { layout, size, space, themed, usePalette } from "@/theme";
import { TONES } from "../base/Badge";
import { Icon } from "../base/Icon";
import { Touch } from "../base/Touch";
import { Txt } from "../base/Txt";
import { openGazetteItem } from "../GazetteCard";
import { closingText, itemStatus } from "./callWords";

const useStyles = themed((palette) => ({
  step: { flexDirection: "row", gap: space.gap },
  rail: { width: space.gap, alignItems: "center" },
  line: { width: space.hair, flex: 1, backgroundColor: palette.border },
  lineAbove: { flex: 0, flexBasis: space.gap },
  noLine: { opacity: 0 },
  dot: { width: space.gap, height: space.gap, borderRadius: space.gap },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingVertical: space.small,
  },
}));

interface StepProps {
  item: GazetteItem;
  isFirst: boolean;
  isLast: boolean;
  isCurrent: boolean;
}

function Step({ item, isFirst, isLast, isCurrent }: StepProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, day } = words;
  const today = useToday();
  const status = itemStatus(words, item, today);
  const { ink } = TONES[status.tone];
  const nature = t(`gazette.natures.${item.nature}`);
  const state = [status.label !== nature && status.label, closingText(words, item, today)].filter(Boolean);
  const text = (
    <View style={layout.grow}>
      <Txt kind="title">{`${nature} · ${day(item.publishedOn)}`}</Txt>
      {state.length > 0 && (
        <Txt kind="label" ink={ink}>
          {state.join(" · ")}
        </Txt>
      )}
      <Txt kind="caption" ink="muted">
        {isCurrent ? `${item.gazetteRef} · ${t("gazette.thisItem")}` : item.gazetteRef}
      </Txt>
    </View>
  );
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.line, styles.lineAbove, isFirst && styles.noLine]} />
        <View style={[styles.dot, { backgroundColor: usePalette()[ink] }]} />
        <View style={[styles.line, isLast && styles.noLine]} />
      </View>
      {isCurrent ? (
        <View style={styles.body}>{text}</View>
      ) : (
        <Touch role="link" style={styles.body} onPress={() => openGazetteItem(item.id)}>
          {text}
          <Icon name="chevron-forward" ink="muted" points={size.smallIcon} />
        </Touch>
      )}
    </View>
  );
}

/** Calls, corrections and results along a line. Each opens its item, except the one that is on screen. */
export function Timeline({ items, currentId }: { items: GazetteItem[]; currentId?: string }): ReactElement {
  return (
    <View>
      {items.map((item, index) => (
        <Step
          key={item.id}
          item={item}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          isCurrent={item.id === currentId}
        />
      ))}
    </View>
  );
}
