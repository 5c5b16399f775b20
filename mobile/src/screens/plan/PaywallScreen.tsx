import { FEATURES, type PlanId, type StorePlan } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import { addDays } from "date-fns/addDays";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { View } from "react-native";
import { PERSONAL } from "@/application/queries";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { Touch } from "@/components/base/Touch";
import { Txt } from "@/components/base/Txt";
import { goBack, Scroller, StackPage } from "@/components/layout/Page";
import { Waiting } from "@/components/layout/QueryStates";
import { LegalLinks } from "@/components/LegalLinks";
import { usePurchasing } from "@/hooks/usePurchasing";
import { useMe, useOffline, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout, round, space, themed } from "@/theme";
import { useAwaitsConfirmation } from "./PlanCard";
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
  plan: StorePlan;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const { t, euros } = useWords();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}
    >
      <Txt kind="label">{t(`paywall.plans.${plan.id}`)}</Txt>
      <Txt kind="section" ink="accent">
        {t(`paywall.prices.${plan.id}`, { price: euros(plan.priceEur) })}
      </Txt>
      {plan.trialDays && <Txt kind="caption">{t("paywall.trial", { days: plan.trialDays })}</Txt>}
    </Touch>
  );
}

function PlanTerms({ plan: { id, priceEur, trialDays } }: { plan: StorePlan }): ReactElement {
  const { t, euros, localDay } = useWords();
  const { session } = useServices();
  const price = euros(priceEur);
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
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = FEATURES.find((name) => name === params.feature);
  const { t } = useWords();
  const { billing } = useServices().device;
  const offline = useOffline();
  const hasGo = useMe()?.plan === "go";
  const awaiting = useAwaitsConfirmation();
  const { start, busy, result } = usePurchasing();
  // Never kept: an old answer could promise a trial that has since been used.
  const plans = useQuery({ queryKey: [PERSONAL, "plans"], queryFn: () => billing.getPlans(), gcTime: 0 });
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const plan = plans.data?.find(({ id }) => id === planId);

  useFocusEffect(useCallback(() => void (hasGo && goBack()), [hasGo]));

  const foot = (
    <>
      {offline ? (
        <Notice tone="warning" icon="cloud-offline-outline" text={t("paywall.offline")} />
      ) : awaiting && !busy ? (
        <Notice tone="warning" text={t("plan.outcomes.unconfirmed")} />
      ) : (
        result && <Notice {...result} />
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
          disabled={offline || !plan || awaiting}
          onPress={() => start(planId)}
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
        {plans.data?.length === 0 ? (
          <Notice tone="warning" text={t("plan.outcomes.unavailable")} />
        ) : plans.data ? (
          <View role="radiogroup" aria-label={t("paywall.title")} style={layout.columns}>
            {plans.data.map((option) => (
              <PlanOption
                key={option.id}
                plan={option}
                chosen={option.id === planId}
                onPress={() => setPlanId(option.id)}
              />
            ))}
          </View>
        ) : (
          !offline && <Waiting query={plans} />
        )}
        {plan && <PlanTerms plan={plan} />}
        <PlanComparison wanted={feature} />
        <LegalLinks />
      </Scroller>
    </StackPage>
  );
}
