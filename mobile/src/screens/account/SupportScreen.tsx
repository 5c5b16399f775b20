import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH, ticketFormSchema, type TicketForm } from "@destinos/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { Stack, useNavigation } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Unreachable } from "@/application/ports";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { Field } from "@/components/form/Field";
import { Scroller, StackPage } from "@/components/layout/Page";
import { useDialog } from "@/hooks/useDialog";
import { useGate } from "@/hooks/useGate";
import { useMe, useOffline, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

const LIMITS = { subject: MAX_SUBJECT_LENGTH, message: MAX_MESSAGE_LENGTH };

function useDiscardQuestion(unsent: boolean): void {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { t } = useWords();
  const agreed = useRef(false);
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!unsent || agreed.current) return;
        event.preventDefault();
        void showDialog({
          title: t("support.discardTitle"),
          message: t("support.discardMessage"),
          confirm: t("support.discard"),
          destructive: true,
        }).then((discard) => {
          agreed.current = discard;
          if (discard) navigation.dispatch(event.data.action);
        });
      }),
    [navigation, showDialog, t, unsent],
  );
}

export function SupportScreen(): ReactElement {
  const { t, problem, number } = useWords();
  const { api } = useServices();
  const me = useMe();
  const gate = useGate("support");
  const offline = useOffline();
  const {
    control,
    handleSubmit,
    reset,
    formState: { errors, isDirty },
  } = useForm({ resolver: zodResolver(ticketFormSchema), defaultValues: { subject: "", message: "" } });
  // The server takes a repeated text for the same ticket, so sending again is always safe.
  const sending = useMutation({ mutationFn: (body: TicketForm) => api("support", { body }) });
  const send = (form: TicketForm): void =>
    gate.pass(() => sending.mutate(form, { onSuccess: () => reset() }));
  const sent = sending.isSuccess && !isDirty;
  // The form is emptied once it is sent, which would lose whatever was typed meanwhile.
  const editable = !offline && !sending.isPending;
  useDiscardQuestion(isDirty);

  const errorOf = (name: keyof TicketForm): string | undefined =>
    errors[name] &&
    (errors[name].type === "too_big"
      ? t("support.tooLong", { max: number(LIMITS[name]) })
      : t("support.required"));
  const foot = (
    <>
      {offline ? (
        <Notice tone="warning" icon="cloud-offline-outline" text={t("support.offline")} />
      ) : (
        sending.error && (
          <Notice
            tone="danger"
            text={sending.error instanceof Unreachable ? t("support.unconfirmed") : problem(sending.error)}
          />
        )
      )}
      {sent && <Notice tone="success" text={t("support.sent")} />}
      <Button
        label={t("support.send")}
        busy={sending.isPending}
        disabled={offline || sent}
        onPress={() => void handleSubmit(send)()}
      />
    </>
  );
  return (
    <StackPage title={t("support.title")} foot={foot}>
      {/* A swipe back would leave before the question could be asked. */}
      <Stack.Screen options={{ gestureEnabled: !isDirty }} />
      <Scroller>
        <Txt ink="muted">
          {!gate.allowed
            ? t("paywall.needs.support")
            : me?.email
              ? t("support.intro", { email: me.email })
              : t("support.noEmail")}
        </Txt>
        <Field
          control={control}
          name="subject"
          label={t("support.subject")}
          error={errorOf("subject")}
          editable={editable}
        />
        <Field
          control={control}
          name="message"
          label={t("support.message")}
          error={errorOf("message")}
          editable={editable}
          multiline
        />
      </Scroller>
    </StackPage>
  );
}
