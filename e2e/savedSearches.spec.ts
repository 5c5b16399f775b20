import { madridDay, shiftDay } from "@destinos/core";
import { award, call } from "../server/testing/inventedPages.ts";
import { writeItems } from "../server/testing/sourceFolder.ts";
import { expect, test } from "./app.ts";

test.use({ changesData: true });

/** No staffing list has it: only the call makes it known. */
const NEW_POST = {
  code: "7990001",
  name: "BIBLIOTECARIO / BIBLIOTECARIA",
  level: 22,
  groups: "A2",
  yearlyEur: 9800,
  heading: "EMBAJADA EN JAMAICA-KINGSTON",
  city: "Kingston",
};

test("a guest saves a search, signs in, starts the trial, and gets the call, the reminder and the result", async ({
  app,
  page,
}) => {
  // It all happens in the past, so that the sandbox's other tests find no item from the future.
  const firstDay = shiftDay(madridDay(new Date()), -70);
  await app.api("POST", "/local/clock", { now: `${firstDay}T08:00:00Z` });
  await page.goto("/");
  await app.search("bibliotecario kingston");
  await expect(app.text("No postings match")).toBeVisible();
  await app.button("Alert me").click();
  await app.button("Buy").click();
  await app.finishSignIn();
  await app.button("Confirm purchase").click();
  await app.button("Alert saved").click();
  await expect(app.link(/bibliotecario kingston/)).toBeVisible();

  const reference = (number) => `BOE-A-${firstDay.slice(0, 4)}-${996_000 + number}`;
  const publish = (item) => {
    writeItems(app.sandbox.folder, [item]);
    return app.api("POST", "/local/ingest");
  };
  const tapPush = async (name, item) => {
    await app.button(name).click();
    await expect(app.text(item.ref).first()).toBeVisible();
    await app.button("Back").click();
  };
  const published = call(reference(1), firstDay, [NEW_POST]);
  await publish(published);
  await tapPush(/^New call Bibliotecario.*Kingston.* Closes on \d/, published);

  await app.api("POST", "/local/store/events", { account: await app.deviceId(), type: "renew" });
  const { closesOn } = await app.api("GET", `/gazette/${published.ref}`);
  await app.api("POST", "/local/clock", { now: `${shiftDay(closesOn, -3)}T08:00:00Z` });
  await tapPush(/^Closing soon Bibliotecario/, published);

  const result = award(
    reference(2),
    shiftDay(closesOn, 20),
    [[NEW_POST, "EJEMPLO ELEGIDA, PERSONA"]],
    published.day,
  );
  await app.api("POST", "/local/clock", { now: `${result.day}T08:00:00Z` });
  await publish(result);
  await tapPush(/^Result published Bibliotecario/, result);

  const { items } = await app.api("GET", `/local/outbox?to=${app.email}`);
  expect(items.map(({ kind }) => kind)).toEqual(["call", "reminder", "result"]);
  await page.goto("/profile");
  await app.link("Past alerts").click();
  await expect(app.link(/Bibliotecario/)).toHaveText([/^Result/, /^Closing soon/, /^New call/]);

  await page.goto("/?country=PE");
  await app.tab("Profile");
  await app.link("Saved searches (1)").click();
  await app.link(/bibliotecario kingston/).click();
  await expect(page.getByRole("searchbox")).toHaveValue("bibliotecario kingston");
  await expect(app.link(/Bibliotecario/)).toHaveCount(1);

  await app.button("Alert saved").click();
  await app.button(/^Delete the search/).click();
  await app.button("Delete").click();
  await expect(app.text("No saved searches yet")).toBeVisible();
});
