import { cleanUp, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { LIMA, RABAT, RABAT_CONSULATE } from "../../testing/somePosts.ts";

let server;
beforeAll(async () => {
  server = await TestServer.start();
  await server.guest.setClock("2027-01-06T12:00:00Z");
  await server.staffing([RABAT, RABAT_CONSULATE, LIMA]);
  await server.ingest(
    call("BOE-A-2027-1", "2027-01-02", [LIMA]),
    call("BOE-A-2024-2", "2024-03-05", [RABAT]),
  );
});
afterAll(cleanUp);

const codes = ({ items }) => items.map(({ postCode }) => postCode);

test("a list says how its words were read", async () => {
  const found = await server.guest.get("/postings?q=canciler+africa");
  expect(codes(found).sort()).toEqual([RABAT.code, RABAT_CONSULATE.code]);
  expect(found.query).toMatchObject({
    conditions: [{ type: "words" }, { type: "place", anyOf: [{ region: "africa" }] }],
    corrections: [{ typed: "canciler", read: "canciller" }],
  });
});

test("a typed level applies for GO, and is reported as locked to a guest", async () => {
  const path = "/postings?q=nivel+18";
  expect(await server.guest.get(path)).toMatchObject({ total: 3, query: { locked: [{ text: "nivel 18" }] } });
  expect(codes(await (await server.subscriber()).get(path))).toEqual([LIMA.code]);
});

test("the gazette reads dates", async () => {
  const { items } = await server.guest.get("/gazette?q=convocatorias+de+marzo+de+2024");
  expect(items.map(({ gazetteRef }) => gazetteRef)).toEqual(["BOE-A-2024-2"]);
});

test("what is open turns over at midnight in Madrid", async () => {
  const at = async (now) => {
    await server.guest.setClock(now);
    const [lima] = (await server.guest.get("/postings?q=lima")).items;
    const totals = ["postings", "gazette"].map(
      async (list) => (await server.guest.get(`/${list}?open=true`)).total,
    );
    return [lima.openUntil, ...(await Promise.all(totals))];
  };
  expect(await at("2027-01-25T22:59:00Z")).toEqual(["2027-01-25", 1, 1]);
  expect(await at("2027-01-25T23:01:00Z")).toEqual([null, 0, 0]);
});
