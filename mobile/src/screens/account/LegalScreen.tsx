import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Block } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { Scroller, StackPage } from "@/components/layout/Page";
import { Loaded } from "@/components/layout/QueryStates";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

function Operator(): ReactElement {
  const { t } = useWords();
  return (
    <Loaded query={useQuery(useServices().queries.info)}>
      {({ operator: { name, contact } }) => (
        <Block title={t("legal.operator")}>
          {name && (
            <Txt kind="title" selectable>
              {name}
            </Txt>
          )}
          <Txt selectable ink={contact ? "text" : "muted"}>
            {contact ?? t("legal.noContact")}
          </Txt>
        </Block>
      )}
    </Loaded>
  );
}

export function LegalScreen(): ReactElement {
  const page = useLocalSearchParams<{ page: string }>().page === "privacy" ? "privacy" : "terms";
  const { t } = useWords();
  return (
    <StackPage title={t(`legal.${page}.title`)}>
      <Scroller>
        <Operator />
        {Object.values(t(`legal.${page}.sections`, { returnObjects: true })).map(({ title, text }) => (
          <Block key={title} title={title}>
            <Txt selectable>{text}</Txt>
          </Block>
        ))}
      </Scroller>
    </StackPage>
  );
}
