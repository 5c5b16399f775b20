import { FEATURES, type PlanId } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import { addDays } from "date-fns/addDays";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { OfferedPlan } from "@/application/billing";
import { PERSONAL } from "@/application/queries";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { Touch } from "@/components/base/Touch";
import { Txt } from "@/components/base/Txt";
import { goBack, Scroller, StackPage } from "@/components/layout/Page";
import { Waiting } from "@/components/layout/QueryStates";
import { LegalLinks } from "@/components/LegalLinks";
import { CityCoverageNote } from "@/components/pay/CityCoverageNote";
import { usePurchasing, useWaitingFor } from "@/hooks/usePurchasing";
import { useMe, useOffline, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout, round, space, themed } from "@/theme";
import { PlanComparison } from "./PlanComparison";

const useStyles = themed((palette) => ({
  option: {
    flex: 1,
    justifyContent: "flex-start",
    gap: space.hair,
    padding: space.gap,
    borderRadius: round.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.tint },
}));

function PlanOption({
  plan,
  chosen,
  onPress,
}: {
  plan: OfferedPlan;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}
    >
      <Txt kind="label">{t(`paywall.plans.${plan.id}`)}</Txt>
      <Txt kind="section" ink="accent">
        {t(`paywall.prices.${plan.id}`, { price: plan.price })}
      </Txt>
      {plan.trialDays && <Txt kind="caption">{t("paywall.trial", { days: plan.trialDays })}</Txt>}
    </Touch>
  );
}

function PlanTerms({ plan: { id, price, trialDays } }: { plan: OfferedPlan }): ReactElement {
  const { t, localDay } = useWords();
  const { session } = useServices();
  const trial =
    trialDays &&
    t("paywall.trialTerms", {
      days: trialDays,
      price,
      date: localDay(addDays(session.serverNow(), trialDays).getTime()),
    });
  return (
    <Txt kind="caption" ink="muted">
      {[trial, t("paywall.renewal", { price: t(`paywall.prices.${id}`, { price }) })]
        .filter(Boolean)
        .join(" ")}
    </Txt>
  );
}

export function PaywallScreen(): ReactElement {
  const params = useLocalSearchParams<{ feature?: string; postingId?: string }>();
  const feature = FEATURES.find((name) => name === params.feature);
  const { t } = useWords();
  const { billing } = useServices().device;
  const offline = useOffline();
  const me = useMe();
  const hasGo = me?.plan === "go";
  const waitingFor = useWaitingFor();
  const { start, busy, result } = usePurchasing();
  // Never kept: an old answer could promise a trial that has since been used.
  const plans = useQuery({ queryKey: [PERSONAL, "plans"], queryFn: () => billing.getPlans(), gcTime: 0 });
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const plan = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];

  useFocusEffect(useCallback(() => void (hasGo && goBack()), [hasGo]));

  const foot = (
    <>
      {offline ? (
        <Notice tone="warning" icon="cloud-offline-outline" text={t("paywall.offline")} />
      ) : result ? (
        <Notice {...result} />
      ) : (
        waitingFor && <Notice tone="warning" text={t(`plan.outcomes.${waitingFor}`)} />
      )}
      <View style={layout.columns}>
        <Button
          kind="outline"
          label={t("paywall.restore")}
          disabled={offline || busy}
          onPress={() => start("restore")}
          style={layout.shrink}
        />
        <Button
          label={t("paywall.buy")}
          busy={busy}
          disabled={offline || !plan || waitingFor === "unconfirmed"}
          onPress={() => plan && start(plan.id)}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <StackPage closes title={t("paywall.title")} foot={foot}>
      <Scroller>
        <Txt role="heading" aria-level={2} kind="screen">
          {t(feature ? `paywall.needs.${feature}` : "paywall.general")}
        </Txt>
        {params.postingId && <CityCoverageNote postingIds={params.postingId.split(",")} />}
        {me?.renewalUnconfirmed && <Notice tone="warning" text={t("plan.renewalUnconfirmed")} />}
        {plans.data?.length === 0 ? (
          <Notice tone="warning" text={t("plan.outcomes.unavailable")}>
            <Txt>{t("paywall.boughtElsewhere")}</Txt>
            {!me && (
              <Button kind="outline" label={t("signIn.title")} onPress={() => router.push("/sign-in")} />
            )}
          </Notice>
        ) : plans.data ? (
          <View role="radiogroup" aria-label={t("paywall.title")} style={layout.columns}>
            {plans.data.map((option) => (
              <PlanOption
                key={option.id}
                plan={option}
                chosen={option === plan}
                onPress={() => setPlanId(option.id)}
              />
            ))}
          </View>
        ) : (
          !offline && <Waiting query={plans} />
        )}
        {plan && <PlanTerms plan={plan} />}
        <PlanComparison wanted={feature} />
        <Txt kind="caption" ink="muted">
          {t("paywall.alertsNote")}
        </Txt>
        <LegalLinks />
      </Scroller>
    </StackPage>
  );
}
