// formats/ holds a backup of invented data for each released format. Add to it, and never replace a file.
import { cleanUp, scratch, TestServer } from "../../testing/harness.ts";
import { call, decree } from "../../testing/inventedPages.ts";
import { admin } from "../../testing/processes.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";

const RABAT_ID = "804d09ac-043a-5900-821c-f1013e8c0833";
const LIMA_ID = "4bac3bc2-3bb8-5801-b799-8ba92c8a6d0d";
afterAll(cleanUp);

/** A server on a restored sample, at a moment within its user's trial. */
async function serverOn(sample, now) {
  const env = { DATA_DIR: scratch() };
  expect((await admin(env, "restore", packageFile("src/__tests__/formats", sample))).code).toBe(0);
  const server = await TestServer.start(env);
  await server.guest.setClock(now);
  return server;
}

test("a database in format 1 opens whole, and ingestion carries on from it", async () => {
  const server = await serverOn("database-1.tar.gz", "2027-01-07T13:00:00Z");
  await server.ingest(
    call("BOE-A-2027-900003", "2027-01-05", [RABAT]),
    decree(
      "BOE-A-2027-900004",
      "2027-01-06",
      "dismiss",
      "Embajadora de España en Marruecos",
      "Persona Ejemplo Suprimida",
    ),
  );

  const user = Object.assign(server.client(), { token: "test-session" });
  expect(await user.get("/me")).toMatchObject({
    email: "test@example.org",
    planStatus: "trial",
    emailAlerts: false,
  });
  expect(await user.get("/favourites")).toEqual({ postingIds: [RABAT_ID] });
  expect(await user.get(`/postings/${RABAT_ID}`)).toMatchObject({
    active: true,
    specificAllowanceEur: 1000,
    abroadModuleEur: 2000,
    calls: [{ gazetteRef: "BOE-A-2027-900003" }],
  });
  expect((await user.get(`/postings/${RABAT_ID}/holders`)).items).toMatchObject([
    { displayName: "Persona Ejemplo Actual" },
  ]);
  expect((await user.get(`/postings/${RABAT_ID}/city`)).colIndex).toBe(71.5);
  expect((await server.posting(LIMA.code)).level).toBe(20);
  expect((await user.get("/jobs")).items).toMatchObject([{ role: "Auxiliar" }]);
  expect((await user.get("/local/outbox")).total).toBe(2);
  expect((await server.client("guest-device").get("/assistant/usage")).remaining).toBe(4);
  const tables = await server.dump();
  expect(tables.support_tickets).toContain("Invented subject");
  expect(JSON.stringify(tables)).not.toContain("Ejemplo Suprimida");
});

test("a database in format 2 opens whole, and alerts nobody again", async () => {
  const server = await serverOn("database-2.tar.gz", "2027-01-10T20:00:00Z");
  await server.ingest(
    call("BOE-A-2027-900003", "2027-01-05", [{ ...RABAT, duties: "Funciones inventadas." }]),
  );

  const user = Object.assign(server.client(), { token: "test-session" });
  expect(await user.get("/me")).toMatchObject({ planStatus: "trial", resultAlerts: false });
  expect(await user.get("/favourites")).toEqual({ postingIds: [LIMA_ID, RABAT_ID] });
  expect((await user.get("/searches")).items).toMatchObject([
    { name: "Marruecos", filter: { country: "MA" } },
  ]);
  expect((await user.get("/me/alerts")).items).toMatchObject([{ kind: "call" }]);
  expect((await user.get("/local/outbox")).total).toBe(2);
  expect(await user.get(`/postings/${RABAT_ID}`)).toMatchObject({
    abroadModuleEur: 2000,
    openUntil: "2027-01-29",
    lastCall: { duties: "Funciones inventadas." },
  });
  expect(await server.posting(LIMA.code)).toMatchObject({ level: 20, vacant: true, abroadMultiplier: 2.5 });
  expect((await server.posting("7000004")).ministry).toBe("economia");
  expect((await user.get(`/postings/${LIMA_ID}/holders`)).items).toMatchObject([
    { displayName: "Persona Ejemplo Añadida" },
  ]);
  expect((await user.get(`/postings/${RABAT_ID}/city`)).colIndex).toBe(71.5);
  expect((await user.get("/jobs")).items).toMatchObject([{ role: "Auxiliar" }]);
  const repeated = { question: "Puestos en Lima", requestId: "invented-request" };
  expect((await server.client("guest-device").ok("POST", "/assistant", repeated)).remaining).toBe(4);
  const tables = await server.dump();
  expect(tables.support_tickets).toContain("Invented subject");
  expect(JSON.stringify(tables)).not.toContain("Ejemplo Suprimida");
});
