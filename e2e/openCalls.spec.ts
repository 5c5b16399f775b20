// "What can I apply for, and until when?", on the sandbox's calls, which are dated from today.
import { readFileSync } from "node:fs";
import { formatDay, shiftDay, startOfMadridDay } from "../core/src/index.ts";
import { expect, test } from "./app.ts";

const inWords = (day) => formatDay(day, "en");
const openPosts = (app) => app.api("GET", "/postings?open=true&sort=closing");
const detailOf = async (app, code) => app.api("GET", `/postings/${(await app.posting(code)).id}`);

/** The file that "Add to calendar" gives, with its long lines joined again. */
async function calendarOf(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.button("Add to calendar").click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^BOE-A-[\d-]+\.ics$/);
  return readFileSync(await download.path(), "utf8").replace(/\r\n\s/g, "");
}

test("a new guest reaches the open posts and their closing dates in one tap, offline too", async ({
  app,
  page,
}) => {
  const { items, total } = await openPosts(app);
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  await app.goOffline();
  await page.reload();

  const opening = app.button(new RegExp(`^${total} posts open now`));
  await expect(opening).toContainText(inWords(items[0].openUntil));
  await opening.click();
  await expect(app.heading(`${total} postings`)).toBeVisible();
  for (const [place, { city, openUntil }] of items.slice(0, 3).entries()) {
    await expect(page.getByRole("link").nth(place)).toContainText(city);
    await expect(page.getByRole("link").nth(place)).toContainText(`Closes ${inWords(openUntil)}`);
  }
  await page.getByRole("link").first().click();
  await expect(app.text(`Closes ${inWords(items[0].openUntil)}`)).toBeVisible();
  await expect(app.heading("Who may apply")).toBeVisible();
});

test("offline, the last open post closes at midnight in Madrid", async ({ app, page }) => {
  const lastDay = (await openPosts(app)).items.at(-1).openUntil;
  await page.clock.install();
  await page.goto("/?open=true");
  await expect.poll(() => app.stored()).toContain("Abiyán");
  await app.goOffline();

  await page.clock.setSystemTime(startOfMadridDay(shiftDay(lastDay, 1)).getTime() - 120_000);
  await page.clock.fastForward(30_000);
  await expect(page.getByRole("link").first()).toContainText("Open · last day");
  await page.clock.fastForward(120_000);
  await expect(app.button(/^No post is open now/)).toContainText(`closed on ${inWords(lastDay)}`);
  await expect(app.heading("0 postings")).toBeVisible();
});

test("a guest follows a call to its result", async ({ app, page }) => {
  const { calls, resolutions } = await detailOf(app, "7000051");
  await page.goto("/gazette?q=lisboa");
  const card = app.link(calls[0].gazetteRef);
  await expect(card).toContainText(/^Libre designación · 1 post · LisboaResolved/);
  await card.click();
  await expect(app.text(`Closed on ${inWords(calls[0].closesOn)}`).first()).toBeVisible();
  await expect(app.button("Add to calendar")).toBeHidden();
  await app.link(new RegExp(`^Award.*${resolutions[0].gazetteRef}`)).click();
  await expect(app.text(`${resolutions[0].gazetteRef} · this item`)).toBeVisible();
});

test("an open posting has its duties, and its call goes to the calendar and to a friend", async ({
  app,
  page,
}) => {
  const { id, openUntil, calls } = await detailOf(app, "7000011");
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(`/postings/${id}`);
  await expect(app.text(/Gestión económica y administrativa/)).toBeVisible();
  await expect(app.text(/^Vacant does not mean open/)).toBeVisible();
  await app.button(/^Open · \d+ days left/).click();
  await expect(app.text(/plazo de quince días hábiles/)).toBeVisible();
  await expect(app.text(/local holiday may add a day/)).toBeVisible();

  const ics = await calendarOf(app);
  expect(ics).toContain(`DTSTART;VALUE=DATE:${openUntil.replaceAll("-", "")}\r\n`);
  expect(ics).toMatch(/SUMMARY:Last day to apply: Libre designación · 3 posts · \w[\w ]+\\, /);

  await app.button("Share").click();
  await expect(app.text("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/gazette/${calls[0].gazetteRef}`,
  );
});

test("a call with a date for each rank shows them all, and the calendar gets those to come", async ({
  app,
  page,
}) => {
  const call = await app.api("GET", `/gazette/${(await detailOf(app, "7000013")).calls[0].id}`);
  const closingDates = [
    { day: shiftDay(call.publishedOn, 1), label: "Embajadores" },
    { day: call.closesOn, label: "Consejeros" },
    { day: shiftDay(call.closesOn, 7), label: "Secretarios" },
  ];
  await page.route(`**/api/gazette/${call.id}`, (route) =>
    route.fulfill({ json: { ...call, closingDates } }),
  );
  await page.goto(`/gazette/${call.id}`);
  await expect(app.text(/^This call has several closing dates/)).toBeVisible();
  for (const { day, label } of closingDates)
    await expect(app.text(label + inWords(day)).first()).toBeVisible();
  expect((await calendarOf(app)).match(/(?<=^SUMMARY:.* · )\w+(?=\r$)/gm)).toEqual([
    "Consejeros",
    "Secretarios",
  ]);
});

test("a partly read call, an annulled one and an ambassador's post say what they are", async ({
  app,
  page,
}) => {
  await page.goto("/gazette?q=hanoi");
  await expect(app.link(/partly read/)).toContainText(/at least \d posts?/);
  await app.search("manila");
  await expect(app.link(/Annulled/)).not.toContainText(/Closes|days? left/);
  await page.goto(`/postings/${(await app.posting("embajador rabat")).id}`);
  await expect(app.text(/^Nobody applies for this post/)).toBeVisible();
});

test("the filters narrow both lists, and another ministry's card names its office", async ({ app, page }) => {
  await page.goto("/");
  await page.getByRole("checkbox", { name: "Open" }).click();
  await page.getByRole("checkbox", { name: "Not reserved to diplomats" }).click();
  await app.button("Region").click();
  await page.getByRole("radio", { name: "North America" }).click();
  await expect(app.heading("1 posting")).toBeVisible();
  await expect(app.link(/Chicago/)).toContainText(/Oficina Económica y Comercial.* · Economy and Trade/);
  await app.button("Remove 3 filters").click();
  await page.getByRole("checkbox", { name: "Vacant" }).click();
  await app.button("Ministry").click();
  await page.getByRole("radio", { name: "Industry and Tourism" }).click();
  await expect(app.link(/Londres.*Vacant at/)).toBeVisible();

  await app.tab("Gazette");
  await app.button("Country").click();
  await app.search("iceland");
  await page.getByRole("radio", { name: "Iceland" }).click();
  await expect(app.link(/Islandia/)).toBeVisible();
  await app.button("Remove 1 filter").click();
  await page.getByRole("checkbox", { name: "Open" }).click();
  await expect(app.heading(`${(await app.api("GET", "/gazette?open=true")).total} results`)).toBeVisible();
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
])
  test(`the first screen shows a posting without scrolling, ${width} wide`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await page.goto("/");
    await expect(app.button(/posts open now/)).toBeVisible();
    await expect(page.getByRole("link").first().getByText(/^€/)).toBeInViewport({ ratio: 1 });
  });
