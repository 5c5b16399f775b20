// Apple requires an app to revoke its access when an account is deleted, and only a refresh token can do that.
import type { OidcProvider } from "@destinos/core";
import { and, eq, isNull } from "drizzle-orm";
import pLimit from "p-limit";
import { providerTokens } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import { digestOf } from "../../domain/ids.ts";
import type { Context } from "../ports.ts";

const REVOCATIONS_AT_ONCE = 4;

interface Authorization {
  provider: OidcProvider;
  clientId: string;
  code: string | undefined;
  redirectUri: string;
}

/** A failed exchange is logged and does not stop the sign-in. The user's next sign-in brings a new code. */
export async function keepRefreshToken(
  context: Context,
  { id: userId, subject }: { id: string; subject: string },
  { provider, clientId, code, redirectUri }: Authorization,
): Promise<void> {
  const { db, providers } = context;
  const { refreshTokens, clientId: browserClientId } = providers[provider] ?? {};
  if (!refreshTokens) {
    if (code)
      context.log(`${provider}: Its key is not set, so deleting this account will not revoke access.`);
    return;
  }
  const subjectDigest = digestOf(subject);
  // Revoking a token of this person's deleted account would now cut off their new one.
  await db.update(providerTokens).set({ userId }).where(eq(providerTokens.subjectDigest, subjectDigest));
  if (!code) return;
  try {
    const grant = await refreshTokens.exchange(
      clientId,
      code,
      clientId === browserClientId ? redirectUri : undefined,
    );
    if (grant.subject !== subject) throw new Error("The code is another user's.");
    const { refreshToken } = grant;
    await db
      .insert(providerTokens)
      .values({ provider, clientId, subjectDigest, userId, refreshToken })
      .onConflictDoUpdate({
        target: [providerTokens.subjectDigest, providerTokens.clientId],
        set: { refreshToken },
      });
  } catch (error) {
    context.log(`${provider}: A sign-in gave no refresh token. ${reasonOf(error)}`);
  }
}

/** Revokes and forgets the tokens of deleted accounts: all of them, or one subject's. A failure waits for the next call. */
export async function revokeAbandonedTokens(context: Context, subject?: string): Promise<void> {
  const { db, providers } = context;
  const abandoned = and(
    isNull(providerTokens.userId),
    subject === undefined ? undefined : eq(providerTokens.subjectDigest, digestOf(subject)),
  );
  const tokens = await db.select().from(providerTokens).where(abandoned);
  await pLimit(REVOCATIONS_AT_ONCE).map(tokens, async ({ provider, clientId, refreshToken }) => {
    try {
      const refreshTokens = providers[provider]?.refreshTokens;
      if (!refreshTokens) throw new Error("Its key is not configured.");
      await refreshTokens.revoke(clientId, refreshToken);
      await db.delete(providerTokens).where(and(abandoned, eq(providerTokens.refreshToken, refreshToken)));
    } catch (error) {
      context.log(`${provider}: A deleted account's access is not revoked yet. ${reasonOf(error)}`);
    }
  });
}
