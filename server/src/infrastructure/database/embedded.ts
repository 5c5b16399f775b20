import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { buffer } from "node:stream/consumers";
import { finished } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import { createGunzip } from "node:zlib";
import { InputError, reasonOf } from "../../domain/errors.ts";
import { packageFile } from "../packageFiles.ts";
import { BACKUP_SOCKET, WIRE_SOCKET, type EmbeddedTask } from "./embeddedTask.ts";
import { fileLocks } from "./locks.ts";

export interface Embedded {
  socketDir: string;
  stop(): Promise<void>;
}

const SOCKET_PREFIX = "destinos-db-";
const OWNER_LOCK = "owner";
/** Holds the socket's folder while a server runs, so that commands can work through it. */
const ADDRESS_FILE = "server.address";

const startThread = (task: EmbeddedTask): Worker =>
  new Worker(packageFile("dist", "embeddedThread.js"), { workerData: task });

/** Builds a database beside its place, so that a crash leaves no half-made one. The thread's memory goes with it. */
async function createIn(dataDir: string, backup?: string): Promise<string> {
  const folder = join(dataDir, "postgres.new");
  await rm(folder, { recursive: true, force: true });
  await once(startThread({ folder, backup }), "exit");
  return folder;
}

export async function startEmbedded(folder?: string): Promise<Embedded> {
  const socketDir = await mkdtemp(join(tmpdir(), SOCKET_PREFIX));
  const thread = startThread({ folder, socketDir });
  await once(thread, "message");
  return {
    socketDir,
    async stop() {
      thread.postMessage("stop");
      await once(thread, "exit");
      await rm(socketDir, { recursive: true, force: true });
    },
  };
}

async function answers(socketDir: string): Promise<boolean> {
  const socket = connect(join(socketDir, WIRE_SOCKET));
  return once(socket, "connect").then(
    () => Boolean(socket.destroy()),
    () => false,
  );
}

/** Takes the folder's lock, or finds the server that has it. A command that has it is waited for. */
async function claim(
  dataDir: string,
  onWait?: () => void,
): Promise<{ release: () => Promise<void> } | { servedAt: string }> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  for (let tries = 0; ; tries++) {
    const release = await fileLocks(dataDir).tryAcquire(OWNER_LOCK);
    const servedAt = await readFile(join(dataDir, ADDRESS_FILE), "utf8").catch(() => "");
    if (release) {
      if (basename(servedAt).startsWith(SOCKET_PREFIX) && !(await answers(servedAt)))
        await rm(servedAt, { recursive: true, force: true });
      await rm(join(dataDir, ADDRESS_FILE), { force: true });
      return { release };
    }
    if (servedAt && (await answers(servedAt))) return { servedAt };
    if (tries === 10) onWait?.();
    await sleep(200);
  }
}

export function hasEmbedded(dataDir: string): boolean {
  return existsSync(join(dataDir, "postgres"));
}

/** Only one process ever opens the folder: two would destroy it. */
export async function openEmbedded(
  dataDir: string,
  role: "server" | "command",
  log: (line: string) => void,
): Promise<Embedded> {
  const claimed = await claim(dataDir, () => log(`Waiting for another process that is using ${dataDir}.`));
  if ("servedAt" in claimed) {
    if (role === "server")
      throw new InputError(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`);
    return { socketDir: claimed.servedAt, stop: async () => undefined };
  }
  const folder = join(dataDir, "postgres");
  if (!hasEmbedded(dataDir)) await rename(await createIn(dataDir), folder);
  const { socketDir, stop } = await startEmbedded(folder);
  if (role === "server") await writeFile(join(dataDir, ADDRESS_FILE), socketDir);
  return {
    socketDir,
    async stop() {
      await rm(join(dataDir, ADDRESS_FILE), { force: true });
      await stop();
      await claimed.release();
    },
  };
}

export async function backUpEmbedded(socketDir: string, file: string): Promise<void> {
  if (existsSync(file)) throw new InputError(`${file} exists already. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    const bytes = await buffer(connect(join(socketDir, BACKUP_SOCKET)));
    // A database that stops midway ends the stream as a whole one does, but what it sent does not unpack.
    await finished(createGunzip().end(bytes).resume());
    if (bytes.length === 0) throw new Error("the database sent nothing");
    await writeFile(partial, bytes, { mode: 0o600, flush: true });
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw new InputError(`No backup was written: ${reasonOf(error)}`);
  }
}

/** Gives the folder where the replaced database is kept, if there was one. */
export async function restoreEmbedded(dataDir: string, file: string): Promise<string | null> {
  const claimed = await claim(dataDir);
  if ("servedAt" in claimed) throw new InputError(`A server is using ${dataDir}. Stop it before restoring.`);
  try {
    const restored = await createIn(dataDir, file).catch((error: unknown) => {
      throw new InputError(`${file} is not a usable backup: ${reasonOf(error)}`);
    });
    const folder = join(dataDir, "postgres");
    const kept = existsSync(folder) ? `${folder}.replaced-${Date.now()}` : null;
    if (kept) await rename(folder, kept);
    await rename(restored, folder);
    return kept;
  } finally {
    await claimed.release();
  }
}
