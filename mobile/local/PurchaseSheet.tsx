import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/base/Button";
import { Fact } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { FormSheet } from "@/components/layout/Sheet";
import { useWords } from "@/hooks/useWords";
import type { LocalBilling } from "./billing";
import { useLocalWords } from "./words";

export function PurchaseSheet({ billing }: { billing: LocalBilling }): ReactElement | null {
  const { t } = useWords();
  const words = useLocalWords();
  const sheet = useStore(billing.sheet);
  if (!sheet) return null;
  const { plan, choose } = sheet;
  return (
    <FormSheet title={words.sheet} onClose={() => choose("cancelled")}>
      <Fact
        label={`${t("paywall.title")} · ${t(`paywall.plans.${plan.id}`)}`}
        value={t(`paywall.prices.${plan.id}`, { price: plan.price })}
        note={plan.trialDays !== null && t("paywall.trial", { days: plan.trialDays })}
      />
      <Txt kind="caption" ink="muted">
        {t("common.localMode")}
      </Txt>
      {(["charged", "failed", "pending"] as const).map((outcome) => (
        <Button
          key={outcome}
          kind={outcome === "charged" ? "solid" : "outline"}
          label={words.choices[outcome]}
          onPress={() => choose(outcome)}
        />
      ))}
    </FormSheet>
  );
}
