import { cleanUp, TestServer } from "../../testing/harness.ts";
import { award, call } from "../../testing/inventedPages.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";

afterEach(cleanUp);
const recent = call("BOE-A-2027-1", "2027-01-05", [RABAT, LIMA]);

async function serverWithPosts(settings) {
  const server = await TestServer.start(settings);
  await server.guest.setClock("2027-01-06T12:00:00Z");
  await server.staffing([RABAT, LIMA]);
  return server;
}

async function follower(server, client, ...posts) {
  await client.ok("PUT", "/favourites", {
    add: await Promise.all(posts.map(async ({ code }) => (await server.posting(code)).id)),
  });
  await client.ok("PUT", "/me/push-token", { pushToken: `push-${client.device}` });
  return client;
}

const outbox = async (server) => (await server.guest.get("/local/outbox")).items;

test("each GO follower gets one message per call and chosen channel, once", async () => {
  const server = await serverWithPosts();
  const both = await follower(server, await server.subscriber(), RABAT, LIMA);
  const mailOnly = await follower(server, await server.subscriber(), LIMA);
  await mailOnly.ok("PATCH", "/me", { pushAlerts: false, language: "en" });
  const signedOut = await follower(server, await server.subscriber(), LIMA);
  await signedOut.ok("PATCH", "/me", { emailAlerts: false });
  await signedOut.ok("POST", "/auth/signout");
  await follower(server, await server.user(), RABAT);
  await (await follower(server, await server.subscriber(), RABAT)).storeEvent("expire");

  const silent = [
    call("BOE-A-2026-1", "2026-12-06", [RABAT]),
    award("BOE-A-2027-2", "2027-01-04", [[RABAT, "EJEMPLO, ANA"]]),
  ];
  await Promise.all([server.ingest(recent, ...silent), server.ingest(recent)]);
  await follower(server, await server.subscriber(), RABAT);
  await server.ingest(recent);

  const sent = await outbox(server);
  expect(sent.map(({ to }) => to).sort()).toEqual([both.email, `push-${both.device}`, mailOnly.email].sort());
  const mail = sent.find(({ to }) => to === mailOnly.email);
  expect(mail.text).toMatch(
    new RegExp(`Visados, Embajada en Perú[^]*/gazette/${mail.gazetteItemId}[^]*turn off`),
  );
  expect(mail.text).not.toContain("Canciller");
});

test("a recent call that is matched late still alerts", async () => {
  const server = await serverWithPosts();
  await follower(server, await server.subscriber(), RABAT);
  await server.ingest({ ...recent, page: undefined });
  expect(await outbox(server)).toEqual([]);
  await server.ingest(recent);
  expect(await outbox(server)).toHaveLength(2);
});
