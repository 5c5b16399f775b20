import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/base/Button";
import { Row } from "@/components/base/Rows";
import { useWords } from "@/hooks/useWords";
import { layout, round, space, themed } from "@/theme";
import type { LocalPush } from "./push";

const POLL_MS = 2500;

const useStyles = themed((palette) => ({
  banner: {
    margin: space.small,
    paddingLeft: space.gap,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: round.card,
    boxShadow: palette.raised,
  },
}));

export function PushBanner({ push }: { push: LocalPush }): ReactElement | null {
  const styles = useStyles();
  const { t } = useWords();
  const shown = useStore(push.shown);
  useEffect(() => {
    const timer = setInterval(() => push.poll().catch(() => undefined), POLL_MS);
    return () => {
      clearInterval(timer);
      push.shown.setState(null);
    };
  }, [push]);
  return (
    shown && (
      <View role="alert" style={[styles.banner, layout.row]}>
        <View style={layout.fill}>
          <Row
            icon="notifications"
            label={shown.subject}
            note={shown.text}
            end={null}
            onPress={() => push.close(true)}
          />
        </View>
        <IconButton icon="close" label={t("common.close")} onPress={() => push.close(false)} />
      </View>
    )
  );
}
