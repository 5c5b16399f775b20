import { KeyObject, webcrypto } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import * as x509 from "@peculiar/x509";
import { jwtVerify, SignJWT } from "jose";
import { cleanUp, later, scratch, TestServer } from "../../../../testing/harness.ts";
import { serveOnLoopback } from "../../../../testing/loopback.ts";
import { reconcile } from "../../../application/billing/ledger.ts";
import { packageFile } from "../../packageFiles.ts";
import { isTrustedChain, verifyAppleData } from "../appleSignature.ts";

const START = Date.parse("2027-01-10T12:00:00Z");
const day = (count) => START + count * 86_400_000;
const newKeys = () =>
  webcrypto.subtle.generateKey({ name: "ECDSA", namedCurve: "P-256" }, true, ["sign", "verify"]);

async function testAuthority() {
  const chain = [];
  let issuer;
  for (const [name, oid] of [
    ["root"],
    ["intermediate", "1.2.840.113635.100.6.2.1"],
    ["leaf", "1.2.840.113635.100.6.11.1"],
  ]) {
    const own = { subject: `CN=Test ${name}`, keys: await newKeys() };
    issuer ??= own;
    chain.unshift(
      await x509.X509CertificateGenerator.create({
        subject: own.subject,
        issuer: issuer.subject,
        publicKey: own.keys.publicKey,
        signingKey: issuer.keys.privateKey,
        signingAlgorithm: { name: "ECDSA", hash: "SHA-256" },
        notBefore: new Date(day(-400)),
        notAfter: new Date(day(400)),
        extensions: [
          new x509.BasicConstraintsExtension(name !== "leaf"),
          ...(oid ? [new x509.Extension(oid, false, Buffer.from([5, 0]))] : []),
        ],
      }),
    );
    issuer = own;
  }
  const sign = (payload, key = issuer.keys.privateKey) =>
    new SignJWT(payload)
      .setProtectedHeader({ alg: "ES256", x5c: chain.map((certificate) => certificate.toString("base64")) })
      .sign(key);
  return { root: chain[2], sign };
}

const apple = await testAuthority();
let server,
  client,
  statuses,
  subscription = 1000;

beforeAll(async () => {
  const [root, key] = ["root.cer", "key.p8"].map((name) => join(scratch(), name));
  const apiKeys = await newKeys();
  writeFileSync(root, Buffer.from(apple.root.rawData));
  writeFileSync(key, KeyObject.from(apiKeys.privateKey).export({ type: "pkcs8", format: "pem" }));
  const api = later(
    await serveOnLoopback(async ({ url, headers }) => {
      const { payload } = await jwtVerify(headers.authorization.slice(7), apiKeys.publicKey, {
        audience: "appstoreconnect-v1",
        issuer: "issuer",
        currentDate: server.context.clock.now(),
      });
      return statuses &&
        payload.bid === "org.example.app" &&
        url === `/inApps/v1/subscriptions/${subscription}`
        ? [200, { data: [{ lastTransactions: [statuses] }] }]
        : [500, ""];
    }),
    (loopback) => loopback.close(),
  );
  server = await TestServer.start({
    APP_STORE_BUNDLE_ID: "org.example.app",
    APP_STORE_APP_ID: "1234",
    APP_STORE_ROOT_CERTS: root,
    APP_STORE_KEY_FILE: key,
    APP_STORE_KEY_ID: "key",
    APP_STORE_ISSUER_ID: "issuer",
    APP_STORE_API_URL: api.url,
    APP_STORE_SANDBOX_API_URL: api.url,
  });
});
beforeEach(async () => {
  [statuses, subscription] = [null, subscription + 1];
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

const vector = (path) => readFileSync(packageFile("../../shared/store-vectors", path));
const hasVectors = existsSync(packageFile("../../shared/store-vectors"));

(hasVectors ? test : test.skip)("Apple's published test vectors, where ../shared has them", async () => {
  const { jws, chains } = JSON.parse(vector("expected.json"));
  const certificate = (path) => new x509.X509Certificate(vector(path));
  const results = await Promise.all([
    ...jws.map(({ file, kind, roots, environment, bundleId, appAppleId }) =>
      verifyAppleData(
        vector(file).toString().trim(),
        kind,
        { roots: roots.map(certificate), environments: [environment], bundleId, appAppleId },
        START,
      ).then(
        () => true,
        () => false,
      ),
    ),
    ...chains.map(({ leaf, intermediate, roots, at }) =>
      isTrustedChain(certificate(leaf), certificate(intermediate), roots.map(certificate), Date.parse(at)),
    ),
  ]);
  expect(results).toHaveLength(16);
  expect(results.map((accepted) => (accepted ? "accept" : "reject"))).toEqual(
    [...jws, ...chains].map((item) => item.expect),
  );
});
