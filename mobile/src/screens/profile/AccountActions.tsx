import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Unreachable } from "@/application/ports";
import { Notice } from "@/components/base/Notice";
import { Row, RowGroup } from "@/components/base/Rows";
import { useDialog } from "@/hooks/useDialog";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

export function AccountActions(): ReactElement {
  const { t, problem } = useWords();
  const { lifecycle, favourites } = useServices();
  const showDialog = useDialog();
  const { mutate, isPending, error } = useMutation({ mutationFn: (work: () => Promise<void>) => work() });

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

  async function deleteAccount(): Promise<void> {
    const warning = {
      title: t("profile.deleteTitle"),
      message: t("profile.deleteMessage"),
      confirm: t("profile.deleteConfirm"),
      destructive: true,
    };
    if (await showDialog(warning)) await lifecycle.deleteAccount();
  }

  return (
    <>
      <RowGroup title={t("profile.account")}>
        <Row
          icon="log-out-outline"
          label={t("profile.signOut")}
          end={null}
          disabled={isPending}
          onPress={() => mutate(signOut)}
        />
        <Row
          icon="trash-outline"
          ink="danger"
          label={t("profile.delete")}
          end={null}
          disabled={isPending}
          onPress={() => mutate(deleteAccount)}
        />
      </RowGroup>
      {error instanceof Unreachable ? (
        <Notice tone="warning" text={t("profile.deleteUnconfirmed")} />
      ) : (
        error && <Notice tone="danger" text={problem(error)} />
      )}
    </>
  );
}
