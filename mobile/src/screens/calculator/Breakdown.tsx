import { toEuros, type SalaryEstimate, type SalaryTable } from "@destinos/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PieChart } from "react-native-chart-kit";
import { Dot } from "@/components/base/Badge";
import { Block, Fact } from "@/components/base/Card";
import { useWords } from "@/hooks/useWords";
import { size, usePalette } from "@/theme";

const PARTS = ["base", "triennia", "levelComplement", "allowance", "module"] as const;
const styles = StyleSheet.create({ chart: { alignSelf: "center" } });

export function Breakdown({ estimate }: { estimate: SalaryEstimate }): ReactElement {
  const { t, euros } = useWords();
  const { series, text } = usePalette();
  const slices = PARTS.map((part, index) => ({ part, cents: estimate[part], color: series[index] }));
  return (
    <Block title={t("calculator.breakdown")}>
      <Fact label={t("calculator.gross")} value={euros(toEuros(estimate.gross))} />
      <View aria-hidden style={styles.chart}>
        <PieChart
          data={slices.filter(({ cents }) => cents)}
          accessor="cents"
          width={size.chart}
          height={size.chart}
          center={[size.chart / 4, 0]}
          paddingLeft="0"
          hasLegend={false}
          backgroundColor="transparent"
          chartConfig={{ color: () => text }}
        />
      </View>
      {slices.map(({ part, cents, color }) => (
        <Fact
          key={part}
          marker={<Dot colour={color} />}
          label={t(`calculator.parts.${part}`)}
          value={cents === null ? t("calculator.leftOut") : euros(toEuros(cents))}
        />
      ))}
    </Block>
  );
}

export function Deductions({
  estimate,
  table,
  ownIrpf,
}: {
  estimate: SalaryEstimate;
  table: SalaryTable;
  ownIrpf: boolean;
}): ReactElement {
  const { t, euros, rate } = useWords();
  const less = (cents: number): string => `−${euros(toEuros(cents))}`;
  return (
    <Block title={t("calculator.deductions")}>
      <Fact
        label={t("calculator.irpf", { rate: rate(estimate.irpfRate) })}
        value={less(estimate.irpf)}
        note={!ownIrpf && table.irpfRate === null && t("calculator.irpfScale")}
      />
      <Fact
        label={t("calculator.social", { rate: rate(estimate.socialRate) })}
        value={less(estimate.social)}
        note={
          table.socialCeilingEur !== null &&
          t("calculator.ceiling", { amount: euros(table.socialCeilingEur) })
        }
      />
    </Block>
  );
}
