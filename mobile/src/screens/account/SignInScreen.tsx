import type { OidcProvider } from "@destinos/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Unreachable } from "@/application/ports";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { goBack, Scroller, StackPage } from "@/components/layout/Page";
import { Loaded } from "@/components/layout/QueryStates";
import { LegalLinks } from "@/components/LegalLinks";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

export function SignInScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { t, language, problem } = useWords();
  const { session, queries, askProvider, device } = useServices();
  const info = useQuery(queries.info);
  const signingIn = useMutation({
    async mutationFn({ provider, typed }: { provider: OidcProvider | "local"; typed?: string }) {
      const token = provider === "local" ? typed : await askProvider(provider);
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
              {device.SignIn && mode === "local" ? (
                <device.SignIn busy={isPending} onToken={(typed) => signIn({ provider: "local", typed })} />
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
