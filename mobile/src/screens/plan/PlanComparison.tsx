import { FEATURES, FREE_QUESTIONS_PER_DAY, planAllows, PLANS, type Feature, type Plan } from "@destinos/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Txt } from "@/components/base/Txt";
import { useWords } from "@/hooks/useWords";
import { layout, round, size, space, themed } from "@/theme";

const useStyles = themed((palette) => ({
  table: { padding: space.small, gap: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.tiny,
    paddingLeft: space.small,
    borderRadius: round.inset,
  },
  wanted: { backgroundColor: palette.tint },
  cell: { width: size.control + space.gap, alignItems: "center" },
}));

function Mark({ plan, feature }: { plan: Plan; feature: Feature | "browse" }): ReactElement {
  const { t } = useWords();
  const included = feature === "browse" || planAllows(plan, feature);
  if (!included && feature === "unlimitedQuestions")
    return <Txt kind="caption">{t("paywall.perDay", { limit: FREE_QUESTIONS_PER_DAY })}</Txt>;
  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`plan.names.${plan}`)}: ${t(included ? "paywall.included" : "paywall.notIncluded")}`}
    >
      <Icon name={included ? "checkmark-circle" : "remove"} ink={included ? "success" : "muted"} />
    </View>
  );
}

export function PlanComparison({ wanted }: { wanted: Feature | undefined }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Card style={styles.table}>
      <View style={styles.row}>
        <View style={layout.fill} />
        {PLANS.map((plan) => (
          <View key={plan} style={styles.cell}>
            <Txt kind="label" ink="accent" maxFontSizeMultiplier={1.4}>
              {t(`plan.names.${plan}`)}
            </Txt>
          </View>
        ))}
      </View>
      {(["browse", ...FEATURES] as const).map((feature) => (
        <View key={feature} style={[styles.row, feature === wanted && styles.wanted]}>
          <Txt style={layout.fill}>{t(`paywall.features.${feature}`)}</Txt>
          {PLANS.map((plan) => (
            <View key={plan} style={styles.cell}>
              <Mark plan={plan} feature={feature} />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
