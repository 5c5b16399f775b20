import type { ServiceInfo } from "@destinos/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Txt } from "@/components/base/Txt";
import { useWords } from "@/hooks/useWords";
import { layout, space, themed } from "@/theme";

const useStyles = themed((palette) => ({
  strip: { backgroundColor: palette.warningTint, paddingVertical: space.hair, paddingHorizontal: space.edge },
}));

/** Says, above every screen, that the server is in local mode or that its data is invented. */
export function ModeStrip({ info }: { info: ServiceInfo | undefined }): ReactElement | null {
  const styles = useStyles();
  const { t } = useWords();
  if (info?.mode !== "local") return null;
  return (
    <View style={styles.strip}>
      <Txt kind="caption" ink="warning" style={layout.centred}>
        {t(info.testData ? "common.testData" : "common.localMode")}
      </Txt>
    </View>
  );
}
