import { open } from "node:fs/promises";
import { join } from "node:path";
import extensions from "fs-native-extensions";
import pg from "pg";
import type { Locks } from "../../application/ports.ts";

/** The operating system's file locks. The embedded database has one session, so its advisory locks exclude nobody. */
export function fileLocks(folder: string): Locks {
  return {
    async tryAcquire(name) {
      const file = await open(join(folder, `${name}.lock`), "a");
      if (extensions.tryLock(file.fd)) return () => file.close();
      await file.close();
      return null;
    },
  };
}

/** PostgreSQL's advisory locks, each on a connection of its own that takes the lock with it. */
export function advisoryLocks(config: pg.ClientConfig): Locks {
  return {
    async tryAcquire(name) {
      const client = new pg.Client({ ...config, query_timeout: config.connectionTimeoutMillis });
      await client.on("error", () => undefined).connect();
      const { rows } = await client
        .query<{ held: boolean }>("select pg_try_advisory_lock(hashtext($1)) as held", [name])
        .catch(async (error: unknown) => {
          await client.end();
          throw error;
        });
      if (rows[0]?.held) return () => client.end();
      await client.end();
      return null;
    },
  };
}
