import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { IconName } from "@/components/base/Icon";
import { Notice } from "@/components/base/Notice";
import { Row, RowGroup, SwitchRow } from "@/components/base/Rows";
import { useGate } from "@/hooks/useGate";
import { useMe, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

const ICONS = {
  pushAlerts: "notifications-outline",
  emailAlerts: "mail-outline",
  callAlerts: "megaphone-outline",
  reminderAlerts: "alarm-outline",
  resultAlerts: "checkmark-done-outline",
} satisfies Record<string, IconName>;

type Switch = keyof typeof ICONS;

export function AlertSettings(): ReactElement {
  const { t, problem } = useWords();
  const { api, session, pushRegistration, device } = useServices();
  const me = useMe();
  const gate = useGate("alerts");
  const permission = useStore(pushRegistration.permission);
  const saving = useMutation({
    mutationFn: (body: Partial<Record<Switch, boolean>>) => api("updateMe", { body }),
    onSuccess: (saved) => session.accept(saved),
  });

  const noAddress = gate.allowed && !me?.email;
  const isDenied = gate.allowed && me?.pushAlerts && permission === "denied";
  const row = (name: Switch, note: string | false, disabled = false): ReactElement => {
    const value = (saving.isPending ? saving.variables[name] : undefined) ?? me?.[name];
    return (
      <SwitchRow
        icon={ICONS[name]}
        label={t(`alerts.switches.${name}`)}
        note={gate.allowed ? note : t("problems.plan_required")}
        disabled={disabled}
        value={gate.allowed && !disabled && Boolean(value)}
        onChange={(chosen) => gate.pass(() => saving.mutate({ [name]: chosen }))}
      />
    );
  };
  return (
    <>
      <RowGroup title={t("alerts.title")}>
        {row("pushAlerts", t(permission === "unavailable" ? "alerts.noPush" : "alerts.pushIsSlower"))}
        {isDenied && (
          <Row
            icon="settings-outline"
            ink="accent"
            label={t("favourites.bells.denied")}
            onPress={() => void device.push.openSettings()}
          />
        )}
        {row("emailAlerts", noAddress && t("alerts.noEmail"), noAddress)}
        {gate.allowed && row("callAlerts", t("alerts.callNote"))}
        {gate.allowed && row("reminderAlerts", t("alerts.reminderNote"))}
        {gate.allowed && row("resultAlerts", t("alerts.resultNote"))}
        {me && (
          <Row
            role="link"
            icon="time-outline"
            label={t("alerts.past")}
            onPress={() => router.push("/alerts")}
          />
        )}
      </RowGroup>
      {saving.error && <Notice tone="danger" text={problem(saving.error)} />}
    </>
  );
}
