// KILLS sets how often each test kills the server.
import { madridDay } from "@destinos/core";
import { execFileSync } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "../../testing/client.ts";
import { cleanUp, later, newDatabase, scratch, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { inventWorld, seeded } from "../../testing/inventedWorld.ts";
import { serveOnLoopback, sourcesResponder } from "../../testing/loopback.ts";
import { serverProcess, until } from "../../testing/processes.ts";
import { RABAT } from "../../testing/somePosts.ts";
import { writeItems, writeSources } from "../../testing/sourceFolder.ts";
import { ingestEverything } from "../application/ingestion/daily.ts";
import { savedSources } from "../infrastructure/sources/savedSources.ts";

const KILLS = Number(process.env.KILLS ?? 3);
const TIMEOUT_MS = 120_000 + KILLS * 30_000;
const random = seeded(5);
const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;
afterEach(cleanUp);

const launch = async (args, env) =>
  later(await serverProcess(["--local", ...args], env), (server) => server.stop("SIGKILL"));

/** A stand-in for the sources, and a database whose clock is at `lastDay`, which keeps the backfill short. */
async function liveSetting(folder, lastDay) {
  const source = later(await serveOnLoopback(sourcesResponder(folder)), (loopback) => loopback.close());
  const server = await TestServer.start({ BOE_BASE_URL: source.url, STAFFING_BASE_URL: source.url });
  await server.guest.setClock(`${lastDay}T12:00:00Z`);
  return { source, server };
}

async function followers(server, count) {
  await server.staffing([RABAT]);
  const { id } = await server.posting(RABAT.code);
  for (let made = 0; made < count; made++)
    await (await server.subscriber()).ok("PUT", "/favourites", { add: [id] });
}

test(
  "killed during ingestion, a rerun ends in the same state",
  async () => {
    const folder = await writeSources(
      scratch(),
      await inventWorld({ posts: 60, items: KILLS * 25, days: 150, lastDay: "2012-06-01" }),
    );
    const { source, server } = await liveSetting(folder, "2012-06-01");
    await server.running.stop();
    const pagesAsked = () => source.received.filter(({ url }) => url.includes("txt.php")).length;
    for (let kill = 0; kill < KILLS; kill++) {
      const target = pagesAsked() + 2 + random.below(8);
      const running = await launch([], { ...server.env, SOURCE_PAUSE_MS: "3" });
      await until(() => pagesAsked() >= target);
      await running.stop("SIGKILL");
    }
    const last = await launch([], server.env);
    await until(() => last.output().includes("0 still unread"));
    await last.stop();

    const clean = await TestServer.start();
    await clean.guest.setClock("2012-06-01T12:00:00Z");
    await clean.shown(ingestEverything(clean.context, savedSources(folder)));
    const stateOf = async (target) => {
      const { holders, holder_mentions } = await target.dump();
      return [
        (await target.guest.get("/gazette?limit=200")).items.map(({ ingestedAt: _, ...item }) => item),
        holders,
        holder_mentions,
        (await target.guest.get("/catalogue")).postings.map(({ updatedAt: _, ...posting }) => posting),
      ];
    };
    expect(await stateOf(await TestServer.start(server.env))).toEqual(await stateOf(clean));
  },
  TIMEOUT_MS,
);

test(
  "killed during purchases, every acknowledged one holds and every receipt can be sent again",
  async () => {
    const env = await newDatabase();
    const buyers = [];
    for (let kill = 0; kill < KILLS; kill++) {
      const running = await launch(["--no-ingest"], env);
      const before = buyers.length;
      const buying = Array.from({ length: 4 }, async () => {
        for (;;) {
          const client = await new Client(running.url).signIn();
          const buyer = {
            client,
            ...(await client.ok("POST", "/local/store/purchase", {
              account: client.device,
              planId: "yearly",
            })),
          };
          buyers.push(buyer);
          buyer.acknowledged = await client.ok("POST", "/entitlements/verify", {
            store: "local",
            receipt: buyer.receipt,
          });
        }
      });
      const ended = Promise.allSettled(buying);
      await until(() => buyers.length > before + 6);
      await sleep(random.below(40));
      await Promise.all([running.stop("SIGKILL"), ended]);
    }
    const { url } = await launch(["--no-ingest"], env);
    for (const { client, receipt, acknowledged } of buyers) {
      client.url = url;
      if (acknowledged)
        expect(await client.get("/me")).toMatchObject({
          plan: "go",
          planExpiresAt: acknowledged.planExpiresAt,
        });
      expect(await client.ok("POST", "/entitlements/verify", { store: "local", receipt })).toMatchObject({
        plan: "go",
        trial: true,
      });
    }
  },
  TIMEOUT_MS,
);

test(
  "killed while sending, no alert is lost or added",
  async () => {
    const server = await TestServer.start();
    await followers(server, 80);
    await server.running.stop();
    const today = madridDay(new Date());
    const folder = scratch();
    const calls = [];
    for (let kill = 0; kill < KILLS; kill++) {
      const running = await launch(["--from", writeItems(folder, calls)], server.env);
      const client = new Client(running.url);
      calls.push(call(`BOE-A-2027-${kill + 1}`, today, [RABAT]));
      writeItems(folder, calls);
      const ingesting = client.send("POST", "/local/ingest").catch(() => undefined);
      await until(async () => (await client.get("/local/outbox?limit=0")).total > kill * 80);
      await Promise.all([running.stop("SIGKILL"), ingesting]);
    }
    await (await launch(["--from", folder], server.env)).stop();
    const after = await TestServer.start(server.env);
    const { items } = await after.guest.get("/local/outbox");
    expect([items.length, new Set(items.map(({ to, gazetteItemId }) => to + gazetteItemId)).size]).toEqual([
      KILLS * 80,
      KILLS * 80,
    ]);
    expect((await after.dump()).outbox.match(/,sent,/g)).toHaveLength(KILLS * 80);
  },
  TIMEOUT_MS,
);

onPostgres("two servers on one PostgreSQL ingest once and alert once", async () => {
  const folder = await writeSources(scratch(), {
    posts: [RABAT],
    items: [call("BOE-A-2012-1", "2012-02-01", [RABAT])],
  });
  const { source, server } = await liveSetting(folder, "2012-02-02");
  await followers(server, 3);
  const pair = await Promise.all([1, 2].map(() => launch([], { ...server.env, SOURCE_PAUSE_MS: "150" })));
  await until(() => pair.some(({ output }) => output().includes("0 still unread")));
  for (const { url } of pair) await until(async () => (await new Client(url).get("/gazette")).total === 1);
  expect(source.received.filter(({ url }) => /txt\.php|20120101/.test(url))).toHaveLength(2);
  expect((await server.guest.get("/local/outbox")).total).toBe(3);
});

// It stops the cluster, so it runs only on its own, with the command that starts or stops it.
(process.env.TEST_PG_CTL ? test : test.skip)("the API recovers after PostgreSQL restarts", async () => {
  const control = (action) =>
    execFileSync("sh", ["-c", `${process.env.TEST_PG_CTL} ${action}`], { stdio: "ignore" });
  const running = await launch(["--no-ingest"], await newDatabase());
  const client = await new Client(running.url).signIn();
  control("stop");
  const during = await Promise.all(
    ["/me", "/health", "/postings"].map((path) => client.send("GET", path)),
  ).finally(() => control("start"));
  expect(during.map(({ status }) => status)).toEqual([503, 503, 200]);
  await until(async () => (await client.send("GET", "/me")).status === 200);
  expect(running.output()).not.toMatch(new RegExp(`${client.token}|${client.email}`));
});
