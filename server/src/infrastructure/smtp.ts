import { collapseSpace } from "@destinos/core";
import { createTransport } from "nodemailer";
import type { Sender } from "../application/alerts/ports.ts";

export function smtpSender(url: string, from: string): Sender {
  const transport = createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send({ id, to, subject, text }) {
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        subject: collapseSpace(subject),
        text,
        messageId: `<${id}@destinos.invalid>`,
      });
    },
  };
}
