// formats/ holds a backup of invented data for each released format. Add to it, and never replace a file.
import { cleanUp, scratch, TestServer } from "../../testing/harness.ts";
import { call, decree } from "../../testing/inventedPages.ts";
import { admin } from "../../testing/processes.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";

const RABAT_ID = "804d09ac-043a-5900-821c-f1013e8c0833";
afterAll(cleanUp);

test("a database in format 1 opens whole, and ingestion carries on from it", async () => {
  const env = { DATA_DIR: scratch() };
  expect((await admin(env, "restore", packageFile("src/__tests__/formats/database-1.tar.gz"))).code).toBe(0);
  const server = await TestServer.start(env);
  await server.guest.setClock("2027-01-07T13:00:00Z");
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
