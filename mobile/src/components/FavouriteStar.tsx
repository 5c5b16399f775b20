import { MAX_FAVOURITES, type Posting } from "@destinos/core";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useDialog } from "@/hooks/useDialog";
import { useIsFavourite } from "@/hooks/useFavourites";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { IconButton } from "./base/Button";

export function FavouriteStar({
  posting,
  style,
}: {
  posting: Posting;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { favourites } = useServices();
  const { t } = useWords();
  const showDialog = useDialog();
  const saved = useIsFavourite(posting.id);
  const toggle = (): void => {
    if (!favourites.toggle(posting.id))
      void showDialog({
        title: t("favourites.fullTitle"),
        message: t("favourites.full", { max: MAX_FAVOURITES }),
      });
  };
  const label = t(saved ? "favourites.remove" : "favourites.add", {
    name: `${posting.postName}, ${posting.city}`,
  });
  return (
    <IconButton
      icon={saved ? "star" : "star-outline"}
      ink={saved ? "star" : "muted"}
      label={label}
      onPress={toggle}
      style={style}
    />
  );
}
