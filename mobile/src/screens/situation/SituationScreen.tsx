import { situationFormSchema, UNKNOWN_SITUATION } from "@destinos/core";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import type { OwnPay } from "@/application/ownPay";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { goBack, Scroller, StackPage } from "@/components/layout/Page";
import { useDialog } from "@/hooks/useDialog";
import { useSituation } from "@/hooks/useOwnPay";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { GroupInput, SchemeAndFamilyInputs, TrienniaInputs } from "./SituationInputs";
import { situationFields, useLiveForm } from "./useLiveForm";

export function SituationScreen(): ReactElement {
  const { t } = useWords();
  const { ownPay } = useServices();
  const showDialog = useDialog();
  const saved = useSituation();
  const { form, reading, read } = useLiveForm(situationFormSchema, () => situationFields(saved));
  const { fields, problems } = reading;
  const [refused, setRefused] = useState(false);
  const [diskFailed, setDiskFailed] = useState(false);

  async function keep(changes: Partial<OwnPay>): Promise<void> {
    await ownPay.setState(changes);
    if (ownPay.onDisk.getState().failed) setDiskFailed(true);
    else goBack();
  }

  async function save(): Promise<void> {
    const situation = await read();
    if (situation) await keep({ situation });
    else setRefused(true);
  }

  async function forget(): Promise<void> {
    const agreed = await showDialog({
      title: t("situation.forget"),
      message: t("situation.forgetMessage"),
      confirm: t("situation.forgetConfirm"),
      destructive: true,
    });
    if (agreed) await keep({ situation: UNKNOWN_SITUATION, indemnities: {} });
  }

  return (
    <StackPage
      title={t("situation.title")}
      foot={
        <>
          {diskFailed && <Notice tone="danger" text={t("situation.notSaved")} />}
          {refused && !reading.values && <Notice tone="danger" text={t("calculator.invalid")} />}
          <Button label={t("situation.save")} onPress={() => void save()} />
        </>
      }
    >
      <Scroller>
        <Notice icon="lock-closed-outline" text={t("situation.privacy")} />
        <FormProvider {...form}>
          <GroupInput error={refused && problems.group ? t("calculator.errors.group") : undefined} />
          <TrienniaInputs counts={fields.triennia} problems={problems} />

          <SchemeAndFamilyInputs problems={problems} />
        </FormProvider>
        {saved.group && (
          <Button
            kind="plain"
            icon="trash-outline"
            label={t("situation.forget")}
            onPress={() => void forget()}
          />
        )}
      </Scroller>
    </StackPage>
  );
}
