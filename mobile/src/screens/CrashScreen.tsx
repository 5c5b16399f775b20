import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { isUsable } from "@/application/keptReplies";
import { Button } from "@/components/base/Button";
import { Scroller } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

/** Stands in for a screen that threw while rendering. The rest of the app keeps working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useWords();
  const { client } = useServices();
  const tryAgain = (): void => {
    // A reply in a shape that this app does not know would only crash the screen again.
    void client.resetQueries({ predicate: ({ queryKey, state }) => !isUsable(queryKey, state.data) });
    void retry();
  };
  const goHome = (): void => {
    router.dismissTo("/");
    tryAgain();
  };
  return (
    <Scroller>
      <MessageCard
        icon="alert-circle-outline"
        title={t("common.crashed")}
        message={t("common.crashedHint")}
        action={{ label: t("common.retry"), onPress: tryAgain }}
      />
      <Button kind="outline" label={t("common.home")} onPress={goHome} />
    </Scroller>
  );
}
