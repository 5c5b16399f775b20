import { useEffect } from "react";
import { useDialog } from "@/hooks/useDialog";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

/** Says that the account is deleted. After a lost reply the app may learn that on any screen, so this sits above them all. */
export function DeletionNotice(): null {
  const { lifecycle, device } = useServices();
  const { t } = useWords();
  const showDialog = useDialog();
  useEffect(
    () =>
      lifecycle.deleted.subscribe(async (account) => {
        if (!account) return;
        const message = [t("profile.deleted"), account.provider === "apple" && t("profile.deletedApple")]
          .filter(Boolean)
          .join("\n\n");
        if (await showDialog({ title: t("profile.deletedTitle"), message, confirm: t("plan.manage") }))
          await device.billing.openManagement(account.store).catch(() => undefined);
      }),
    [lifecycle, device, showDialog, t],
  );
  return null;
}
