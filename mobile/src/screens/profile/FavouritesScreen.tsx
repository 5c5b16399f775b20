import { distinct, MAX_FAVOURITES } from "@destinos/core";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/base/Button";
import { Heading } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Row } from "@/components/base/Rows";
import { CardList } from "@/components/layout/CardList";
import { StackPage } from "@/components/layout/Page";
import { NoFavourites } from "@/components/NoFavourites";
import { openComparison } from "@/components/pay/CompareButton";
import { PostingCard } from "@/components/PostingCard";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useFavouriteIds } from "@/hooks/useFavourites";
import { useGate } from "@/hooks/useGate";
import { useOnFocus } from "@/hooks/useOnFocus";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { SavedSearchesRow } from "../alerts/SavedSearchesRow";
import { FavouriteSlot } from "./FavouriteSlot";

export function OverflowNotice(): ReactElement | null {
  const { t } = useWords();
  const count = useStore(useServices().favourites.state).notSaved.length;
  return count > 0 ? (
    <Notice tone="warning" text={t("favourites.overflow", { count, max: MAX_FAVOURITES })} />
  ) : null;
}

function Bell({ deviceOnly }: { deviceOnly: boolean }): ReactElement {
  const { t } = useWords();
  const me = useMe();
  const gate = useGate("alerts");
  const { pushRegistration, device } = useServices();
  const permission = useStore(pushRegistration.permission);
  const reached = (me?.pushAlerts && permission === "granted") || (me?.emailAlerts && me.email);
  const state = deviceOnly
    ? "deviceOnly"
    : !gate.allowed
      ? "locked"
      : me?.pushAlerts && permission === "denied"
        ? "denied"
        : reached
          ? "on"
          : "off";
  const explain = (): void => {
    if (state === "locked") gate.pass();
    else if (state === "denied") void device.push.openSettings();
    else router.dismissTo("/profile");
  };
  return (
    <Row
      icon={state === "on" ? "notifications" : "notifications-off-outline"}
      ink={state === "on" ? "accent" : "muted"}
      label={t(`favourites.bells.${state}`)}
      disabled={deviceOnly}
      onPress={explain}
    />
  );
}

function FavouritesList(): ReactElement {
  const { t } = useWords();
  const { lifecycle, favourites } = useServices();
  const catalogue = useCatalogue();
  const { notSaved } = useStore(favourites.state);
  const ids = useFavouriteIds();
  const signedIn = Boolean(useMe());
  useOnFocus(() => lifecycle.catchUp());
  // A removed favourite keeps its place, with Undo, until the user leaves the screen.
  const [listed, setListed] = useState<string[]>([]);
  const inOrder = distinct([...notSaved, ...ids]);
  if (listed.filter((id) => inOrder.includes(id)).join() !== inOrder.join())
    setListed(distinct([...inOrder, ...listed]));
  const postings = listed.flatMap((id) => catalogue.data?.search.posting(id) ?? []);

  return (
    <StackPage title={t("favourites.title")}>
      <CardList
        query={catalogue}
        items={postings}
        renderItem={({ item }) => (
          <FavouriteSlot posting={item} onPutBack={() => favourites.reorder(listed)}>
            <PostingCard posting={item} />
            <Bell deviceOnly={notSaved.includes(item.id)} />
          </FavouriteSlot>
        )}
        controls={
          <>
            {signedIn && <SavedSearchesRow />}
            <OverflowNotice />
            {!signedIn && ids.length > 0 && <Notice text={t("favourites.guest")} />}
            <Heading>
              {t("favourites.count", { total: ids.length - notSaved.length, max: MAX_FAVOURITES })}
            </Heading>
            {ids.length > 0 && (
              <>
                <Button
                  kind="outline"
                  icon="swap-vertical"
                  label={t("preference.open")}
                  onPress={() => router.push("/preference")}
                />
                <Button
                  kind="outline"
                  icon="git-compare-outline"
                  label={t("compare.title")}
                  onPress={openComparison}
                />
              </>
            )}
          </>
        }
        empty={<NoFavourites />}
      />
    </StackPage>
  );
}

/** Starts afresh with each account, so that a signed-out user's favourites do not linger as removed ones. */
export function FavouritesScreen(): ReactElement {
  return <FavouritesList key={useMe()?.id} />;
}
