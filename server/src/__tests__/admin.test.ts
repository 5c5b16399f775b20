import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { cleanUp, embeddedCopy, scratch, TestServer } from "../../testing/harness.ts";
import { award, call } from "../../testing/inventedPages.ts";
import { admin } from "../../testing/processes.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { writeSources } from "../../testing/sourceFolder.ts";

afterEach(cleanUp);
const items = [
  award("BOE-A-2024-1", "2024-03-01", [[RABAT, "EJEMPLO, ANA"]]),
  { ...call("BOE-A-2024-2", "2024-03-02", [LIMA]), page: undefined },
];
const succeeds = (text) => ({ code: 0, output: expect.stringMatching(text) });
const fails = (text) => ({ code: 1, output: expect.stringContaining(text) });

test("commands work through a running server, which shows their changes by the time they exit", async () => {
  const server = await TestServer.start();
  const run = (...args) => admin(server.env, ...args);
  const folder = await writeSources(scratch(), { posts: [RABAT, LIMA], items });
  expect(await run("ingest", "gazette", "--from", folder, "--until", "2024-03-01")).toEqual(
    succeeds("1 new items"),
  );
  expect((await server.guest.get("/gazette")).total).toBe(1);
  expect(await run("ingest", "gazette", "--from", folder)).toEqual(succeeds("1 still unread"));
  expect(await run("import", "staffing", join(folder, "staffing.xlsx"), "--as-of", "2025-01-01")).toEqual(
    succeeds("2 posts in 2 countries"),
  );
  expect(
    await run("posting", "correct", LIMA.code, "--yearly-allowance", "2800,14", "--groups", "c1"),
  ).toEqual(succeeds("200.01"));
  expect(await server.posting(LIMA.code)).toMatchObject({ specificAllowanceEur: 200.01, groups: ["C1"] });
  expect(await run("posting", "correct", LIMA.code, "--clear")).toEqual(
    succeeds('"specificAllowanceEur": 400,'),
  );
  expect(await run("match", "link", "boe-a-2024-2", LIMA.code)).toEqual(succeeds("Linked"));
  expect(await run("holder", "erase", "Ana Ejemplo")).toEqual(succeeds("Erased 1"));
  expect(await run("status")).toEqual(succeeds(/gazette: ok[^]*BOE-A-2024-2: the page is missing/));

  const user = await server.user();
  expect(await run("user", "grant", user.email, "--days", "30")).toEqual(succeeds(/go, ends[^]*operator/));
  const { id } = await user.ok("POST", "/support", { subject: "Ayuda", message: "Texto\u001b[2J" });
  expect(await run("tickets", "list")).toEqual(succeeds(/Ayuda\n +Texto \[2J/));
  expect(await run("tickets", "answer", id, "Hecho")).toEqual(succeeds("Answered"));
  expect((await user.get("/local/outbox")).items).toMatchObject([{ to: user.email, subject: "Re: Ayuda" }]);
  await run("tickets", "close", id);
  expect(await run("tickets", "list")).toEqual(succeeds("No tickets"));
  const receipt = await user.buy();
  await run("user", "revoke", user.email);
  expect((await user.ok("POST", "/entitlements/verify", { store: "local", receipt })).plan).toBe("free");
  await run("user", "sign-out", user.email);
  expect((await user.send("GET", "/me")).status).toBe(401);
});

test("unusable input exits non-zero and names the cause", async () => {
  const env = embeddedCopy();
  const junk = join(scratch(), "junk.xlsx");
  writeFileSync(junk, "not a workbook");
  expect(await admin(env, "ingest", "gazette", "--from", scratch())).toEqual(fails("no boe/sumario"));
  expect(await admin(env, "ingest", "gazette", "--since", "yesterday")).toEqual(fails("YYYY-MM-DD"));
  expect(await admin(env, "import", "staffing", junk)).toEqual(fails("not a readable .xlsx"));
  expect(await admin(env, "import", "pay", "nowhere.csv")).toEqual(fails("not a file"));
  expect(await admin(env, "restore", junk)).toEqual(fails("not a usable backup"));
  expect(await admin(env, "posting", "show", "1")).toEqual(fails("No posting"));
  expect(await admin(env, "holder", "erase", "--help")).toEqual(
    succeeds("Usage: destinos-admin holder erase"),
  );
});

test("the embedded database has one owner, and comes back whole from a backup", async () => {
  const env = embeddedCopy();
  const server = await TestServer.start(env);
  const user = await server.subscriber();
  const backup = join(scratch(), "backup.tar.gz");
  await expect(TestServer.start(env)).rejects.toThrow("Another server is using");
  expect(await admin(env, "backup", backup)).toEqual(succeeds("Wrote"));
  expect(await admin(env, "backup", backup)).toEqual(fails("exists already"));
  expect(await admin(env, "restore", backup)).toEqual(fails("Stop it before"));
  await user.ok("DELETE", "/me");
  await server.running.stop();

  const together = await Promise.all([
    admin(env, "restore", backup),
    admin(env, "status"),
    admin(env, "status"),
  ]);
  expect(together.map(({ code }) => code)).toEqual([0, 0, 0]);
  user.url = (await TestServer.start(env)).running.url;
  expect((await user.get("/me")).plan).toBe("go");
});
