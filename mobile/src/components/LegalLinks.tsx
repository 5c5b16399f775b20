import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { Button } from "./base/Button";

export function LegalLinks(): ReactElement {
  const { t } = useWords();
  return (
    <View style={layout.wrap}>
      {(["terms", "privacy"] as const).map((page) => (
        <Button
          key={page}
          role="link"
          kind="plain"
          label={t(`legal.${page}.title`)}
          style={layout.fill}
          onPress={() => router.push({ pathname: "/legal/[page]", params: { page } })}
        />
      ))}
    </View>
  );
}
