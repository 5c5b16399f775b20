import { localEmailSchema, type OidcProvider } from "@destinos/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Unreachable } from "@/application/ports";
import { Button } from "@/components/base/Button";
import { Block } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { Field } from "@/components/form/Field";
import { goBack, Scroller, StackPage } from "@/components/layout/Page";
import { Loaded } from "@/components/layout/QueryStates";
import { LegalLinks } from "@/components/LegalLinks";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

const formSchema = z.object({ email: localEmailSchema });

function LocalForm({ busy, onSubmit }: { busy: boolean; onSubmit(email: string): void }): ReactElement {
  const { t } = useWords();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "" },
  });
  const submit = (): void => void handleSubmit(({ email }) => onSubmit(email))();
  return (
    <Block title={t("signIn.local")}>
      <Field
        control={control}
        name="email"
        label={t("signIn.email")}
        note={t("signIn.localNote")}
        error={formState.errors.email && t("signIn.badEmail")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t("signIn.submit")} busy={busy} onPress={submit} />
    </Block>
  );
}

export function SignInScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { t, language, problem } = useWords();
  const { session, queries, askProvider } = useServices();
  const info = useQuery(queries.info);
  const signingIn = useMutation({
    async mutationFn({ provider, email }: { provider: OidcProvider | "local"; email?: string }) {
      const token = provider === "local" ? email : await askProvider(provider);
      if (token) await session.signIn({ provider, token, language });
    },
  });
  // These callbacks do not run if the user has left the screen meanwhile.
  const signIn = (request: Parameters<typeof signingIn.mutate>[0]): void =>
    signingIn.mutate(request, { onSuccess: () => session.me && goBack() });
  const { error, isPending } = signingIn;

  return (
    <StackPage closes title={t("signIn.title")}>
      <Scroller>
        <Txt>{t(`signIn.reasons.${reason === "ended" || reason === "purchase" ? reason : "general"}`)}</Txt>
        {error && (
          <Notice tone="danger" text={error instanceof Unreachable ? problem(error) : t("signIn.failed")} />
        )}
        <Loaded query={info}>
          {({ providers, mode }) => (
            <>
              {providers.map((provider) => (
                <Button
                  key={provider}
                  kind="outline"
                  icon={`logo-${provider}`}
                  label={t(`signIn.providers.${provider}`)}
                  disabled={isPending}
                  onPress={() => signIn({ provider })}
                />
              ))}
              {mode === "local" ? (
                <LocalForm busy={isPending} onSubmit={(email) => signIn({ provider: "local", email })} />
              ) : (
                providers.length === 0 && <Notice tone="warning" text={t("signIn.none")} />
              )}
            </>
          )}
        </Loaded>
        <LegalLinks />
      </Scroller>
    </StackPage>
  );
}
