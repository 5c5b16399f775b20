import { LOCAL_STORE_EVENTS, Refusal } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { Row, RowGroup, SwitchRow } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { FormSheet } from "@/components/layout/Sheet";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { PlanCard } from "@/screens/plan/PlanCard";
import type { LocalBilling } from "./billing";
import type { LocalPhone } from "./phone";
import { useLocalWords } from "./words";

export function ControlsSheet({
  billing,
  phone,
}: {
  billing: LocalBilling;
  phone: LocalPhone;
}): ReactElement {
  const { t, problem } = useWords();
  const words = useLocalWords();
  const { api, session, pushRegistration } = useServices();
  const { pendingPlan, notificationsAllowed } = useStore(phone.state);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work().then(() => session.refresh()),
  });
  const allowNotifications = (allowed: boolean): void => {
    phone.state.setState({ notificationsAllowed: allowed });
    void pushRegistration.sync();
  };
  const nothingBought = error instanceof Refusal && error.code === "not_found";

  return (
    <FormSheet title={words.title} onClose={() => phone.controlsShown.setState(false)}>
      <Txt ink="muted">{words.intro}</Txt>
      <PlanCard />
      {error && <Notice tone="warning" text={nothingBought ? words.noSubscription : problem(error)} />}
      {pendingPlan && (
        <Button
          label={words.approve}
          disabled={isPending}
          onPress={() => mutate(() => billing.approvePending())}
        />
      )}
      <RowGroup title={t("profile.subscription")}>
        {LOCAL_STORE_EVENTS.map((type) => (
          <Row
            key={type}
            label={words.events[type]}
            end={null}
            ink="accent"
            disabled={isPending}
            onPress={() => mutate(() => api("localStoreEvent", { body: { account: billing.account, type } }))}
          />
        ))}
      </RowGroup>
      <RowGroup title={words.phone}>
        <SwitchRow
          label={words.allowNotifications}
          value={notificationsAllowed}
          onChange={allowNotifications}
        />
      </RowGroup>
    </FormSheet>
  );
}
