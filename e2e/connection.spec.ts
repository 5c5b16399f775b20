// The app on a bad connection: slow, absent, or behind a proxy whose server is down.
import { expect, FEATURED, test } from "./app.ts";

const OFFLINE = /^Offline, data from/;
const results = (app) => app.heading(/^\d+ results?$/);

test("what was viewed is still there offline, after many gazette searches", async ({ app, page }) => {
  await app.openFeatured();
  await expect(app.text(FEATURED.name).first()).toBeVisible();
  const posting = page.url();
  await page.goto("/jobs");
  await expect(app.heading("2 offers")).toBeVisible();
  await app.tab("Gazette");
  for (const q of "abcdefghijlmnoprstuvwz") {
    const reply = page.waitForResponse(new RegExp(`/api/gazette.*q=${q}`));
    await app.search(q);
    await reply;
  }

  await app.goOffline();
  await page.goto("/jobs");
  await expect(app.heading("2 offers")).toBeVisible();
  await page.goto(posting);
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.text(/BOE-A-\d+-990001/).first()).toBeVisible();
});

test("a proxy's 502 is being offline, and the app recovers by itself", async ({ app, page }) => {
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  await page.route("**/api/**", (route) =>
    route.fulfill({ status: 502, contentType: "text/html", body: "<h1>Bad Gateway</h1>" }),
  );
  await page.reload();
  await expect(app.text(OFFLINE)).toBeVisible();
  await app.tab("Assistant");
  await expect(app.field("Your question")).not.toBeEditable();

  await page.unroute("**/api/**");
  await expect(app.field("Your question")).toBeEditable();
  await app.tab("Postings");
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();
  await expect(app.text(OFFLINE)).toBeHidden();
});

for (const { path, count, change } of [
  { path: "/gazette", count: /^\d+ results?$/, change: (app) => app.search("rabat") },
  { path: "/jobs", count: /^\d+ offers?$/, change: (app) => app.page.getByRole("switch").click() },
])
  test(`on a slow line, ${path} shows loading in place of the old rows and count`, async ({ app, page }) => {
    await page.goto(path);
    await expect(app.heading(count)).toBeVisible();
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(`**/api${path}?*`, (route) => held.then(() => route.continue()));
    await change(app);
    await expect(app.heading(count)).toBeHidden();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await expect(app.link(/BOE-A|Open$/)).toHaveCount(0);
    release();
    await expect(app.heading(count)).toBeVisible();
  });

test("offline, a new gazette search goes over the saved items and says so", async ({ app, page }) => {
  await page.goto("/gazette");
  await expect(results(app)).toBeVisible();
  await app.goOffline();
  await app.search("morocco cultural");
  await expect(app.text(/^Only the items saved on this device/)).toBeVisible();
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.heading("1 result")).toBeVisible();
  await expect(app.link(/BOE-A-\d+-990001/)).toBeVisible();
  await app.search("zzzzzz");
  await expect(app.text("No items match")).toBeVisible();

  await page.context().setOffline(false);
  await expect(app.text(/^Only the items saved on this device/)).toBeHidden();
});

test("offline, an offer closes after its deadline", async ({ app, page }) => {
  await page.goto("/jobs");
  await app.link(/Auxiliar administrativo.*Open/).click();
  await expect(app.text("Oferta inventada para pruebas.")).toBeVisible();
  await app.goOffline();
  await app.reopenAfter(14);
  await expect(app.text(/^Closed$/)).toBeVisible();
  await page.goto("/jobs");
  await expect(app.link(/Auxiliar administrativo.*Closed/)).toBeVisible();
  await expect(app.link(/Chófer.*Open/)).toBeVisible();
});

test("the open list catches up with a running import", async ({ app, page }) => {
  const [catalogue, info] = [await app.api("GET", "/catalogue"), await app.api("GET", "/info")];
  const active = catalogue.postings.filter((posting) => posting.active);
  await page.route("**/api/catalogue", (route) =>
    route.fulfill({ json: { ...catalogue, etag: '"partial"', postings: active.slice(0, 63) } }),
  );
  await page.route("**/api/info", (route) =>
    route.fulfill({
      json: { ...info, sources: [{ name: "staffing", state: "running", lastSuccessAt: null }] },
    }),
  );
  await page.goto("/");
  await expect(app.heading("63 postings")).toBeVisible();
  await page.unrouteAll();
  await expect(app.heading(`${active.length} postings`)).toBeVisible();
});

test("an idle app asks once in five minutes, and so learns of new postings", async ({ app, page }) => {
  // Far from midnight in Madrid, when the Assistant rightly asks for the new day's questions.
  await app.api("POST", "/local/clock", { now: `${new Date().toISOString().slice(0, 10)}T12:00:00Z` });
  await page.clock.install();
  await page.goto("/");
  for (const tab of ["Gazette", "Jobs", "Assistant", "Profile", "Postings"]) await app.tab(tab);
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();
  await page.waitForLoadState("networkidle");
  const requests = [];
  page.on("request", (request) => request.url().includes("/api/") && requests.push(request.url()));
  // In steps shorter than a request's time-out, so that each reply has time to arrive.
  const idle = async (seconds) => {
    for (let passed = 0; passed < seconds; passed += 10) {
      const before = requests.length;
      await page.clock.fastForward(10_000);
      await page.waitForTimeout(requests.length > before ? 300 : 10);
    }
  };
  await idle(400);
  expect(requests).toEqual([expect.stringContaining("/api/catalogue")]);

  const catalogue = await app.api("GET", "/catalogue");
  const postings = catalogue.postings.filter((posting) => posting.active).slice(0, 7);
  await page.route("**/api/catalogue", (route) =>
    route.fulfill({ json: { ...catalogue, etag: '"new"', postings } }),
  );
  await idle(300);
  await expect(app.heading("7 postings")).toBeVisible();
});

test("a sign-out made offline revokes the session on reconnecting, even after a restart", async ({
  app,
  page,
}) => {
  await app.signIn();
  const token = JSON.parse(await app.stored())["session.1"];
  const status = async () =>
    (
      await fetch(`${app.sandbox.url}/api/me`, {
        headers: { "x-device-id": "arranger", authorization: `Bearer ${token}` },
      })
    ).status;
  await app.goOffline();
  await app.button("Sign out").click();
  await expect(app.button("Sign in")).toBeVisible();
  await page.reload();
  await expect(app.button("Sign in")).toBeVisible();
  expect(await status()).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(status).toBe(401);
  await expect.poll(() => app.stored()).not.toContain(token);
});

test("a star that the server has not taken says so, until it has", async ({ app, page }) => {
  await app.signIn();
  await app.tab("Postings");
  await app.goOffline();
  await app
    .button(/^Add to favourites/)
    .first()
    .click();
  await expect(app.button(/^Remove from favourites.*Not saved yet$/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(app.button(/Not saved yet$/)).toBeHidden();
  expect((await app.api("GET", "/favourites", undefined, await app.token())).postingIds).toHaveLength(1);
});
