import type { Query } from "@destinos/core";
import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { MessageCard } from "../layout/QueryStates";

export function NothingFound({
  name,
  query,
  onClear,
}: {
  name: "postings" | "gazette" | "jobs";
  query: Query | undefined;
  onClear(): void;
}): ReactElement {
  const { t } = useWords();
  const unknown = query?.unknown.join(" ");
  return (
    <MessageCard
      icon="search"
      title={t(`${name}.none`)}
      message={unknown ? t("search.unknown", { text: unknown }) : t(`${name}.noneHint`)}
      action={{ label: t("common.clearFilters"), onPress: onClear }}
    />
  );
}
