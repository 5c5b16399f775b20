// What shows in place of the whole app, when it cannot start or may not go on.
import Constants from "expo-constants";
import { openURL } from "expo-linking";
import type { ComponentProps, ReactElement } from "react";
import { Platform, ScrollView } from "react-native";
import { MessageCard } from "@/components/layout/QueryStates";
import { useWords } from "@/hooks/useWords";
import { translate } from "@/i18n";
import { layout, SchemeContext, themed } from "@/theme";
import { useSystemLook } from "./Preferred";

const useStyles = themed((palette) => ({
  ground: { backgroundColor: palette.ground },
  centred: { flexGrow: 1, justifyContent: "center" },
}));

function WholeAppNotice(props: ComponentProps<typeof MessageCard>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.ground} contentContainerStyle={[layout.page, styles.centred]}>
      <MessageCard {...props} />
    </ScrollView>
  );
}

/** The error boundary around everything. The user's preferences may be what failed, so it follows the system's. */
export function StartFailed({ retry }: { retry(): unknown }): ReactElement {
  const { scheme, language } = useSystemLook();
  const t = translate[language];
  return (
    <SchemeContext value={scheme}>
      <WholeAppNotice
        icon="alert-circle-outline"
        title={t("common.startFailed")}
        message={t("common.crashedHint")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </SchemeContext>
  );
}

export function UpdateNeeded(): ReactElement {
  const { t } = useWords();
  const { ios, android } = Constants.expoConfig ?? {};
  const storePage = Platform.OS === "ios" ? ios?.appStoreUrl : android?.playStoreUrl;
  const update =
    Platform.OS === "web" ? () => window.location.reload() : storePage && (() => void openURL(storePage));
  return (
    <WholeAppNotice
      icon="arrow-up-circle-outline"
      title={t("common.updateTitle")}
      message={t("common.updateMessage")}
      action={update ? { label: t("common.update"), onPress: update } : false}
    />
  );
}
