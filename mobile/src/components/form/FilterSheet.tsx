import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { Button } from "../base/Button";
import { FormSheet } from "../layout/Sheet";

/** A filter with several controls, which apply as they change. */
export function FilterSheet({
  title,
  onClear,
  onClose,
  children,
}: {
  title: string;
  onClear(): void;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useWords();
  const buttons = (
    <View style={layout.columns}>
      <Button kind="outline" label={t("common.clear")} style={layout.fill} onPress={onClear} />
      <Button label={t("common.done")} style={layout.fill} onPress={onClose} />
    </View>
  );
  return (
    <FormSheet title={title} onClose={onClose} foot={buttons}>
      {children}
    </FormSheet>
  );
}
