import { expect, FEATURED, test } from "./app.ts";

/** Runs in the page. What a reader sees above the fold, and where. */
function look() {
  const seen = [...document.querySelectorAll('[role="heading"], [role="link"]')].slice(0, 4);
  return {
    hasTabs: Boolean(document.querySelector('[role="tab"]')),
    parts: seen.map((part) => {
      const { x, y, height } = part.getBoundingClientRect();
      const { color, backgroundColor } = getComputedStyle(part);
      return { text: part.textContent, x, y, height, color, backgroundColor };
    }),
  };
}

/** Keeps the list, opens the app again at `path`, and gives the first frame that has a card. */
async function firstFrameOnReopening({ app, page }, path) {
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  await expect.poll(() => app.stored()).toContain("testData");
  await page.addInitScript(`new MutationObserver(() => {
    if (document.querySelector('[role="link"]')) window.firstFrame ??= (${look})();
  }).observe(document, { childList: true, subtree: true })`);
  await page.goto(path);
  await expect(page.getByRole("tab")).toHaveCount(5);
  await expect(page.getByRole("link").first()).toBeVisible();
  return page.evaluate(() => window.firstFrame);
}

for (const width of [320, 390])
  for (const [locale, colorScheme] of [
    ["en-GB", "light"],
    ["es-ES", "dark"],
  ])
    test.describe(`${width} wide, ${locale}, ${colorScheme}`, () => {
      test.use({ viewport: { width, height: 844 }, locale, colorScheme });

      test("reopening first draws the title, the count and two cards as the app then does", async ({
        app,
        page,
      }) => {
        const first = await firstFrameOnReopening({ app, page }, "/");
        expect(first.parts).toHaveLength(4);
        expect(first).toEqual({ ...(await page.evaluate(look)), hasTabs: false });
      });
    });

test("a link to a search does not show the whole list first", async ({ app, page }) => {
  const { parts } = await firstFrameOnReopening({ app, page }, `/?q=${FEATURED.code}`);
  expect(parts.map(({ text }) => text)).toEqual(["Postings", "1 posting", expect.stringContaining("Rabat")]);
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
