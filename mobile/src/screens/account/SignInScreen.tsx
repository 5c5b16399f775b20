import type { OidcProvider, RequestOf } from "@destinos/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Unreachable } from "@/application/ports";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { goBack, Scroller, StackPage } from "@/components/layout/Page";
import { Loaded } from "@/components/layout/QueryStates";
import { LegalLinks } from "@/components/LegalLinks";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { askProvider } from "@/infrastructure/openIdSignIn";
import { ProviderButton } from "./ProviderButton";

/** Gives what the server needs to sign in, or null if the user backs out. */
type Attempt = () => Promise<RequestOf<"signIn">["body"] | null>;

const NONCES_KEY = ["signInNonces"];
/** A nonce lasts 30 minutes, which leaves time to finish signing in. */
const RENEW_NONCES_MS = 10 * millisecondsInMinute;

interface ProvidersProps {
  providers: OidcProvider[];
  busy: boolean;
  onAttempt(attempt: Attempt): void;
}

/** The nonces are fetched before the buttons show, so that a tap opens the provider at once. */
function Providers({ providers, busy, onAttempt }: ProvidersProps): ReactNode {
  const { api } = useServices();
  const nonces = useQuery({
    queryKey: [...NONCES_KEY, providers],
    queryFn: () =>
      Promise.all(
        providers.map(async (provider) => ({
          provider,
          start: await api("startSignIn", { body: { provider } }),
        })),
      ),
    gcTime: 0,
    refetchInterval: RENEW_NONCES_MS,
  });
  return (
    <Loaded query={nonces}>
      {(ready) =>
        ready.map(({ provider, start }) => (
          <ProviderButton
            key={provider}
            provider={provider}
            disabled={busy}
            onPress={() =>
              onAttempt(async () => {
                const authorization = await askProvider(provider, start);
                return authorization && { provider, ...authorization };
              })
            }
          />
        ))
      }
    </Loaded>
  );
}

export function SignInScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { t, language, problem } = useWords();
  const { session, queries, client, device } = useServices();
  const info = useQuery(queries.info);
  const { mutate, error, isPending } = useMutation({
    async mutationFn(attempt: Attempt) {
      const request = await attempt();
      if (request) await session.signIn({ ...request, language });
    },
    // The failed attempt may have spent its nonce.
    onError: () => void client.resetQueries({ queryKey: NONCES_KEY }),
  });
  // This callback does not run if the user has left the screen meanwhile.
  const signIn = (attempt: Attempt): void => mutate(attempt, { onSuccess: () => session.me && goBack() });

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
              {providers.length > 0 && (
                <Providers providers={providers} busy={isPending} onAttempt={signIn} />
              )}
              {device.SignIn && mode === "local" ? (
                <device.SignIn
                  busy={isPending}
                  onToken={(token) => signIn(async () => ({ provider: "local", token }))}
                />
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
