import { madridDay } from "@destinos/core";
import { addressedDatabase, cleanUp, later, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { inventWorld } from "../../testing/inventedWorld.ts";
import { startIssuer } from "../../testing/issuer.ts";
import { finishDeletions } from "../application/accounts/deletion.ts";
import { grantGo } from "../application/operator/grants.ts";
import { listTickets } from "../application/support.ts";

let server, production, issuer, posts, ids;
beforeAll(async () => {
  issuer = later(await startIssuer(), (loopback) => loopback.close());
  const google = {
    GOOGLE_CLIENT_IDS: "destinos-test",
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_JWKS_URL: `${issuer.url}/keys`,
  };
  const apple = {
    APPLE_CLIENT_IDS: "destinos-test",
    APPLE_ISSUER: issuer.url,
    APPLE_JWKS_URL: `${issuer.url}/down`,
  };
  production = await TestServer.start(
    { ...(await addressedDatabase()), ...google, ...apple, PUBLIC_URL: "http://127.0.0.1:1234" },
    "production",
  );
  server = await TestServer.start();
  ({ posts } = await inventWorld({ posts: 220, items: 0, days: 1, lastDay: "2024-01-01" }));
  await server.staffing(posts);
  ids = (await server.guest.get("/catalogue")).postings.map(({ id }) => id);
});
afterAll(cleanUp);

describe("OpenID sign-in", () => {
  const tokenFor = async (client, claims = {}, signer = issuer) =>
    signer.sign({ nonce: (await client.ok("POST", "/auth/start", { provider: "google" })).nonce, ...claims });
  const signIn = (client, token, provider = "google") =>
    client.send("POST", "/auth/signin", { provider, token });
  const attempt = async (claims) => signIn(production.guest, await tokenFor(production.guest, claims));

  test("a token works once, on the device that asked for its nonce, and the session is stored hashed", async () => {
    const client = production.client();
    const token = await tokenFor(client);
    expect((await signIn(production.client(), token)).status).toBe(401);
    client.token = (await signIn(client, token)).body.token;
    expect((await client.get("/me")).plan).toBe("free");
    expect((await signIn(client, token)).status).toBe(401);
    expect(JSON.stringify(await production.dump())).not.toContain(client.token);
    expect(
      (await client.send("POST", "/entitlements/verify", { store: "local", receipt: "local.x" })).body.code,
    ).toBe("store_unavailable");
    await client.ok("POST", "/auth/signout");
    expect((await client.send("GET", "/me")).status).toBe(401);
  });

  test.each([
    { iss: "https://other.example" },
    { aud: "another-app" },
    { exp: 1000 },
    { exp: undefined },
    { nonce: undefined },
    { nonce: "invented" },
  ])("refuses %j", async (claims) => {
    expect((await attempt(claims)).body.code).toBe("invalid_token");
  });

  test("refuses another key, and says so when the keys cannot be fetched", async () => {
    const impostor = later(await startIssuer(), (loopback) => loopback.close());
    expect(
      (await signIn(production.guest, await tokenFor(production.guest, { iss: issuer.url }, impostor)))
        .status,
    ).toBe(401);
    expect((await signIn(production.guest, await tokenFor(production.guest), "apple")).status).toBe(503);
  });

  test("users are keyed by subject, and keep only a verified address", async () => {
    const email = "same@example.org";
    const { me } = (await attempt({ sub: "a", email, email_verified: "true" })).body;
    expect((await attempt({ sub: "a" })).body.me).toMatchObject({ id: me.id, email });
    const other = (await attempt({ sub: "b", email, email_verified: "false" })).body.me;
    expect([other.id === me.id, other.email]).toEqual([false, null]);
  });

  test.each([
    ["app.1", "destinos://signed-in"],
    ["web.1", "http://127.0.0.1:1234/signed-in"],
    ["https://elsewhere.example", "destinos://signed-in"],
  ])("the callback for %s returns to %s", async (state, target) => {
    const response = await fetch(`${production.running.url}/api/auth/callback`, {
      method: "POST",
      body: new URLSearchParams({ state, id_token: "t" }),
      redirect: "manual",
    });
    expect(response.headers.get("location").split("#")[0]).toBe(target);
  });
});

test("two phones' edits to favourites both hold", async () => {
  const phone = await server.user();
  const tablet = await server.client().signIn(phone.email.toUpperCase());
  await phone.ok("PUT", "/favourites", { add: [ids[0], ids[1], ids[0]] });
  await Promise.all([
    phone.ok("PUT", "/favourites", { remove: [ids[0]] }),
    tablet.ok("PUT", "/favourites", { add: [ids[1], ids[2], "unknown"] }),
  ]);
  expect(await tablet.get("/favourites")).toEqual({ postingIds: [ids[1], ids[2]] });
});

test("favourites stop at 200, even for simultaneous requests, and the reply says what did not fit", async () => {
  const client = await server.user();
  const replies = await Promise.all(
    [ids.slice(0, 110), ids.slice(110)].map((add) => client.ok("PUT", "/favourites", { add })),
  );
  const { postingIds } = await client.get("/favourites");
  expect(postingIds).toHaveLength(200);
  expect([...postingIds, ...replies.flatMap(({ notSaved }) => notSaved)].sort()).toEqual([...ids].sort());
});

test("deleting an account removes every row about the user", async () => {
  const client = await server.subscriber();
  const { id } = await client.get("/me");
  await client.ok("PUT", "/favourites", { add: [(await server.posting(posts[0].code)).id] });
  await client.ok("PUT", "/me/push-token", { pushToken: "my-push-token" });
  await client.ok("POST", "/support", { subject: "my-subject", message: "m" });
  await server.ingest(call("BOE-A-2027-1", madridDay(new Date()), [posts[0]]));
  await client.storeEvent("expire");
  await client.ok("POST", "/assistant", { question: "my-question: puestos en Lima" });
  await grantGo(server.context, id, 3);
  const traces = async () =>
    Object.entries(await server.dump())
      .filter(([, text]) => new RegExp(`${id}|${client.email}|my-`).test(text))
      .map(([name]) => name);
  expect(await traces()).toEqual(
    expect.arrayContaining([
      "alerts",
      "assistant_messages",
      "favourites",
      "outbox",
      "phones",
      "sessions",
      "subscriptions",
      "support_tickets",
      "users",
    ]),
  );
  await client.ok("DELETE", "/me");
  expect(await traces()).toEqual([]);
});

test("for 30 days, only the session that deleted an account is told so", async () => {
  const phone = await server.user();
  const tablet = await server.client().signIn(phone.email);
  await phone.ok("DELETE", "/me");
  expect(await phone.send("DELETE", "/me")).toMatchObject({ status: 401, body: { code: "account_deleted" } });
  expect((await phone.send("GET", "/me")).body.code).toBe("account_deleted");
  expect((await tablet.send("DELETE", "/me")).body.code).toBe("unauthorized");
  await finishDeletions({ ...server.context, clock: { now: () => new Date(Date.now() + 31 * 86_400_000) } });
  expect((await phone.send("GET", "/me")).body.code).toBe("unauthorized");
});

test("a repeated ticket is one ticket, but another text or another user's is not", async () => {
  const [client, other] = await Promise.all([server.subscriber(), server.subscriber()]);
  const send = async (sender, message) =>
    (await sender.ok("POST", "/support", { subject: "Level", message })).id;
  const repeats = await Promise.all([send(client, "24"), send(client, "24"), send(client, " 24 ")]);
  const ids = new Set([
    ...repeats,
    await send(client, "24"),
    await send(client, "26"),
    await send(other, "24"),
  ]);
  expect(ids.size).toBe(3);
  expect((await listTickets(server.context, { withClosed: true })).map(({ id }) => id)).toEqual([...ids]);
});
