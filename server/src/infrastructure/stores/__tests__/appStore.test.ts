import { errors, jwtVerify } from "jose";
import { newKeys, startAppleAuthority } from "../../../../testing/appleAuthority.ts";
import { appStoreSettings } from "../../../../testing/appStoreSettings.ts";
import { cleanUp, later, TestServer } from "../../../../testing/harness.ts";
import { serveOnLoopback } from "../../../../testing/loopback.ts";
import { reconcile } from "../../../application/billing/ledger.ts";
import { storeFaults } from "../../../application/billing/storeFaults.ts";

const START = Date.parse("2027-01-10T12:00:00Z");
const day = (count) => START + count * 86_400_000;
const testAuthority = async () =>
  later(await startAppleAuthority(new Date(day(400))), ({ close }) => close());

const apple = await testAuthority();
let server,
  api,
  apiError,
  client,
  statuses,
  subscription = 1000;

beforeAll(async () => {
  const apiKeys = await newKeys();
  api = later(
    await serveOnLoopback(async ({ url, headers }) => {
      // The server's upkeep may be asking just as a test moves the clock, which expires its token.
      const token = await jwtVerify(headers.authorization.slice(7), apiKeys.publicKey, {
        audience: "appstoreconnect-v1",
        issuer: "issuer",
        currentDate: server.context.clock.now(),
      }).catch((error) => (error instanceof errors.JWTExpired ? null : Promise.reject(error)));
      if (!token) return [401, ""];
      return statuses &&
        token.payload.bid === "org.example.app" &&
        url === `/inApps/v1/subscriptions/${subscription}`
        ? [200, { data: [{ lastTransactions: [statuses] }] }]
        : apiError;
    }),
    (loopback) => loopback.close(),
  );
  server = await TestServer.start(appStoreSettings(apple, api.url, apiKeys.privateKey));
});
beforeEach(async () => {
  [statuses, subscription, apiError] = [null, subscription + 1, [500, ""]];
  apple.answers = {};
  client = await server.user();
  await travel(0);
});
afterAll(cleanUp);

const travel = (days) => client.setClock(new Date(day(days)).toISOString());
const scope = { bundleId: "org.example.app", environment: "Production" };
const month = (index, more = {}) => ({
  ...scope,
  originalTransactionId: `${subscription}`,
  transactionId: `t${index}`,
  webOrderLineItemId: `w${index}`,
  productId: "go.monthly",
  purchaseDate: day(index * 30),
  expiresDate: day(index * 30 + 30),
  signedDate: day(index * 30),
  ...more,
});
const pair = async (transaction, renewal = {}, status = 1) => ({
  status,
  signedTransactionInfo: await apple.sign(transaction),
  signedRenewalInfo: await apple.sign({
    environment: "Production",
    signedDate: transaction.signedDate,
    autoRenewStatus: 1,
    ...renewal,
  }),
});
const notify = async (notificationType, data) =>
  server.guest.send("POST", "/stores/apple/notifications", {
    signedPayload: await apple.sign({
      notificationType,
      signedDate: START,
      data: { ...scope, appAppleId: 1234, ...data },
    }),
  });
const redeem = async (receipt) =>
  client.send("POST", "/entitlements/verify", { store: "apple", receipt: await receipt });
const status = async () => (await client.get("/me")).planStatus;

test("a trial is a free introductory offer, and no other", async () => {
  expect(
    (await redeem(apple.sign(month(0, { offerType: 1, offerDiscountType: "PAY_UP_FRONT" })))).body,
  ).toMatchObject({ plan: "go", trial: false, store: "apple" });
  expect(
    (
      await redeem(
        apple.sign(month(1, { offerType: 1, offerDiscountType: "FREE_TRIAL", productId: "go.yearly" })),
      )
    ).body,
  ).toMatchObject({ trial: true, planId: "yearly" });
});

test.each([
  ["another app", () => apple.sign(month(0, { bundleId: "org.example.other" }))],
  ["another product", () => apple.sign(month(0, { productId: "coins" }))],
  ["the sandbox", () => apple.sign(month(0, { environment: "Sandbox" }))],
  ["Xcode", () => apple.sign(month(0, { environment: "Xcode" }))],
  ["a date outside the chain's", () => apple.sign(month(0, { signedDate: day(500) }))],
  ["another authority", async () => (await testAuthority()).sign(month(0))],
  ["another key", async () => apple.sign(month(0), (await newKeys()).privateKey)],
  [
    "a changed payload",
    async () =>
      (await apple.sign(month(0)))
        .split(".")
        .with(1, Buffer.from(JSON.stringify(month(5))).toString("base64url"))
        .join("."),
  ],
  ["plain text", () => "receipt"],
])("refuses a receipt from %s", async (_, receipt) =>
  expect((await redeem(receipt())).body.code).toBe("invalid_receipt"),
);

test("the data inside a notification is verified on its own, and an unknown type is accepted", async () => {
  expect(
    (await notify("DID_RENEW", { signedTransactionInfo: await (await testAuthority()).sign(month(0)) }))
      .status,
  ).toBe(400);
  expect((await notify("TEST", { appAppleId: 9 })).status).toBe(400);
  expect((await notify("SOMETHING_NEW", {})).status).toBe(200);
});

test("a refund reuses its transaction's id, and outlives a replayed receipt until it is reversed", async () => {
  const receipt = apple.sign(month(0));
  await redeem(receipt);
  await notify("REFUND", await pair(month(0, { signedDate: day(1), revocationDate: day(1) }), {}, 5));
  await redeem(receipt);
  expect(await status()).toBe("expired");
  await notify("REFUND_REVERSED", await pair(month(0, { signedDate: day(2) })));
  expect(await status()).toBe("renews");
});

test("cancelling, grace, a late failure notice and an earlier period's refund all keep GO", async () => {
  await notify(
    "DID_CHANGE_RENEWAL_STATUS",
    await pair(month(0, { signedDate: day(1) }), { autoRenewStatus: 0 }),
  );
  await redeem(apple.sign(month(0)));
  expect(await status()).toBe("ends");
  await travel(31);
  const failure = await pair(
    month(0, { signedDate: day(30) }),
    { gracePeriodExpiresDate: day(46), isInBillingRetryPeriod: false },
    4,
  );
  await notify("DID_FAIL_TO_RENEW", failure);
  expect(await client.get("/me")).toMatchObject({ plan: "go", planStatus: "payment_problem" });
  await notify("DID_RENEW", await pair(month(1)));
  await notify("DID_FAIL_TO_RENEW", failure);
  await notify("REFUND", await pair(month(0, { signedDate: day(32), revocationDate: day(32) })));
  expect(await status()).toBe("renews");
});

test("a missed renewal is found at expiry, and a missed refund by the daily check", async () => {
  await redeem(apple.sign(month(0)));
  statuses = await pair(month(1));
  await travel(30.01);
  expect(await status()).toBe("renews");
  statuses = await pair(month(1, { signedDate: day(31), revocationDate: day(31) }), {}, 5);
  await travel(31.02);
  await reconcile(server.context);
  expect(await status()).toBe("expired");
});

test("a renewal that the store cannot be asked about is unconfirmed, until it answers", async () => {
  await redeem(apple.sign(month(0)));
  await travel(30.01);
  expect(await client.get("/me")).toMatchObject({ plan: "free", renewalUnconfirmed: true });
  statuses = await pair(month(0, { signedDate: day(30) }), { autoRenewStatus: 0 }, 2);
  await travel(30.02);
  expect(await client.get("/me")).toMatchObject({ planStatus: "expired", renewalUnconfirmed: false });
});

test("the next charge is the store's own, for the plan that it will renew as", async () => {
  statuses = await pair(month(0), { autoRenewProductId: "go.yearly", renewalPrice: 44_990, currency: "USD" });
  expect((await redeem(apple.sign(month(0)))).body).toMatchObject({
    planId: "monthly",
    nextCharge: { planId: "yearly", amount: 44.99, currency: "USD" },
  });
  const cancelled = { autoRenewStatus: 0, renewalPrice: 44_990, currency: "USD" };
  await notify("DID_CHANGE_RENEWAL_STATUS", await pair(month(0, { signedDate: day(1) }), cancelled));
  expect((await client.get("/me")).nextCharge).toBeNull();
});

test("a purchase approved while the app is closed reaches its buyer, who cannot take it back once it has moved", async () => {
  const buyer = await server.user();
  const bought = { appAccountToken: (await buyer.get("/me")).id.toUpperCase() };
  await notify("SUBSCRIBED", await pair(month(0, bought)));
  expect((await buyer.get("/me")).plan).toBe("go");
  const receipt = await apple.sign(month(0, bought));
  expect((await redeem(receipt)).body.code).toBe("owned_elsewhere");
  await client.ok("POST", "/entitlements/verify", { store: "apple", receipt, transfer: true });
  await notify("DID_RENEW", await pair(month(1, bought)));
  expect([(await buyer.get("/me")).plan, await status()]).toEqual(["free", "renews"]);
});

test.each([
  ["the caller", async () => (await client.get("/me")).id.toUpperCase()],
  ["a deleted account", () => "00000000-0000-4000-8000-000000000000"],
  ["nobody", () => ""],
])("a receipt bought by %s goes to the caller", async (_, buyer) => {
  expect((await redeem(apple.sign(month(0, { appAccountToken: await buyer() })))).body.plan).toBe("go");
});

test.each([
  [404, 4040002, true],
  [404, 4040004, true],
  [404, 4040006, true],
  [429, 4290000, true],
  [500, 5000001, true],
  [401, undefined, true],
  [404, undefined, true],
  [404, 4040001, false],
  [404, 4040003, false],
  [404, 4040005, false],
  [404, 4040010, false],
  [400, 4000006, false],
])(
  "status %i with code %s keeps GO, and is retried in ten minutes: %s",
  async (httpStatus, errorCode, retried) => {
    statuses = await pair(month(0));
    await redeem(apple.sign(month(0)));
    [statuses, apiError] = [null, [httpStatus, errorCode ? { errorCode, errorMessage: "…" } : ""]];
    for (const days of [1.01, 1.06]) {
      await travel(days);
      await reconcile(server.context);
    }
    expect(api.received.filter(({ url }) => url.endsWith(`/${subscription}`))).toHaveLength(retried ? 3 : 2);
    expect((await storeFaults(server.context)).join()).toContain(
      `answered ${httpStatus}${errorCode ? ` (${errorCode})` : "."}`,
    );
    expect(await status()).toBe("renews");
  },
);

describe("revocation", () => {
  // A good chain is remembered for 15 minutes, so each test has a day of its own.
  let days = 2;
  beforeEach(() => travel((days += 1)));
  const outcome = async () => {
    const { body } = await redeem(apple.sign(month(0)));
    return body.code ?? body.plan;
  };

  test("the leaf and the intermediate are asked about once in 15 minutes", async () => {
    apple.received.length = 0;
    expect(await outcome()).toBe("go");
    apple.answers.leaf = { status: "revoked" };
    expect([await outcome(), apple.received.length]).toEqual(["go", 2]);
    await travel(days + 0.011);
    expect(await outcome()).toBe("invalid_receipt");
    expect((await notify("DID_RENEW", await pair(month(1)))).status).toBe(400);
  });

  test.each([
    [{ leaf: { signer: "issuer" } }, "go"],
    [{ intermediate: { signer: "issuer" } }, "go"],
    [{ leaf: { status: "revoked" } }, "invalid_receipt"],
    [{ intermediate: { status: "revoked" } }, "invalid_receipt"],
    [{ leaf: { status: "unknown" } }, "invalid_receipt"],
    [{ leaf: { signer: "stranger" } }, "unavailable"],
    [{ leaf: { signer: "notAResponder" } }, "unavailable"],
    [{ leaf: { signer: "expired" } }, "unavailable"],
    [{ leaf: { signer: "wrongKey" } }, "unavailable"],
    [{ leaf: { hash: "SHA-1" } }, "unavailable"],
    [{ leaf: { nextUpdate: new Date(day(1)) } }, "unavailable"],
    [{ leaf: { thisUpdate: new Date(day(99)) } }, "unavailable"],
    [{ leaf: { aboutAnother: true } }, "unavailable"],
    [{ leaf: { reply: [503, ""] } }, "unavailable"],
    [{ leaf: { reply: [200, "<html>"] } }, "unavailable"],
    [{ leaf: { reply: [200, Buffer.from("30030a0103", "hex")] } }, "unavailable"], // "tryLater"
  ])("the answer %j gives %s, and a refusal is not remembered", async (answers, expected) => {
    apple.answers = answers;
    expect(await outcome()).toBe(expected);
    apple.answers = {};
    expect(await outcome()).toBe("go");
  });

  test("the address in an untrusted certificate is never called", async () => {
    const other = await testAuthority();
    expect((await redeem(other.sign(month(0)))).body.code).toBe("invalid_receipt");
    expect(other.received).toEqual([]);
  });

  test("a chain that has expired since it signed is refused", async () => {
    await travel(401);
    expect(await outcome()).toBe("invalid_receipt");
  });
});
