import { lastClosedOn, openUntil, type Catalogue } from "@destinos/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Banner } from "@/components/base/Banner";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";

/** How many posts are open and when the first of them closes. With none, when the last call closed. */
export const OpenNow = memo(function OpenNow({
  catalogue,
  onShowOpen,
}: {
  catalogue: Catalogue;
  onShowOpen(): void;
}): ReactElement {
  const { t, day, number } = useWords();
  const today = useToday();
  const closingDays = catalogue.postings
    .filter((posting) => posting.active && posting.closingDays.length > 0)
    .flatMap((posting) => openUntil(posting, today) ?? []);
  const [nearest] = closingDays.sort();

  if (!nearest) {
    const last = lastClosedOn(catalogue, today);
    return (
      <Banner
        tone="info"
        icon="time-outline"
        title={t("postings.noneOpen")}
        note={last && t("postings.lastClosed", { date: day(last) })}
        onPress={() => router.navigate("/gazette")}
      />
    );
  }
  const count = closingDays.length;
  return (
    <Banner
      tone="success"
      icon="megaphone-outline"
      title={t("postings.openCount", { count, total: number(count) })}
      note={t("postings.nextCloses", { date: day(nearest) })}
      onPress={onShowOpen}
    />
  );
});
