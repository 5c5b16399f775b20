import type { Me } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Notice } from "@/components/base/Notice";
import { Row, RowGroup } from "@/components/base/Rows";
import { useDialog } from "@/hooks/useDialog";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

export function AccountActions(): ReactElement | null {
  const { t, problem } = useWords();
  const { lifecycle, favourites, device } = useServices();
  const showDialog = useDialog();
  const me = useMe();
  const action = useMutation({ mutationFn: (work: () => Promise<void>) => work() });

  async function signOut(): Promise<void> {
    await favourites.sync();
    const warning = {
      title: t("profile.unsentTitle"),
      message: t("profile.unsent"),
      confirm: t("profile.signOut"),
      destructive: true,
    };
    if (!favourites.hasUnsentEdits || (await showDialog(warning))) await lifecycle.signOut();
  }

  async function deleteAccount({ provider, store }: Me): Promise<void> {
    if (
      !(await showDialog({
        title: t("profile.deleteTitle"),
        message: t("profile.deleteMessage"),
        confirm: t("profile.deleteConfirm"),
        destructive: true,
      }))
    )
      return;
    await lifecycle.deleteAccount();
    const message = [t("profile.deleted"), ...(provider === "apple" ? [t("profile.deletedApple")] : [])].join(
      "\n\n",
    );
    if (await showDialog({ title: t("profile.deletedTitle"), message, confirm: t("plan.manage") }))
      await device.billing.openManagement(store);
  }

  return (
    me && (
      <>
        <RowGroup title={t("profile.account")}>
          <Row
            icon="log-out-outline"
            label={t("profile.signOut")}
            end={null}
            disabled={action.isPending}
            onPress={() => action.mutate(signOut)}
          />
          <Row
            icon="trash-outline"
            ink="danger"
            label={t("profile.delete")}
            end={null}
            disabled={action.isPending}
            onPress={() => action.mutate(() => deleteAccount(me))}
          />
        </RowGroup>
        {action.error && <Notice tone="danger" text={problem(action.error)} />}
      </>
    )
  );
}
