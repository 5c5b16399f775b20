import type { Context } from "../ports.ts";
import { sendMail } from "./sendAlerts.ts";

/** Mails the operator, at most once for each day. Does nothing where no address is set. */
export async function mailOperator(
  context: Context,
  { day, subject, text }: { day: string; subject: string; text: string },
): Promise<void> {
  const address = context.operator.email;
  if (address) await sendMail(context, { kind: "operator", key: day, address, subject, text });
}
