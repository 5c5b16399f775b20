import { MAX_SAVED_SEARCHES, postingFilterSchema, Refusal, type SavedSearch } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { addressFor } from "@/application/filterAddress";
import { Button, IconButton } from "@/components/base/Button";
import { Card, Heading } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Row } from "@/components/base/Rows";
import { CardList } from "@/components/layout/CardList";
import { StackPage } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useDialog } from "@/hooks/useDialog";
import { useGate } from "@/hooks/useGate";
import { useOnFocus } from "@/hooks/useOnFocus";
import { useSavedSearches } from "@/hooks/useSavedSearches";
import { useMe, useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { GUEST_LIST } from "./guestList";

function SearchCard({ search, alerting }: { search: SavedSearch; alerting: boolean }): ReactElement {
  const { t, number, problem } = useWords();
  const { api, client, queries } = useServices();
  const showDialog = useDialog();
  const today = useToday();
  const { id, name, filter } = search;
  const count = useCatalogue().data?.search.search({ ...filter, limit: 0 }, { today, go: true }).total;

  const deleting = useMutation({
    mutationFn: () =>
      api("deleteSearch", { params: { id } }).catch((error: unknown) => {
        // Another phone, or a request whose reply was lost, has deleted it already.
        if (!(error instanceof Refusal && error.code === "not_found")) throw error;
      }),
    onSuccess: () =>
      client.setQueryData(queries.searches.queryKey, (saved) => saved?.filter((other) => other.id !== id)),
  });
  const askToDelete = async (): Promise<void> => {
    const request = { title: t("searches.deleteTitle"), message: t("searches.deleteMessage", { name }) };
    if (await showDialog({ ...request, confirm: t("searches.delete"), destructive: true })) deleting.mutate();
  };
  const params = addressFor(postingFilterSchema, filter);

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Row
            role="link"
            icon={alerting ? "notifications" : "notifications-off-outline"}
            label={name}
            note={count !== undefined && t("postings.count", { count, total: number(count) })}
            end={null}
            onPress={() => router.dismissTo({ pathname: "/", params })}
          />
        </View>
        <IconButton
          icon="trash-outline"
          label={t("searches.deleteNamed", { name })}
          disabled={deleting.isPending}
          onPress={() => void askToDelete()}
        />
      </View>
      {deleting.error && <Notice tone="danger" text={problem(deleting.error)} />}
    </Card>
  );
}

export function SavedSearchesScreen(): ReactElement {
  const { t } = useWords();
  const me = useMe();
  const gate = useGate("alerts");
  const query = useSavedSearches();
  const saved = query.data ?? [];
  useOnFocus(() => me && query.refetch({ cancelRefetch: false }));

  return (
    <StackPage title={t("searches.title")}>
      <CardList
        query={me ? query : GUEST_LIST}
        items={saved}
        renderItem={({ item }) => <SearchCard search={item} alerting={gate.allowed} />}
        controls={
          saved.length > 0 && (
            <>
              {!gate.allowed && (
                <Notice text={t("searches.silent")}>
                  <Button kind="outline" label={t("favourites.bells.locked")} onPress={() => gate.pass()} />
                </Notice>
              )}
              <Heading>{t("searches.count", { total: saved.length, max: MAX_SAVED_SEARCHES })}</Heading>
            </>
          )
        }
        empty={
          <MessageCard
            icon="bookmark-outline"
            title={t("searches.none")}
            message={t("searches.noneHint")}
            action={{ label: t("common.home"), onPress: () => router.dismissTo("/") }}
          />
        }
      />
    </StackPage>
  );
}
