import { madridDay } from "@destinos/core";
import { call } from "../../server/testing/inventedPages.ts";
import { writeItems } from "../../server/testing/sourceFolder.ts";
import { expect, FEATURED, test } from "../app.ts";

test.use({ changesData: true });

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
  writeItems(app.sandbox.folder, [item]);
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
