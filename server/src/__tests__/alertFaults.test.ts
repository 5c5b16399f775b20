import { madridDay } from "@destinos/core";
import { sql } from "drizzle-orm";
import { setTimeout as sleep } from "node:timers/promises";
import { cleanUp, later, scratch, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { startMailServer } from "../../testing/mailServer.ts";
import { admin, startProgram, until } from "../../testing/processes.ts";
import { RABAT } from "../../testing/somePosts.ts";
import { writeItems } from "../../testing/sourceFolder.ts";
import { addSubscribers } from "../../testing/subscribers.ts";
import { sendAlerts } from "../application/alerts/sendAlerts.ts";
import { connectTo } from "../infrastructure/database/connection.ts";
import { openEmbedded } from "../infrastructure/database/embedded.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";

const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;
const todaysCall = call("BOE-A-2027-1", madridDay(new Date()), [RABAT]);
afterEach(cleanUp);

/** The mail server is slow to answer, so that there is always mail in flight. */
async function subscribersWithSlowMail(count) {
  const mail = later(await startMailServer(), (started) => started.close());
  mail.beforeReply = () => sleep(60);
  const server = await TestServer.start(mail.settings);
  await server.staffing([RABAT]);
  await addSubscribers(server.context.db, count, (await server.posting(RABAT.code)).id);
  await server.context.rounds.ended();
  const counts = () => [mail.received.length, new Set(mail.received.flatMap(({ to }) => to)).size];
  return { mail, server, counts };
}

test("a signal while sending repeats nothing: in a command, a server's start and its later rounds", async () => {
  const { mail, server, counts } = await subscribersWithSlowMail(200);
  const folder = writeItems(scratch(), [todaysCall]);
  const runs = [
    ["SIGINT", 130, "admin", ["ingest", "gazette", "--from", folder]],
    ["SIGTERM", 0, "server", ["--local", "--from", folder]],
    ["SIGTERM", 0, "server", ["--local", "--no-ingest"]],
  ];
  await server.running.stop();
  for (const [signal, code, program, args] of runs) {
    const before = mail.received.length;
    const { child, exited } = later(startProgram(program, args, server.env), (run) =>
      run.child.kill("SIGKILL"),
    );
    await until(() => mail.received.length > before + 5);
    child.kill(signal);
    expect(await exited).toBe(code);
    expect(mail.received.length).toBeLessThan(200);
  }
  await sendAlerts((await TestServer.start(server.env)).context);
  expect(counts()).toEqual([200, 200]);
});

onPostgres.each([
  ["the lock's connection", sql`pid in (select pid from pg_locks where locktype = 'advisory')`],
  ["every connection", sql`true`],
])("two servers send 300 mails once, though %s drops", async (_, dropped) => {
  const { mail, server, counts } = await subscribersWithSlowMail(300);
  const other = await TestServer.start(server.env);
  await other.context.rounds.ended();
  const killer = later(connectTo({ url: server.env.DATABASE_URL }), (database) => database.close());

  const sending = [server.ingest(todaysCall)];
  let drops = 0;
  for (const reached of [20, 80, 140]) {
    await until(() => mail.received.length >= reached);
    const { rowCount } = await killer.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and ${dropped}`);
    drops += rowCount;
    sending.push(sendAlerts(other.context).catch(() => undefined));
  }
  await Promise.allSettled(sending);
  await sendAlerts(other.context);
  expect(drops).toBeGreaterThan(1);
  expect(counts()).toEqual([300, 300]);
});

test("an upgrade from format 1 sends what was pending, repeats nothing, and keeps the phones", async () => {
  const env = { DATA_DIR: scratch() };
  await admin(env, "restore", packageFile("src/__tests__/formats/database-1.tar.gz"));
  const embedded = await openEmbedded(env.DATA_DIR, "command", () => undefined);
  const old = connectTo({ socketDir: embedded.socketDir });
  // Beside the sample's user, who was sent both: one whose mail had failed, and one whom the operator signed out.
  await old.db.execute(sql`
    update installation set clock_offset_ms = extract(epoch from '2027-01-08T12:00Z' - now()) * 1000;
    update subscriptions set access_until = '2027-03-01';
    insert into users (provider, subject, email, push_token, push_session, created_at)
      select 'local', name, name || '@example.org', 'push-' || name, name, now() from unnest(array['failed', 'out']) name;
    insert into sessions select subject, id, now() from users where subject = 'failed';
    insert into favourites (user_id, posting_id, created_at)
      select id, posting_id, '2027-01-01' from users, alerted_matches where subject in ('failed', 'out');
    insert into subscriptions (store, id, user_id, facts, access_until)
      select 'operator', id, id, '[]', '2027-03-01' from users where subject in ('failed', 'out');
    insert into alert_deliveries (user_id, gazette_ref, channel, status, sent_at)
      select id, 'BOE-A-2027-900003', channel, status, case status when 'sent' then now() end from users
      join (values ('failed', 'push', 'sent'), ('failed', 'email', 'failed'), ('out', 'email', 'sent'))
        as delivery (subject, channel, status) using (subject);
    update alert_deliveries set sent_at = '2027-01-07T12:00Z' where status = 'sent'`);
  await old.close();
  await embedded.stop();

  const server = await TestServer.start(env);
  const sentSince = async (offset) =>
    (await server.guest.get(`/local/outbox?offset=${offset}`)).items
      .map(({ kind, to }) => `${kind} ${to}`)
      .sort();
  await server.ingest(call("BOE-A-2027-900003", "2027-01-05", [RABAT]));
  expect(await sentSince(2)).toEqual(["call failed@example.org"]);
  await server.ingest(call("BOE-A-2027-900009", "2027-01-08", [RABAT]));
  expect(await sentSince(3)).toEqual([
    "call failed@example.org",
    "call local-6e7305b8-9024-4e4d-9d15-79c18affbe05",
    "call out@example.org",
    "call push-failed",
  ]);
  const user = Object.assign(server.client(), { token: "test-session" });
  expect((await user.get("/me/alerts")).total).toBe(2);
});
