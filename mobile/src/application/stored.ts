import type { z } from "zod";
import { Observable } from "./observable";
import type { KeyValueStore } from "./ports";

/** A value kept on the phone, under a key that names its format's version. */
export class Stored<T> extends Observable<T> {
  /** True while the newest value is not on disk. */
  readonly unsaved = new Observable(false);
  private writing: Promise<void> = Promise.resolve();

  private constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
    value: T,
  ) {
    super(value);
  }

  static async open<T>(
    store: KeyValueStore,
    key: string,
    schema: z.ZodType<T>,
    initial: T,
  ): Promise<Stored<T>> {
    const text = await store.getItem(key);
    try {
      return new Stored(store, key, text === null ? initial : schema.parse(JSON.parse(text)));
    } catch {
      // Set aside, not overwritten, so that a later release can still recover it.
      await store.setItem(`${key}.unreadable`, text ?? "");
      return new Stored(store, key, initial);
    }
  }

  override set(value: T): void {
    this.writing = this.writing
      .then(() => this.store.setItem(this.key, JSON.stringify(this.get())))
      .then(
        () => this.unsaved.set(false),
        () => this.unsaved.set(true),
      );
    super.set(value);
  }

  update(changes: Partial<T>): void {
    this.set({ ...this.get(), ...changes });
  }

  saved(): Promise<void> {
    return this.writing;
  }
}
