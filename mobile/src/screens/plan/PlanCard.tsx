import { FREE_QUESTIONS_PER_DAY, type Me } from "@destinos/core";
import { millisecondsInDay } from "date-fns/constants";
import type { ReactElement } from "react";
import { HeroCard } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { useWaitingFor } from "@/hooks/usePurchasing";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords, type Words } from "@/hooks/useWords";

/** "€39.99 a year". It names its own period, because a subscription may be set to renew as the other plan. */
function chargeText({ t, euros, number }: Words, charge: NonNullable<Me["nextCharge"]>): string {
  const { planId, amount, currency } = charge;
  const price =
    currency === "EUR"
      ? euros(amount)
      : `${number(amount, Number.isInteger(amount) ? 0 : 2)}\u00a0${currency}`;
  return t(`paywall.prices.${planId}`, { price });
}

function statusLines(words: Words, me: Me | null, now: number): (string | false | null)[] {
  const { t, localDay } = words;
  if (me?.renewalUnconfirmed) return [t("plan.renewalUnconfirmed")];
  if (!me?.planExpiresAt) {
    const lapsed =
      me?.planStatus === "expired" || me?.planStatus === "payment_problem" ? me.planStatus : null;
    return [t(`plan.statuses.${lapsed ?? "free"}`, { limit: FREE_QUESTIONS_PER_DAY })];
  }

  const { planStatus, planId, planExpiresAt, autoRenew, nextCharge } = me;
  const date = localDay(planExpiresAt);
  const daysLeft = Math.max(1, Math.ceil((Date.parse(planExpiresAt) - now) / millisecondsInDay));
  const willCharge = autoRenew && planStatus !== "payment_problem";
  const chargeDay = t(planStatus === "trial" ? "plan.firstCharge" : "plan.statuses.renews", { date });
  return [
    planId && t(`plan.periods.${planId}`),
    planStatus === "trial" && t("plan.trial", { count: daysLeft }),
    planStatus === "payment_problem" && t("plan.statuses.payment_problem"),
    !willCharge && t("plan.statuses.ends", { date }),
    willCharge && (nextCharge ? `${chargeDay}: ${chargeText(words, nextCharge)}` : chargeDay),
  ];
}

export function PlanCard(): ReactElement {
  const words = useWords();
  const { t } = words;
  const me = useMe();
  const { session } = useServices();
  const waitingFor = useWaitingFor();
  return (
    <>
      <HeroCard
        label={t("plan.yours")}
        value={t(me?.renewalUnconfirmed ? "plan.onHold" : `plan.names.${me?.plan ?? "free"}`)}
        notes={statusLines(words, me, session.serverNow())}
      />
      {waitingFor && <Notice tone="warning" text={t(`plan.outcomes.${waitingFor}`)} />}
    </>
  );
}
