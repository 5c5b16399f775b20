import { expect, test } from "../app.ts";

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
  await app.reopenAfter(40);
  await expect(app.text(/^Offline, data from \d+ \w+ 20\d\d$/)).toBeVisible();
  await app.search("morocco rabat agregado");
  await expect(app.heading("1 posting")).toBeVisible();
  await app.tab("Assistant");
  await expect(app.field("Your question")).not.toBeEditable();

  await page.context().setOffline(false);
  await expect(app.field("Your question")).toBeEditable();
});
