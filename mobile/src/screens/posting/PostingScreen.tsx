import { ministryName, newestFirst, type Posting, type ResponseOf } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Block, Fact } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { FavouriteStar } from "@/components/FavouriteStar";
import { Timeline } from "@/components/gazette/Timeline";
import { PageTitle, Scroller, StackPage } from "@/components/layout/Page";
import { Freshness, Loaded, Waiting } from "@/components/layout/QueryStates";
import { CompareButton } from "@/components/pay/CompareButton";
import { PostingNet, PostingPay } from "@/components/pay/PostingPay";
import { officeOf } from "@/components/PostingCard";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { CallBanner, Duties, WhoMayApply } from "./Applying";
import { CitySection } from "./CitySection";
import { HoldersSection } from "./HoldersSection";

/** `detail` may be missing offline, and the rest is shown without it. */
function PostFacts({ posting, detail }: { posting: Posting; detail?: ResponseOf<"posting"> }): ReactElement {
  const words = useWords();
  const { t, euros, day, country, language } = words;
  const unknown = t("common.notPublished");
  const known = posting.specificAllowanceEur !== null;
  const place = `${posting.city}, ${country(posting)}`;
  return (
    <>
      <PageTitle level={2} title={posting.postName} subtitle={`${officeOf(words, posting)} · ${place}`} />
      {!posting.active && <Notice tone="warning" text={t("posting.inactive")} />}
      <CallBanner posting={posting} calls={detail?.calls} />
      <PostingNet posting={posting} />
      <PostingPay posting={posting} />
      <CompareButton postingId={posting.id} />
      <WhoMayApply posting={posting} />
      {detail?.lastCall && <Duties lastCall={detail.lastCall} />}
      <Block title={t("posting.facts")}>
        <Fact label={t("posting.mission")} value={posting.missionName} />
        <Fact label={t("search.ministry")} value={ministryName(posting.ministry, language)} />
        <Fact label={t("postings.group")} value={posting.groups.join("/") || unknown} />
        <Fact label={t("postings.level")} value={`${posting.level ?? unknown}`} />
        <Fact
          label={t("posting.allowance")}
          value={euros(posting.specificAllowanceEur)}
          note={known && t("posting.perMonth")}
        />
        <Fact label={t("posting.code")} value={posting.postCode ?? unknown} />
        <Fact label={t("posting.source")} value={t(`posting.sources.${posting.figuresSource}`)} />
        <Fact label={t("posting.date")} value={day(posting.figuresDate)} />
      </Block>
    </>
  );
}

export function PostingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWords();
  const detail = useQuery(useServices().queries.posting(id));
  const catalogue = useCatalogue();
  // The catalogue has every posting's fields, so they show offline even if this one was never opened.
  const listed = catalogue.data?.search.posting(id);
  const fromList = listed && catalogue.dataUpdatedAt > detail.dataUpdatedAt;
  const posting = fromList ? listed : detail.data;

  return (
    <StackPage title={t("posting.title")} action={posting && <FavouriteStar posting={posting} />}>
      <Scroller>
        <Freshness query={detail.data ? detail : catalogue} />
        {posting ? (
          <>
            <PostFacts posting={posting} detail={detail.data} />
            <Loaded query={detail}>
              {({ calls, resolutions }) => (
                <Block title={t("posting.gazette")}>
                  {calls.length + resolutions.length === 0 ? (
                    <Txt ink="muted">{t("posting.noGazette")}</Txt>
                  ) : (
                    <Timeline items={[...calls, ...resolutions].sort(newestFirst)} />
                  )}
                </Block>
              )}
            </Loaded>
            <HoldersSection postingId={id} />
            <CitySection postingId={id} />
          </>
        ) : (
          <Waiting query={detail} cards={2} />
        )}
      </Scroller>
    </StackPage>
  );
}
