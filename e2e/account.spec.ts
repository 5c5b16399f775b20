import { expect, test } from "./app.ts";

/** The server gets the request, and the app never gets the reply. */
const loseReply = (route) => route.fetch().then(() => route.abort());

test("a guest's Buy carries on after sign-in, with the plan that they chose", async ({ app, page }) => {
  await page.goto("/profile");
  await app.button("Get GO").click();
  await page.getByRole("radio", { name: /Monthly/ }).click();
  await app.button("Buy").click();
  await app.finishSignIn();
  await app.button("Confirm purchase").click();
  await expect(app.text("Monthly plan")).toBeVisible();
  await expect(app.text(/^Renews on \d+ \w+ 20\d\d: €4\.99 a month$/)).toBeVisible();
});

test("it does not carry on for a guest who backs out, or whose account already has GO", async ({
  app,
  page,
}) => {
  const { receipt } = await app.api("POST", "/local/store/purchase", {
    account: app.email,
    planId: "yearly",
  });
  await app.api("POST", "/entitlements/verify", { store: "local", receipt }, await app.token());
  await page.goto("/profile");
  await app.button("Restore purchases").click();
  await app.button("Close").click();
  await app.button("Get GO").click();
  await app.button("Buy").click();
  await app.finishSignIn();
  await expect(app.text("Free trial, 7 days left")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await expect(app.button("Confirm purchase")).toHaveCount(0);
  await expect(app.text("GO is active.")).toHaveCount(0);
});

test("a guest's Restore carries on, and its notice goes with a sign-out or a refund", async ({
  app,
  page,
}) => {
  await page.goto("/profile");
  await expect(app.button("Sign in")).toBeVisible();
  await app.api("POST", "/local/store/purchase", { account: await app.deviceId(), planId: "yearly" });
  const restoreAsGuest = async () => {
    await app.button("Restore purchases").click();
    await app.finishSignIn();
    await expect(app.text("GO is active.")).toBeVisible();
  };
  await restoreAsGuest();
  await expect(app.text("Yearly plan")).toBeVisible();
  await expect(app.text(/^First charge on \d+ \w+ 20\d\d: €39\.99 a year$/)).toBeVisible();
  await app.button("Sign out").click();
  await expect(app.button("Sign in")).toBeVisible();
  await expect(app.text("GO is active.")).toHaveCount(0);

  await restoreAsGuest();
  await app.button("Manage subscription").click();
  await app.button("Refund").click();
  await app.button("Close").click();
  await expect(app.text(/^GO has expired/)).toBeVisible();
  await expect(app.text("GO is active.")).toHaveCount(0);

  const json = { code: "unavailable", message: "" };
  await page.route("**/api/entitlements/verify", (route) => route.fulfill({ status: 503, json }));
  await app.button("Restore purchases").click();
  await expect(app.text(/could not be restored/)).toBeVisible();
});

test("Profile shows a pending purchase until it is approved, also after a restart", async ({ app, page }) => {
  await app.signIn();
  await app.button("Get GO").click();
  await app.pay("Leave it pending");
  await expect(app.text(/purchase is pending/)).toBeVisible();
  await page.goto("/profile");
  await expect(app.text(/purchase is pending/)).toBeVisible();
  await app.button("Manage subscription").click();
  await app.button("Approve the pending purchase").click();
  await expect(app.text("Free trial, 7 days left").last()).toBeVisible();
  await app.button("Refund").click();
  await expect(app.text(/^GO has expired/).last()).toBeVisible();
  await expect(app.text(/purchase is pending/)).toHaveCount(0);
});

test("offline past the renewal date the plan is unconfirmed, and returns with the network", async ({
  app,
  page,
}) => {
  await app.signInWithGo();
  await app.goOffline();
  await app.reopenAfter(8);
  await expect(app.text(/^Could not confirm/)).toBeVisible();
  await expect(app.text(/expired/)).toHaveCount(0);
  await app.api("POST", "/local/store/events", { account: await app.deviceId(), type: "renew" });
  await page.context().setOffline(false);
  await expect(app.text(/^Renews on/)).toBeVisible();
});

test("a deletion whose reply is lost ends with the store notice", async ({ app, page }) => {
  await app.signIn();
  await page.route("**/api/me", (route) =>
    route.request().method() === "DELETE" ? loseReply(route) : route.fallback(),
  );
  await app.button("Delete account").click();
  await app.button("Delete").click();
  await expect(app.text(/must still be cancelled in the store/)).toBeVisible();
  await app.button("Close").click();
  await expect(app.button("Sign in")).toBeVisible();
  expect(await app.stored()).not.toContain(app.email);
});

test("if the network stays down, the notice comes at the next start, on any screen", async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.button("Delete account").click();
  await page.route("**/api/**", (route) =>
    route.request().method() === "DELETE" ? loseReply(route) : route.abort(),
  );
  await app.button("Delete").click();
  await expect(app.text(/could not confirm the deletion/)).toBeVisible();
  await page.unrouteAll();
  await page.goto("/jobs");
  await expect(app.text(/must still be cancelled in the store/)).toBeVisible();
  await expect(app.text(/session has ended/)).toHaveCount(0);
});

test("a lost reply and a double tap make one ticket, and the text stays until it is sent", async ({
  app,
  page,
}) => {
  await app.signInWithGo();
  const tickets = new Set();
  let replies = "lost";
  await page.route("**/api/support", async (route) => {
    const response = await route.fetch();
    tickets.add((await response.json()).id);
    await (replies === "lost" ? route.abort() : route.fulfill({ response }));
  });
  await app.button("Priority support").click();
  await app.field("Subject").fill("A wrong level");
  await app.field("Message").fill("It should be 24.");
  await app.button("Send").click();
  await expect(app.text(/will not arrive twice/)).toBeVisible();
  await expect(app.field("Message")).toHaveValue("It should be 24.");

  replies = "kept";
  await app.button("Send").dblclick();
  await expect(app.text("Your message is sent.")).toBeVisible();
  await app.button("Send").click({ force: true });
  await expect(app.field("Message")).toHaveValue("");
  await expect(app.text("Fill this in.")).toHaveCount(0);
  expect(tickets.size).toBe(1);
});

test("Terms and Privacy name the operator", async ({ app, page }) => {
  for (const path of ["/legal/terms", "/legal/privacy"]) {
    await page.goto(path);
    await expect(app.text("Example Operator")).toBeVisible();
    await expect(app.text("operator@example.org")).toBeVisible();
  }
});

test("a provider's window opens without waiting for our server", async ({ app, page }) => {
  await page.goto("/sign-in");
  await expect(app.button("Continue with Apple")).toBeVisible();
  await page.route("**/api/auth/start", () => undefined);
  const [popup] = await Promise.all([page.waitForEvent("popup"), app.button("Continue with Apple").click()]);
  const [request] = await Promise.all([
    page.waitForRequest("**/api/auth/signin"),
    popup.getByRole("button", { name: "Allow" }).click(),
  ]);
  expect(request.postDataJSON()).toMatchObject({ provider: "apple", code: expect.any(String) });
  expect((await request.response()).ok()).toBe(true);
});
