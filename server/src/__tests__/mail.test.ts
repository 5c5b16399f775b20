import { cleanUp, later, TestServer } from "../../testing/harness.ts";
import { amendment, call } from "../../testing/inventedPages.ts";
import { startMailServer } from "../../testing/mailServer.ts";
import { RABAT } from "../../testing/somePosts.ts";
import { addSubscribers } from "../../testing/subscribers.ts";
import { mailOperator } from "../application/alerts/operatorMail.ts";
import { outboxStatus } from "../application/alerts/outboxStatus.ts";
import { sendAlerts, sendMail } from "../application/alerts/sendAlerts.ts";
import { answerTicket } from "../application/support.ts";
import { smtpSender } from "../infrastructure/smtp.ts";

afterEach(cleanUp);
const callNumber = (number) => call(`BOE-A-2027-${number}`, "2027-01-05", [RABAT]);
const mailServer = async () => later(await startMailServer(), (mail) => mail.close());
const recipients = (mail) => mail.received.flatMap(({ to }) => to).sort();

async function serverWithMail(subscribers) {
  const mail = await mailServer();
  const server = await TestServer.start({ ...mail.settings, OPERATOR_EMAIL: "operator@example.org" });
  await server.guest.setClock("2027-01-06T12:00:00Z");
  await server.staffing([RABAT]);
  await addSubscribers(server.context.db, subscribers, (await server.posting(RABAT.code)).id);
  return { mail, server };
}

test("mail shares its connections, and one click unsubscribes", async () => {
  const { mail, server } = await serverWithMail(30);
  await server.ingest(callNumber(1));
  expect(new Set(recipients(mail)).size).toBe(30);
  expect(mail.connections).toBeLessThanOrEqual(5);

  const links = mail.received.slice(0, 3).map(({ raw }) => /^List-Unsubscribe:\s+<(\S+)>/m.exec(raw)[1]);
  expect(mail.received[0].raw).toMatch(/^Message-ID: <[\w-]+@example\.org>/m);
  expect(mail.received[0].raw).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);
  const form = new FormData();
  form.set("List-Unsubscribe", "One-Click");
  const replies = await Promise.all([
    fetch(links[0], { method: "POST", body: form, redirect: "error" }),
    fetch(links[1], { method: "POST", body: new URLSearchParams([...form]), redirect: "error" }),
    fetch(links[2]),
    fetch(`${links[2].slice(0, -12)}000000000000`, { method: "POST" }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404]);
  expect(await replies[2].text()).toContain('<form method="post">');

  const left = mail.received
    .splice(0)
    .slice(0, 2)
    .flatMap(({ to }) => to);
  await server.ingest(callNumber(2));
  expect(recipients(mail)).toHaveLength(28);
  expect(recipients(mail).filter((address) => left.includes(address))).toEqual([]);
});

test("a refused address is not tried again, a fault is, and status gives the reasons", async () => {
  const { mail, server } = await serverWithMail(5);
  const replies = {
    "1@example.org": "550 5.1.1 <1@example.org>: No such user",
    "2@example.org": "552 Mailbox full",
    "3@example.org": "451 4.3.0 Try later",
    "4@example.org": "554 5.7.1 Relay access denied",
  };
  mail.refusal = (address) => replies[address];
  await server.ingest(callNumber(1));
  const status = await outboxStatus(server.context);
  expect(status).toEqual({
    totals: { "alerts queued": 2, "alerts refused": 2, "alerts sent": 6 },
    faults: [expect.stringContaining("Try later"), expect.stringContaining("Relay access denied")],
    notes: [expect.stringContaining("No such user"), expect.stringContaining("Mailbox full")],
  });
  expect(JSON.stringify([status, server.logs])).not.toContain("@example.org");

  mail.refusal = () => undefined;
  await sendAlerts(server.context);
  await sendAlerts(server.context);
  expect(recipients(mail)).toEqual(["3@example.org", "4@example.org", "5@example.org"]);
  expect((await outboxStatus(server.context)).faults).toEqual([]);

  // Only the address that does not exist misses the next call.
  mail.received.length = 0;
  await server.ingest(callNumber(2));
  expect(recipients(mail)).toEqual([2, 3, 4, 5].map((number) => `${number}@example.org`));
});

test("with no sender mail waits, and it is given up when its call closes", async () => {
  const { mail, server } = await serverWithMail(1);
  const { senders } = server.context;
  const { email } = senders;
  delete senders.email;
  await server.ingest(callNumber(1));
  expect((await outboxStatus(server.context)).faults).toEqual([expect.stringContaining("SMTP_URL")]);

  senders.email = email;
  mail.refusal = () => "421 Closing down";
  await sendAlerts(server.context);
  mail.refusal = () => undefined;
  await server.guest.setClock("2027-02-20T12:00:00Z");
  expect(mail.received).toEqual([]);
  expect((await outboxStatus(server.context)).totals).toEqual({ "alerts failed": 1, "alerts sent": 1 });
});

test("a call that is annulled while mail is down is not announced", async () => {
  const { mail, server } = await serverWithMail(1);
  mail.refusal = () => "421 Closing down";
  await server.ingest(callNumber(1));
  mail.refusal = () => undefined;
  await server.ingest(
    amendment("BOE-A-2027-2", "2027-01-06", "anula la Resolución", callNumber(1), "Se anula."),
  );
  expect(mail.received.map(({ raw }) => /BOE-A-2027-\d/.exec(raw.replaceAll("=\r\n", ""))[0])).toEqual([
    "BOE-A-2027-2",
  ]);
});

test("other mail goes once for its key, when it is due, with its text kept out of the headers", async () => {
  const { mail, server } = await serverWithMail(0);
  const client = await server.subscriber();
  await client.ok("PATCH", "/me", { emailAlerts: false });
  const { id } = await client.ok("POST", "/support", {
    subject: "Hola\r\nBcc: other@example.org",
    message: "m",
  });
  for (const day of ["2027-01-06", "2027-01-06", "2027-01-07"]) {
    await answerTicket(server.context, id, "Gracias");
    await mailOperator(server.context, { day, subject: "Faults", text: "Some" });
  }
  const dueAt = new Date("2027-01-08T12:00:00Z");
  const future = { kind: "test", key: "1", address: "later@example.org", subject: "s", text: "t", dueAt };
  expect(await sendMail(server.context, future)).toEqual({ status: "queued", reason: null });
  await server.guest.setClock(dueAt.toISOString());

  expect(mail.received.map(({ to }) => to.join())).toEqual([
    client.email,
    "operator@example.org",
    "operator@example.org",
    "later@example.org",
  ]);
  expect(mail.received[0].raw).not.toMatch(/^(Bcc|List-Unsubscribe):/m);
});

test("beyond loopback, nothing goes to a server that offers no TLS", async () => {
  const mail = await mailServer();
  // The same server, under a spelling of its address that is not taken for loopback.
  const sender = smtpSender(
    mail.settings.SMTP_URL.replace("127.0.0.1", "[::ffff:127.0.0.1]"),
    "a@example.org",
  );
  const outcomes = await sender.send([{ id: "1", to: "b@example.org", subject: "s", text: "t" }]);
  sender.rest();
  expect(outcomes).toEqual([{ result: "retry", reason: expect.stringContaining("STARTTLS") }]);
  expect([mail.connections, mail.received]).toEqual([1, []]);
});
