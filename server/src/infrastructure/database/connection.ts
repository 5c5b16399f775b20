import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { inTurn } from "../../application/locking.ts";
import type { Locks } from "../../application/ports.ts";
import type { Db } from "../../db/queries.ts";
import { installation } from "../../db/schema.ts";
import { packageFile } from "../packageFiles.ts";
import type { Settings } from "../settings.ts";
import { openEmbedded, startEmbedded } from "./embedded.ts";
import { advisoryLocks, fileLocks } from "./locks.ts";
import { watchForFreezing } from "./watchdog.ts";

const CONNECT_TIMEOUT_MS = 4000;

/** Both engines speak the same protocol, so one driver serves them. */
export type DatabaseAddress = { url: string } | { socketDir: string };

export interface Database {
  db: Db;
  locks: Locks;
  address: DatabaseAddress;
  close(): Promise<void>;
}

export function connectTo(address: DatabaseAddress): Database {
  const embedded = "socketDir" in address;
  const config = embedded
    ? { host: address.socketDir, port: 5432, user: "postgres", database: "postgres", ssl: false }
    : { connectionString: address.url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  // A lost connection fails its own query, and the pool replaces it.
  const ignore = (): void => undefined;
  const pool = new pg.Pool(config).on("error", ignore).on("connect", (client) => client.on("error", ignore));
  if (!embedded) watchForFreezing(pool, config);
  return {
    db: drizzle(pool, { casing: "snake_case" }),
    locks: embedded ? fileLocks(address.socketDir) : advisoryLocks(config),
    address,
    close: () => pool.end(),
  };
}

/** The address without its password. */
export function nameOfPostgres(url: string): string {
  const { database, host, port } = new pg.Client(url);
  return `PostgreSQL, ${database} at ${host}:${port}`;
}

/** Opens and migrates PostgreSQL if DATABASE_URL is set, or else the embedded database. */
export async function openDatabase(
  settings: Settings,
  role: "server" | "command" | "memory",
  log: (line: string) => void,
): Promise<Database> {
  const url = role === "memory" ? undefined : settings.DATABASE_URL;
  const embedded = url
    ? null
    : await (role === "memory" ? startEmbedded() : openEmbedded(settings.DATA_DIR, role, log));
  const database = connectTo(embedded ? { socketDir: embedded.socketDir } : { url: url as string });
  const close = async (): Promise<void> => {
    await database.close();
    await embedded?.stop();
  };
  try {
    await inTurn(database.locks, "migration", async () => {
      await migrate(database.db as Parameters<typeof migrate>[0], {
        migrationsFolder: packageFile("migrations"),
      });
      await database.db.insert(installation).values({}).onConflictDoNothing();
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { ...database, close };
}
