import { meSchema, type Me, type RequestOf } from "@destinos/core";
import { z } from "zod";
import type { KeptStore } from "./keptStore";
import type { Api, KeyValueStore } from "./ports";

const TOKEN_KEY = "session.1";
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export const SIGNED_OUT = { me: null, clockSkew: 0 };

/** `clockSkew` is the server's time less the phone's, so that a plan ends on time whatever the phone's clock says. */
export const accountSchema: z.ZodType<Account> = z.lazy(() =>
  z
    .object({ me: meSchema.nullable(), clockSkew: z.number() })
    // Format 1 has null after a sign-out.
    .or(z.null().transform(() => SIGNED_OUT)),
);
export type Account = { me: Me | null; clockSkew: number };

/** Who is signed in, and on which plan. */
export class Session {
  token: string | null = null;
  private expiryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly api: Api,
    private readonly secrets: KeyValueStore,
    readonly account: KeptStore<Account>,
  ) {}

  get me(): Me | null {
    return this.account.getState().me;
  }

  /** The system may start the app on a locked iPhone, whose keychain cannot be read until `unlocked`. */
  async open(unlocked: () => Promise<void>): Promise<void> {
    const read = (): Promise<string | null> => this.secrets.getItem(TOKEN_KEY);
    this.token = await read().catch(() =>
      unlocked()
        .then(read)
        .catch(() => null),
    );
    // The keychain outlives a reinstall, and a restored backup comes without it.
    if (!this.token !== !this.me) await this.end();
    this.watchExpiry();
  }

  serverNow(): number {
    return Date.now() + this.account.getState().clockSkew;
  }

  /** Takes the server's word on the account, unless it is older than what is known or the account has changed since. */
  accept(me: Me, askedAt = this.account.getState()): void {
    if (this.me?.id !== me.id || askedAt !== this.account.getState()) return;
    this.store(me);
  }

  private store(me: Me): void {
    this.account.setState({ me, clockSkew: Date.parse(me.serverTime) - Date.now() });
    this.watchExpiry();
  }

  /** Locks GO when its time runs out, with or without a network. Only the server knows whether it has renewed. */
  private watchExpiry(): void {
    clearTimeout(this.expiryTimer);
    const { me } = this;
    if (!me?.planExpiresAt) return;
    const left = Date.parse(me.planExpiresAt) - this.serverNow();
    if (left > 0)
      this.expiryTimer = setTimeout(() => void this.refresh(), Math.min(left + 1, LONGEST_TIMER_MS));
    else
      this.account.setState({
        me: {
          ...me,
          plan: "free",
          planStatus: "expired",
          planExpiresAt: null,
          trial: false,
          renewalUnconfirmed: me.autoRenew,
        },
      });
  }

  async refresh(): Promise<void> {
    const askedAt = this.account.getState();
    if (askedAt.me)
      await this.api("me", {}).then(
        (me) => this.accept(me, askedAt),
        () => this.watchExpiry(),
      );
  }

  async signIn(body: RequestOf<"signIn">["body"]): Promise<void> {
    const { token, me } = await this.api("signIn", { body });
    await this.secrets.setItem(TOKEN_KEY, token);
    this.token = token;
    this.store(me);
  }

  /** Forgets the session on this phone. */
  async end(): Promise<void> {
    this.token = null;
    clearTimeout(this.expiryTimer);
    await Promise.all([this.secrets.removeItem(TOKEN_KEY), this.account.setState(SIGNED_OUT)]);
  }
}
