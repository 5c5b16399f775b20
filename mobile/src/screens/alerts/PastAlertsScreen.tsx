import type { Alert } from "@destinos/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { LinkCard } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { openGazetteItem } from "@/components/GazetteCard";
import { CardList } from "@/components/layout/CardList";
import { StackPage } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { usePages } from "@/hooks/usePages";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { GUEST_LIST } from "./guestList";

function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { localDay } = useWords();
  return (
    <LinkCard onPress={() => openGazetteItem(alert.gazetteItemId)}>
      <View style={layout.spread}>
        <Txt kind="title" style={layout.shrink}>
          {alert.title}
        </Txt>
        <Txt kind="caption" ink="muted">
          {localDay(alert.dueAt)}
        </Txt>
      </View>
      <Txt>{alert.body}</Txt>
    </LinkCard>
  );
}

function AlertList(props: Pick<ComponentProps<typeof CardList<Alert>>, "query" | "items">): ReactElement {
  const { t } = useWords();
  return (
    <CardList
      {...props}
      renderItem={({ item }) => <AlertCard alert={item} />}
      empty={
        <MessageCard
          icon="notifications-outline"
          title={t("alerts.none")}
          message={t("alerts.noneHint")}
          action={{ label: t("common.home"), onPress: () => router.dismissTo("/") }}
        />
      }
    />
  );
}

function AccountAlerts(): ReactElement {
  const { queries, session } = useServices();
  const list = usePages(useInfiniteQuery({ ...queries.pastAlerts, enabled: () => Boolean(session.me) }));
  return <AlertList query={list} items={list.items} />;
}

export function PastAlertsScreen(): ReactElement {
  const { t } = useWords();
  return (
    <StackPage title={t("alerts.past")}>
      {useMe() ? <AccountAlerts /> : <AlertList query={GUEST_LIST} items={[]} />}
    </StackPage>
  );
}
