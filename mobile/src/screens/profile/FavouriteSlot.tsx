import type { Posting } from "@destinos/core";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { postingName } from "@/components/pay/payWords";
import { useStar, useToggleFavourite } from "@/hooks/useFavourites";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

const styles = StyleSheet.create({ removed: { alignItems: "center", justifyContent: "center" } });

/**
 * A favourite's place in the list. Once it is removed, Undo fills the same room,
 * so that no other star slides under a finger that taps twice.
 */
export function FavouriteSlot({
  posting,
  onPutBack,
  children,
}: {
  posting: Posting;
  onPutBack(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useWords();
  const [height, setHeight] = useState(0);
  const removed = useStar(posting.id) === "off";
  const toggle = useToggleFavourite(posting.id);
  const putBack = (): void => {
    toggle();
    onPutBack();
  };
  if (!removed)
    return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
  return (
    <Card style={[styles.removed, { minHeight: height }]}>
      <Txt role="alert" ink="muted" style={layout.centred}>
        {t("favourites.removed", { name: postingName(posting) })}
      </Txt>
      <Button kind="outline" icon="arrow-undo-outline" label={t("favourites.undo")} onPress={putBack} />
    </Card>
  );
}
