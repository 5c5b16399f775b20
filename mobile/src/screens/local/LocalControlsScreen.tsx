import { LOCAL_STORE_EVENTS, Refusal } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { Row, RowGroup, SwitchRow } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { Scroller, StackPage } from "@/components/layout/Page";
import { useServiceInfo } from "@/hooks/useCatalogue";
import { useObserved, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { MissingScreen } from "../MissingScreen";
import { PlanCard } from "../plan/PlanCard";

export function LocalControlsScreen(): ReactElement {
  const { t, problem } = useWords();
  const { api, local, session, purchases, pushRegistration } = useServices();
  const { pendingPlan, notificationsAllowed } = useObserved(local.device);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work().then(() => session.refresh()),
  });
  if (useServiceInfo()?.mode === "production") return <MissingScreen />;

  const allowNotifications = (allowed: boolean): void => {
    local.device.update({ notificationsAllowed: allowed });
    void pushRegistration.sync();
  };
  return (
    <StackPage title={t("local.title")}>
      <Scroller>
        <Txt ink="muted">{t("local.intro")}</Txt>
        <PlanCard />
        {error && (
          <Notice
            tone="warning"
            text={
              error instanceof Refusal && error.code === "not_found"
                ? t("local.noSubscription")
                : problem(error)
            }
          />
        )}
        {pendingPlan && (
          <Button
            label={t("local.approve")}
            disabled={isPending}
            onPress={() => mutate(async () => purchases.redeem(await local.billing.charge(pendingPlan)))}
          />
        )}
        <RowGroup title={t("local.subscription")}>
          {LOCAL_STORE_EVENTS.map((type) => (
            <Row
              key={type}
              label={t(`local.events.${type}`)}
              end={null}
              ink="accent"
              disabled={isPending}
              onPress={() =>
                mutate(() => api("localStoreEvent", { body: { account: local.billing.account, type } }))
              }
            />
          ))}
        </RowGroup>
        <RowGroup title={t("local.phone")}>
          <SwitchRow
            label={t("local.allowNotifications")}
            value={notificationsAllowed}
            onChange={allowNotifications}
          />
        </RowGroup>
      </Scroller>
    </StackPage>
  );
}
