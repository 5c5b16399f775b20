import type { PlanId } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import type { PurchaseOutcome } from "@/application/purchases";
import { PERSONAL } from "@/application/queries";
import { useDialog } from "./useDialog";
import { useOnFocus } from "./useOnFocus";
import { useMe, useServices } from "./useServices";
import { useWords } from "./useWords";

type Action = PlanId | "restore";

export interface Purchasing {
  /** Buys a plan or restores purchases. A guest signs in first, and then it carries on. */
  start(action: Action): void;
  busy: boolean;
  /** How the last attempt ended, for as long as that is still true. */
  result: { tone: "success" | "warning"; text: string } | null;
}

type News = Exclude<PurchaseOutcome, "cancelled" | "pending" | "unconfirmed"> | "restoreFailed";

/** Backing out needs no notice, and `useWaitingFor` gives the other two for as long as they last. */
function newsOf(outcome: PurchaseOutcome, action: Action): News | null {
  // In Profile, Restore is a screen's length below the plan's own notices, so it needs an answer beside it.
  if (action === "restore" && outcome === "unconfirmed") return "restoreFailed";
  return outcome === "cancelled" || outcome === "pending" || outcome === "unconfirmed" ? null : outcome;
}

export function useWaitingFor(): "unconfirmed" | "pending" | null {
  const { purchases } = useServices();
  // Each of the three can change the answer.
  useMe();
  useStore(purchases.held);
  useStore(purchases.firstTries);
  return purchases.waitingFor();
}

export function usePurchasing(): Purchasing {
  const { purchases, session, client } = useServices();
  const { t } = useWords();
  const showDialog = useDialog();
  const [outcome, setOutcome] = useState<News | null>(null);
  const confirm = (): Promise<boolean> =>
    showDialog({
      title: t("plan.transferTitle"),
      message: t("plan.transferMessage"),
      confirm: t("plan.transferConfirm"),
    });
  const { mutate, isPending } = useMutation({
    mutationFn: (action: Action) =>
      action === "restore" ? purchases.restore(confirm) : purchases.buy(action, confirm),
    onMutate: () => setOutcome(null),
    onSuccess: (ended, action) => setOutcome(newsOf(ended, action)),
    onError: () => setOutcome("restoreFailed"),
    onSettled: () => void client.invalidateQueries({ queryKey: [PERSONAL] }),
  });

  // A notice goes when the user leaves the screen, and when the account or the plan that it spoke of changes.
  useFocusEffect(useCallback(() => () => setOutcome(null), []));
  useEffect(
    () =>
      session.account.subscribe(({ me: now }, { me: was }) => {
        if (now?.id !== was?.id || now?.planStatus !== was?.planStatus) setOutcome(null);
      }),
    [session],
  );

  const afterSignIn = useRef<Action | null>(null);
  useOnFocus(() => {
    const action = afterSignIn.current;
    afterSignIn.current = null;
    const alreadyPaid = session.me?.plan === "go" || purchases.waitingFor() === "unconfirmed";
    if (action && session.me && (action === "restore" || !alreadyPaid)) mutate(action);
  });

  return {
    start(action) {
      if (session.me) return mutate(action);
      afterSignIn.current = action;
      router.push({ pathname: "/sign-in", params: { reason: "purchase" } });
    },
    busy: isPending,
    result: outcome && {
      tone: outcome === "active" ? "success" : "warning",
      text: t(`plan.outcomes.${outcome}`),
    },
  };
}
