import { expect, test } from "./app.ts";

test("a slip is corrected and said, and the matched words are marked", async ({ app, page }) => {
  await page.goto("/");
  await app.search("canciler wasington");
  await expect(app.text(/Showing “washington” for “wasington”/i)).toBeVisible();
  await expect(page.getByRole("link").first().getByTestId("match")).toHaveText(["Washington", "Canciller"]);
});

test("a region becomes a chip, and a typed group waits for GO", async ({ app, page }) => {
  const count = async (q, token?) =>
    app.heading(`${(await app.api("GET", `/postings?q=${q}`, undefined, token)).total} postings`);
  await app.signIn();
  await app.tab("Postings");
  await app.search("latinoamerica C1");
  await expect(await count("latinoamerica")).toBeVisible();
  await app.button("Group C1 needs GO").click();
  await app.pay();
  await expect(app.button("Remove Group C1")).toBeVisible();
  await expect(await count("latinoamerica C1", await app.token())).toBeVisible();
  await app.button(/^Remove Latin America/).click();
  await expect(page.getByRole("searchbox")).toHaveValue("C1");
});

test("a search lives in the address, through a reload, a detail and another tab", async ({ app, page }) => {
  await page.goto("/");
  await page.getByRole("checkbox", { name: "Open" }).click();
  await app.search("visados");
  await expect(page).toHaveURL(/(?=.*q=visados)(?=.*open=true)/);
  await page.reload();
  await expect(page.getByRole("searchbox")).toHaveValue("visados");

  await app.search("dakar");
  await expect(app.heading("1 posting")).toBeVisible();
  await app.link(/Dakar/).click();
  await expect(app.heading("Who may apply")).toBeVisible();
  await page.goBack();
  await app.tab("Profile");
  await app.tab("Postings");
  await expect(page.getByRole("searchbox")).toHaveValue("dakar");
  await expect(page.getByRole("checkbox", { name: "Open" })).toBeChecked();
  await expect(page).toHaveURL(/q=dakar/);
});

test("a damaged link keeps its good filters, and names the one that needs GO", async ({ app, page }) => {
  await page.goto("/?region=atlantis&country=pe&open=maybe&levelMin=99&group=C1&sort=");
  await expect(app.heading(`${(await app.api("GET", "/postings?country=PE")).total} postings`)).toBeVisible();
  await app.button("Group C1 needs GO").click();
  await expect(app.heading("Advanced filters are part of GO")).toBeVisible();
});

test("recent searches are offered again, and can be forgotten", async ({ app, page }) => {
  await page.goto("/");
  for (const [q, shown] of [
    ["oslo", app.link(/Oslo/)],
    ["zzzz", app.text("No postings match")],
  ]) {
    await app.search(q);
    await expect(shown.first()).toBeVisible();
    await page.keyboard.press("Enter");
  }
  await expect.poll(() => app.stored()).toContain("recentSearches");
  await page.goto("/");
  await page.getByRole("searchbox").click();
  await expect(app.button(/^Recent search/)).toHaveCount(1);
  await app.button("Recent search: oslo").click();
  await expect(page.getByRole("searchbox")).toHaveValue("oslo");
  await app.button("Clear search").click();
  await page.getByRole("searchbox").click();
  await app.button("Forget recent searches").click();
  await expect(app.button(/^Recent search/)).toHaveCount(0);
});

test("the gazette shows the tab that has the results", async ({ app, page }) => {
  await page.goto("/gazette");
  await app.search("adjudicacion");
  await expect(page.getByRole("radio", { name: "Resolutions" })).toBeChecked();
  await expect(page.getByRole("link").first()).toContainText("Award");
  await page.getByRole("radio", { name: "Calls" }).click();
  await app.button(/^\d+ results in Resolutions/).click();
  await expect(page.getByRole("link").first()).toContainText("Award");
});

test("a saved search replaces whatever the list was showing", async ({ app, page }) => {
  await app.signInWithGo();
  await app.api("POST", "/searches", { name: "Mi Perú", filter: { country: "PE" } }, await app.token());
  await page.goto("/?q=oslo&vacant=true");
  await app.tab("Profile");
  await app
    .link(/Saved searches/)
    .or(app.button(/Saved searches/))
    .click();
  await app.link(/Mi Perú/).click();
  await expect(app.heading(`${(await app.api("GET", "/postings?country=PE")).total} postings`)).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("");
});
