import { distinct, inPreferredOrder, MAX_FAVOURITES } from "@destinos/core";
import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeptStore } from "./keptStore";
import type { Api } from "./ports";
import type { Session } from "./session";

const ids = z.lazy(() => z.array(z.string()));

export const favouritesSchema = z.lazy(() =>
  z.object({
    /** Saved as a guest, or left over from a merge that did not fit. */
    onDevice: ids,
    /** The ones in `onDevice` that the account turned down. */
    notSaved: ids,
    /** The server's list, and the edits that it has not seen yet. */
    account: z
      .object({ userId: z.string(), saved: ids, add: ids, remove: ids, order: ids.optional() })
      .nullable(),
  }),
);
export type FavouritesState = z.infer<typeof favouritesSchema>;
export const NO_FAVOURITES: FavouritesState = { onDevice: [], notSaved: [], account: null };

const without = (list: string[], dropped: string[]): string[] => list.filter((id) => !dropped.includes(id));

export function favouriteIds({ onDevice, account }: FavouritesState, userId: string | undefined): string[] {
  if (!account || account.userId !== userId) return onDevice;
  const all = [...without(account.saved, account.remove), ...account.add, ...onDevice];
  return inPreferredOrder(all, account.order ?? []);
}

/** Favourites change at once on the phone, and reach the account as edits whenever the server answers. */
export class Favourites {
  /** Whether the last exchange with the server failed. */
  readonly sending = createStore(() => ({ failed: false }));
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly api: Api,
    private readonly session: Session,
    readonly state: KeptStore<FavouritesState>,
  ) {}

  private accountOf(userId: string): NonNullable<FavouritesState["account"]> {
    const { account } = this.state.getState();
    return account?.userId === userId ? account : { userId, saved: [], add: [], remove: [] };
  }

  get hasUnsentEdits(): boolean {
    const { account } = this.state.getState();
    return account !== null && (account.add.length + account.remove.length > 0 || Boolean(account.order));
  }

  /** False if the list is full. */
  toggle(id: string): boolean {
    const userId = this.session.me?.id;
    const { onDevice, notSaved } = this.state.getState();
    const current = favouriteIds(this.state.getState(), userId);
    const adding = !current.includes(id);
    if (adding && current.length >= MAX_FAVOURITES) return false;

    const added = adding ? [id] : [];
    const device = {
      onDevice: [...without(onDevice, [id]), ...(userId ? [] : added)],
      notSaved: without(notSaved, [id]),
    };
    if (!userId) this.state.setState(device);
    else {
      const account = this.accountOf(userId);
      this.state.setState({
        ...device,
        account: {
          ...account,
          add: [...without(account.add, [id]), ...added],
          remove: [...without(account.remove, [id]), ...(adding ? [] : [id])],
        },
      });
      void this.sync();
    }
    return true;
  }

  /** Puts the favourites in this order of preference. */
  reorder(order: string[]): void {
    const userId = this.session.me?.id;
    this.state.setState(({ onDevice }) => ({
      onDevice: inPreferredOrder(onDevice, order),
      ...(userId && { account: { ...this.accountOf(userId), order } }),
    }));
    if (userId) void this.sync();
  }

  /** Sends the waiting edits and takes the account's list. A failure leaves them waiting. */
  sync(): Promise<void> {
    return this.inTurn(() => this.exchange()).then(
      () => this.sending.setState({ failed: false }),
      () => this.sending.setState({ failed: true }),
    );
  }

  /** Tries again what the disk or the server failed to take. */
  async retryUnsaved(): Promise<void> {
    if (this.state.onDisk.getState().failed) await this.state.setState({});
    const { onDevice, notSaved } = this.state.getState();
    if (this.hasUnsentEdits || onDevice.length > notSaved.length) await this.sync();
  }

  private async exchange(): Promise<void> {
    const userId = this.session.me?.id;
    if (!userId) return;
    const sent = this.accountOf(userId);
    const add = distinct([...sent.add, ...this.state.getState().onDevice]);
    const reply = await this.api("editFavourites", { body: { add, remove: sent.remove, order: sent.order } });
    if (this.session.me?.id !== userId) return;

    // Edits made while the request was under way stay waiting.
    const now = this.accountOf(userId);
    const notSaved = without(reply.notSaved, now.remove);
    this.state.setState({
      onDevice: distinct([...without(this.state.getState().onDevice, add), ...notSaved]),
      notSaved,
      account: {
        userId,
        saved: reply.postingIds,
        add: without(now.add, add),
        remove: without(now.remove, sent.remove),
        order: now.order === sent.order ? undefined : now.order,
      },
    });
  }

  /** After a session that ended by itself, unsent edits wait for the same user's return. */
  forgetAccount(keepUnsent: boolean): void {
    const { account } = this.state.getState();
    this.state.setState({
      notSaved: [],
      account: keepUnsent && account && this.hasUnsentEdits ? { ...account, saved: [] } : null,
    });
  }
}
