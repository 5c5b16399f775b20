import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Txt } from "@/components/base/Txt";
import { Scroller, StackPage } from "@/components/layout/Page";
import { useWords } from "@/hooks/useWords";

export function LegalScreen(): ReactElement {
  const page = useLocalSearchParams<{ page: string }>().page === "privacy" ? "privacy" : "terms";
  const { t } = useWords();
  return (
    <StackPage title={t(`legal.${page}.title`)}>
      <Scroller>
        <Txt selectable>{t(`legal.${page}.text`)}</Txt>
      </Scroller>
    </StackPage>
  );
}
