import { useEffect, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/base/Button";
import { Row } from "@/components/base/Rows";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { serverAddress } from "@/infrastructure/serverAddress";
import { layout, round, space, themed } from "@/theme";
import type { LocalPush } from "./push";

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

export function PushBanner({ push }: { push: LocalPush }): ReactElement | undefined {
  const styles = useStyles();
  const { t } = useWords();
  const shown = useStore(push.phone.state, ({ tray }) => tray[0]);
  const { pushRegistration } = useServices();
  useEffect(() => {
    // Only a browser has EventSource. A phone in local mode collects its mailbox on opening.
    if (Platform.OS !== "web") return;
    const signal = new EventSource(`${serverAddress()}/api/local/push-signal?token=${push.token}`);
    signal.onmessage = () => void pushRegistration.sync();
    return () => signal.close();
  }, [push, pushRegistration]);
  return (
    shown && (
      <View role="alert" style={[styles.banner, layout.row]}>
        <View style={layout.fill}>
          <Row
            icon="notifications"
            label={shown.title}
            note={shown.body}
            end={null}
            onPress={() => push.close(shown, true)}
          />
        </View>
        <IconButton icon="close" label={t("common.close")} onPress={() => push.close(shown, false)} />
      </View>
    )
  );
}
