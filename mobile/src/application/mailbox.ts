// The phone's side of push: it collects its mailbox from our server, and shows each alert once.
import { alertSchema, mailboxSchema, type Mailbox as Contents } from "@destinos/core";
import pLimit from "p-limit";
import { z } from "zod";
import { openKeptStore, type KeptStore } from "./keptStore";
import type { Api, KeyValueStore } from "./ports";
import type { Notifier } from "./push";

const KEY = "notifications.1";
/** Far more than a mailbox ever holds. */
const REMEMBERED = 2000;
/** iOS keeps 64 scheduled notifications. The later ones get their turn as these are shown. */
const SCHEDULED = 60;

const stateSchema = z.lazy(() => z.object({ shown: z.array(z.string()), scheduled: z.array(alertSchema) }));
type State = z.infer<typeof stateSchema>;

/** The open app and the background task each have a `Mailbox`, and must not show the same alert side by side. */
const inTurn = pLimit(1);

export class Mailbox {
  constructor(
    private readonly api: Api,
    private readonly notifier: Notifier,
    private readonly disk: KeyValueStore,
  ) {}

  /** Shows the new pushes, and schedules the reminders to come so that they need no network. */
  async collect(token: string): Promise<void> {
    await inTurn(async () => {
      const contents = mailboxSchema.parse(await this.api("mailbox", {}, { token }));
      await this.apply(contents);
    });
  }

  /** Takes back the scheduled reminders. */
  cancelReminders(): Promise<void> {
    return inTurn(() => this.apply({ pushes: [], reminders: [] }));
  }

  /** For a sign-out: the next account may be owed alerts that this one has had. */
  async forget(): Promise<void> {
    await this.cancelReminders();
    await inTurn(() => this.disk.removeItem(KEY));
  }

  /** The state is saved after each step, because the system may end a background task at any moment. */
  private async apply({ pushes, reminders }: Contents): Promise<void> {
    const store = await openKeptStore(this.disk, KEY, stateSchema, { shown: [], scheduled: [] });
    const isNew = ({ id }: { id: string }): boolean => !store.getState().shown.includes(id);
    const isFuture = ({ dueAt }: { dueAt: string }): boolean => Date.parse(dueAt) > Date.now();
    const toCome = reminders
      .filter((reminder) => isFuture(reminder) && !pushes.some(({ id }) => id === reminder.id))
      .slice(0, SCHEDULED);

    for (const reminder of store.getState().scheduled) {
      if (!isFuture(reminder)) await markShown(store, reminder.id);
      else if (!toCome.some(({ id }) => id === reminder.id)) {
        await this.notifier.unschedule(reminder.id);
        await store.setState({ scheduled: without(store, reminder.id) });
      }
    }
    for (const push of pushes) {
      if (!isNew(push)) continue;
      await this.notifier.show(push);
      await markShown(store, push.id);
    }
    for (const reminder of toCome.filter(isNew))
      if (await this.notifier.schedule(reminder))
        await store.setState({ scheduled: [...without(store, reminder.id), reminder] });
  }
}

function without(store: KeptStore<State>, id: string): State["scheduled"] {
  return store.getState().scheduled.filter((reminder) => reminder.id !== id);
}

async function markShown(store: KeptStore<State>, id: string): Promise<void> {
  await store.setState({
    shown: [...store.getState().shown, id].slice(-REMEMBERED),
    scheduled: without(store, id),
  });
}
