import { router } from "expo-router";
import type { ReactElement } from "react";
import { MAX_COMPARED } from "@/application/ownPay";
import { useDialog } from "@/hooks/useDialog";
import { useComparison } from "@/hooks/useOwnPay";
import { useWords } from "@/hooks/useWords";
import { Button } from "../base/Button";

export function openComparison(): void {
  router.push("/compare");
}

/** Adds a posting to the comparison, and from then on opens it. */
export function CompareButton({ postingId }: { postingId: string }): ReactElement {
  const { t } = useWords();
  const { postings, full, add } = useComparison();
  const showDialog = useDialog();
  const open = t("compare.open", { total: postings.length, max: MAX_COMPARED });
  if (postings.some(({ id }) => id === postingId))
    return <Button kind="outline" icon="checkmark-circle" label={open} onPress={openComparison} />;

  const offerToMakeRoom = async (): Promise<void> => {
    const message = t("compare.full", { max: MAX_COMPARED });
    if (await showDialog({ title: t("compare.fullTitle"), message, confirm: open })) openComparison();
  };
  return (
    <Button
      kind="outline"
      icon="git-compare-outline"
      label={t("compare.add")}
      onPress={() => (full ? void offerToMakeRoom() : add(postingId))}
    />
  );
}
