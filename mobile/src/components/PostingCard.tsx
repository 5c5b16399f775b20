import type { Posting } from "@destinos/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View, type ListRenderItem } from "react-native";
import { useWords } from "@/hooks/useWords";
import { layout, size, space } from "@/theme";
import { Badge } from "./base/Badge";
import { FigureStrip, LinkCard } from "./base/Card";
import { Txt } from "./base/Txt";
import { FavouriteStar } from "./FavouriteStar";

const styles = StyleSheet.create({
  card: { gap: space.small },
  head: { gap: space.tiny, paddingRight: size.touch - space.edge },
  star: { position: "absolute", top: space.hair, right: space.hair },
});

export function openPosting(id: string): void {
  router.push({ pathname: "/postings/[id]", params: { id } });
}

export const PostingCard = memo(function PostingCard({ posting }: { posting: Posting }): ReactElement {
  const { t, euros, day, country } = useWords();
  const {
    id,
    city,
    postName,
    missionType,
    missionName,
    groups,
    level,
    specificAllowanceEur,
    figuresDate,
    active,
  } = posting;
  const unknown = t("common.notPublished");
  return (
    <View>
      <LinkCard onPress={() => openPosting(id)} style={styles.card}>
        <View style={styles.head}>
          <View style={layout.wrap}>
            <Txt kind="title" style={layout.shrink}>{`${city}, ${country(posting)}`}</Txt>
            <Badge label={t(`missionTypes.${missionType}`)} />
            {!active && <Badge tone="warning" label={t("postings.inactive")} />}
          </View>
          <Txt>{postName}</Txt>
        </View>
        <FigureStrip
          figures={[
            { label: t("postings.group"), value: groups.join("/") || unknown },
            { label: t("postings.level"), value: `${level ?? unknown}` },
            {
              label: t("postings.allowance"),
              value: euros(specificAllowanceEur),
              strong: specificAllowanceEur !== null,
            },
          ]}
        />
        <Txt
          kind="caption"
          ink="muted"
        >{`${missionType === "permanent_representation" ? `${missionName} · ` : ""}${t("postings.figuresOf", { date: day(figuresDate) })}`}</Txt>
      </LinkCard>
      <FavouriteStar posting={posting} style={styles.star} />
    </View>
  );
});

export const renderPosting: ListRenderItem<Posting> = ({ item }) => <PostingCard posting={item} />;
