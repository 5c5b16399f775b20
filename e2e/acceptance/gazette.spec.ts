import { expect, FEATURED, test } from "../app.ts";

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
