import { FREE_QUESTIONS_PER_DAY, type Me } from "@destinos/core";
import { millisecondsInDay } from "date-fns/constants";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { HeroCard } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords, type Words } from "@/hooks/useWords";

function statusLines({ t, localDay }: Words, me: Me | null, now: number): string[] {
  const status = me?.planStatus ?? "free";
  const date = me?.planExpiresAt ? localDay(me.planExpiresAt) : "";
  if (status === "trial") {
    const count = Math.max(1, Math.ceil((Date.parse(me?.planExpiresAt ?? "") - now) / millisecondsInDay));
    return [
      t("plan.trial", { count }),
      t(me?.autoRenew ? "plan.firstCharge" : "plan.statuses.ends", { date }),
    ];
  }
  return [
    t(`plan.statuses.${status}`, { date, limit: FREE_QUESTIONS_PER_DAY }),
    ...(status === "payment_problem" && date ? [t("plan.statuses.ends", { date })] : []),
  ];
}

/** Shows for as long as the store has charged for something that the server has not confirmed. */
export function useAwaitsConfirmation(): boolean {
  const userId = useMe()?.id;
  return useStore(useServices().purchases.held).receipts.some((receipt) => receipt.userId === userId);
}

export function PlanCard(): ReactElement {
  const words = useWords();
  const { t } = words;
  const me = useMe();
  const { session } = useServices();
  return (
    <>
      <HeroCard
        label={t("plan.yours")}
        value={t(`plan.names.${me?.plan ?? "free"}`)}
        notes={statusLines(words, me, session.serverNow())}
      />
      {useAwaitsConfirmation() && <Notice tone="warning" text={t("plan.outcomes.unconfirmed")} />}
    </>
  );
}
