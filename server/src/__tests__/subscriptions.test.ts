import { cleanUp, TestServer } from "../../testing/harness.ts";

let server;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(() => server.guest.setClock("2027-01-10T12:00:00Z"));
afterAll(cleanUp);

const stateOf = async (client) => {
  const { plan, planStatus, planExpiresAt } = await client.get("/me");
  return [plan, planStatus, planExpiresAt?.slice(0, 10)].filter(Boolean).join(" ");
};
const verify = (client, receipt, more) =>
  client.send("POST", "/entitlements/verify", { store: "local", receipt, ...more });

test("trial, renewal, cancellation, expiry, then a purchase with no trial", async () => {
  const client = await server.subscriber();
  expect(await client.get("/me")).toMatchObject({ trial: true, planId: "yearly", autoRenew: true });
  expect(await stateOf(client)).toBe("go trial 2027-01-17");
  await client.storeEvent("renew");
  expect(await stateOf(client)).toBe("go renews 2028-01-17");
  await client.storeEvent("cancel");
  expect(await stateOf(client)).toBe("go ends 2028-01-17");
  await client.setClock("2028-01-18T12:00:00Z");
  expect(await stateOf(client)).toBe("free expired");
  await client.buy();
  expect(await stateOf(client)).toBe("go renews 2029-01-18");
});

test("a switch from monthly has no trial, and the store does not offer one", async () => {
  const client = await server.subscriber("monthly");
  expect(
    (await client.get(`/local/store/account?account=${client.device}`)).plans.map(
      ({ trialDays }) => trialDays,
    ),
  ).toEqual([null, null]);
  await client.buy("yearly");
  expect(await stateOf(client)).toBe("go renews 2028-01-10");
});

test("grace keeps GO past the period, and a recovery clears the problem", async () => {
  const client = await server.subscriber("monthly");
  await client.storeEvent("grace");
  await client.setClock("2027-02-15T12:00:00Z");
  expect(await stateOf(client)).toBe("go payment_problem 2027-02-26");
  await client.storeEvent("renew");
  expect(await stateOf(client)).toBe("go renews 2027-03-15");
});

test.each(["refund", "expire"])(
  "%s ends GO at once, and the old receipt does not bring it back",
  async (type) => {
    const client = await server.user();
    const receipt = await client.buy();
    await client.storeEvent("renew");
    await client.storeEvent(type);
    expect((await verify(client, receipt)).body.plan).toBe("free");
  },
);

test.each([
  ["refund", "free expired"],
  ["renew", "go renews 2027-03-10"],
])("a %s that arrives before the receipt counts", async (type, expected) => {
  const client = await server.user();
  const { receipt } = await client.ok("POST", "/local/store/purchase", {
    account: client.device,
    planId: "monthly",
  });
  await client.storeEvent(type);
  await verify(client, receipt);
  expect(await stateOf(client)).toBe(expected);
});

test("a subscription has one owner, moves on request, and is free again once its owner is deleted", async () => {
  const [first, second, third] = await Promise.all([server.user(), server.user(), server.user()]);
  const { receipt } = await first.ok("POST", "/local/store/purchase", {
    account: first.device,
    planId: "monthly",
  });
  const race = await Promise.all([verify(first, receipt), verify(second, receipt)]);
  expect(race.map(({ status }) => status).sort()).toEqual([200, 409]);
  await verify(third, receipt, { transfer: true });
  expect(await Promise.all([first, second, third].map(stateOf))).toEqual([
    "free free",
    "free free",
    "go renews 2027-02-10",
  ]);
  await third.ok("DELETE", "/me");
  expect((await verify(first, receipt)).body.plan).toBe("go");
  expect((await verify(first, `${receipt}x`)).body.code).toBe("invalid_receipt");
});

test("one subscription's end does not end another", async () => {
  const phone = await server.subscriber("monthly");
  await (await server.client().signIn(phone.email)).buy();
  await phone.storeEvent("refund");
  expect(await stateOf(phone)).toBe("go trial 2027-01-17");
});
