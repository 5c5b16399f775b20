import { Refusal, type OidcProvider, type ParsedRequestOf, type ResponseOf } from "@destinos/core";
import { millisecondsInMinute } from "date-fns/constants";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { deletedSessions, nonces, sessions, users } from "../../db/schema.ts";
import { digestOf, randomToken } from "../../domain/ids.ts";
import { isRealUser } from "../planConditions.ts";
import type { Context } from "../ports.ts";
import type { Identity, IdentityProvider } from "./ports.ts";
import { keepRefreshToken } from "./providerTokens.ts";

export type User = typeof users.$inferSelect;

export const SIGN_IN_CALLBACK_PATH = "/auth/callback";
/** The app fetches a nonce before the user taps, and a new one every few minutes. */
const NONCE_LIFE_MS = 30 * millisecondsInMinute;

const redirectUriOf = ({ publicUrl }: Context): string => `${publicUrl}/api${SIGN_IN_CALLBACK_PATH}`;

function providerNamed({ providers }: Context, name: OidcProvider): IdentityProvider {
  const provider = providers[name];
  if (!provider) throw new Refusal("provider_unavailable", `This server has no sign-in with "${name}".`);
  return provider;
}

export async function startSignIn(
  context: Context,
  name: OidcProvider,
  deviceKey: string,
): Promise<ResponseOf<"startSignIn">> {
  const { clientId, authorizationEndpoint } = providerNamed(context, name);
  const now = context.clock.now();
  const nonce = randomToken();
  await context.db.delete(nonces).where(lt(nonces.expiresAt, now));
  await context.db
    .insert(nonces)
    .values({ digest: digestOf(nonce), deviceKey, expiresAt: new Date(now.getTime() + NONCE_LIFE_MS) });
  return { nonce, clientId, authorizationEndpoint, redirectUri: redirectUriOf(context) };
}

async function identify(
  context: Context,
  provider: OidcProvider | "local",
  token: string,
  deviceKey: string | null,
): Promise<Identity> {
  if (provider === "local") {
    if (!context.identifyLocally) throw new Refusal("invalid_token", "This server has no local sign-in.");
    return context.identifyLocally(token);
  }
  const identity = await providerNamed(context, provider).verify(token);
  const issued = and(
    eq(nonces.digest, digestOf(identity.nonce ?? "")),
    eq(nonces.deviceKey, deviceKey ?? ""),
    gt(nonces.expiresAt, context.clock.now()),
  );
  const spent = await context.db.delete(nonces).where(issued).returning();
  if (spent.length === 0)
    throw new Refusal(
      "invalid_token",
      "The token's nonce is not one that this device was given, or was used already.",
    );
  return identity;
}

/** Users are keyed by provider and subject. Two with one e-mail address stay apart. */
export async function signIn(
  context: Context,
  request: ParsedRequestOf<"signIn">["body"],
  deviceKey: string | null,
): Promise<{ token: string; user: User }> {
  const { subject, verifiedEmail, clientId } = await identify(
    context,
    request.provider,
    request.token,
    deviceKey,
  );
  const { provider, language, code } = request;
  const createdAt = context.clock.now();
  const token = randomToken();
  const user = await context.db.transaction(async (tx) => {
    const [stored] = (await tx
      .insert(users)
      .values({ provider, subject, email: verifiedEmail, language, createdAt })
      .onConflictDoUpdate({
        target: [users.provider, users.subject],
        set: { language, email: sql`coalesce(excluded.email, ${users.email})` },
      })
      .returning()) as [User];
    await tx.insert(sessions).values({ tokenDigest: digestOf(token), userId: stored.id, createdAt });
    return stored;
  });
  if (provider !== "local" && clientId)
    await keepRefreshToken(context, user, { provider, clientId, code, redirectUri: redirectUriOf(context) });
  return { token, user };
}

export async function userOfSession(context: Context, token: string): Promise<User> {
  const [row] = await context.db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenDigest, digestOf(token)), isRealUser(context)));
  if (row) return row.user;
  if (await context.db.$count(deletedSessions, eq(deletedSessions.tokenDigest, digestOf(token))))
    throw new Refusal("account_deleted", "This account has been deleted.");
  throw new Refusal("unauthorized", "The session has ended. Sign in again.");
}

/** The phone's pushes end with its session. */
export async function signOut({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenDigest, digestOf(token)));
}
