import type { Me } from "@destinos/core";
import type { QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { mayBeShown, NO_CONVERSATION, type Conversation } from "./conversation";
import type { Favourites } from "./favourites";
import type { KeptStore } from "./keptStore";
import type { OfflineCache } from "./offlineCache";
import type { Api } from "./ports";
import type { Purchases } from "./purchases";
import type { PushRegistration } from "./pushRegistration";
import { PAID, PERSONAL } from "./queries";
import type { Session } from "./session";
import type { SignOuts } from "./signOuts";

interface Parts {
  api: Api;
  session: Session;
  signOuts: SignOuts;
  favourites: Favourites;
  purchases: Purchases;
  pushRegistration: PushRegistration;
  conversation: KeptStore<Conversation>;
  cache: OfflineCache;
  client: QueryClient;
}

/** What follows from signing in or out, and from gaining or losing GO. */
export class AccountLifecycle {
  /** The account that was last deleted from this phone, for the notice that follows. */
  readonly deleted = createStore<Pick<Me, "provider" | "store"> | null>(() => null);

  constructor(private readonly parts: Parts) {}

  async open(): Promise<void> {
    const { session, cache, client, favourites, purchases, pushRegistration, conversation } = this.parts;
    purchases.listen();
    if (!mayBeShown(conversation.getState(), session.me)) await conversation.setState(NO_CONVERSATION);
    if (session.me?.plan !== "go") await cache.forget(PAID);
    session.account.subscribe(({ me: now }, { me: was }) => {
      if (was && (was.id !== now?.id || (was.plan === "go" && now.plan !== "go"))) {
        void conversation.setState(NO_CONVERSATION);
        void cache.forget(PAID);
      }
      if (was?.id !== now?.id || was?.plan !== now?.plan) void client.resetQueries({ queryKey: [PERSONAL] });
      if (now && was?.id !== now.id) void favourites.sync();
      void pushRegistration.sync();
    });
  }

  /** Brings the phone and the server up to date with each other. */
  async catchUp(): Promise<void> {
    const { session, signOuts, favourites, purchases } = this.parts;
    await Promise.all([
      signOuts.send(),
      purchases.catchUp().then(() => session.refresh()),
      favourites.sync(),
    ]);
  }

  /** Sends again whatever the server has not yet taken. With nothing waiting, it makes no request. */
  async sendWaiting(): Promise<void> {
    const { signOuts, favourites, purchases } = this.parts;
    await Promise.all([signOuts.send(), purchases.retryHeld(), favourites.retryUnsaved()]);
  }

  /** The server does not know the session. Unsent edits and held receipts wait for the user's return. */
  async sessionEnded(): Promise<void> {
    this.parts.favourites.forgetAccount(true);
    await this.parts.session.end();
  }

  private async forgetAccount(): Promise<void> {
    const { session, favourites, purchases } = this.parts;
    favourites.forgetAccount(false);
    await Promise.all([purchases.held.setState({ receipts: [], pending: undefined }), session.end()]);
  }

  /** Takes effect on the phone at once, and on the server as soon as it can be reached. */
  async signOut(): Promise<void> {
    const { session, signOuts } = this.parts;
    if (session.token) await signOuts.add(session.token);
    await this.forgetAccount();
    await signOuts.send();
  }

  async deleteAccount(): Promise<void> {
    const { api, session } = this.parts;
    try {
      await api("deleteMe", {});
    } catch (error) {
      // Perhaps only the reply was lost. If so, the server refuses this and any later call with `account_deleted`.
      await session.refresh();
      if (session.me) throw error;
      return;
    }
    await this.accountDeleted();
  }

  async accountDeleted(): Promise<void> {
    const { me } = this.parts.session;
    if (!me) return;
    await this.forgetAccount();
    this.deleted.setState({ provider: me.provider, store: me.store });
  }
}
