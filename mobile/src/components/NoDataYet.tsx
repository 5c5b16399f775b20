import type { ReactElement } from "react";
import { useServiceInfo } from "@/hooks/useCatalogue";
import { useWords } from "@/hooks/useWords";
import { MessageCard } from "./layout/QueryStates";

/** For an empty database: whether data is on its way, or which source could not be reached. */
export function NoDataYet({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useWords();
  const sources = useServiceInfo()?.sources ?? [];
  const failed = sources
    .filter(({ state }) => state === "failed")
    .map(({ name }) => t(`sources.names.${name}`));
  const action = { label: t("common.retry"), onPress: onRetry };
  if (sources.some(({ state }) => state === "running"))
    return (
      <MessageCard
        icon="hourglass-outline"
        title={t("sources.loadingTitle")}
        message={t("sources.loading")}
        action={action}
      />
    );
  if (failed.length > 0)
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={t("sources.failedTitle")}
        message={t("sources.failed", { names: failed.join(t("sources.and")) })}
        action={action}
      />
    );
  return (
    <MessageCard
      icon="file-tray-outline"
      title={t("sources.emptyTitle")}
      message={t("sources.empty")}
      action={action}
    />
  );
}
