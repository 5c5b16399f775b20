import type { Citation } from "@destinos/core";
import type { QueryClient } from "@tanstack/react-query";
import type { Favourites } from "./favourites";
import { Observable } from "./observable";
import type { OfflineCache } from "./offlineCache";
import type { Api } from "./ports";
import type { Purchases } from "./purchases";
import type { PushRegistration } from "./pushRegistration";
import { PAID, PERSONAL } from "./queries";
import type { Session } from "./session";

export interface ChatMessage {
  role: "user" | "assistant";
  text: string;
  citations: Citation[];
}

interface Parts {
  api: Api;
  session: Session;
  favourites: Favourites;
  purchases: Purchases;
  pushRegistration: PushRegistration;
  cache: OfflineCache;
  client: QueryClient;
}

/** What follows from signing in or out, and from gaining or losing GO. */
export class AccountLifecycle {
  /** In memory only, because an answer may hold data that is part of GO. */
  readonly chat = new Observable<ChatMessage[]>([]);

  constructor(private readonly parts: Parts) {}

  async open(): Promise<void> {
    const { session, cache, client, favourites, pushRegistration } = this.parts;
    if (session.me?.plan !== "go") await cache.forget(PAID);
    let before = session.me;
    session.account.subscribe(() => {
      const [was, now] = [before, session.me];
      before = now;
      if (was && (was.id !== now?.id || (was.plan === "go" && now.plan !== "go"))) {
        this.chat.set([]);
        void cache.forget(PAID);
      }
      if (was?.id !== now?.id || was?.plan !== now?.plan) void client.resetQueries({ queryKey: [PERSONAL] });
      if (now && was?.id !== now.id) void favourites.sync();
      void pushRegistration.sync();
    });
  }

  /** Brings the phone and the server up to date with each other. */
  async catchUp(): Promise<void> {
    const { session, favourites, purchases } = this.parts;
    await Promise.all([purchases.retryHeld().then(() => session.refresh()), favourites.sync()]);
  }

  /** The server no longer knows the session. Unsent edits and held receipts wait for the user's return. */
  async sessionEnded(): Promise<void> {
    this.parts.favourites.forgetAccount(true);
    await this.parts.session.end();
  }

  private async forgetAccount(): Promise<void> {
    const { session, favourites, purchases } = this.parts;
    favourites.forgetAccount(false);
    purchases.held.set([]);
    await session.end();
  }

  async signOut(): Promise<void> {
    await this.parts.api("signOut", {}).catch(() => undefined);
    await this.forgetAccount();
  }

  async deleteAccount(): Promise<void> {
    await this.parts.api("deleteMe", {});
    await this.forgetAccount();
  }
}
