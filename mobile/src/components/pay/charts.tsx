// The only file that imports the chart library. `lazyCharts` keeps it out of the app's start.
import type { ReactElement } from "react";
import { BarChart, PieChart } from "react-native-chart-kit";
import { round, size, usePalette } from "@/theme";

/** The library's bars are this wide unless told otherwise. */
const DEFAULT_BAR_WIDTH = 32;
/** It draws them in this share of its height, and keeps the rest for labels, which we draw ourselves. */
const BARS_SHARE = 0.75;

/** One bar in the middle of each of the equal columns that share the width. */
export function Bars({
  values,
  width,
  height,
}: {
  values: number[];
  width: number;
  height: number;
}): ReactElement {
  const { accent } = usePalette();
  return (
    <BarChart
      data={{ labels: [], datasets: [{ data: values }] }}
      width={width}
      height={height / BARS_SHARE}
      style={{ paddingTop: 0, paddingRight: 0 }}
      fromZero
      showBarTops={false}
      withInnerLines={false}
      withHorizontalLabels={false}
      withVerticalLabels={false}
      yAxisLabel=""
      yAxisSuffix=""
      chartConfig={{
        color: () => accent,
        barPercentage: width / values.length / 2 / DEFAULT_BAR_WIDTH,
        barRadius: round.badge,
        backgroundGradientFromOpacity: 0,
        backgroundGradientToOpacity: 0,
        fillShadowGradientFrom: accent,
        fillShadowGradientFromOpacity: 1,
        fillShadowGradientTo: accent,
        fillShadowGradientToOpacity: 0.45,
      }}
    />
  );
}

export function Pie({ slices }: { slices: { cents: number | null; color?: string }[] }): ReactElement {
  const { text } = usePalette();
  return (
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
  );
}
