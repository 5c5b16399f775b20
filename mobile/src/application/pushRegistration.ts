import { planAllows } from "@destinos/core";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Mailbox } from "./mailbox";
import type { Api } from "./ports";
import type { Push, PushPermission } from "./push";
import type { Session } from "./session";

/** Keeps this phone's pushes in step with the account, the plan, the switch and the phone's permission. */
export class PushRegistration {
  readonly permission = createStore<PushPermission | null>(() => null);
  private registered: string | null = null;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly api: Api,
    private readonly session: Session,
    private readonly push: Push,
    private readonly mailbox: Mailbox,
  ) {}

  /** Also collects the mailbox. A failure is made good by the next call. */
  sync(): Promise<void> {
    // A call that is still waiting its turn will see everything that this one would.
    if (this.inTurn.pendingCount > 0) return Promise.resolve();
    return this.inTurn(() => this.step()).catch(() => undefined);
  }

  private async step(): Promise<void> {
    const { me, token } = this.session;
    if (!me || !token || !me.pushAlerts) {
      this.registered = null;
      await Promise.all([
        me ? this.mailbox.cancelReminders() : this.mailbox.forget(),
        this.push.collectInBackground(null),
      ]);
    } else if (planAllows(me.plan, "alerts")) {
      // Permission is asked for only once there are alerts to receive.
      if (await this.register(token)) await this.mailbox.collect(token);
    } else if (!me.renewalUnconfirmed) {
      // The background task stays, because the store may yet renew while the app is closed.
      await this.mailbox.cancelReminders();
    }
  }

  /** Whether the phone can show notifications. */
  private async register(token: string): Promise<boolean> {
    const permission = await this.push.requestPermission();
    this.permission.setState(permission);
    if (permission === "unavailable") return false;
    const pushToken = permission === "granted" ? await this.push.getToken() : null;
    const registration = `${token} ${pushToken}`;
    if (registration !== this.registered) {
      await this.api("pushToken", { body: { pushToken } }, { token });
      await this.push.collectInBackground(pushToken && token);
      this.registered = registration;
    }
    return pushToken !== null;
  }
}
