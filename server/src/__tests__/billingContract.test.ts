// The app's purchase code against a real server, once for each `Billing` that sells.
import { endpoints, Refusal } from "@destinos/core";
import { setTimeout as sleep } from "node:timers/promises";
import { createStore } from "zustand/vanilla";
import { LocalBilling } from "../../../mobile/local/billing.ts";
import { Purchases } from "../../../mobile/src/application/purchases.ts";
import { Session, SIGNED_OUT } from "../../../mobile/src/application/session.ts";
import { storeKitBilling } from "../../../mobile/src/infrastructure/storeKit.ts";
import { newKeys, startAppleAuthority } from "../../testing/appleAuthority.ts";
import { appStoreSettings } from "../../testing/appStoreSettings.ts";
import { FakeStoreKit } from "../../testing/fakeStoreKit.ts";
import { cleanUp, later, TestServer } from "../../testing/harness.ts";

let apple, server;
beforeAll(async () => {
  apple = later(await startAppleAuthority(new Date("2040-01-01")), ({ close }) => close());
  // The authority answers the App Store's API with an error, so each receipt has to stand on its own.
  server = await TestServer.start(appStoreSettings(apple, apple.url, (await newKeys()).privateKey));
});
afterAll(cleanUp);

const STORES = {
  "the local store"(api, device) {
    const state = createStore(() => ({ pendingPlan: null, unfinished: [] }));
    const billing = new LocalBilling(api, device, { state }, "es");
    const store = { choice: "charged", approvePending: () => billing.approvePending() };
    billing.sheet.subscribe((sheet) => sheet?.choose(store.choice));
    return { billing, store };
  },
  StoreKit(api) {
    const store = new FakeStoreKit(apple);
    return { billing: storeKitBilling(store, api), store };
  },
};

/** A signed-in phone. While `refusal` is set, the server answers every receipt with it. */
async function openPhone(storeName) {
  const client = server.client();
  const api = async (name, { query, body }) => {
    if (name === "verifyReceipt" && phone.refusal) throw new Refusal(phone.refusal, "");
    const { method, path } = endpoints[name];
    const reply = await client.send(method, `${path}?${new URLSearchParams(query)}`, body);
    if (reply.status !== 200) throw new Refusal(reply.body.code, reply.body.message);
    return reply.body;
  };
  const keychain = { setItem: (_, token) => (client.token = token), removeItem: () => (client.token = "") };
  const session = later(
    new Session(
      api,
      keychain,
      createStore(() => SIGNED_OUT),
    ),
    (open) => open.end(),
  );
  const { billing, store } = STORES[storeName](api, client.device);
  const purchases = new Purchases(
    api,
    session,
    billing,
    createStore(() => ({ receipts: [] })),
  );
  const signIn = (token = client.email) => session.signIn({ provider: "local", token });
  const phone = { billing, store, session, purchases, signIn, refusal: null };
  await signIn();
  purchases.listen();
  return phone;
}

const agree = async () => true;
const decline = async () => false;
const trials = async ({ billing }) => (await billing.getPlans()).map(({ trialDays }) => trialDays);

async function eventually(check) {
  for (let tries = 0; tries < 500 && !(await check()); tries++) await sleep(20);
  expect(await check()).toBe(true);
}
const delivered = ({ session, billing, purchases }) =>
  eventually(
    async () =>
      session.me.plan === "go" && (await billing.unfinished()).length === 0 && !purchases.waitingFor(),
  );

describe.each(Object.keys(STORES))("%s", (storeName) => {
  let phone;
  beforeEach(async () => {
    phone = await openPhone(storeName);
  });

  test("offers both plans in the store's own words, and one trial", async () => {
    expect(await phone.billing.getPlans()).toEqual([
      { id: "monthly", price: "4,99\u00a0€", trialDays: null },
      { id: "yearly", price: "39,99\u00a0€", trialDays: 7 },
    ]);
    expect(await phone.purchases.buy("yearly", decline)).toBe("active");
    expect(phone.session.me).toMatchObject({ plan: "go", planId: "yearly", trial: true });
    expect([await phone.billing.unfinished(), await trials(phone)]).toEqual([[], [null, null]]);
  });

  test("promises a monthly subscriber no trial, and gives none", async () => {
    await phone.purchases.buy("monthly", decline);
    expect(await trials(phone)).toEqual([null, null]);
    await phone.purchases.buy("yearly", decline);
    expect(phone.session.me).toMatchObject({ planId: "yearly", trial: false });
  });

  test.each(["cancelled", "failed"])("a %s purchase changes nothing", async (choice) => {
    phone.store.choice = choice;
    expect(await phone.purchases.buy("yearly", decline)).toBe(choice);
    expect(await phone.purchases.restore(decline)).toBe("nothingToRestore");
    expect([phone.session.me.plan, phone.purchases.waitingFor()]).toEqual(["free", null]);
  });

  test("a pending purchase arrives through the listener once it is approved", async () => {
    phone.store.choice = "pending";
    expect(await phone.purchases.buy("yearly", decline)).toBe("pending");
    expect([phone.session.me.plan, phone.purchases.waitingFor()]).toEqual(["free", "pending"]);
    await phone.store.approvePending();
    await delivered(phone);
  });

  test("one approved while nobody is signed in waits for the next sign-in", async () => {
    phone.store.choice = "pending";
    await phone.purchases.buy("yearly", decline);
    await phone.session.end();
    await phone.store.approvePending();
    expect(await phone.billing.unfinished()).toHaveLength(1);
    await phone.signIn();
    await delivered(phone);
  });

  test.each([
    ["unavailable", "unconfirmed", 1],
    ["invalid_receipt", "refused", 0],
  ])(
    "a purchase answered with %s is not finished until the server accepts it",
    async (code, outcome, held) => {
      phone.refusal = code;
      expect(await phone.purchases.buy("yearly", decline)).toBe(outcome);
      await phone.purchases.catchUp();
      expect(await phone.billing.unfinished()).toHaveLength(1);
      expect(phone.purchases.held.getState().receipts).toHaveLength(held);
      phone.refusal = null;
      await phone.purchases.catchUp();
      await delivered(phone);
    },
  );

  test("restoring moves the subscription to another account only if the user agrees", async () => {
    await phone.purchases.buy("yearly", decline);
    await phone.signIn(`second-${phone.session.me.email}`);
    expect(await phone.purchases.restore(decline)).toBe("keptElsewhere");
    expect(await phone.purchases.restore(agree)).toBe("active");
  });
});

test("StoreKit asks for the password only on Restore, and declining is no error", async () => {
  const { purchases, store } = await openPhone("StoreKit");
  await purchases.buy("yearly", decline);
  await purchases.catchUp();
  expect(store.syncs).toBe(0);
  store.givesPassword = false;
  expect(await purchases.restore(decline)).toBe("cancelled");
});

test.each([
  [{ eligible: true, free: true, unit: "days", length: 3 }, 3],
  [{ eligible: true, free: true, unit: "weeks", length: 2 }, 14],
  [{ eligible: true, free: false, unit: "weeks", length: 1 }, null],
  [{ eligible: false, free: true, unit: "weeks", length: 1 }, null],
])("StoreKit's offer %j is a trial of %s days", async (introductoryOffer, days) => {
  const phone = await openPhone("StoreKit");
  phone.store.products = async () => [{ id: "go.yearly", displayPrice: "US$44.99", introductoryOffer }];
  expect(await phone.billing.getPlans()).toEqual([{ id: "yearly", price: "US$44.99", trialDays: days }]);
});

test("StoreKit sells nothing while the server could not check a receipt", async () => {
  const store = new FakeStoreKit(apple);
  const billing = storeKitBilling(store, async () => ({ appStoreProducts: null }));
  expect([await billing.getPlans(), await billing.purchase("yearly", "")]).toEqual([
    [],
    { outcome: "failed" },
  ]);
  expect(await store.unfinished()).toEqual([]);
});
