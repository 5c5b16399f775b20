import { cleanUp } from "../../testing/harness.ts";
import { amendment, award, call } from "../../testing/inventedPages.ts";
import { dayAskedIn, LiveStandIn } from "../../testing/liveStandIn.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";

const TRADE = "MINISTERIO DE ECONOMÍA, COMERCIO Y EMPRESA";
const by = (department, item) => ({ ...item, department: { gazetteCode: "1", name: department } });
const office = {
  ...LIMA,
  code: "7100001",
  name: "ANALISTA",
  heading: "OFICINA ECONÓMICA Y COMERCIAL EN LIMA (PERÚ)",
};
const atHome = {
  ...office,
  code: "7100002",
  heading: "SUBDIRECCIÓN GENERAL DE IBEROAMÉRICA",
  city: "Madrid",
};
afterEach(cleanUp);

const listedIn = async ({ server }) =>
  (await server.guest.get("/gazette")).items.map(({ gazetteRef }) => gazetteRef).sort();

test("another department's item is listed only with a post abroad, and nothing is kept of the rest", async () => {
  const abroad = by(TRADE, call("BOE-A-2012-1", "2012-01-04", [atHome, office]));
  const items = [
    abroad,
    by(
      TRADE,
      amendment("BOE-A-2012-2", "2012-01-18", "anula la Resolución", abroad, "Se anula la convocatoria."),
    ),
    by(TRADE, { ...call("BOE-A-2012-3", "2012-01-05", [], ", en el exterior"), page: undefined }),
    by(TRADE, call("BOE-A-2012-4", "2012-01-06", [atHome])),
    by(TRADE, award("BOE-A-2012-5", "2012-01-07", [[atHome, "EJEMPLO MADRILEÑA, PERSONA"]])),
    by(TRADE, call("BOE-A-2012-6", "2012-01-09", [office], " de personal docente en el exterior")),
    by("ADMINISTRACIÓN LOCAL", call("BOE-A-2012-7", "2012-01-10", [office])),
  ];
  const live = await LiveStandIn.start("2012-01-20", { posts: [RABAT], items });
  await live.ingest();
  expect(await listedIn(live)).toEqual(["BOE-A-2012-1", "BOE-A-2012-2", "BOE-A-2012-3"]);
  expect(await live.server.guest.get(`/gazette/${abroad.ref}`)).toMatchObject({
    ministry: "economia",
    places: ["Lima"],
    annulled: true,
  });
  expect(await live.server.guest.get("/gazette/BOE-A-2012-3")).toMatchObject({
    reading: "unread",
    postsAbroad: null,
  });
  expect(live.pagesAsked.filter((ref) => /-[67]$/.test(ref))).toEqual([]);
  const tables = await live.server.dump();
  expect(tables.call_documents.match(/BOE-A-2012-\d/g)).toEqual([abroad.ref]);
  expect(JSON.stringify(tables)).not.toMatch(/madrileña/i);

  await live.ingest();
  expect(live.pagesAsked).toEqual(["BOE-A-2012-3"]);
});

test("they are read three years back, after the foreign ministry's backfill, and today's issue comes first", async () => {
  const items = [
    by(TRADE, call("BOE-A-2015-2", "2015-01-20", [office])),
    call("BOE-A-2015-1", "2015-01-20", [RABAT]),
    by(TRADE, call("BOE-A-2014-1", "2014-12-01", [office])),
    by(TRADE, call("BOE-A-2012-3", "2012-02-01", [office])),
    by(TRADE, call("BOE-A-2012-2", "2012-01-10", [office])),
    call("BOE-A-2012-1", "2012-01-03", [RABAT]),
  ];
  const live = await LiveStandIn.start("2015-01-20", { posts: [RABAT], items });
  let listedMeanwhile;
  live.fault = async ({ url }) => {
    // The next morning comes while the backfill is still running.
    if (dayAskedIn(url) === "2014-06-02") {
      live.publish(call("BOE-A-2015-3", "2015-01-21", [RABAT]));
      await live.setDay("2015-01-21");
    }
    if (dayAskedIn(url) === "2014-03-03") {
      await live.server.running.catalogue.refresh();
      listedMeanwhile = await listedIn(live);
    }
  };
  await live.ingest({ SOURCE_TIMEOUT_MS: "30000" });
  expect(listedMeanwhile).toEqual(["BOE-A-2015-1", "BOE-A-2015-2", "BOE-A-2015-3"]);
  expect(live.pagesAsked).toEqual([
    "BOE-A-2015-1",
    "BOE-A-2015-2",
    "BOE-A-2015-3",
    "BOE-A-2012-1",
    "BOE-A-2014-1",
    "BOE-A-2012-3",
  ]);
});
