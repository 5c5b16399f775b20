import type { AnswerLink, Citation } from "@destinos/core";
import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ChatMessage } from "@/application/conversation";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Chip } from "@/components/base/Chip";
import { Txt } from "@/components/base/Txt";
import { useGate } from "@/hooks/useGate";
import { useWords } from "@/hooks/useWords";
import { layout, round, space, themed } from "@/theme";

const DETAILS = { posting: "/postings/[id]", gazette: "/gazette/[id]", job: "/jobs/[id]" } as const;

const useStyles = themed((palette) => ({
  question: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    backgroundColor: palette.accent,
    borderRadius: round.card,
    padding: space.gap,
  },
}));

function openSource({ type, id }: Citation): void {
  router.push({ pathname: DETAILS[type], params: { id } });
}

function LinkButton({ link: { type, path, needs } }: { link: AnswerLink }): ReactElement | null {
  const { t } = useWords();
  const gate = useGate(needs ?? "advancedFilters");
  // An offer of GO has done its job once the user has GO.
  if (!path && gate.allowed) return null;
  const open = (): void => void (path && router.navigate(path as Href));
  return (
    <Button
      kind="outline"
      icon={needs && !gate.allowed ? "lock-closed" : undefined}
      label={t(`assistant.links.${type}`)}
      onPress={() => (needs ? gate.pass(open) : open())}
    />
  );
}

export function Message({
  message: { role, text, citations, links },
}: {
  message: ChatMessage;
}): ReactElement {
  const styles = useStyles();
  if (role === "user")
    return (
      <View style={styles.question}>
        <Txt ink="onAccent">{text}</Txt>
      </View>
    );
  return (
    <Card>
      <Txt selectable>{text}</Txt>
      {citations.length > 0 && (
        <View style={layout.wrap}>
          {citations.map((citation) => (
            <Chip
              key={citation.id}
              role="link"
              label={citation.label}
              icon="chevron-forward"
              onPress={() => openSource(citation)}
            />
          ))}
        </View>
      )}
      {links.map((link) => (
        <LinkButton key={link.type} link={link} />
      ))}
    </Card>
  );
}
