import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/base/Badge";
import { LinkCard } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Txt } from "@/components/base/Txt";
import { useGate } from "@/hooks/useGate";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

export function LockedCard({ feature }: { feature: "holders" | "city" }): ReactElement {
  const { t } = useWords();
  const gate = useGate(feature);
  return (
    <LinkCard role="button" onPress={() => gate.pass()}>
      <View style={layout.row}>
        <Txt kind="section" style={layout.fill}>
          {t(`${feature}.title`)}
        </Txt>
        <Badge label={t("plan.names.go")} />
        <Icon name="lock-closed" ink="muted" />
      </View>
      <Txt ink="muted">{t(`${feature}.locked`)}</Txt>
    </LinkCard>
  );
}
