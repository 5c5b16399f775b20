import { Refusal, type Usage } from "@destinos/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";
import type { ChatMessage } from "@/application/accountLifecycle";
import { useOnFocus } from "@/hooks/useOnFocus";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

export interface Assistant {
  messages: ChatMessage[];
  usage: Usage | undefined;
  draft: string;
  setDraft(text: string): void;
  send(): void;
  busy: boolean;
  /** Why the last question got no answer. Its text is still in the draft. */
  error: Error | null;
}

export function useAssistant(): Assistant {
  const { api, queries, client, lifecycle, session } = useServices();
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
      const { token } = session;
      const { text, citations, ...left } = await api("ask", { body: { question, language } });
      if (token !== session.token) return;
      lifecycle.chat.setState(({ messages }) => ({
        messages: [
          ...messages,
          { role: "user", text: question, citations: [] },
          { role: "assistant", text, citations },
        ],
      }));
      await client.cancelQueries(queries.usage);
      client.setQueryData(queries.usage.queryKey, left);
      setDraft((current) => (current.trim() === question ? "" : current));
    },
    onError: () => usage.refetch(),
  });

  return {
    messages: useStore(lifecycle.chat).messages,
    usage: usage.data,
    draft,
    setDraft,
    send: () => draft.trim() && !asking.isPending && asking.mutate(draft.trim()),
    busy: asking.isPending,
    error: asking.error instanceof Refusal && asking.error.code === "limit_reached" ? null : asking.error,
  };
}
