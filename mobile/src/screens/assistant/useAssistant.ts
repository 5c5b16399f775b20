import { Refusal, type Usage } from "@destinos/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useStore } from "zustand";
import { MAX_MESSAGES, type ChatMessage } from "@/application/conversation";
import { useOnFocus } from "@/hooks/useOnFocus";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

export interface Assistant {
  messages: ChatMessage[];
  usage: Usage | undefined;
  draft: string;
  setDraft(text: string): void;
  send(question: string): void;
  busy: boolean;
  /** It may be sent again even at the limit, since the server may have answered and counted it. */
  unanswered: string | undefined;
  /** Why the last question got no answer. */
  error: Error | null;
}

function isAtLimit(error: Error | null): boolean {
  return error instanceof Refusal && error.code === "limit_reached";
}

export function useAssistant(): Assistant {
  const { api, queries, client, conversation, session } = useServices();
  const { language } = useWords();
  const [draft, setDraft] = useState("");
  const usage = useQuery({
    ...queries.usage,
    // Asked again at midnight by the server's clock, so that the counter resets while the screen is open.
    refetchInterval: ({ state: { data } }) =>
      data ? Date.parse(data.resetsAt) - Date.parse(data.serverTime) + 500 : false,
  });
  useOnFocus(() => Promise.all([usage.refetch({ cancelRefetch: false }), session.refresh()]));

  const asking = useMutation({
    async mutationFn(question: string) {
      const { token, me } = session;
      const owner = me && { id: me.id, hadGo: me.plan === "go" };
      const earlier = conversation.getState().unanswered;
      const requestId = earlier?.question === question ? earlier.requestId : randomUUID();
      await conversation.setState({ unanswered: { question, requestId }, owner });
      const { text, citations, links, remaining, resetsAt, serverTime } = await api("ask", {
        body: { question, language, requestId },
      });
      if (token !== session.token) return;
      const exchange: ChatMessage[] = [
        { id: `${requestId} asked`, role: "user", text: question, citations: [], links: [] },
        { id: requestId, role: "assistant", text, citations, links },
      ];
      void conversation.setState(({ messages }) => ({
        messages: [...messages, ...exchange].slice(-MAX_MESSAGES),
        unanswered: null,
      }));
      await client.cancelQueries(queries.usage);
      client.setQueryData(queries.usage.queryKey, { remaining, resetsAt, serverTime });
      setDraft((current) => (current.trim() === question ? "" : current));
    },
    onError(error) {
      if (isAtLimit(error)) void conversation.setState({ unanswered: null });
      return usage.refetch();
    },
  });

  const { messages, unanswered } = useStore(conversation);
  return {
    messages,
    usage: usage.data,
    draft,
    setDraft,
    send: (question) => question.trim() && !asking.isPending && asking.mutate(question.trim()),
    busy: asking.isPending,
    unanswered: asking.isPending ? undefined : unanswered?.question,
    error: isAtLimit(asking.error) ? null : asking.error,
  };
}
