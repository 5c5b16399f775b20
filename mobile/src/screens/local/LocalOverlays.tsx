import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/base/Button";
import { Fact } from "@/components/base/Card";
import { Row } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { FormSheet } from "@/components/layout/Sheet";
import { useAllowed } from "@/hooks/useGate";
import { useObserved, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout, round, space, themed } from "@/theme";

const POLL_MS = 2500;

const useStyles = themed((palette) => ({
  banner: {
    margin: space.small,
    paddingLeft: space.gap,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: round.card,
    boxShadow: palette.raised,
  },
}));

function PushBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useWords();
  const { push } = useServices().local;
  const shown = useObserved(push.shown);
  useEffect(() => {
    const timer = setInterval(() => push.poll().catch(() => undefined), POLL_MS);
    return () => {
      clearInterval(timer);
      push.shown.set(null);
    };
  }, [push]);
  return (
    shown && (
      <View role="alert" style={[styles.banner, layout.row]}>
        <View style={layout.fill}>
          <Row
            icon="notifications"
            label={shown.subject}
            note={shown.text}
            end={null}
            onPress={() => push.close(true)}
          />
        </View>
        <IconButton icon="close" label={t("common.close")} onPress={() => push.close(false)} />
      </View>
    )
  );
}

function PurchaseSheet(): ReactElement | null {
  const { t, euros } = useWords();
  const sheet = useObserved(useServices().local.billing.sheet);
  if (!sheet) return null;
  const { plan, choose } = sheet;
  return (
    <FormSheet title={t("local.sheet")} onClose={() => choose("cancelled")}>
      <Fact
        label={`${t("paywall.title")} · ${t(`paywall.plans.${plan.id}`)}`}
        value={t(`paywall.prices.${plan.id}`, { price: euros(plan.priceEur) })}
        note={plan.trialDays !== null && t("paywall.trial", { days: plan.trialDays })}
      />
      <Txt kind="caption" ink="muted">
        {t("common.localMode")}
      </Txt>
      {(["charged", "failed", "pending"] as const).map((outcome) => (
        <Button
          key={outcome}
          kind={outcome === "charged" ? "solid" : "outline"}
          label={t(`local.choices.${outcome}`)}
          onPress={() => choose(outcome)}
        />
      ))}
    </FormSheet>
  );
}

/** What the phone itself would show over the app. */
export function LocalOverlays(): ReactElement {
  return (
    <>
      {useAllowed("alerts") && <PushBanner />}
      <PurchaseSheet />
    </>
  );
}
