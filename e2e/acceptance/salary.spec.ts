import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "../app.ts";

test.use({ changesData: true });

test("check 3: the salary estimate", async ({ app }) => {
  const file = join(app.sandbox.folder, "pay.csv");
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
