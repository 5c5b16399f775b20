import type { Tabs } from "expo-router";
import { useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { round, size, space, themed } from "@/theme";
import { Icon } from "../base/Icon";
import { Touch } from "../base/Touch";
import { Txt } from "../base/Txt";

export const TAB_ICONS = {
  index: "earth",
  gazette: "newspaper",
  jobs: "briefcase",
  assistant: "chatbubbles",
  profile: "person",
} as const;
type TabName = keyof typeof TAB_ICONS;
type Props = Parameters<NonNullable<ComponentProps<typeof Tabs>["tabBar"]>>[0];

const useStyles = themed((palette) => ({
  margin: { paddingHorizontal: space.gap, backgroundColor: palette.ground, alignItems: "center" },
  bar: {
    width: "100%",
    maxWidth: size.page,
    flexDirection: "row",
    paddingVertical: space.tiny,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: round.bar,
    boxShadow: palette.raised,
  },
  tab: { flex: 1, alignItems: "center", gap: space.hair, paddingVertical: space.hair },
  pill: { paddingHorizontal: space.gap, paddingVertical: space.tiny, borderRadius: round.chip },
  activePill: { backgroundColor: palette.tint },
}));

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

/** It takes its own room below the screen, so no content can hide behind it. */
export function FloatingTabs({ state, navigation, insets }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useWords();
  if (useKeyboardShown()) return null;
  return (
    <View style={[styles.margin, { paddingBottom: insets.bottom + space.small }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name, params }, index) => {
          const [active, icon] = [index === state.index, TAB_ICONS[name as TabName]];
          const ink = active ? "accent" : "muted";
          return (
            <Touch
              key={key}
              role="tab"
              aria-selected={active}
              onPress={() => {
                // The active tab's list listens for this, and scrolls to its top.
                navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                // A list's params are its filter, which it keeps while another tab is in view.
                if (!active) navigation.navigate(name, params);
              }}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={active ? icon : `${icon}-outline`} ink={ink} />
              </View>
              <Txt kind="tab" ink={ink} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name as TabName}`)}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
