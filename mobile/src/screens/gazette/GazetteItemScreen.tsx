import {
  callState,
  closesOn,
  ministryName,
  newestFirst,
  type GazetteItem,
  type ResponseOf,
} from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Button } from "@/components/base/Button";
import { Block, Heading, HeroCard } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { closingText, itemStatus, readingGap, subjectOf } from "@/components/gazette/callWords";
import { Timeline } from "@/components/gazette/Timeline";
import { CardList } from "@/components/layout/CardList";
import { PageTitle, StackPage } from "@/components/layout/Page";
import { renderPosting } from "@/components/PostingCard";
import { useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { ShareButton } from "../ShareButton";
import { DeadlineBlock } from "./DeadlineBlock";

/** A call leads with its closing date, and any other item with what it is. */
function ItemHero({ item }: { item: GazetteItem }): ReactElement {
  const words = useWords();
  const { t, day } = words;
  const today = useToday();
  const status = itemStatus(words, item, today).label;
  const closing = closingText(words, item, today);
  const isOneOfSeveral = item.closingDates.some((date) => date.day !== closesOn(item, today));
  return (
    <HeroCard
      label={closing && callState(item, today) !== "closed" ? status : t("gazette.status")}
      value={closing ?? status}
      notes={[
        closing && isOneOfSeveral && t("calls.severalDates"),
        t("gazette.published", { date: day(item.publishedOn) }),
        t("sources.boeCredit"),
      ]}
    />
  );
}

function ItemFacts({ item }: { item: ResponseOf<"gazetteItem"> }): ReactElement {
  const words = useWords();
  const { t } = words;
  const posts = item.summary.replace(item.deadlineText ?? "", "").trim();
  const gap = readingGap(item);
  const thread = [item, ...item.related].sort(newestFirst).reverse();
  return (
    <>
      <PageTitle
        level={2}
        title={subjectOf(words, item)}
        subtitle={`${item.gazetteRef} · ${ministryName(item.ministry, words.language)}`}
      />
      <ItemHero item={item} />
      <Button
        role="link"
        icon="open-outline"
        label={t("gazette.open")}
        onPress={() => void openBrowserAsync(item.officialUrl)}
      />
      {gap && <Notice tone="warning" text={t(`gazette.gaps.${gap}`)} />}
      {(item.nature === "call" || item.closingDates.length > 0) && (
        <DeadlineBlock item={item} corrected={item.related.some(({ nature }) => nature === "correction")} />
      )}
      {thread.length > 1 && (
        <Block title={t("gazette.thread")}>
          <Timeline items={thread} currentId={item.id} />
        </Block>
      )}
      <Block title={t("gazette.summary")}>
        {posts
          .split("\n")
          .filter(Boolean)
          .map((line) => (
            <Txt key={line} selectable>
              {line}
            </Txt>
          ))}
        <Txt selectable ink="muted">
          {item.title}
        </Txt>
      </Block>
      <Heading>{`${t("gazette.postings")} (${item.matchedPostings.length})`}</Heading>
    </>
  );
}

function ShareItem({ item }: { item: GazetteItem }): ReactElement {
  const words = useWords();
  const today = useToday();
  const state = closingText(words, item, today) ?? itemStatus(words, item, today).label;
  return (
    <ShareButton
      label={words.t("sharing.share")}
      text={[subjectOf(words, item), state, item.officialUrl].join("\n")}
      path={`/gazette/${item.gazetteRef}`}
    />
  );
}

export function GazetteItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWords();
  const query = useQuery(useServices().queries.gazetteItem(id));
  const item = query.data;
  const hasNoneAbroad = item?.postsAbroad === 0 && !readingGap(item);
  return (
    <StackPage title={t("tabs.gazette")} action={item && <ShareItem item={item} />}>
      <CardList
        query={query}
        items={item?.matchedPostings ?? []}
        renderItem={renderPosting}
        controls={item && <ItemFacts item={item} />}
        empty={<Txt ink="muted">{t(hasNoneAbroad ? "gazette.noneAbroad" : "gazette.noPostings")}</Txt>}
      />
    </StackPage>
  );
}
