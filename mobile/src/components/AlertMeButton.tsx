import { MAX_SAVED_SEARCHES, MAX_SEARCH_NAME_LENGTH, Refusal, type PostingFilter } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { conditionsOf, isSameSearch } from "@/application/savedSearches";
import { useDialog } from "@/hooks/useDialog";
import { useGate } from "@/hooks/useGate";
import { useFilterWords, useSavedSearches } from "@/hooks/useSavedSearches";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { Button } from "./base/Button";

/** Saves a Postings search for alerts. A user without GO goes through the Paywall, and the save then carries on. */
export function AlertMeButton({ filter }: { filter: PostingFilter }): ReactElement {
  const { t, problem } = useWords();
  const { api, client, queries } = useServices();
  const gate = useGate("alerts");
  const showDialog = useDialog();
  const inWords = useFilterWords();
  const isSaved = useSavedSearches().data?.some((saved) => isSameSearch(saved.filter, filter));

  const saving = useMutation({
    async mutationFn(conditions: PostingFilter) {
      const name = inWords(conditions).slice(0, MAX_SEARCH_NAME_LENGTH);
      // A user who has just signed in may turn out to have it already.
      const saved = await client.fetchQuery({ ...queries.searches, staleTime: 0 });
      if (saved.some((search) => isSameSearch(search.filter, conditions))) return;
      const added = await api("saveSearch", { body: { name, filter: conditions } });
      await client.cancelQueries(queries.searches);
      client.setQueryData(queries.searches.queryKey, [...saved, added]);
    },
    onError(error) {
      const code = error instanceof Refusal ? error.code : null;
      // These two already lead to Sign-in and to the Paywall.
      if (code === "unauthorized" || code === "plan_required") return;
      const title = t("searches.notSaved");
      if (code !== "limit_reached") return void showDialog({ title, message: problem(error) });
      const message = t("searches.full", { max: MAX_SAVED_SEARCHES });
      void showDialog({ title, message, confirm: t("searches.title") }).then(
        (agreed) => agreed && router.push("/searches"),
      );
    },
  });

  const isOn = isSaved && gate.allowed;
  return (
    <Button
      kind="plain"
      icon={isOn ? "notifications" : "notifications-outline"}
      label={t(isOn ? "searches.alertOn" : "searches.alertMe")}
      accessibilityHint={isOn ? undefined : t("searches.alertMeHint")}
      busy={saving.isPending}
      onPress={() => (isOn ? router.push("/searches") : gate.pass(() => saving.mutate(conditionsOf(filter))))}
    />
  );
}
