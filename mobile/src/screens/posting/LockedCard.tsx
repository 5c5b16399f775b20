import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/base/Badge";
import { LinkCard } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Txt } from "@/components/base/Txt";
import { CityCoverageNote } from "@/components/pay/CityCoverageNote";
import { useGate } from "@/hooks/useGate";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

interface Props {
  feature: "holders" | "city";
  /** The ids of the postings whose city figures are locked. The card and the Paywall say which figures exist. */
  citiesOf?: string[];
}

export function LockedCard({ feature, citiesOf }: Props): ReactElement {
  const { t } = useWords();
  const gate = useGate(feature, citiesOf?.join(","));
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
      {citiesOf && <CityCoverageNote postingIds={citiesOf} />}
    </LinkCard>
  );
}
