import { planAllows } from "@destinos/core";
import { createStore } from "zustand/vanilla";
import type { Api } from "./ports";
import type { Push, PushPermission } from "./push";
import type { Session } from "./session";

/** Keeps the server's push token in step with the plan, the toggle and the phone's permission. */
export class PushRegistration {
  readonly permission = createStore<PushPermission | null>(() => null);
  private registered: string | null = null;

  constructor(
    private readonly api: Api,
    private readonly session: Session,
    private readonly push: Push,
  ) {}

  /** Permission is asked for only once there are alerts to receive. A failure is made good by the next call. */
  async sync(): Promise<void> {
    const { me, token } = this.session;
    if (!me?.pushAlerts || !planAllows(me.plan, "alerts")) return;
    try {
      const permission = await this.push.requestPermission();
      this.permission.setState(permission);
      const pushToken = permission === "granted" ? await this.push.getToken() : null;
      const registration = `${token} ${pushToken}`;
      if (permission === "unavailable" || registration === this.registered) return;
      await this.api("pushToken", { body: { pushToken } });
      this.registered = registration;
    } catch {
      this.registered = null;
    }
  }
}
