import type { Push, PushPermission } from "@/application/push";
import type { Alert } from "@destinos/core";
import type { LocalPhone } from "./phone";

/** Shows pushes in a banner inside the app. They come through the real mailbox. */
export class LocalPush implements Push {
  private readonly handlers = new Set<(gazetteItemId: string) => void>();

  constructor(
    readonly token: string,
    readonly phone: LocalPhone,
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

  async show(alert: Alert): Promise<void> {
    await this.phone.state.setState(({ tray }) => ({ tray: [...tray, alert] }));
  }

  /** Local mode's clock can be set, so reminders are left to the server. */
  async schedule(): Promise<boolean> {
    return false;
  }

  async unschedule(): Promise<void> {}

  async collectInBackground(sessionToken: string | null): Promise<void> {
    if (!sessionToken) await this.phone.state.setState({ tray: [] });
  }

  close(alert: Alert, open: boolean): void {
    this.phone.state.setState(({ tray }) => ({ tray: tray.filter(({ id }) => id !== alert.id) }));
    if (open) for (const handler of this.handlers) handler(alert.gazetteItemId);
  }
}
