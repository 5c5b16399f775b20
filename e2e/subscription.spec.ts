import { expect, test } from "./app.ts";

test("trial, renewal, grace, cancellation, expiry, then a second purchase with no trial", async ({
  app,
  page,
}) => {
  await app.signInWithGo();
  await app.button("Manage subscription").click();
  for (const [event, status] of [
    ["Renew", /^Renews on/],
    ["Fail the payment, with grace", /^Payment problem/],
    ["Cancel renewal", /^Ends on/],
    ["Expire", /^GO has expired/],
  ]) {
    await app.button(event).click();
    await expect(page.getByRole("dialog").getByText(status)).toBeVisible();
  }
  await app.button("Close").click();
  await app.button("Get GO").click();
  await expect(app.text("€39.99 a year").first()).toBeVisible();
  await expect(app.text(/trial|Free for/)).toHaveCount(0);
  await app.pay();
  await expect(app.text(/^Renews on/)).toBeVisible();
});

test("a failed, cancelled or pending purchase leaves the plan as it was", async ({ app, page }) => {
  await app.signIn();
  await app.button("Get GO").click();
  await app.pay("Decline the payment");
  await expect(app.text(/did not go through/)).toBeVisible();
  await app.button("Buy").click();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await app.pay("Leave it pending");
  await expect(app.text(/waiting for approval/)).toBeVisible();
  expect((await app.api("GET", "/me", undefined, await app.token())).plan).toBe("free");

  await app.openLocalControls();
  await app.button("Approve the pending purchase").click();
  await app.button("Close").click();
  await expect(app.text("Free trial, 7 days left")).toBeVisible();
});

test("a receipt that could not be verified is kept across a restart", async ({ app, page }) => {
  await app.signIn();
  await page.route("**/api/entitlements/verify", (route) => route.fulfill({ status: 500, body: "" }));
  await app.button("Get GO").click();
  await app.pay();
  await expect(app.text(/Do not buy again/)).toBeVisible();
  await expect(app.button("Buy")).toBeDisabled();
  await page.unrouteAll();
  await page.goto("/profile");
  await expect(app.text("Free trial, 7 days left")).toBeVisible();
});

test("restoring on a second account moves the subscription after confirmation", async ({ app }) => {
  await app.signInWithGo();
  await app.button("Sign out").click();
  await expect(app.button("Sign in")).toBeVisible();
  await app.signIn(`second-${app.email}`);
  await app.button("Restore purchases").click();
  await app.button("Move it").click();
  await expect(app.text("Free trial, 7 days left")).toBeVisible();
  expect((await app.api("GET", "/me", undefined, await app.token())).plan).toBe("free");
});

test("a lapse locks the screens and clears their data, even offline, and keeps the favourites", async ({
  app,
  page,
}) => {
  await app.signInWithGo();
  await app.openFeatured();
  await app.button(/^Add to favourites/).click();
  await expect.poll(() => app.stored()).toContain("Ejemplo Actual");
  await app.goOffline();
  await page.reload();
  await expect(app.text("Persona Ejemplo Actual")).toBeVisible();

  await app.reopenAfter(8);
  await expect(app.button(/^Remove from favourites/)).toBeVisible();
  await expect.poll(() => app.stored()).not.toMatch(/Ejemplo Actual|groceriesIndex/);
  await app.button(/^Holders/).click();
  await expect(app.text("Buying needs a connection.")).toBeVisible();
  await expect(app.button("Buy")).toBeDisabled();
});

test("an advanced filter leads to the paywall, and opens after buying", async ({ app, page }) => {
  await app.signIn();
  await app.tab("Postings");
  await app.button("Group, part of GO").click();
  await expect(app.heading("Advanced filters are part of GO")).toBeVisible();
  await app.pay();
  await page.getByRole("radio", { name: "C1" }).click();
  await app.button("Level").click();
  await page.getByRole("radiogroup", { name: "To level" }).getByRole("radio", { name: "18" }).click();
  await app.button("Done").click();
  const { total } = await app.api("GET", "/postings?group=C1&levelMax=18", undefined, await app.token());
  expect(total).toBeGreaterThan(0);
  await expect(app.heading(`${total} postings`)).toBeVisible();
});

test("an ended session leads to Sign-in and keeps what was typed", async ({ app }) => {
  await app.signIn();
  await app.tab("Assistant");
  await expect(app.text("5 of 5 left today")).toBeVisible();
  await app.field("Your question").fill("What posts are there in Lima?");
  await app.api("DELETE", "/me", undefined, await app.token());
  await app.button("Send").click();
  await expect(app.text(/Your session has ended/)).toBeVisible();
  await app.finishSignIn();
  await expect(app.field("Your question")).toHaveValue("What posts are there in Lima?");
});

test("support keeps its text on an error, and asks before discarding it", async ({ app, page }) => {
  await app.signInWithGo();
  await app.button("Priority support").click();
  await app.field("Subject").fill("x".repeat(121));
  await app.button("Send").click();
  await expect(app.text("Use at most 120 characters.")).toBeVisible();
  await app.field("Subject").fill("A wrong level");
  await app.field("Message").fill("It should be 24.");
  await page.route("**/api/support", (route) => route.abort(), { times: 1 });
  await app.button("Send").click();
  await expect(app.text(/connection/)).toBeVisible();
  await app.button("Back").click();
  await app.button("Cancel").click();
  await expect(app.field("Message")).toHaveValue("It should be 24.");
  await app.button("Send").click();
  await expect(app.text("Your message is sent.")).toBeVisible();
});

test("a refund that the app has not heard of opens the paywall, and keeps what was typed", async ({
  app,
}) => {
  await app.signInWithGo();
  await app.button("Priority support").click();
  await app.field("Subject").fill("A wrong level");
  await app.field("Message").fill("It should be 24.");
  await app.api("POST", "/local/store/events", { account: await app.deviceId(), type: "refund" });
  await app.button("Send").click();
  await expect(app.heading("Priority support is part of GO")).toBeVisible();
  await app.button("Close").click();
  await expect(app.field("Message")).toHaveValue("It should be 24.");
});

test("a denied permission shows on the bell", async ({ app, page }) => {
  await app.signInWithGo();
  await app.openFeatured();
  await app.button(/^Add to favourites/).click();
  await page.goto("/favourites");
  await expect(app.button("Alerts on")).toBeVisible();
  await app.openLocalControls();
  await page.getByRole("switch", { name: "Allow notifications" }).click();
  await page.goto("/favourites");
  await expect(app.button("Enable notifications in settings")).toBeVisible();
});

test("signing in through an OpenID provider", async ({ app, page }) => {
  for (const provider of ["Google", "Apple"]) {
    await page.goto("/profile");
    await app.button("Sign in").click();
    const [popup] = await Promise.all([
      page.waitForEvent("popup"),
      app.button(`Continue with ${provider}`).click(),
    ]);
    await popup.getByRole("button", { name: "Allow" }).click();
    await expect(app.text("provider@example.org")).toBeVisible();
    await app.button("Sign out").click();
    await expect(app.button("Sign in")).toBeVisible();
  }
});
