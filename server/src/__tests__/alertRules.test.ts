// One server for all of these. Each test has its own users and posts, and its calls close on 25 January.
import { cleanUp, TestServer } from "../../testing/harness.ts";
import { amendment, award, call } from "../../testing/inventedPages.ts";
import { admin } from "../../testing/processes.ts";
import { post } from "../../testing/somePosts.ts";

let server;
let lastNumber = 0;
beforeAll(async () => (server = await TestServer.start()));
beforeEach(() => turnTo("2027-01-04"));
afterAll(cleanUp);

const turnTo = (day, time = "12:00:00") => server.guest.setClock(`${day}T${time}Z`);
const newRef = () => `BOE-A-2027-${++lastNumber}`;
const newPost = (city = "Lima", fields = {}) => post(city, "embassy", `${7_100_000 + ++lastNumber}`, fields);
const newCall = (...posts) => call(newRef(), "2027-01-02", posts);
const sentTo = async (address) => (await server.guest.get(`/local/outbox?to=${address}`)).items;
const kindsSentTo = async ({ email }) => (await sentTo(email)).map(({ kind }) => kind);

/** Posts that an old call has made known. */
async function knownPosts(count) {
  const posts = Array.from({ length: count }, () => newPost());
  await server.ingest(call(newRef(), "2025-03-03", posts));
  return posts;
}

async function following(client, ...posts) {
  const add = await Promise.all(posts.map(async ({ code }) => (await server.posting(code)).id));
  await client.ok("PUT", "/favourites", { add });
  await client.ok("PATCH", "/me", { language: "en" });
  await client.ok("PUT", "/me/push-token", { pushToken: client.device });
  return Object.assign(client, { postingIds: add });
}
const subscriberOf = async (...posts) => following(await server.subscriber("monthly"), ...posts);

test("a follower gets the call, one reminder and the result of their own post", async () => {
  const [won, undecided] = await knownPosts(2);
  const [winner, waiting, quiet] = [
    await subscriberOf(won),
    await subscriberOf(undecided),
    await subscriberOf(won),
  ];
  const [reminderOnly, unstarred] = [await subscriberOf(won), await subscriberOf(won)];
  await quiet.ok("PATCH", "/me", { reminderAlerts: false, resultAlerts: false });
  await reminderOnly.ok("PATCH", "/me", { callAlerts: false, resultAlerts: false });
  const published = newCall(won, undecided);
  await server.ingest(published);
  const late = await subscriberOf(won);
  await unstarred.ok("PUT", "/favourites", { remove: unstarred.postingIds });

  const { reminders } = await winner.get("/me/mailbox");
  expect(reminders).toMatchObject([{ id: `reminder:${published.ref}`, dueAt: "2027-01-22T08:00:00.000Z" }]);
  expect((await quiet.get("/me/mailbox")).reminders).toEqual([]);
  await turnTo("2027-01-21", "22:59:00");
  expect(await kindsSentTo(winner)).toEqual(["call"]);
  await turnTo("2027-01-21", "23:00:00");
  await turnTo("2027-01-25");
  expect(await winner.get("/me/mailbox")).toMatchObject({
    pushes: [{ kind: "call" }, { id: reminders[0].id, body: reminders[0].body }],
    reminders: [],
  });

  await turnTo("2027-02-01");
  const result = award(newRef(), "2027-02-01", [[won, "SECRETA EJEMPLO, ANA"]], published.day);
  await server.ingest(result, published);
  await server.ingest(result, published);
  expect(await Promise.all([winner, waiting, quiet, reminderOnly, unstarred, late].map(kindsSentTo))).toEqual(
    [["call", "reminder", "result"], ["call", "reminder"], ["call"], ["reminder"], ["call"], []],
  );
  const messages = [...(await sentTo(winner.email)), ...(await sentTo(winner.device))];
  expect(messages).toHaveLength(6);
  for (const { text } of messages)
    expect(text).toMatch(/Canciller, Embajada en Perú \(Lima\)[^]*25 Jan 2027/);
  expect(JSON.stringify(messages)).not.toMatch(/secreta/i);
  expect((await winner.get("/me/alerts")).items.map(({ title }) => title)).toEqual([
    "Result published",
    "Closing soon",
    "New call",
  ]);
});

test("an alert waits for GO until the call closes, and one in its last days has no reminder", async () => {
  const [wanted] = await knownPosts(1);
  const [renewing, renewingLate] = [await subscriberOf(wanted), await subscriberOf(wanted)];
  const [buying, granted] = [
    await following(await server.user(), wanted),
    await following(await server.user(), wanted),
  ];
  for (const client of [renewing, renewingLate]) await client.storeEvent("expire");
  await server.ingest(newCall(wanted));
  expect(await kindsSentTo(renewing)).toEqual([]);

  await renewing.storeEvent("renew");
  expect(await kindsSentTo(renewing)).toEqual(["call"]);
  await turnTo("2027-01-22");
  await buying.buy();
  expect(await kindsSentTo(buying)).toEqual(["call"]);
  await admin(server.env, "user", "grant", granted.email, "--days", "30");
  expect(await kindsSentTo(granted)).toEqual(["call"]);
  await turnTo("2027-01-25", "23:00:00");
  await renewingLate.storeEvent("renew");
  expect(await Promise.all([renewing, buying, renewingLate].map(kindsSentTo))).toEqual([
    ["call", "reminder"],
    ["call"],
    [],
  ]);
});

test("a call alerts only while it is open, or for 30 days where its deadline is unknown", async () => {
  const [wanted] = await knownPosts(1);
  const client = await subscriberOf(wanted);
  const undated = (day) => {
    const item = call(newRef(), day, [wanted]);
    return { ...item, page: item.page.replace(/Las solicitudes[^<]*/, "") };
  };
  const [closed, recent, old] = [
    call(newRef(), "2026-12-07", [wanted]),
    undated("2026-12-05"),
    undated("2026-12-04"),
  ];
  const annulled = call(newRef(), "2026-12-29", [wanted]);
  const annulment = amendment(newRef(), "2026-12-31", "anula la Resolución", annulled, "Se deja sin efecto.");
  await server.ingest(closed, recent, old, annulled, annulment);
  expect(await sentTo(client.email)).toMatchObject([{ text: expect.stringContaining(recent.ref) }]);
});

test("a correction and an annulment reach those who were alerted, and end the reminder", async () => {
  const [wanted] = await knownPosts(1);
  const [early, late] = [await subscriberOf(wanted), await following(await server.user(), wanted)];
  const published = call(newRef(), "2026-12-30", [wanted]);
  await server.ingest(published);
  const change = `En el puesto (${wanted.code}), donde dice: «14.000,00 €», debe decir: «15.000,00 €».`;
  await server.ingest(amendment(newRef(), "2027-01-03", "corrigen errores en la", published, change));
  await late.buy("monthly");
  await server.context.rounds.ended();
  await server.ingest(
    amendment(newRef(), "2027-01-04", "anula la Resolución", published, "Se deja sin efecto."),
  );
  await turnTo("2027-01-20");

  const titles = async ({ device }) => (await sentTo(device)).map(({ subject }) => subject);
  expect(await titles(early)).toEqual(["New call", "Correction to a call", "Annulment published"]);
  expect(await titles(late)).toEqual(["New call", "Annulment published"]);
});

test("a push reaches each phone until it signs out, and no other account's", async () => {
  const [wanted] = await knownPosts(1);
  const first = await subscriberOf(wanted);
  const phones = [first];
  for (let count = 0; count < 3; count++)
    phones.push(await following(await server.client().signIn(first.email)));
  const [, second, signedOut, sold] = phones;
  const pushCounts = () => Promise.all(phones.map(async ({ device }) => (await sentTo(device)).length));
  await server.ingest(newCall(wanted));
  await signedOut.ok("POST", "/auth/signout");
  const buyer = await following(await server.client(sold.device).signIn());
  await server.ingest(newCall(wanted));
  expect(await pushCounts()).toEqual([2, 2, 1, 1]);
  expect((await second.get("/me/mailbox")).pushes).toHaveLength(2);
  expect((await buyer.get("/me/mailbox")).pushes).toEqual([]);

  await admin(server.env, "user", "sign-out", first.email);
  await server.ingest(newCall(wanted));
  expect([await pushCounts(), await kindsSentTo(first)]).toEqual([[2, 2, 1, 1], Array(3).fill("call")]);
});

test("a saved search covers posts that the call makes known, and is silent without GO", async () => {
  const filters = [
    { q: "archivero asia", levelMin: 20, open: true },
    { q: "archivero", country: "jp" },
    { q: "archivero nivel 18" },
  ];
  const [client, lapsed, late] = [await subscriberOf(), await subscriberOf(), await subscriberOf()];
  const save = (owner, filter) => owner.ok("POST", "/searches", { name: "Mine", filter });
  for (const filter of filters) await save(client, filter);
  await save(lapsed, filters[1]);
  await lapsed.storeEvent("expire");
  await server.ingest(
    newCall(...["Tokio", "Seúl", "Oslo"].map((city) => newPost(city, { name: "ARCHIVERO" }))),
  );
  await save(late, filters[1]);
  await turnTo("2027-01-05");

  const [mail, ...others] = await sentTo(client.email);
  expect([mail.text.match(/Seúl|Tokio|Oslo/g), others]).toEqual([["Seúl", "Tokio"], []]);
  expect([await kindsSentTo(lapsed), await kindsSentTo(late)]).toEqual([[], []]);
  expect(await lapsed.get("/searches")).toMatchObject({ items: [{ filter: { country: "JP" } }], total: 1 });
});

test("an account keeps 20 searches, even when they come at once, and only its owner deletes one", async () => {
  const client = await server.subscriber();
  const save = (name, filter = { q: "nul \0 and half \ud83d" }) =>
    client.send("POST", "/searches", { name, filter });
  const replies = await Promise.all(Array.from({ length: 22 }, (_, index) => save(`Search ${index}`)));
  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(["limit_reached", "limit_reached"]);
  const { items } = await client.get("/searches");
  expect((await save(items[0].name)).body).toEqual(items[0]);
  expect([(await save("")).status, (await save("x", { levelMin: 99 })).status]).toEqual([400, 400]);

  expect((await (await server.user()).send("DELETE", `/searches/${items[0].id}`)).status).toBe(404);
  await client.ok("DELETE", `/searches/${items[0].id}`);
  expect((await client.get("/searches")).items).toEqual(items.slice(1));
});
