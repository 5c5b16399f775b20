import { FREE_QUESTIONS_PER_DAY, MAX_QUESTION_LENGTH } from "@destinos/core";
import { useRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Badge } from "@/components/base/Badge";
import { Button, IconButton } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Chip } from "@/components/base/Chip";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { Input } from "@/components/form/Field";
import { PageTitle } from "@/components/layout/Page";
import { useGate } from "@/hooks/useGate";
import { useOffline } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout, round, size, space, themed } from "@/theme";
import { Message } from "./Message";
import { useAssistant } from "./useAssistant";

const EXAMPLES = ["postings", "calls", "pay"] as const;

const useStyles = themed((palette) => ({
  composer: { paddingVertical: space.small, gap: space.small },
  send: {
    width: size.control,
    height: size.control,
    borderRadius: round.button,
    backgroundColor: palette.accent,
  },
}));

export function AssistantScreen(): ReactElement {
  const styles = useStyles();
  const { t, problem, localDay, localTime } = useWords();
  const { messages, usage, draft, setDraft, send, busy, unanswered, error } = useAssistant();
  const gate = useGate("unlimitedQuestions");
  const offline = useOffline();
  const scroller = useRef<ScrollView>(null);
  const limit = FREE_QUESTIONS_PER_DAY;
  const remaining = usage?.remaining;
  const spent = remaining === 0;
  const disabled = offline || spent;
  const lastQuestion = messages.length - 2;

  return (
    <View style={layout.fill}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
      >
        <PageTitle title={t("tabs.assistant")} subtitle={t("assistant.subtitle")} />
        {messages.length === 0 && (
          <Card>
            <Txt ink="muted">{t("assistant.intro")}</Txt>
            <View style={layout.wrap}>
              {EXAMPLES.map((name) => t(`assistant.examples.${name}`)).map((example) => (
                <Chip key={example} label={example} disabled={disabled} onPress={() => setDraft(example)} />
              ))}
            </View>
          </Card>
        )}
        {messages.map((message, index) => (
          <View
            key={message.id}
            aria-live="polite"
            onLayout={({ nativeEvent }) =>
              index === lastQuestion && scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.edge })
            }
          >
            <Message message={message} />
          </View>
        ))}
      </ScrollView>
      <View style={[layout.page, styles.composer]}>
        {offline && <Notice tone="warning" icon="cloud-offline-outline" text={t("assistant.offline")} />}
        {unanswered && !offline && (
          <Notice
            tone="danger"
            text={error ? problem(error) : t("assistant.unanswered", { question: unanswered })}
          >
            <Button kind="outline" label={t("common.retry")} onPress={() => send(unanswered)} />
          </Notice>
        )}
        {usage && spent && !offline && (
          <Notice
            text={t("assistant.limit", {
              limit,
              date: localDay(usage.resetsAt),
              time: localTime(usage.resetsAt),
            })}
          >
            <Button label={t("assistant.upgrade")} onPress={() => gate.pass()} />
          </Notice>
        )}
        <View style={layout.wrap}>
          {remaining !== undefined && (
            <Badge
              tone={spent ? "warning" : "info"}
              label={
                remaining === null
                  ? t("assistant.unlimited")
                  : t(remaining === 1 ? "assistant.leftOne" : "assistant.left", { remaining, limit })
              }
            />
          )}
          {busy && (
            <Txt kind="caption" ink="muted">
              {t("assistant.thinking")}
            </Txt>
          )}
        </View>
        <View style={layout.row}>
          <Input
            aria-label={t("assistant.input")}
            placeholder={t("assistant.input")}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={() => !disabled && send(draft)}
            editable={!disabled}
            maxLength={MAX_QUESTION_LENGTH}
            enterKeyHint="send"
            style={layout.fill}
          />
          <IconButton
            icon="send"
            ink="onAccent"
            label={t("assistant.send")}
            disabled={disabled || busy || !draft.trim()}
            onPress={() => send(draft)}
            style={styles.send}
          />
        </View>
      </View>
    </View>
  );
}
