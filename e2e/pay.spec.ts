import { expect, FEATURED, test } from "./app.ts";

const BEFORE = "Net monthly, before the abroad indemnity";
const [LIMA, TOKYO, BOGOTA] = ["7000011", "7000012", "7000021"];

const headline = (page) => page.locator('[aria-live="polite"]:not([aria-hidden="true"] *)').first();
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const ownPay = async (app) => JSON.parse(JSON.parse(await app.stored())["pay.1"] ?? "null");
const cells = (page, column) => page.getByRole("group", { name: new RegExp(`^\\d · ${column}`) });

/** The page that the browser was asked to print. */
async function shared(app) {
  await app.button("Share as PDF").click();
  const printed = app.page.frameLocator("iframe").locator("html[data-printed]");
  await expect(printed).toBeAttached();
  return printed;
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    // A headless browser has no print dialog.
    const watch = ({ target }) => {
      if (target instanceof HTMLIFrameElement)
        target.contentWindow.print = () => (target.contentDocument.documentElement.dataset.printed = "");
    };
    document.addEventListener("load", watch, true);
  }),
);

test("offline, a new guest enters their situation, compares three posts and shares the result", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await expect.poll(() => app.stored()).toContain(LIMA);
  await app.goOffline();
  await page.reload();
  await expect(app.text(/^Offline, data from/)).toBeVisible();

  await app.search(LIMA);
  await app.link(/Lima/).first().click();
  await expect(app.text(BEFORE)).toBeVisible();
  await app.link(/My situation/).click();
  await radio(page, "C1").click();
  await app.field("Triennia in C1").fill("2");
  await radio(page, "Yes").click();
  await app.field("Children").fill("2");
  await app.field("People who move").fill("4");
  await app.button("Save").click();
  await expect(app.text("Your group, C1, may apply")).toBeVisible();
  await expect(app.text("Group C1 · 2 triennia · clases pasivas · 2 children")).toBeVisible();
  const limaInMadrid = await headline(page).textContent();

  await app.button("Add to comparison").click();
  await app.button("See comparison (1 of 3)").click();
  for (const [code, city] of [
    [TOKYO, /Tokio/],
    [FEATURED.code, /Rabat/],
  ]) {
    await app.button("Add a post").click();
    await app.search(code);
    await expect(page.getByRole("radio")).toHaveCount(1);
    await page.getByRole("radio", { name: city }).click();
  }
  await expect(app.button("Add a post")).toBeHidden();
  await expect(cells(page, "Lima").first()).toHaveText("Indemnity not known");
  await expect(cells(page, "Lima").filter({ hasText: limaInMadrid })).toHaveCount(1);
  await expect(cells(page, "Tokio").filter({ hasText: /^Open$/ })).toHaveCount(1);
  await expect(app.text("Your group, C1, cannot apply")).toBeVisible();
  await expect(app.text("Highest")).toHaveCount(0);

  await app.button(/^Estimate salary: .*Lima/).click();
  await app.field("Multiplier").fill("4");
  await expect(app.text(BEFORE)).toHaveCount(0);
  const limaAbroad = await headline(page).textContent();
  await app.button("Back").click();
  await expect(cells(page, "Lima").first()).toHaveText(`${limaAbroad}×4Highest`);
  await page.screenshot({ path: "test-results/screens/comparison.png" });

  const printed = await shared(app);
  for (const text of [LIMA, TOKYO, FEATURED.code, limaAbroad, "2 children", "This figure is an estimate"])
    await expect(printed).toContainText(text);
  await expect(printed).not.toContainText("Cost of living");
});

test("the address holds the inputs, and a link leaves my situation alone", async ({ app, page }) => {
  await page.goto("/calculator");
  await radio(page, "C1").click();
  await app.field("Level").fill("18");
  // The first figure moves the form down, and a press in the middle of that would miss its button.
  await expect(headline(page)).toContainText("€");
  await app.field("Triennia in C1").fill("2");
  await app.button("Add triennia from other groups").click();
  await app.field("Triennia in C2").fill("4");
  await app.field("Specific allowance").fill("400");
  await app.field("Children").fill("2");
  await app.field("Multiplier").fill("2,5");
  await expect(app.text(/^For this post, ×2.5 is €3,2\d\d.\d\d a month/)).toBeVisible();
  const net = await headline(page).textContent();
  await expect
    .poll(() => Object.fromEntries(new URL(page.url()).searchParams))
    .toEqual({
      group: "C1",
      level: "18",
      triennia: "C1:2,C2:4",
      allowance: "400",
      multiplier: "2,5",
      scheme: "general",
      children: "2",
    });
  await page.reload();
  await expect(headline(page)).toHaveText(net);

  const mine = await ownPay(app);
  expect(mine.situation).toMatchObject({ group: "C1", triennia: { C1: 2, C2: 4 }, children: 2 });
  const { id } = await app.posting(LIMA);
  await page.goto(`/calculator?postingId=${id}&group=A1&level=30&triennia=8&multiplier=2&scheme=pasivos`);
  await expect(app.field("Triennia in A1")).toHaveValue("8");
  await expect(app.field("Children")).toHaveValue("");
  await app.field("Triennia in A1").fill("9");
  await expect(page).toHaveURL(/triennia=9/);
  await expect(app.text("−€169.72")).toBeVisible();
  expect(await ownPay(app)).toEqual(mine);
  await app.button("Save as my situation").click();
  await expect.poll(() => ownPay(app)).toMatchObject({ situation: { group: "A1" }, indemnities: {} });
});

test("a mistake shows at the field that was just edited, and gives no figure", async ({ app, page }) => {
  await page.goto("/calculator?group=A1&level=26&triennia=A1:1,C1:10,C2:5");
  const errorAt = (name) => app.field(name).locator("..").getByRole("alert");
  for (const [name, text] of [
    ["Triennia in C1", "15"],
    ["Triennia in A1", "2"],
  ]) {
    await app.field(name).fill(text);
    await expect(errorAt(name)).toHaveText("Triennia must be 0–20 in all.");
    await expect(page.getByRole("alert")).toHaveCount(1);
  }
  await app.field("Triennia in C1").fill("1");
  await app.field("Or amount").fill("3.0000");
  await expect(errorAt("Or amount")).toContainText("two decimals at most");
  await expect(app.text(/€\d/)).toHaveCount(0);

  await page.goto("/calculator?group=A1&level=26&triennia=Z9:2");
  await expect(errorAt("Triennia in A1")).toBeVisible();
});

test("a typed amount shows its multiplier, which the country's other posts then use", async ({
  app,
  page,
}) => {
  const { items } = await app.api("GET", "/postings?country=CO");
  const post = items.find(({ postCode }) => postCode === BOGOTA);
  const other = items.find(({ level, groups }) => level !== post.level && level && groups.length);
  await page.goto(`/calculator?postingId=${post.id}`);
  await expect(app.heading("With the abroad indemnity")).toBeVisible();
  await app.field("Multiplier").fill("2");
  await app.field("Or amount").fill("3.000");
  await expect(app.field("Multiplier")).toHaveValue("");
  const [multiplier] = /×[\d.]+\d/.exec(await app.text(/is €3,000.00 a month/).textContent());
  // The amount is kept just after it is drawn, and loading another page could come between the two.
  const kept = async () => (await ownPay(app))?.indemnities.CO;
  await expect.poll(kept).toMatchObject({ amount: { cents: 300_000 } });

  await page.goto(`/postings/${other.id}`);
  await expect(app.text(`with a multiplier of ${multiplier}`)).toBeVisible();
  await page.goto(`/calculator?postingId=${post.id}`);
  await expect(app.field("Or amount")).toHaveValue("3000");
  await app.field("Or amount").fill("");
  await expect(app.text(BEFORE).first()).toBeVisible();
  await expect.poll(kept).toBeUndefined();
  await page.goto(`/postings/${other.id}`);
  await expect(app.text(BEFORE)).toBeVisible();
});

test("the order of preference follows the account, survives Undo, and is shared with its codes", async ({
  app,
  page,
}) => {
  const token = await app.token();
  const ids = [];
  for (const code of [LIMA, TOKYO, BOGOTA]) ids.push((await app.posting(code)).id);
  await app.api("PUT", "/favourites", { add: ids }, token);
  const onServer = async () => (await app.api("GET", "/favourites", undefined, token)).postingIds;

  await app.signIn();
  await page.goto("/favourites");
  await app.button("Order and share").click();
  await app.button(/^Move to the top: .*Bogotá/).click();
  await app.button(/^Move down: .*Lima/).click();
  await expect.poll(onServer).toEqual(ids.toReversed());
  await expect(await shared(app)).toContainText(new RegExp(`1${BOGOTA}.*2${TOKYO}.*3${LIMA}`, "s"));

  await app.button("Back").click();
  await app.button(/^Remove from favourites: .*Bogotá/).click();
  await expect.poll(onServer).toHaveLength(2);
  await app.button("Undo").click();
  await expect.poll(onServer).toEqual(ids.toReversed());
});

test("the locked card says which city figures exist, and GO compares them", async ({ app, page }) => {
  await page.goto(`/postings/${(await app.posting(LIMA)).id}`);
  const locked = app.button(/^City/);
  await expect(locked).toContainText("Cost of living · No data");
  await expect(locked).toContainText("Groceries · Whole country");
  await app.button("Add to comparison").click();
  await locked.click();
  await expect(app.button("Close")).toBeVisible();
  await expect(app.text("What GO has for Lima")).toBeVisible();

  await app.signInWithGo();
  await app.openFeatured();
  const net = Number((await headline(page).textContent()).replace(/[€,]/g, ""));
  await app.button("Add to comparison").click();
  await app.button("See comparison (2 of 3)").click();
  const atMadridPrices = (net / 0.715).toLocaleString("en", { style: "currency", currency: "EUR" });
  await expect(cells(page, "Rabat").filter({ hasText: atMadridPrices })).toHaveCount(1);
  await expect(cells(page, "Lima").filter({ hasText: "79.4Whole country, 2023" })).toHaveCount(1);
});
