// The app through upgrades, changed replies, a large catalogue and hasty fingers.
import { readFileSync } from "node:fs";
import { expect, test } from "./app.ts";

test("a phone's storage in format 1 opens with no server", async ({ app, page }) => {
  const rows = readFileSync(
    new URL("../mobile/src/__tests__/formats/storage-1.json", import.meta.url),
    "utf8",
  );
  await page.clock.setSystemTime("2027-01-10T12:00:00Z");
  await app.goOffline();
  await page.addInitScript(
    (json) => localStorage.length || Object.assign(localStorage, JSON.parse(json)),
    rows,
  );
  await page.goto("/");
  await app.search("7000001");
  await expect(app.heading("1 posting")).toBeVisible();
  await app.link(/Rabat, Morocco/).click();
  await expect(app.text("Persona Ejemplo Actual")).toBeVisible();
  await page.goto("/favourites");
  await expect(app.button(/^Remove from favourites/)).toHaveCount(2);
  await page.goto("/gazette");
  await app.link(/BOE-A-2027-900003/).click();
  await expect(app.link("Open official text")).toBeVisible();
  await page.goto("/jobs");
  await expect(app.link(/Auxiliar.*Open/)).toBeVisible();
});

test("10,000 postings are kept offline", async ({ app, page }) => {
  const catalogue = await app.api("GET", "/catalogue");
  const postings = Array.from({ length: 10_000 }, (_, index) => ({
    ...catalogue.postings[index % catalogue.postings.length],
    id: crypto.randomUUID(),
    postCode: `${8_000_000 + index}`,
    specificAllowanceEur: (30_000 + index) / 100,
    active: true,
  }));
  await page.route("**/api/catalogue", (route) => route.fulfill({ json: { ...catalogue, postings } }), {
    times: 1,
  });
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("8009999");
  await app.goOffline();
  await page.reload();
  await expect(app.heading("10,000 postings")).toBeVisible();

  const bytes = Object.values(JSON.parse(await app.stored())).map((row) => Buffer.byteLength(row));
  expect(Math.max(...bytes)).toBeLessThan(2_000_000);
  expect(bytes.reduce((sum, size) => sum + size)).toBeLessThan(6_000_000);
});

test("a reply in an unknown shape leaves a way back, and is not restored", async ({ app, page }) => {
  const changed = (route) => route.fulfill({ json: { role: { es: "Chófer" } } });
  const [{ id }] = (await app.api("GET", "/jobs")).items;
  await page.route("**/api/jobs/*", changed);
  await page.goto(`/jobs/${id}`);
  await app.button("Go to Postings").click();
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();

  await page.goto(`/jobs/${id}`);
  await expect(app.text("This screen could not be shown")).toBeVisible();
  await page.unroute("**/api/jobs/*");
  await app.button("Try again").click();
  await expect(app.text("Oferta inventada para pruebas.")).toBeVisible();

  await page.route("**/api/jobs/*", changed);
  await page.reload();
  await expect(app.text("This screen could not be shown")).toBeVisible();
  await page.unroute("**/api/jobs/*");
  await app.goOffline();
  await page.reload();
  await expect(app.text(/^The server cannot be reached/)).toBeVisible();
});

test("an app older than the server supports asks to be updated", async ({ app, page }) => {
  const info = await app.api("GET", "/info");
  await page.route("**/api/info", (route) => route.fulfill({ json: { ...info, minAppVersion: "10.0.0" } }));
  await page.goto("/");
  await expect(app.text("Update Destinos")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await page.unrouteAll();
  await app.button("Update").click();
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();
});

test("a double tap on a star in Favourites removes one, with Undo", async ({ app, page }) => {
  await page.goto("/");
  for (let added = 0; added < 3; added++)
    await app
      .button(/^Add to favourites/)
      .first()
      .click();
  await page.goto("/favourites");
  const stars = app.button(/^Remove from favourites/);
  await expect(stars).toHaveCount(3);
  await stars.first().dblclick({ delay: 60 });
  await expect(app.heading("2 of 200 saved")).toBeVisible();
  await app.button("Undo").click();
  await expect(stars).toHaveCount(3);
  await page.reload();
  await expect(app.heading("3 of 200 saved")).toBeVisible();
});

test("a star that the device could not store says so", async ({ app, page }) => {
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app
    .button(/^Add to favourites/)
    .first()
    .click();
  await expect(app.button(/^Remove from favourites.*Not saved yet$/)).toBeVisible();
});

test("tapping the active tab scrolls its screen to the top", async ({ app, page }) => {
  // Not one of the tabs below: the first tap on each must only open it, and start no scroll.
  await page.goto("/jobs");
  for (const [tab, content] of [
    ["Postings", app.heading(/^\d+ postings$/)],
    ["Gazette", app.heading(/^\d+ results$/)],
    ["Profile", app.button("Sign in")],
  ]) {
    await app.tab(tab);
    await expect(content).toBeVisible();
    await app.scrollUntil((briefly) => expect(app.heading(tab)).not.toBeInViewport(briefly));
    await app.tab(tab);
    await expect(app.heading(tab)).toBeInViewport();
  }
});

test("a row is never reused for another posting, so a press cannot land on the wrong one", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.search("rabat");
  const card = await app.link(/Rabat/).first().elementHandle();
  const text = await card.textContent();
  await app.search("lima");
  await expect(app.link(/Lima/).first()).toBeVisible();
  expect(await card.textContent()).toBe(text);
});
