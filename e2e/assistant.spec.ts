import { expect, test } from "./app.ts";

test("See all shows the rows that were counted, and the conversation survives a restart", async ({
  app,
  page,
}) => {
  await page.goto("/assistant");
  await app.ask("vacantes en Europa excepto Francia");
  const answer = page.getByText(/^I understood: postings · vacant · Europe · except: France/);
  const [, count] = /I found (\d+) postings/.exec(await answer.innerText());
  await page.reload();
  await app.button("See all").click();
  await expect(app.heading(`${count} postings`)).toBeVisible();

  await app.tab("Assistant");
  await app.ask("¿y solo C1?");
  await expect(page.getByText(/except: France · group C1/)).toBeVisible();
  await app.button("See all").last().click();
  await expect(page).toHaveURL(/paywall/);
});

test("a lost reply to the last question is fetched again at no cost", async ({ app, page }) => {
  await page.goto("/assistant");
  for (const left of [5, 4, 3, 2]) {
    await expect(app.text(`${left} of 5 left today`)).toBeVisible();
    await app.ask("puestos en Oslo");
  }
  await expect(app.text("1 of 5 left today")).toBeVisible();
  await page.route("**/api/assistant", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.field("Your question").fill("How much would I earn as a C1 in Lima with 3 triennia?");
  await app.button("Send").click();
  await expect(app.text("0 of 5 left today")).toBeVisible();
  await page.reload();
  await app.button(/Retry|Try again/).click();
  const [net] = /€[\d,.]+(?= net a month)/.exec(
    await page.getByText(/^I understood: estimated pay/).innerText(),
  );
  await app.button("Open in the calculator").click();
  await expect(page.getByText(net, { exact: true }).first()).toBeVisible();
});

test("job offers are searched from their box and from an answer", async ({ app, page }) => {
  await page.goto("/jobs");
  await page.getByRole("searchbox").fill("morocco");
  await expect(app.heading("1 offer")).toBeVisible();
  await expect(app.link(/Auxiliar/)).toBeVisible();
  await app.tab("Assistant");
  await app.ask("job offers in Lima");
  await app.button("See all").click();
  await expect(page.getByRole("searchbox")).toHaveValue("Lima");
  await expect(app.link(/Chófer.*Embajada/)).toBeVisible();
});
