import { getItemAsync } from "expo-secure-store";
import { favouriteIds } from "@/application/favourites";
import format2 from "./formats/storage-2.json";
import {
  CATALOGUE,
  JOB,
  LIMA,
  ME,
  openApp,
  phoneWith,
  RABAT,
  serverAnswers,
  storedRows,
  SUBSCRIBER,
} from "./phone";

const settled = () => jest.advanceTimersByTimeAsync(1);
const cached = ({ client }, { queryKey }) => client.getQueryData(queryKey);
beforeEach(() => phoneWith(SUBSCRIBER));

test("storage in format 1 opens whole", async () => {
  const app = await openApp();
  expect([app.session.token, app.session.me]).toMatchObject(["test-session", ME]);
  expect(app.preferences.getState()).toMatchObject({ scheme: "dark", group: "A1", triennia: { A1: 3 } });
  expect(favouriteIds(app.favourites.state.getState(), ME.id)).toEqual([RABAT, LIMA]);
  expect(app.purchases.held.getState().receipts).toMatchObject([{ receipt: "invented-receipt" }]);
  expect(cached(app, app.queries.catalogue)).toMatchObject(CATALOGUE);
  expect(cached(app, app.queries.holders(RABAT)).items).toMatchObject([
    { displayName: "Persona Ejemplo Actual" },
  ]);
  expect(cached(app, app.queries.gazette({ kind: "call", q: "" })).pages[0].total).toBe(1);
  expect((await storedRows())["device.1"]).toBe(SUBSCRIBER["device.1"]);
});

test("storage in format 2 opens whole", async () => {
  await phoneWith(format2);
  const app = await openApp();
  expect([app.session.token, app.session.me]).toMatchObject(["test-session", { planStatus: "trial" }]);
  expect(favouriteIds(app.favourites.state.getState(), app.session.me.id)).toEqual([LIMA, RABAT]);
  expect(app.ownPay.getState()).toMatchObject({
    situation: { group: "A1", triennia: { A1: 3 }, children: 2 },
    indemnities: { MA: { multiplier: 2 } },
    compared: [RABAT],
  });
  expect(app.recentSearches.getState().postings).toEqual(["rabat"]);
  expect(app.conversation.getState().messages).toMatchObject([
    { text: "Posts in Lima" },
    { role: "assistant" },
  ]);
  const { postings } = cached(app, app.queries.catalogue);
  expect(postings.find(({ id }) => id === RABAT)).toMatchObject({
    city: "Rabat",
    closingDays: ["2027-01-29"],
  });
  expect(cached(app, app.queries.posting(RABAT)).lastCall.duties).toBe("Funciones inventadas.");
  expect(cached(app, app.queries.city(RABAT)).colIndex).toBe(71.5);
  expect(cached(app, app.queries.jobs(false)).pages[0].total).toBe(1);
  expect(await storedRows()).toMatchObject({
    "device.1": format2["device.1"],
    "notifications.1": format2["notifications.1"],
  });
});

test("a damaged cache row is a miss, and damaged favourites are set aside", async () => {
  await phoneWith({ ...SUBSCRIBER, 'cache.1.["public","info"].0': '{"query', "favourites.1": '{"onDev' });
  const app = await openApp();
  expect(cached(app, app.queries.info)).toBeUndefined();
  expect(cached(app, app.queries.catalogue)).toMatchObject(CATALOGUE);
  expect((await storedRows())["favourites.1.unreadable"]).toBe('{"onDev');
});

test("the cache stays inside Android's limits by dropping its oldest details, never the catalogue", async () => {
  const { client, queries } = await openApp();
  const large = { ...CATALOGUE, postings: Array(5000).fill(CATALOGUE.postings[0]) };
  client.setQueryData(queries.catalogue.queryKey, large);
  for (let id = 0; id < 60; id++) {
    await settled();
    client.setQueryData(queries.job(`${id}`).queryKey, { ...JOB, body: "Oferta según bases. ".repeat(5000) });
  }
  await settled();

  const bytes = Object.values(await storedRows()).map((row) => Buffer.byteLength(row));
  expect(Math.max(...bytes)).toBeLessThan(2_000_000);
  expect(bytes.reduce((sum, size) => sum + size)).toBeLessThan(6_000_000);
  const reopened = await openApp();
  expect(cached(reopened, queries.catalogue).postings).toHaveLength(5000);
  expect(["0", "59"].map((id) => Boolean(cached(reopened, queries.job(id))))).toEqual([false, true]);
});

test("a reply that shrinks or outgrows its room leaves a whole copy, and long lists do not push out each other", async () => {
  const { client, queries } = await openApp();
  const [item] = cached({ client }, queries.gazette({ kind: "call", q: "" })).pages[0].items;
  const listOf = (count) => ({ pages: [{ items: Array(count).fill(item), total: count }], pageParams: [0] });
  const large = CATALOGUE.postings.flatMap((posting) =>
    Array.from({ length: 3000 }, (_, copy) => ({ ...posting, id: `${posting.id}-${copy}` })),
  );
  for (const postings of [large, CATALOGUE.postings]) {
    client.setQueryData(queries.catalogue.queryKey, { ...CATALOGUE, postings });
    await settled();
  }
  for (const count of [300, 3000])
    for (const kind of ["call", "resolution"]) {
      client.setQueryData(queries.gazette({ kind, q: "" }).queryKey, listOf(count));
      await settled();
    }

  const reopened = await openApp();
  expect(cached(reopened, queries.catalogue).postings).toHaveLength(CATALOGUE.postings.length);
  for (const kind of ["call", "resolution"])
    expect(cached(reopened, queries.gazette({ kind, q: "" })).pages[0].total).toBe(300);
  expect(cached(reopened, queries.jobs(false)).pages[0].total).toBe(1);
});

test("every restored reply is asked for again, whether it comes before the first screen or after", async () => {
  const { client } = await openApp();
  const restored = client.getQueryCache().getAll();
  expect(restored.length).toBeGreaterThan(2);
  expect(restored.filter(({ state }) => !state.isInvalidated).map(({ queryKey }) => queryKey)).toEqual([]);
});

test("opening writes nothing, and an unchanged reply only renews its date", async () => {
  await phoneWith(format2);
  const before = await storedRows();
  const { client, queries } = await openApp();
  await settled();
  expect(await storedRows()).toEqual(before);

  client.setQueryData(queries.catalogue.queryKey, (same) => same);
  await settled();
  const changed = Object.entries(await storedRows()).filter(([row, text]) => text !== before[row]);
  expect(changed).toEqual([
    ['cache.1.["public","catalogue"].0', expect.stringContaining(`${Date.now() - 1}`)],
  ]);
});

test.each(["signOut", "deleteAccount"])(
  "%s leaves nothing of the account, even from a reply under way",
  async (leave) => {
    const app = await openApp();
    let answer;
    serverAnswers({
      "DELETE /me": { ok: true },
      [`GET /postings/${LIMA}/holders`]: () => new Promise((resolve) => (answer = resolve)),
    });
    void app.client.prefetchQuery(app.queries.holders(LIMA));
    await app.lifecycle[leave]();
    answer({ items: [{ displayName: "Persona Ejemplo Tardía" }] });
    await settled();

    const everything = JSON.stringify([await storedRows(), app.client.getQueriesData({})]);
    expect(everything).not.toMatch(
      new RegExp(`${ME.id}|${ME.email}|Persona Ejemplo|colIndex|invented-receipt`),
    );
    expect(await getItemAsync("session.1")).toBeNull();
  },
);

test("GO locks at its expiry while the app is open and offline", async () => {
  const app = await openApp();
  await jest.advanceTimersByTimeAsync(Date.parse(ME.planExpiresAt) - app.session.serverNow() - 1000);
  expect(app.session.me.plan).toBe("go");
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.session.me).toMatchObject({ plan: "free", planStatus: "expired" });
  expect(JSON.stringify(await storedRows())).not.toContain("Persona Ejemplo");
});
