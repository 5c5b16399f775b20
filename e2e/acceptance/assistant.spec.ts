import { expect, test } from "../app.ts";

async function useFiveQuestions(app) {
  await app.page.goto("/assistant");
  for (const left of [5, 4, 3, 2, 1]) {
    await expect(app.text(`${left} of 5 left today`)).toBeVisible();
    await app.ask("¿Qué puestos hay en Rabat?");
  }
}

test("check 1: the assistant's limit", async ({ app, page }) => {
  await useFiveQuestions(app);
  await expect(app.field("Your question")).not.toBeEditable();
  await expect(app.button("Send")).toBeDisabled();
  await expect(app.text(/You have used today's 5 questions\. You get more on .* at 1[78]:00/)).toBeVisible();
  await expect(app.button("Upgrade to GO")).toBeVisible();

  const asked = [];
  page.on("request", (request) => request.method() === "POST" && asked.push(request.url()));
  await app.field("Your question").press("Enter");
  await page.reload();
  await expect(app.text("0 of 5 left today")).toBeVisible();
  expect(asked).toEqual([]);
});

test("check 2: the daily reset", async ({ app }) => {
  await useFiveQuestions(app);
  const { resetsAt } = await app.api("GET", "/assistant/usage");
  await app.api("POST", "/local/clock", { now: resetsAt });
  await app.tab("Postings");
  await app.tab("Assistant");
  await expect(app.text("5 of 5 left today")).toBeVisible();
  await expect(app.field("Your question")).toBeEditable();
});
