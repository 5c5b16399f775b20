import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { madridDay } from "../server/src/domain/calendar.ts";
import { call } from "../server/testing/inventedPages.ts";
import { writeItems } from "../server/testing/sourceFolder.ts";
import { expect, FEATURED, test } from "./app.ts";
import { SANDBOX_DIR } from "./places.ts";

async function useFiveQuestions(app) {
  await app.page.goto("/assistant");
  for (const left of [5, 4, 3, 2, 1]) {
    await expect(app.text(`${left} of 5 left today`)).toBeVisible();
    await app.ask("¿Qué puestos hay en Rabat?");
  }
}

test("check 1: the assistant's limit", async ({ app, page }) => {
  await useFiveQuestions(app);
  await expect(app.field("Your question")).not.toBeEditable();
  await expect(app.button("Send")).toBeDisabled();
  await expect(app.text(/You have used today's 5 questions\. You get more on .* at 1[78]:00/)).toBeVisible();
  await expect(app.button("Upgrade to GO")).toBeVisible();

  const asked = [];
  page.on("request", (request) => request.method() === "POST" && asked.push(request.url()));
  await app.field("Your question").press("Enter");
  await page.reload();
  await expect(app.text("0 of 5 left today")).toBeVisible();
  expect(asked).toEqual([]);
});

test("check 2: the daily reset", async ({ app }) => {
  await useFiveQuestions(app);
  const { resetsAt } = await app.api("GET", "/assistant/usage");
  await app.api("POST", "/local/clock", { now: resetsAt });
  await app.tab("Postings");
  await app.tab("Assistant");
  await expect(app.text("5 of 5 left today")).toBeVisible();
  await expect(app.field("Your question")).toBeEditable();
});

test("check 3: the salary estimate", async ({ app }) => {
  const file = join(SANDBOX_DIR, "pay.csv");
  const original = readFileSync(file);
  writeFileSync(
    file,
    "concept,key,value\nyear,,2026\nbase,A1,1300\ntriennium,A1,50\nlevel,26,800\nirpf_rate,,0.15\nsocial_rate,,0.065",
  );
  await app.api("POST", "/local/ingest");
  try {
    await app.openFeatured();
    await app.button("Estimate salary").click();
    await expect(app.page.getByRole("radio", { name: "A1" })).toBeChecked();
    await expect(app.field("Level")).toHaveValue("26");
    await app.field("Triennia in A1").fill("3");
    await expect(app.text("€4,121.25")).toBeVisible();
    await expect(app.text("€5,250.00")).toBeVisible();
    await expect(app.text(/This figure is an estimate/)).toBeVisible();
  } finally {
    writeFileSync(file, original);
    await app.api("POST", "/local/ingest");
  }
});

test("check 4: the calculator's validation", async ({ app }) => {
  await app.openFeatured();
  await app.button("Estimate salary").click();
  await expect(app.text("Gross monthly")).toBeVisible();
  await app.field("Triennia in A1").fill("25");
  await expect(app.text("Triennia must be 0–20.")).toBeVisible();
  await expect(app.text(/€\d/)).toHaveCount(0);
});

test("check 5: the holder lock", async ({ app }) => {
  await app.signIn();
  await app.openFeatured();
  await app.button(/^Holders/).click();
  await expect(app.heading("Holder history is part of GO")).toBeVisible();
});

test("check 6: a purchase unlocks GO", async ({ app }) => {
  await app.openFeatured();
  await app.button(/^Holders/).click();
  await expect(app.text(/Free for 7 days\. The first charge of €39\.99 is on/)).toBeVisible();
  await app.button("Buy").click();
  await app.finishSignIn();
  await app.pay();
  await expect(app.text("Persona Ejemplo Actual")).toBeVisible();
  await expect(app.text("Persona Ejemplo Anterior")).toBeVisible();
  await expect(app.text("71.5")).toBeVisible();
  await app.button("Back").click();
  await app.tab("Profile");
  await expect(app.text(/^GO$/)).toBeVisible();
  await expect(app.text("Free trial, 7 days left")).toBeVisible();
});

let lastReference = 995_000;

/** A GO user stars a posting, and then a call for it is ingested. Gives what was sent to them. */
async function alertedUser(app) {
  await app.signInWithGo();
  await app.openFeatured();
  await Promise.all([
    app.page.waitForResponse((response) => response.request().postData()?.includes('"add":["') ?? false),
    app.button(/^Add to favourites/).click(),
  ]);
  const today = madridDay(new Date());
  const item = call(`BOE-A-${today.slice(0, 4)}-${++lastReference}`, today, [
    {
      ...FEATURED,
      level: 26,
      groups: "A1/A2",
      yearlyEur: 14_000,
      heading: "EMBAJADA EN MARRUECOS-RABAT",
      city: "Rabat",
    },
  ]);
  writeItems(SANDBOX_DIR, [item]);
  await app.api("POST", "/local/ingest");
  const pushToken = `local-${await app.deviceId()}`;
  const sent = async () =>
    (await app.api("GET", "/local/outbox")).items.filter(({ to }) => to === app.email || to === pushToken);
  return { item, sent };
}

test("check 7: alert delivery", async ({ app }) => {
  const { item, sent } = await alertedUser(app);
  expect((await sent()).map(({ channel }) => channel)).toEqual(["push", "email"]);
  await app.button(/^New call/).click();
  await expect(app.text(item.ref)).toBeVisible();
  await expect(app.link("Open official text")).toBeVisible();
});

test("check 8: no duplicate alerts", async ({ app }) => {
  const { sent } = await alertedUser(app);
  const first = await sent();
  await app.api("POST", "/local/ingest");
  expect(first).toHaveLength(2);
  expect(await sent()).toEqual(first);
});

test("check 9: favourites merge at sign-in", async ({ app, page }) => {
  const [first, , third] = (await app.api("GET", "/postings")).items;
  const token = await app.token();
  await app.api("PUT", "/favourites", { add: [first.id, third.id] }, token);
  await page.goto("/");
  await app
    .button(/^Add to favourites/)
    .first()
    .click();
  await app
    .button(/^Add to favourites/)
    .first()
    .click();
  await app.signIn();
  await app.link("Favourites (3)").click();
  await expect(app.button(/^Remove from favourites/)).toHaveCount(3);
  expect((await app.api("GET", "/favourites", undefined, token)).postingIds).toHaveLength(3);
});

test("check 10: the offline cache", async ({ app, page }) => {
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 40 * 86_400_000);
  await page.reload();
  await expect(app.text(/^Offline, data from \d+ \w+ 20\d\d$/)).toBeVisible();
  await app.search("morocco rabat agregado");
  await expect(app.heading("1 posting")).toBeVisible();
  await app.tab("Assistant");
  await expect(app.field("Your question")).not.toBeEditable();

  await page.context().setOffline(false);
  await expect(app.field("Your question")).toBeEditable();
});

test("check 11: gazette search", async ({ app, page }) => {
  await page.goto("/gazette");
  await app.search("rabat");
  const row = app.link(/libre designación, en Rabat/);
  await expect(row).toContainText("1 matched posting");
  await row.click();
  await expect(app.text(/plazo de quince días hábiles/)).toBeVisible();
  await app.link(FEATURED.name).click();
  await expect(app.button("Estimate salary")).toBeVisible();
});

test("check 12: account deletion", async ({ app }) => {
  await app.signIn();
  await app.tab("Postings");
  await app
    .button(/^Add to favourites/)
    .first()
    .click();
  await app.tab("Profile");
  await expect(app.link("Favourites (1)")).toBeVisible();
  await app.button("Delete account").click();
  await app.button("Delete").click();
  await expect(app.text(/must still be cancelled in the store/)).toBeVisible();
  await app.button("Close").click();
  await expect(app.button("Sign in")).toBeVisible();
  await expect(app.link("Favourites (0)")).toBeVisible();
  expect(await app.stored()).not.toContain(app.email);
  expect((await app.api("GET", "/favourites", undefined, await app.token())).postingIds).toEqual([]);
});
