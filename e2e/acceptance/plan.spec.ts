import { expect, test } from "../app.ts";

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
  await app.button("Confirm purchase").click();
  await expect(app.text("Persona Ejemplo Actual")).toBeVisible();
  await expect(app.text("Persona Ejemplo Anterior")).toBeVisible();
  await expect(app.text("71.5")).toBeVisible();
  await app.button("Back").click();
  await app.tab("Profile");
  await expect(app.text(/^GO$/)).toBeVisible();
  await expect(app.text("Free trial, 7 days left")).toBeVisible();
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
