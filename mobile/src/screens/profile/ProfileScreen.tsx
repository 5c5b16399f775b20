import { LANGUAGES } from "@destinos/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/base/Button";
import { Block } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Row, RowGroup } from "@/components/base/Rows";
import { Labelled } from "@/components/form/Field";
import { Segments } from "@/components/form/Segments";
import { PageTitle, Scroller } from "@/components/layout/Page";
import { LegalLinks } from "@/components/LegalLinks";
import { openComparison } from "@/components/pay/CompareButton";
import { SituationRow } from "@/components/pay/SituationRow";
import { useFavouriteIds } from "@/hooks/useFavourites";
import { useGate } from "@/hooks/useGate";
import { useOnFocus } from "@/hooks/useOnFocus";
import { usePurchasing } from "@/hooks/usePurchasing";
import { useMe, useOffline, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { SavedSearchesRow } from "../alerts/SavedSearchesRow";
import { PlanCard } from "../plan/PlanCard";
import { AccountActions } from "./AccountActions";
import { AlertSettings } from "./AlertSettings";
import { OverflowNotice } from "./FavouritesScreen";
import { SourcesStatement } from "./SourcesStatement";

function Appearance(): ReactElement {
  const { t } = useWords();
  const { preferences } = useServices();
  const current = useStore(preferences);
  const languages = (["system", ...LANGUAGES] as const).map((value) => ({
    value,
    label: t(`profile.languages.${value}`),
  }));
  const themes = (["system", "light", "dark"] as const).map((value) => ({
    value,
    label: t(`profile.themes.${value}`),
  }));
  return (
    <Block title={t("profile.settings")}>
      <Labelled label={t("profile.language")}>
        <Segments
          label={t("profile.language")}
          options={languages}
          value={current.language}
          onChange={(language) => preferences.setState({ language })}
        />
      </Labelled>
      <Labelled label={t("profile.theme")}>
        <Segments
          label={t("profile.theme")}
          options={themes}
          value={current.scheme}
          onChange={(scheme) => preferences.setState({ scheme })}
        />
      </Labelled>
    </Block>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useWords();
  const { lifecycle, device } = useServices();
  const me = useMe();
  const offline = useOffline();
  const support = useGate("support");
  const { start, busy, result } = usePurchasing();
  const favourites = useFavouriteIds().length;
  useOnFocus(() => lifecycle.catchUp());

  return (
    <Scroller>
      <PageTitle
        title={t("tabs.profile")}
        subtitle={me ? (me.email ?? t("profile.signedIn")) : t("profile.guest")}
      />
      <PlanCard />
      {!me && <Button label={t("signIn.title")} onPress={() => router.push("/sign-in")} />}
      {me?.plan !== "go" && !me?.renewalUnconfirmed && (
        <Button
          kind={me ? "solid" : "outline"}
          label={t("plan.get")}
          onPress={() => router.push("/paywall")}
        />
      )}
      <OverflowNotice />

      <RowGroup title={t("profile.tools")}>
        <Row
          role="link"
          icon="star-outline"
          label={`${t("favourites.title")} (${favourites})`}
          onPress={() => router.push("/favourites")}
        />
        <SavedSearchesRow />
        <Row
          role="link"
          icon="calculator-outline"
          label={t("calculator.title")}
          onPress={() => router.push("/calculator")}
        />
        <Row
          role="link"
          icon="git-compare-outline"
          label={t("compare.title")}
          onPress={() => openComparison()}
        />
        <SituationRow />
      </RowGroup>
      <AlertSettings />
      <RowGroup title={t("profile.subscription")}>
        <Row
          icon="card-outline"
          label={t("plan.manage")}
          onPress={() => void device.billing.openManagement(me?.store ?? null).catch(() => undefined)}
        />
        <Row
          icon="refresh-outline"
          label={t("plan.restore")}
          end={null}
          disabled={busy || offline}
          onPress={() => start("restore")}
        />
        <Row
          icon="help-buoy-outline"
          label={t("support.title")}
          note={!support.allowed && t("problems.plan_required")}
          onPress={() => support.pass(() => router.push("/support"))}
        />
      </RowGroup>
      {result && <Notice {...result} />}
      <Appearance />
      <SourcesStatement />
      {me && <AccountActions key={me.id} />}
      <LegalLinks />
    </Scroller>
  );
}
