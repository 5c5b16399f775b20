import type { ResponseOf } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Button } from "@/components/base/Button";
import { Block, Heading, HeroCard } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { CardList } from "@/components/layout/CardList";
import { StackPage } from "@/components/layout/Page";
import { renderPosting } from "@/components/PostingCard";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

function ItemFacts({ item }: { item: ResponseOf<"gazetteItem"> }): ReactElement {
  const { t, day } = useWords();
  const posts = item.summary.replace(item.deadlineText ?? "", "").trim();
  return (
    <>
      <HeroCard
        label={t(`gazette.natures.${item.nature}`)}
        value={item.gazetteRef}
        notes={[t("gazette.published", { date: day(item.publishedOn) }), t("sources.boeCredit")]}
      />
      <Txt selectable>{item.title}</Txt>
      <Button
        role="link"
        icon="open-outline"
        label={t("gazette.open")}
        onPress={() => void openBrowserAsync(item.officialUrl)}
      />
      {!item.textRead && <Notice tone="warning" text={t("gazette.unread")} />}
      {item.deadlineText && (
        <Block title={t("gazette.deadline")}>
          <Txt selectable>{item.deadlineText}</Txt>
        </Block>
      )}
      {posts ? (
        <Block title={t("gazette.summary")}>
          {posts.split("\n").map((line) => (
            <Txt key={line} selectable>
              {line}
            </Txt>
          ))}
        </Block>
      ) : null}
      <Heading>{`${t("gazette.postings")} (${item.matchedPostings.length})`}</Heading>
    </>
  );
}

export function GazetteItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWords();
  const query = useQuery(useServices().queries.gazetteItem(id));
  return (
    <StackPage title={t("tabs.gazette")}>
      <CardList
        query={query}
        items={query.data?.matchedPostings ?? []}
        renderItem={renderPosting}
        controls={query.data && <ItemFacts item={query.data} />}
        empty={<Txt ink="muted">{t("gazette.noPostings")}</Txt>}
      />
    </StackPage>
  );
}
