import { expect, test } from "./app.ts";

test("search keeps its focus through an empty result, and makes no request", async ({ app, page }) => {
  await page.goto("/");
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();
  await page.waitForLoadState("networkidle");
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  await page.getByRole("searchbox").pressSequentially("beijingxyz");
  await expect(app.text("No postings match")).toBeVisible();
  for (let slips = 0; slips < 3; slips++) await page.keyboard.press("Backspace");
  await expect(app.link(/Pekín, China/).first()).toBeVisible();
  expect(requests).toEqual([]);

  await app.search("zzz");
  await app.button("Clear filters").click();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await expect(app.link(/Abiyán/).first()).toBeVisible();
});

test("the list scrolls to its last card after the results have changed", async ({ app, page }) => {
  await page.goto("/");
  for (const q of ["representación", "", "canciller", "canciller estados unidos", "estados unidos"]) {
    await app.search(q);
    await expect(
      app.heading(`${(await app.api("GET", `/postings?q=${encodeURIComponent(q)}`)).total} postings`),
    ).toBeVisible();
  }
  await app.scrollTo(app.link(/Washington.*Visados.*OEA/));
});

test("a list that fills after it is drawn scrolls, although the browser is never idle", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto("/");
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();
  await app.scrollTo(app.link(/Accra|Acra/).first());
});

test("the basic filters and the sort order", async ({ app, page }) => {
  await page.goto("/");
  await app.button("Country").click();
  await app.search("eeuu");
  await page.getByRole("radio", { name: "United States" }).click();
  await app.button("Mission type").click();
  await page.getByRole("radio", { name: "Consulate" }).click();
  await app.button("Sort by").click();
  await page.getByRole("radio", { name: "By allowance" }).click();
  const { items, total } = await app.api("GET", "/postings?country=US&missionType=consulate&sort=allowance");
  await expect(app.heading(`${total} postings`)).toBeVisible();
  await expect(app.link(/United States/).first()).toContainText(
    `€${items[0].specificAllowanceEur.toLocaleString("en-GB", { minimumFractionDigits: 2 })}`,
  );
});

test("reopening shows the cached list before any reply, and an unchanged catalogue costs a 304", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route("**/api/**", (route) => held.then(() => route.continue()));
  await page.reload();
  await expect(app.link(/Abiyán/).first()).toBeVisible();
  const reply = page.waitForResponse("**/api/catalogue");
  release();
  expect((await reply).status()).toBe(304);
});

test("the gazette pages, and filters by date", async ({ app, page }) => {
  await page.goto("/gazette");
  await page.getByRole("radio", { name: "Resolutions" }).click();
  const { items } = await app.api("GET", "/gazette?kind=resolution&limit=30");
  await app.scrollTo(app.link(items[24].gazetteRef));

  await page.reload();
  await page.getByRole("radio", { name: "Resolutions" }).click();
  await app.button("Dates").click();
  await page.getByLabel("From", { exact: true }).fill(items[4].publishedOn);
  await page.getByLabel("To", { exact: true }).fill(items[2].publishedOn);
  await app.button("Done").click();
  await expect(app.heading("3 results")).toBeVisible();
});

test("expired job offers are hidden until the toggle shows them", async ({ app, page }) => {
  await page.goto("/jobs");
  await expect(app.heading("2 offers")).toBeVisible();
  await page.getByRole("switch", { name: "Show expired offers" }).click();
  await app.link(/Intérprete.*Closed/).click();
  await expect(app.text("Oferta inventada para pruebas.")).toBeVisible();
  await expect(app.link("Open source")).toBeVisible();
});

test("an empty database says which source could not be reached", async ({ app, page }) => {
  const info = await app.api("GET", "/info");
  await page.route("**/api/catalogue", (route) =>
    route.fulfill({ json: { etag: '"empty"', postings: [], salaryTable: null } }),
  );
  await page.route("**/api/info", (route) =>
    route.fulfill({
      json: { ...info, sources: [{ name: "gazette", state: "failed", lastSuccessAt: null }] },
    }),
  );
  await page.goto("/");
  await expect(app.text(/could not read the state gazette/)).toBeVisible();
});

test("the app's script comes compressed and is kept for good, and its page is always checked", async ({
  page,
}) => {
  const script = page.waitForResponse(/\/_expo\/.*\.js$/);
  const html = await page.goto("/gazette");
  expect(html.headers()["cache-control"]).toBe("no-cache");
  expect(await (await script).allHeaders()).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": expect.stringContaining("immutable"),
  });
});
