import type { GazetteItem, GazetteNature } from "@destinos/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { layout, size } from "@/theme";
import { Badge, type Tone } from "./base/Badge";
import { LinkCard } from "./base/Card";
import { Icon } from "./base/Icon";
import { Txt } from "./base/Txt";

const NATURE_TONES: Partial<Record<GazetteNature, Tone>> = {
  call: "success",
  correction: "warning",
  unfilled: "warning",
  annulment: "danger",
};

export function openGazetteItem(id: string): void {
  router.push({ pathname: "/gazette/[id]", params: { id } });
}

export const GazetteCard = memo(function GazetteCard({ item }: { item: GazetteItem }): ReactElement {
  const { t, day } = useWords();
  const matched = t("gazette.matched", { count: item.matchedPostingIds.length });
  return (
    <LinkCard onPress={() => openGazetteItem(item.id)}>
      <View style={layout.spread}>
        <Txt kind="title">{item.gazetteRef}</Txt>
        <Badge label={t(`gazette.natures.${item.nature}`)} tone={NATURE_TONES[item.nature]} />
      </View>
      <Txt numberOfLines={4}>{item.title}</Txt>
      {item.places.length > 0 && (
        <View style={layout.row}>
          <Icon name="location-outline" points={size.smallIcon} />
          <Txt kind="label" ink="accent" numberOfLines={2} style={layout.fill}>
            {item.places.join(", ")}
          </Txt>
        </View>
      )}
      <View style={layout.spread}>
        <Txt kind="caption" ink="muted">
          {day(item.publishedOn)}
        </Txt>
        <Txt kind="caption" ink="muted" style={layout.shrink}>
          {item.textRead ? matched : `${matched} · ${t("gazette.unreadShort")}`}
        </Txt>
      </View>
    </LinkCard>
  );
});
