import { grantRate, type LabelledEstimate, type SalaryTable } from "@destinos/core";
import { Suspense, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Dot } from "@/components/base/Badge";
import { Block, Fact } from "@/components/base/Card";
import { LazyPie } from "@/components/pay/lazyCharts";
import { amountText, netLabel } from "@/components/pay/payWords";
import { useWords, type Words } from "@/hooks/useWords";
import { size, usePalette } from "@/theme";

const PARTS = ["base", "triennia", "levelComplement", "allowance", "module"] as const;
const styles = StyleSheet.create({ chart: { alignSelf: "center", height: size.chart } });

interface Props {
  labelled: LabelledEstimate;
  table: SalaryTable;
}

function Earnings({ labelled: { estimate } }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { series } = usePalette();
  const slices = PARTS.map((part, index) => ({ part, cents: estimate[part], color: series[index] }));
  return (
    <Block title={t("calculator.breakdown")}>
      <Fact label={t("calculator.gross")} value={amountText(words, estimate.gross)} />
      <View aria-hidden style={styles.chart}>
        <Suspense>
          <LazyPie slices={slices} />
        </Suspense>
      </View>
      {slices.map(({ part, cents, color }) => (
        <Fact
          key={part}
          marker={<Dot colour={color} />}
          label={t(`calculator.parts.${part}`)}
          value={cents === null ? t("calculator.leftOut") : amountText(words, cents)}
        />
      ))}
    </Block>
  );
}

function contributionsNote({ t, euros, rate }: Words, { labelled: { input }, table }: Props): string | false {
  if (typeof input.socialRate === "number") return false;
  const hasQuotas = table.quotas.length > 0;
  if (hasQuotas && input.scheme === "pasivos") return t("calculator.socialNotes.pasivos");
  return [
    hasQuotas && t("calculator.socialNotes.general", { rate: rate(table.socialRate) }),
    table.socialCeilingEur !== null && t("calculator.ceiling", { amount: euros(table.socialCeilingEur) }),
  ]
    .filter(Boolean)
    .join(" ");
}

function Deductions(props: Props): ReactElement {
  const words = useWords();
  const { t, rate } = words;
  const { estimate, input } = props.labelled;
  return (
    <Block title={t("calculator.deductions")}>
      <Fact
        label={t("calculator.irpf", { rate: rate(estimate.irpfRate) })}
        value={`−${amountText(words, estimate.irpf)}`}
        note={(input.irpfRate ?? props.table.irpfRate) === null && t("calculator.irpfScale")}
      />
      <Fact
        label={t("calculator.social", { rate: rate(estimate.socialRate) })}
        value={`−${amountText(words, estimate.social)}`}
        note={contributionsNote(words, props)}
      />
    </Block>
  );
}

function Year({ labelled }: Props): ReactElement | null {
  const words = useWords();
  const { t } = words;
  if (!labelled.estimate.yearly) return null;
  const { extraPayment, total } = labelled.estimate.yearly;
  return (
    <Block title={t("calculator.year")}>
      <Fact
        label={t("calculator.extraPayment")}
        value={amountText(words, extraPayment.net)}
        note={t("calculator.extraNote", { amount: amountText(words, extraPayment.gross) })}
      />
      <Fact
        label={netLabel(words, labelled, "year")}
        value={amountText(words, total.net)}
        note={t("calculator.yearNote", { amount: amountText(words, total.gross) })}
      />
    </Block>
  );
}

function Moving({ labelled: { estimate, madrid, input, beforeIndemnity } }: Props): ReactElement {
  const words = useWords();
  const { t, rate } = words;
  const grant = t("calculator.grant");
  return (
    <Block title={t("calculator.moving")}>
      {!beforeIndemnity && <Fact label={t("calculator.madrid")} value={amountText(words, madrid.net)} />}
      <Fact
        label={t("calculator.difference")}
        value={
          beforeIndemnity
            ? t("calculator.differenceUnknown")
            : `+${amountText(words, estimate.net - madrid.net)}`
        }
      />
      {estimate.yearly && (
        <Fact
          label={beforeIndemnity ? t("pay.beforeIndemnity", { net: grant }) : grant}
          value={amountText(words, estimate.yearly.grant)}
          note={t("calculator.grantNote", { rate: rate(grantRate(input.movers ?? 1)) })}
        />
      )}
    </Block>
  );
}

export function Breakdown(props: Props): ReactElement {
  return (
    <>
      <Earnings {...props} />
      <Deductions {...props} />
      <Year {...props} />
      <Moving {...props} />
    </>
  );
}
