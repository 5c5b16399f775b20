import { router } from "expo-router";
import type { ReactElement } from "react";
import { Row } from "@/components/base/Rows";
import { useSavedSearches } from "@/hooks/useSavedSearches";
import { useWords } from "@/hooks/useWords";

export function SavedSearchesRow(): ReactElement {
  const { t } = useWords();
  const saved = useSavedSearches().data;
  return (
    <Row
      role="link"
      icon="bookmark-outline"
      label={saved ? `${t("searches.title")} (${saved.length})` : t("searches.title")}
      onPress={() => router.push("/searches")}
    />
  );
}
