import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { htmlOf, type PrintedPage } from "@/application/printedPage";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { sharePage } from "@/infrastructure/pdf";
import { palettes } from "@/theme";

export function SharePdfButton({ page }: { page(): Omit<PrintedPage, "language"> }): ReactElement {
  const { t, language, day, localDay } = useWords();
  const today = useToday();
  const { dataUpdatedAt } = useCatalogue();
  const sharing = useMutation({
    mutationFn() {
      const content = page();
      const origin = t("compare.madeOn", { date: day(today), dataDate: localDay(dataUpdatedAt) });
      const notes = [...content.notes, `${origin} ${t("sources.boeCredit")}. ${t("sources.notAffiliated")}`];
      return sharePage(htmlOf({ ...content, language, notes }, palettes.light), content.title);
    },
  });
  return (
    <>
      {sharing.isError && <Notice tone="danger" text={t("compare.shareFailed")} />}
      <Button
        icon="share-outline"
        label={t("compare.share")}
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}
