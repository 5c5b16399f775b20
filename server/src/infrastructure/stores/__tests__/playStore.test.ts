import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";
import { cleanUp, later, scratch, TestServer } from "../../../../testing/harness.ts";
import { startIssuer } from "../../../../testing/issuer.ts";
import { serveOnLoopback } from "../../../../testing/loopback.ts";
import { reconcile } from "../../../application/billing/ledger.ts";
import { storeFaults } from "../../../application/billing/storeFaults.ts";

const inDays = (count) => new Date(Date.now() + count * 86_400_000).toISOString();
const purchases = new Map();
let server, issuer, client, token, down, errorStatus;

/** An error as Google writes it. */
const failure = (code, token) => [
  code,
  { error: { code, message: `About ${token}`, errors: [{ domain: "androidpublisher" }] } },
];

beforeAll(async () => {
  const keys = await generateKeyPair("RS256", { extractable: true });
  issuer = later(await startIssuer(), (loopback) => loopback.close());
  const play = later(
    await serveOnLoopback(async ({ url, body, headers }) => {
      if (url === "/token")
        return jwtVerify(new URLSearchParams(body).get("assertion"), keys.publicKey, {
          issuer: "robot@example.org",
          audience: `${play.url}/token`,
        }).then(() => [200, { access_token: "access", expires_in: 3600 }]);
      const [, asked, acknowledging] =
        /^\/androidpublisher\/v3\/applications\/org\.example\.app\/purchases\/subscriptions(?:v2|\/go\.yearly)\/tokens\/([^:]+)(:acknowledge)?$/.exec(
          url,
        ) ?? [];
      if (headers.authorization !== "Bearer access") return failure(401, asked);
      if (down === (acknowledging ?? "look-up")) return failure(errorStatus, asked);
      if (!purchases.has(asked)) return failure(410, asked);
      if (acknowledging) purchases.get(asked).acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
      return [200, acknowledging ? "" : purchases.get(asked)];
    }),
    (loopback) => loopback.close(),
  );
  const keyFile = join(scratch(), "key.json");
  writeFileSync(
    keyFile,
    JSON.stringify({
      client_email: "robot@example.org",
      private_key: await exportPKCS8(keys.privateKey),
      token_uri: `${play.url}/token`,
    }),
  );
  server = await TestServer.start({
    PLAY_PACKAGE: "org.example.app",
    PLAY_KEY_FILE: keyFile,
    PLAY_API_URL: play.url,
    PLAY_PUSH_AUDIENCE: "destinos-test",
    PLAY_PUSH_EMAIL: "push@example.org",
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_JWKS_URL: `${issuer.url}/keys`,
  });
});
beforeEach(async () => {
  [client, token, down, errorStatus] = [await server.user(), randomUUID(), null, 503];
  await client.setClock(null);
});
afterAll(cleanUp);

function sell(id, state, line = {}, more = {}) {
  const lineItems = [
    {
      productId: "go.yearly",
      expiryTime: inDays(7),
      latestSuccessfulOrderId: "GPA.1",
      autoRenewingPlan: { autoRenewEnabled: state !== "CANCELED" },
      ...line,
    },
  ];
  purchases.set(id, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    lineItems,
    ...more,
  });
}
const redeem = () => client.send("POST", "/entitlements/verify", { store: "google", receipt: token });
const planOf = async () => (await client.get("/me")).plan;

async function notify(purchaseToken, claims = {}, kind = "subscriptionNotification") {
  const data = Buffer.from(
    JSON.stringify({ packageName: "org.example.app", eventTimeMillis: "1", [kind]: { purchaseToken } }),
  ).toString("base64");
  const authorization = `Bearer ${await issuer.sign({ email: "push@example.org", email_verified: true, ...claims })}`;
  return (
    await server.guest.send(
      "POST",
      "/stores/google/notifications",
      { message: { data, messageId: "1" } },
      { authorization },
    )
  ).status;
}

test.each([
  ["ACTIVE", "go"],
  ["IN_GRACE_PERIOD", "go"],
  ["CANCELED", "go"],
  ["ON_HOLD", "free"],
  ["PAUSED", "free"],
  ["EXPIRED", "free"],
])("%s is %s", async (state, plan) => {
  sell(token, "ACTIVE", { offerPhase: { freeTrial: {} } });
  expect((await redeem()).body).toMatchObject({ plan: "go", trial: true });
  sell(token, state);
  await notify(token);
  expect(await planOf()).toBe(plan);
});

test("a pending purchase grants nothing until it is paid", async () => {
  sell(token, "PENDING");
  expect((await redeem()).body.plan).toBe("free");
  sell(token, "ACTIVE");
  await notify(token);
  expect(await planOf()).toBe("go");
});

test("an unknown token and a test purchase are refused, and an outage asks for a retry", async () => {
  expect((await redeem()).body.code).toBe("invalid_receipt");
  sell(token, "ACTIVE", {}, { testPurchase: {} });
  expect((await redeem()).body.code).toBe("invalid_receipt");
  down = "look-up";
  expect((await redeem()).status).toBe(503);
});

test.each([
  [400, "invalid_receipt", 200],
  [410, "invalid_receipt", 200],
  [404, "unavailable", 503],
  [403, "unavailable", 503],
  [429, "unavailable", 503],
])("a look-up answered with %i makes a receipt %s, and a notification %i", async (status, code, notified) => {
  sell(token, "ACTIVE");
  [down, errorStatus] = ["look-up", status];
  expect([(await redeem()).body.code, await notify(token)]).toEqual([code, notified]);
  down = null;
  expect((await redeem()).body.plan).toBe("go");
});

async function reconcileIn(days) {
  await client.setClock(inDays(days));
  await reconcile(server.context);
}

test.each([400, 404, 409, 410, 503])(
  "the grant is stored first, and an acknowledgement answered with %i is reported and retried",
  async (status) => {
    sell(token, "ACTIVE");
    [down, errorStatus] = [":acknowledge", status];
    expect((await redeem()).body.plan).toBe("go");
    const fault = new RegExp(`not acknowledged.* answered ${status}`);
    expect(server.logs.join("\n")).toMatch(fault);
    expect(await storeFaults(server.context)).toEqual([]);
    await reconcileIn(0.05);
    expect(await storeFaults(server.context)).toEqual([expect.stringMatching(fault)]);

    down = null;
    await reconcileIn(0.06);
    expect(purchases.get(token).acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
    expect(await storeFaults(server.context)).toEqual([]);
    expect(server.logs.join()).not.toContain(token);
  },
);

test("a pending purchase that is paid with no notification is found, with its price", async () => {
  sell(token, "PENDING");
  await redeem();
  await reconcileIn(0.01);
  const recurringPrice = { currencyCode: "EUR", units: "39", nanos: 990_000_000 };
  sell(token, "ACTIVE", { autoRenewingPlan: { autoRenewEnabled: true, recurringPrice } });
  await reconcileIn(0.02);
  expect(await client.get("/me")).toMatchObject({
    plan: "go",
    nextCharge: { planId: "yearly", amount: 39.99, currency: "EUR" },
  });
});

test("a plan change inherits the owner and retires the old token, once it is paid", async () => {
  sell(token, "ACTIVE", { expiryTime: inDays(300) });
  await redeem();
  sell("new", "PENDING", {}, { linkedPurchaseToken: token });
  await notify("new");
  expect((await client.get("/me")).planExpiresAt.slice(0, 10)).toBe(inDays(300).slice(0, 10));
  sell("new", "ACTIVE", { expiryTime: inDays(30) }, { linkedPurchaseToken: token });
  await notify("new");
  await redeem();
  expect((await client.get("/me")).planExpiresAt.slice(0, 10)).toBe(inDays(30).slice(0, 10));
});

test("a voided old order does not end a paid renewal", async () => {
  sell(token, "ACTIVE");
  await redeem();
  sell(token, "ACTIVE", { expiryTime: inDays(372), latestSuccessfulOrderId: "GPA.1..0" });
  await notify(token, {}, "voidedPurchaseNotification");
  await client.setClock(inDays(20));
  expect(await planOf()).toBe("go");
});

test.each([{ email: "other@example.org" }, { email_verified: false }, { aud: "other" }])(
  "a notification with %j is refused",
  async (claims) => expect(await notify(token, claims)).toBe(401),
);
