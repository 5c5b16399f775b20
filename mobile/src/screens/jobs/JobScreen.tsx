import type { JobOffer } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Button } from "@/components/base/Button";
import { Block, HeroCard } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { PageTitle, Scroller, StackPage } from "@/components/layout/Page";
import { Freshness, Loaded } from "@/components/layout/QueryStates";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { useOfferStatus } from "./useOfferStatus";

function Offer({ offer }: { offer: JobOffer }): ReactElement {
  const { role, missionName, city, deadline, sourceUrl, body } = offer;
  const { t, day } = useWords();
  const status = useOfferStatus(offer);
  return (
    <>
      <PageTitle level={2} title={role} subtitle={`${missionName} · ${city}`} />
      <HeroCard
        label={t("jobs.deadline")}
        value={deadline ? day(deadline) : t("jobs.noDeadline")}
        quiet={!deadline}
        notes={[t(`jobs.statuses.${status}`)]}
      />
      <Button
        role="link"
        icon="open-outline"
        label={t("jobs.open")}
        onPress={() => void openBrowserAsync(sourceUrl)}
      />
      {body ? (
        <Block title={t("jobs.text")}>
          <Txt selectable>{body}</Txt>
        </Block>
      ) : null}
    </>
  );
}

export function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWords();
  const query = useQuery(useServices().queries.job(id));
  return (
    <StackPage title={t("jobs.title")}>
      <Scroller>
        <Freshness query={query} />
        <Loaded query={query}>{(offer) => <Offer offer={offer} />}</Loaded>
      </Scroller>
    </StackPage>
  );
}
