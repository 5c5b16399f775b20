import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/base/Notice";
import { RowGroup, SwitchRow } from "@/components/base/Rows";
import { useGate } from "@/hooks/useGate";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

type Channel = "pushAlerts" | "emailAlerts";

export function AlertSettings(): ReactElement {
  const { t, problem } = useWords();
  const { api, session, pushRegistration } = useServices();
  const me = useMe();
  const gate = useGate("alerts");
  const permission = useStore(pushRegistration.permission);
  const saving = useMutation({
    mutationFn: (body: Partial<Record<Channel, boolean>>) => api("updateMe", { body }),
    onSuccess: (saved) => session.accept(saved),
  });

  const noAddress = gate.allowed && !me?.email;
  const notes = {
    pushAlerts:
      me?.pushAlerts &&
      (permission === "denied"
        ? t("favourites.bells.denied")
        : permission === "unavailable" && t("profile.noPush")),
    emailAlerts: noAddress && t("profile.noEmail"),
  };
  const row = (channel: Channel, disabled = false): ReactElement => (
    <SwitchRow
      icon={channel === "pushAlerts" ? "notifications-outline" : "mail-outline"}
      label={t(`profile.${channel}`)}
      note={gate.allowed ? notes[channel] : t("problems.plan_required")}
      disabled={disabled}
      value={
        gate.allowed &&
        !disabled &&
        Boolean((saving.isPending ? saving.variables[channel] : undefined) ?? me?.[channel])
      }
      onChange={(value) => gate.pass(() => saving.mutate({ [channel]: value }))}
    />
  );
  return (
    <>
      <RowGroup title={t("profile.alerts")}>
        {row("pushAlerts")}
        {row("emailAlerts", noAddress)}
      </RowGroup>
      {saving.error && <Notice tone="danger" text={problem(saving.error)} />}
    </>
  );
}
