import type { GazetteItem } from "@destinos/core";
import { router } from "expo-router";
import { memo, useContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { layout, space } from "@/theme";
import { Badge } from "./base/Badge";
import { LinkCard } from "./base/Card";
import { Txt } from "./base/Txt";
import { closingText, itemStatus, otherMinistry, readingGap, subjectOf } from "./gazette/callWords";
import { Marked, QueryContext } from "./search/Marked";

const styles = StyleSheet.create({ card: { gap: space.small } });

export function openGazetteItem(id: string): void {
  router.push({ pathname: "/gazette/[id]", params: { id } });
}

export const GazetteCard = memo(function GazetteCard({ item }: { item: GazetteItem }): ReactElement {
  const words = useWords();
  const { t, day } = words;
  const today = useToday();
  const query = useContext(QueryContext);
  const ministry = otherMinistry(words, item);
  const closing = closingText(words, item, today);
  const gap = readingGap(item);
  const matched = t("gazette.matched", { count: item.matchedPostingIds.length });
  return (
    <LinkCard onPress={() => openGazetteItem(item.id)} style={styles.card}>
      <Txt kind="title">
        <Marked text={subjectOf(words, item, query)} />
      </Txt>
      {ministry && (
        <Txt kind="label" ink="accent">
          <Marked text={ministry} />
        </Txt>
      )}
      <View style={layout.wrap}>
        <Badge {...itemStatus(words, item, today)} />
        {closing && <Txt kind="label">{closing}</Txt>}
      </View>
      <Txt kind="caption" ink="muted" numberOfLines={2}>
        <Marked text={item.title} />
      </Txt>
      <View style={layout.spread}>
        <Txt kind="caption" style={layout.shrink}>
          <Marked text={`${item.gazetteRef} · ${day(item.publishedOn)}`} />
        </Txt>
        <Txt kind="caption" ink={gap === "partial" ? "warning" : "muted"} style={layout.shrink}>
          {gap ? `${matched} · ${t(`gazette.gapsShort.${gap}`)}` : matched}
        </Txt>
      </View>
    </LinkCard>
  );
});
