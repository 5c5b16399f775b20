import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { MessageCard } from "./layout/QueryStates";

export function NoFavourites(): ReactElement {
  const { t } = useWords();
  return (
    <MessageCard
      icon="star-outline"
      title={t("favourites.none")}
      message={t("favourites.noneHint")}
      action={{ label: t("common.home"), onPress: () => router.dismissTo("/") }}
    />
  );
}
