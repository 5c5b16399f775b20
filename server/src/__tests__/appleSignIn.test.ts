import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { cleanUp, later, scratch, TestServer } from "../../testing/harness.ts";
import { issuerSettings, startIssuer } from "../../testing/issuer.ts";
import { finishDeletions } from "../application/accounts/deletion.ts";

const [SERVICES_ID, BUNDLE_ID] = ["org.example.web", "org.example.app"];
let server, apple, sub;

beforeAll(async () => {
  apple = later(await startIssuer(), (loopback) => loopback.close());
  const keyFile = join(scratch(), "key.p8");
  writeFileSync(keyFile, apple.developerKey);
  server = await TestServer.start({
    ...issuerSettings(apple),
    APPLE_CLIENT_IDS: `${SERVICES_ID},${BUNDLE_ID}`,
    APPLE_TEAM_ID: "team",
    APPLE_KEY_ID: "key",
    APPLE_KEY_FILE: keyFile,
  });
});
beforeEach(() => {
  [sub, apple.down] = [randomUUID(), false];
  apple.refreshTokens.clear();
});
afterAll(cleanUp);

async function signIn(aud, codeOwner = sub) {
  const client = server.client();
  const { nonce, redirectUri } = await client.ok("POST", "/auth/start", { provider: "apple" });
  const token = await apple.sign({ nonce, aud, sub });
  const code = apple.codeFor({ aud, sub: codeOwner }, aud === SERVICES_ID ? redirectUri : undefined);
  client.token = (await client.ok("POST", "/auth/signin", { provider: "apple", token, code })).token;
  return client;
}
const isStored = async (text) => JSON.stringify(await server.dump()).includes(text);

test("deletion revokes the tokens of the browser and of the iPhone, and forgets them", async () => {
  await signIn(SERVICES_ID);
  const client = await signIn(BUNDLE_ID);
  const tokens = [...apple.refreshTokens.keys()];
  expect(await Promise.all(tokens.map(isStored))).toEqual([true, true]);
  await client.ok("DELETE", "/me");
  expect(apple.refreshTokens.size).toBe(0);
  expect(await Promise.all([...tokens, sub].map(isStored))).toEqual([false, false, false]);
});

test("with Apple down the account is still deleted, and the revocation is retried", async () => {
  const client = await signIn(BUNDLE_ID);
  const [token] = apple.refreshTokens.keys();
  apple.down = true;
  await client.ok("DELETE", "/me");
  expect([await isStored(sub), apple.refreshTokens.size]).toEqual([false, 1]);
  expect(server.logs.join()).toContain("not revoked yet");
  apple.down = false;
  await finishDeletions(server.context);
  expect([await isStored(token), apple.refreshTokens.size]).toEqual([false, 0]);
  expect(server.logs.join()).not.toContain(token);
});

test("a late revocation spares a person who has signed up again", async () => {
  const first = await signIn(SERVICES_ID);
  apple.down = true;
  await first.ok("DELETE", "/me");
  apple.down = false;
  const second = await signIn(BUNDLE_ID);
  await finishDeletions(server.context);
  expect(apple.refreshTokens.size).toBe(2);
  await second.ok("DELETE", "/me");
  expect(apple.refreshTokens.size).toBe(0);
});

test("a failed exchange neither stops a sign-in nor loses the stored token", async () => {
  await signIn(BUNDLE_ID);
  apple.down = true;
  const client = await signIn(BUNDLE_ID);
  apple.down = false;
  await client.ok("DELETE", "/me");
  expect(apple.refreshTokens.size).toBe(0);
});

test("another person's code is not kept, so their access is never revoked", async () => {
  await (await signIn(BUNDLE_ID, "someone-else")).ok("DELETE", "/me");
  expect(apple.refreshTokens.size).toBe(1);
});
