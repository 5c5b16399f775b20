import { router } from "expo-router";
import type { ReactElement } from "react";
import { Scroller } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { useWords } from "@/hooks/useWords";

export function MissingScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Scroller>
      <MessageCard
        icon="compass-outline"
        title={t("common.missingScreen")}
        action={{ label: t("common.home"), onPress: () => router.replace("/") }}
      />
    </Scroller>
  );
}
