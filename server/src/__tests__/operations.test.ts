import { once } from "node:events";
import { readdirSync, readFileSync, renameSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import pg from "pg";
import {
  addressedDatabase,
  cleanUp,
  embeddedCopy,
  later,
  scratch,
  TestServer,
} from "../../testing/harness.ts";
import { admin, startProgram, until } from "../../testing/processes.ts";
import { backUpEmbedded } from "../infrastructure/database/embedded.ts";
import { BACKUP_SOCKET } from "../infrastructure/database/embeddedTask.ts";
import { jsonLog } from "../infrastructure/logging.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";
import { isProxyIn } from "../infrastructure/proxies.ts";
import { readSettings } from "../infrastructure/settings.ts";

let server;
beforeAll(async () => (server = await TestServer.start({ RATE_LIMIT: "on" })));
afterAll(cleanUp);

describe("proxies", () => {
  const ticketFrom = async (forwarded) =>
    (
      await fetch(`${server.running.url}/api/support`, {
        method: "POST",
        headers: { "x-forwarded-for": forwarded },
      })
    ).status;

  test.each([
    [(n) => `203.0.113.1:${5000 + n}`, "203.0.113.2:5000"],
    [(n) => `[2001:db8:1::${n}]:${5000 + n}`, "2001:db8:2::1"],
    [(n) => `198.51.100.${n}, 203.0.113.3, 127.0.0.1:${5000 + n}`, "203.0.113.4"],
  ])("behind one on loopback, each user has a rate limit of their own %#", async (user, another) => {
    for (let n = 1; n <= 10; n++) expect(await ticketFrom(user(n))).toBe(400);
    expect([await ticketFrom(user(11)), await ticketFrom(another)]).toEqual([429, 400]);
  });

  test.each([
    [undefined, [true, true, false]],
    ["none", [false, false, false]],
    ["192.0.2.0/24, ::1", [false, true, true]],
  ])("TRUST_PROXY=%s", (TRUST_PROXY, expected) => {
    const trusts = isProxyIn(readSettings({ TRUST_PROXY }).TRUST_PROXY);
    expect(["::ffff:127.0.0.1", "::1", "192.0.2.9:80"].map(trusts)).toEqual(expected);
  });

  test.each(["1", "true", "10.1", "proxy.example.org", "192.0.2.0/33"])(
    "TRUST_PROXY=%s is refused",
    (TRUST_PROXY) => {
      expect(() => readSettings({ TRUST_PROXY })).toThrow("TRUST_PROXY: expected");
    },
  );

  test("production beyond loopback must be told about them", async () => {
    const env = { HOST: "0.0.0.0", DATABASE_URL: "postgres://127.0.0.1:9/unused" };
    await expect(TestServer.start(env, "production")).rejects.toThrow("set TRUST_PROXY");
  });
});

test("headers that are too large get the usual error body", async () => {
  const reply = await fetch(`${server.running.url}/api/postings?q=${"a".repeat(20_000)}`);
  expect([reply.status, await reply.json()]).toEqual([
    431,
    { code: "headers_too_large", message: expect.any(String) },
  ]);
});

test("a fault is logged with its stack, and without the failed query's values", async () => {
  const entries = [];
  const fault = await server.context.db
    .execute(sql`select ${"a\n    at secret"} from missing`)
    .catch((error) => error);
  jsonLog({ write: (line) => entries.push(JSON.parse(line)) })("GET /me\u009b failed.", fault);
  expect(entries).toMatchObject([
    { level: 50, msg: "GET /me  failed.", stack: expect.stringMatching(/"missing" does not exist\n +at /) },
  ]);
  expect(entries[0].stack).not.toContain("secret");
});

test("a frozen PostgreSQL gives a 503, and the server recovers with it", async () => {
  const { host, port, database } = new pg.Client((await addressedDatabase()).DATABASE_URL);
  // A frozen server gets its messages late, once it runs again.
  let running = Promise.resolve();
  const relay = createServer((near) => {
    const far = host.startsWith("/") ? connect(join(host, `.s.PGSQL.${port}`)) : connect(port, host);
    near
      .on("data", (bytes) => running.then(() => far.write(bytes)))
      .on("close", () => far.destroy())
      .on("error", () => far.destroy());
    far.on("error", () => near.destroy()).pipe(near);
  });
  await once(later(relay, () => relay.close()).listen(0, "127.0.0.1"), "listening");
  const behind = await TestServer.start({
    DATABASE_URL: `postgres://postgres@127.0.0.1:${relay.address().port}/${database}`,
  });
  const user = await behind.user();

  let thaw;
  running = new Promise((resolve) => (thaw = resolve));
  const replies = await Promise.all([
    user.send("PUT", "/favourites", {}),
    ...Array.from({ length: 15 }, () => user.send("GET", "/health")),
  ]);
  expect(new Set(replies.map(({ status, body }) => `${status} ${body.code}`))).toEqual(
    new Set(["503 unavailable"]),
  );
  thaw();
  await until(async () => (await user.send("GET", "/me")).status === 200);
});

test("an admin command names its database, and makes none where it was not told to", async () => {
  const PWD = scratch();
  expect(await admin({ PWD }, "job-pages", "list")).toEqual({
    code: 1,
    output: expect.stringMatching(/DATABASE_URL.*DATA_DIR/),
  });
  expect(readdirSync(PWD)).toEqual([]);

  renameSync(embeddedCopy().DATA_DIR, join(PWD, ".data"));
  const { child, exited } = startProgram("admin", ["job-pages", "list"], { PWD });
  expect(await once(child.stderr, "data")).toEqual([expect.stringContaining(join(PWD, ".data"))]);
  expect(await exited).toBe(0);
});

test("terminal escapes are not printed", async () => {
  expect((await admin({}, "import", "pay", "a\u001b[2J\u009b\u202eb")).output).toBe(
    "a [2J  b is not a file.\n",
  );
});

test.each([0, 20])("a backup that is cut off after %i bytes leaves no file", async (size) => {
  const [sockets, folder] = [scratch(), scratch()];
  const database = createServer((socket) =>
    socket.end(gzipSync("A backup that does not arrive whole").subarray(0, size)),
  );
  await once(later(database, () => database.close()).listen(join(sockets, BACKUP_SOCKET)), "listening");
  await expect(backUpEmbedded(sockets, join(folder, "backup.tar.gz"))).rejects.toThrow(
    "No backup was written",
  );
  expect(readdirSync(folder)).toEqual([]);
});

test("an install from the git URL, which reads only the root's package.json, gets all that the server needs", () => {
  const [root, own] = ["../package.json", "package.json"].map((path) =>
    JSON.parse(readFileSync(packageFile(path), "utf8")),
  );
  expect(Object.keys(root.bin)).toEqual(Object.keys(own.bin));
  expect(root.files).toEqual(expect.arrayContaining(own.files.map((path) => `server/${path}`)));
});
