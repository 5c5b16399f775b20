import { router } from "expo-router";
import type { ReactElement } from "react";
import { useSituation } from "@/hooks/useOwnPay";
import { useWords } from "@/hooks/useWords";
import { Row } from "../base/Rows";
import { situationText } from "./payWords";

/** Says whom the figures are for, and opens the form that changes it. */
export function SituationRow(): ReactElement {
  const words = useWords();
  const { t } = words;
  const situation = useSituation();
  return (
    <Row
      role="link"
      icon="person-outline"
      label={t("situation.title")}
      note={situation.group ? situationText(words, situation) : t("situation.invitation")}
      onPress={() => router.push("/situation")}
    />
  );
}
