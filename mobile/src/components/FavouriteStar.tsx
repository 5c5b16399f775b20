import type { Posting } from "@destinos/core";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { postingName } from "@/components/pay/payWords";
import { useStar, useToggleFavourite } from "@/hooks/useFavourites";
import { useWords } from "@/hooks/useWords";
import { layout, size } from "@/theme";
import { Icon } from "./base/Icon";
import { Touch } from "./base/Touch";
import { Txt } from "./base/Txt";

const LOOKS = {
  off: { name: "star-outline", ink: "muted" },
  saved: { name: "star", ink: "star" },
  unsaved: { name: "star-half", ink: "warning" },
} as const;

const styles = StyleSheet.create({ star: { width: size.touch, alignItems: "center" } });

export function FavouriteStar({
  posting,
  style,
}: {
  posting: Posting;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useWords();
  const star = useStar(posting.id);
  const action = t(star === "off" ? "favourites.add" : "favourites.remove", {
    name: postingName(posting),
  });
  return (
    <Touch
      aria-label={star === "unsaved" ? `${action}. ${t("favourites.notSavedYet")}` : action}
      onPress={useToggleFavourite(posting.id)}
      style={[styles.star, style]}
    >
      <Icon {...LOOKS[star]} />
      {star === "unsaved" && (
        <Txt kind="tab" ink="warning" maxFontSizeMultiplier={1} style={layout.centred}>
          {t("favourites.notSaved")}
        </Txt>
      )}
    </Touch>
  );
}
