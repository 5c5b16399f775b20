// The conversation with the assistant, as the phone keeps it.
import { answerLinkSchema, citationSchema, type Me } from "@destinos/core";
import { z } from "zod";

/** The oldest go first. It keeps the row far inside Android's 2 MB. */
export const MAX_MESSAGES = 100;

const messageSchema = z.lazy(() =>
  z.object({
    id: z.string(),
    role: z.enum(["user", "assistant"]),
    text: z.string(),
    citations: z.array(citationSchema),
    links: z.array(answerLinkSchema),
  }),
);
export type ChatMessage = z.infer<typeof messageSchema>;

export const conversationSchema = z.lazy(() =>
  z.object({
    messages: z.array(messageSchema),
    /** A question whose reply never came. Sent again under the same id, it is not counted twice. */
    unanswered: z.object({ question: z.string(), requestId: z.string() }).nullable(),
    /** Who was answered last, or null for a guest. */
    owner: z.object({ id: z.string(), hadGo: z.boolean() }).nullable(),
  }),
);
export type Conversation = z.infer<typeof conversationSchema>;

export const NO_CONVERSATION: Conversation = { messages: [], unanswered: null, owner: null };

/** An account's conversation ends when it signs out, and when it loses GO, whose data the answers may hold. */
export function mayBeShown({ owner }: Conversation, me: Me | null): boolean {
  return !owner || (owner.id === me?.id && (!owner.hadGo || me.plan === "go"));
}
