import { collapseSpace } from "@destinos/core";
import { createTransport, type Transporter } from "nodemailer";
import addressParser from "nodemailer/lib/addressparser";
import type { Message, Outcome, Sender } from "../application/outbox/ports.ts";
import { InputError, reasonOf } from "../domain/errors.ts";
import { isLoopback } from "./settings.ts";

const CONNECTIONS = 5;

// The enhanced status codes are RFC 3463's.
/** No such mailbox or domain, bad syntax, moved, disabled, or a domain that takes no mail. */
const ADDRESS_IS_GONE = /\b5\.(1\.(1|2|3|6|10)|2\.1)\b/;
/** Servers also answer a recipient with what is wrong on our side: no sign-in, no relaying, a bad sender, a quota. */
const OUR_FAULT = /^53\d|\b5\.(7\.\d+|1\.[78]|4\.5)\b|relay|sender/i;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function outcomeOf(error: SmtpError): Outcome {
  const reason = collapseSpace(reasonOf(error).replace(/[^\s<]+@[^\s>]+/g, "address"));
  const response = (error.response ?? "").replace(/\S+@\S+/g, "");
  // Nodemailer found the address unusable, and asked no server.
  if (error.code === "EENVELOPE" && error.command === "API") return { result: "give_up", reason };
  const isRefusedAddress =
    error.command === "RCPT TO" && (error.responseCode ?? 0) >= 500 && !OUR_FAULT.test(response);
  if (!isRefusedAddress) return { result: "retry", reason };
  return { result: ADDRESS_IS_GONE.test(response) ? "gone" : "give_up", reason };
}

export function smtpSender(url: string, from: string): Sender {
  const domain = addressParser(from, { flatten: true })[0]?.address.split("@")[1];
  if (!domain)
    throw new InputError("MAIL_FROM must have an e-mail address, such as Destinos <alerts@example.org>.");
  const connect = (): Transporter =>
    createTransport({
      url,
      pool: true,
      maxConnections: CONNECTIONS,
      // Without this, a server that offers no STARTTLS would get the password in clear.
      requireTLS: !isLoopback(new URL(url).hostname),
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    });
  let transport: Transporter | undefined;

  const sendOne = ({ id, to, subject, text, unsubscribeUrl }: Message): Promise<Outcome> =>
    (transport ??= connect())
      .sendMail({
        from,
        to: { name: "", address: to },
        subject: collapseSpace(subject),
        text,
        messageId: `<${id}@${domain}>`,
        ...(unsubscribeUrl && { list: { unsubscribe: unsubscribeUrl, unsubscribePost: true } }),
      })
      .then(() => ({ result: "sent" }), outcomeOf);

  return {
    batchSize: 1,
    concurrency: CONNECTIONS,
    send: (messages) => Promise.all(messages.map(sendOne)),
    rest() {
      transport?.close();
      transport = undefined;
    },
  };
}
