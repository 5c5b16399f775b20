import { type SalaryInput, type SalaryTable } from "@destinos/core";
import { Suspense, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { Block } from "../base/Card";
import { Txt } from "../base/Txt";
import { LazyBars } from "./lazyCharts";
import { multiplierText, roundedAmountText, sampleNets } from "./payWords";

const BARS_HEIGHT = 72;

const styles = StyleSheet.create({
  bars: { height: BARS_HEIGHT, overflow: "hidden" },
  columns: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
});

/** What a few multipliers would pay, for a post whose own is not known. */
export function MultiplierRange({ table, input }: { table: SalaryTable; input: SalaryInput }): ReactElement {
  const words = useWords();
  const { t } = words;
  const [width, setWidth] = useState(0);
  const samples = sampleNets(table, input);
  return (
    <Block title={t("pay.range.title")}>
      <View style={layout.tight}>
        <View
          aria-hidden
          style={styles.bars}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Suspense>
            {width > 0 && (
              <LazyBars values={samples.map(({ net }) => net)} width={width} height={BARS_HEIGHT} />
            )}
          </Suspense>
        </View>
        <View style={styles.columns}>
          {samples.map(({ multiplier, net }) => (
            <View key={multiplier} accessible style={styles.column}>
              <Txt kind="caption" ink="muted">
                {multiplierText(words, multiplier)}
              </Txt>
              <Txt kind="label" style={layout.centred}>
                {roundedAmountText(words, net)}
              </Txt>
            </View>
          ))}
        </View>
      </View>
      <Txt kind="caption" ink="muted">
        {t("pay.range.note")}
      </Txt>
    </Block>
  );
}
