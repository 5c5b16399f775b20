import type { Api } from "@/application/ports";
import type { Push, PushPermission } from "@/application/push";
import type { OutboxItem } from "@destinos/core";
import { createStore } from "zustand/vanilla";
import type { LocalPhone } from "./phone";

export class LocalPush implements Push {
  /** The push on screen. */
  readonly shown = createStore<OutboxItem | null>(() => null);
  private readonly handlers = new Set<(gazetteItemId: string) => void>();

  constructor(
    private readonly api: Api,
    private readonly token: string,
    private readonly phone: LocalPhone,
  ) {}

  async requestPermission(): Promise<PushPermission> {
    return this.phone.state.getState().notificationsAllowed ? "granted" : "denied";
  }

  async getToken(): Promise<string> {
    return this.token;
  }

  onOpen(handler: (gazetteItemId: string) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async openSettings(): Promise<void> {
    this.phone.controlsShown.setState(true);
  }

  /** Shows the next push that the server has recorded for this device. */
  async poll(): Promise<void> {
    const { items } = await this.api("localOutbox", { query: { to: this.token } });
    if (!this.shown.getState())
      this.shown.setState(
        items[items.findIndex(({ id }) => id === this.phone.state.getState().lastPushId) + 1] ?? null,
      );
  }

  close(open: boolean): void {
    const push = this.shown.getState();
    this.phone.state.setState({ lastPushId: push?.id ?? null });
    this.shown.setState(null);
    if (open && push?.gazetteItemId) for (const handler of this.handlers) handler(push.gazetteItemId);
  }
}
