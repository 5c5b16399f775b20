import { expect, test } from "./app.ts";

for (const width of [320, 390])
  test(`reopening draws the cards where they stay once the controls come, ${width} wide`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await page.goto("/");
    await expect.poll(() => app.stored()).toContain("Abiyán");
    await expect.poll(() => app.stored()).toContain("testData");
    await page.addInitScript(() =>
      new MutationObserver(() => {
        window.firstTop ??= document.querySelector('[role="link"]')?.getBoundingClientRect().top;
      }).observe(document, { childList: true, subtree: true }),
    );
    await page.reload();

    await expect(page.getByRole("searchbox")).toBeVisible();
    await expect(page.getByRole("tab")).toHaveCount(5);
    await expect(app.button(/posts open now/)).toBeVisible();
    const { y } = await page.getByRole("link").first().boundingBox();
    expect(await page.evaluate(() => window.firstTop)).toBe(y);
  });

test("storage that cannot be read stops the start with a way to try again", async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!window.unlocked) throw new DOMException("Denied", "SecurityError");
      return getItem.call(this, key);
    };
  });
  await page.goto("/");
  await expect(app.text("The app could not start")).toBeVisible();
  await page.evaluate(() => (window.unlocked = true));
  await app.button("Try again").click();
  await expect(app.heading(/^\d+ postings$/)).toBeVisible();
});
