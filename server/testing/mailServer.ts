import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import smtp from "smtp-server";

export interface ReceivedMail {
  to: string[];
  raw: string;
}

type Done = (refusal?: Error) => void;

export interface MailServer {
  settings: { SMTP_URL: string; MAIL_FROM: string };
  received: ReceivedMail[];
  connections: number;
  /** A reply such as "550 5.1.1 No such user" refuses the recipient. */
  refusal(address: string): string | undefined;
  /** Runs once a mail has been kept, and before the client is told so. */
  beforeReply(): unknown;
  close(): Promise<void>;
}

/** A real SMTP server on loopback, with no TLS. */
export async function startMailServer(): Promise<MailServer> {
  const server = new smtp.SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session: unknown, done: Done) {
      mail.connections++;
      done();
    },
    onRcptTo({ address }: { address: string }, _session: unknown, done: Done) {
      const reply = mail.refusal(address);
      done(
        reply
          ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) })
          : undefined,
      );
    },
    async onData(
      stream: NodeJS.ReadableStream,
      session: { envelope: { rcptTo: { address: string }[] } },
      done: Done,
    ) {
      const to = session.envelope.rcptTo.map(({ address }) => address);
      mail.received.push({ to, raw: await text(stream) });
      await mail.beforeReply();
      done();
    },
  });
  // A client that is killed resets its connections.
  server.on("error", () => undefined);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const mail: MailServer = {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
      MAIL_FROM: "Destinos <alerts@example.org>",
    },
    received: [],
    connections: 0,
    refusal: () => undefined,
    beforeReply: () => undefined,
    close: () => new Promise((closed) => server.close(closed)),
  };
  return mail;
}
