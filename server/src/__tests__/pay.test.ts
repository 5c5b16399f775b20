// Pay tables, multipliers and city figures, from the files to the API. The posts and the imported figures are invented.
import { estimatePosting } from "@destinos/core";
import { readFileSync } from "node:fs";
import { cleanUp, scratch, TestServer } from "../../testing/harness.ts";
import { admin } from "../../testing/processes.ts";
import { LIMA, post, RABAT, RABAT_CONSULATE } from "../../testing/somePosts.ts";
import { importCities } from "../application/ingestion/cityImports.ts";
import { importModules, importPay } from "../application/ingestion/payImports.ts";
import { referenceFiles } from "../db/schema.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";
import { loadReferenceFiles } from "../infrastructure/referenceFiles.ts";

const BRUSSELS = post("Bruselas", "embassy", "7000004");
const LYON = post("Lyon", "consulate", "7000005");
const HAVANA = post("La Habana", "embassy", "7000006");
const FLAT_TABLE =
  "concept,key,value\nyear,,2027\nbase,A1,1300\ntriennium,A1,50\nlevel,26,800\nirpf_rate,,0.15\nsocial_rate,,0.065";

let server, go;
beforeAll(async () => {
  server = await TestServer.start();
  await server.guest.setClock("2027-01-10T12:00:00Z");
  await server.staffing([RABAT, RABAT_CONSULATE, LIMA, BRUSSELS, LYON, HAVANA]);
  go = await server.subscriber();
});
afterAll(cleanUp);

const tableOf = async ({ guest }) => (await guest.get("/catalogue")).salaryTable;
const cityOf = async ({ code }) => go.get(`/postings/${(await server.posting(code)).id}/city`);

test("a new database has the provisional 2027 table, and city figures that say their reach", async () => {
  expect(await tableOf(server)).toMatchObject({ year: 2027, provisional: true });
  expect(await cityOf(BRUSSELS)).toMatchObject({ colIndex: 108.1, qualityOfLife: 95.1 });
  expect((await cityOf(LYON)).figures).toMatchObject([
    { metric: "colIndex", value: 121.1, reach: "station", station: "París", year: 2026 },
    { metric: "housingIndex", reach: "station" },
    { metric: "groceriesIndex", reach: "country", year: 2021 },
    { metric: "qualityOfLife", reach: "country", year: 2023 },
  ]);
  expect(await cityOf(LIMA)).toMatchObject({ colIndex: null, housingIndex: null });
});

test("anyone may know which figures a city has, and none of their values", async () => {
  const { cities } = await server.guest.get("/cities/coverage");
  expect(cities[(await server.posting(HAVANA.code)).cityId]).toEqual([
    { topic: "quality", reach: "country", station: null },
  ]);
  expect(JSON.stringify(Object.values(cities))).not.toMatch(/\d/);
});

test("a posting's amount counts first, then its country's multiplier, then its city's amount", async () => {
  const indemnities = () =>
    Promise.all(
      [RABAT, RABAT_CONSULATE].map(async ({ code }) => {
        const { estimate } = estimatePosting(await tableOf(server), await server.posting(code));
        return estimate.multiplier === 2.25 ? "multiplier" : estimate.module;
      }),
    );
  await server.importText(importModules, `posting,city,monthly_eur\n,Rabat,1500\n${RABAT.code},,2000`);
  expect(await indemnities()).toEqual([200_000, 150_000]);
  await server.importText(importModules, "country;M1;M2\nMarruecos;1,5;1,5");
  expect(await indemnities()).toEqual([200_000, "multiplier"]);
  await server.importText(importModules, "country,multiplier\nMA,unknown");
  expect(await indemnities()).toEqual([200_000, 150_000]);
});

test("the Official Journal's table gives a cost outside Europe, against the Madrid that we ship", async () => {
  const journal =
    "Place of employment;Economic parity July 2026;Exchange rate July 2026 (*1);Weighting July 2026 (*2)\nPeru;3,5;4,1;85,5";
  const { cityId } = await server.posting(LIMA.code);
  const topics = async () =>
    (await server.guest.get("/cities/coverage")).cities[cityId].map(({ topic }) => topic);
  expect(await topics()).not.toContain("cost");
  await server.importText(importCities, journal);
  expect((await topics())[0]).toBe("cost");
  expect((await cityOf(LIMA)).figures[0]).toMatchObject({
    value: 92.4,
    reach: "city",
    excludesHousing: true,
  });
});

test("a later release's files replace ours, and never the operator's", async () => {
  await server.importText(importPay, FLAT_TABLE);
  await server.importText(importCities, "city,year,source,col_index\nBruselas,2025,Invented,111");
  await server.context.db.update(referenceFiles).set({ digest: "an earlier release's" });
  await server.shown(loadReferenceFiles(server.context));
  const table = await tableOf(server);
  expect(table).toMatchObject({ year: 2027, provisional: false, irpfRate: 0.15 });
  expect(table.raises.at(-1)).toEqual({ year: 2027, rate: 0.045 });
  expect(await cityOf(BRUSSELS)).toMatchObject({ colIndex: 111, qualityOfLife: 95.1 });
});

test("favourites keep their order of preference, and a new one comes last", async () => {
  const [a, b, c, d] = (await server.guest.get("/catalogue")).postings.map(({ id }) => id);
  const edit = async (edits) => (await go.ok("PUT", "/favourites", edits)).postingIds;
  expect(await edit({ add: [a, b, c], order: [c, "gone", c, d, b] })).toEqual([c, b, a]);
  expect(await edit({ add: [d], remove: [b] })).toEqual([c, a, d]);
  expect(await (await server.client().signIn(go.email)).get("/favourites")).toEqual({
    postingIds: [c, a, d],
  });
});

test("a database in format 1 gets the new tables and figures, and the operator's own 2026 then counts", async () => {
  const env = { DATA_DIR: scratch() };
  await admin(env, "restore", packageFile("src/__tests__/formats/database-1.tar.gz"));
  const upgraded = await TestServer.start(env);
  expect(await tableOf(upgraded)).toMatchObject({ year: 2027, provisional: true });
  expect((await upgraded.guest.get("/info")).citySources).toContain("UNDP, Human Development Index × 100");

  const ours = readFileSync(packageFile("data", "pay-2026.csv"), "utf8");
  expect(await upgraded.importText(importPay, ours)).toContain("the provisional 2027 table");
  expect(await upgraded.importText(importPay, ours.replace("1387.24", "1394.18"))).toContain("use the 2026");
});
