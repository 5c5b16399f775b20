import type { PlanId } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { PERSONAL } from "@/application/queries";
import { useDialog } from "./useDialog";
import { useServices } from "./useServices";
import { useWords } from "./useWords";

export interface Purchasing {
  /** Buys a plan or restores purchases. A guest signs in first. */
  start(action: PlanId | "restore"): void;
  busy: boolean;
  /** What happened, unless the user simply backed out. */
  result: { tone: "success" | "warning"; text: string } | null;
}

export function usePurchasing(): Purchasing {
  const { purchases, session, client } = useServices();
  const { t, problem } = useWords();
  const showDialog = useDialog();
  const confirm = (): Promise<boolean> =>
    showDialog({
      title: t("plan.transferTitle"),
      message: t("plan.transferMessage"),
      confirm: t("plan.transferConfirm"),
    });
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (action: PlanId | "restore") =>
      action === "restore" ? purchases.restore(confirm) : purchases.buy(action, confirm),
    onSettled: () => void client.invalidateQueries({ queryKey: [PERSONAL] }),
  });
  const text = error ? problem(error) : data && data !== "cancelled" ? t(`plan.outcomes.${data}`) : null;
  return {
    start: (action) =>
      session.me ? mutate(action) : router.push({ pathname: "/sign-in", params: { reason: "purchase" } }),
    busy: isPending,
    result: text ? { tone: data === "active" ? "success" : "warning", text } : null,
  };
}
