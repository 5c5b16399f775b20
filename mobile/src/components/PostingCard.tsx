import { openUntil, type Posting } from "@destinos/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View, type ListRenderItem } from "react-native";
import { useToday } from "@/hooks/useToday";
import { useWords, type Words } from "@/hooks/useWords";
import { layout, size, space } from "@/theme";
import { Badge } from "./base/Badge";
import { FigureStrip, LinkCard } from "./base/Card";
import { Txt } from "./base/Txt";
import { FavouriteStar } from "./FavouriteStar";
import { openStatus, otherMinistry, type Status } from "./gazette/callWords";
import { Marked } from "./search/Marked";

const styles = StyleSheet.create({
  card: { gap: space.small },
  head: { gap: space.hair, paddingRight: size.touch - space.edge },
  title: { rowGap: space.tiny },
  star: { position: "absolute", top: space.hair, right: space.hair },
});

export function openPosting(id: string): void {
  router.push({ pathname: "/postings/[id]", params: { id } });
}

/** A card has one badge at most, and being open comes first. */
function statusOf(words: Words, posting: Posting, today: string): Status | null {
  const { t, day } = words;
  const closingDay = openUntil(posting, today);
  if (closingDay) return openStatus(words, closingDay, today);
  if (!posting.active) return { label: t("postings.inactive"), tone: "warning" };
  if (!posting.vacant || !posting.vacantAsOf) return null;
  return { label: t("postings.vacantAt", { date: day(posting.vacantAsOf) }), tone: "info" };
}

/** The city says which embassy or consulate it is. Any other office needs its name. */
export function officeOf(words: Words, posting: Posting): string {
  const ministry = otherMinistry(words, posting);
  if (ministry) return `${posting.missionName} · ${ministry}`;
  const type = words.t(`missionTypes.${posting.missionType}`);
  return posting.missionType === "permanent_representation" ? `${type} · ${posting.missionName}` : type;
}

/** A posting's card without its star. */
export function PostingLink({ posting }: { posting: Posting }): ReactElement {
  const words = useWords();
  const { t, euros, day, country } = words;
  const today = useToday();
  const { id, city, postName, groups, level, specificAllowanceEur, figuresDate } = posting;
  const status = statusOf(words, posting, today);
  const closingDay = openUntil(posting, today);
  const reserved = posting.diplomatsOnly && posting.provision !== "decree";
  const unknown = t("common.notPublished");
  return (
    <LinkCard onPress={() => openPosting(id)} style={styles.card}>
      <View style={styles.head}>
        <View style={[layout.wrap, styles.title]}>
          <Txt kind="title" style={layout.shrink}>
            <Marked text={`${city}, ${country(posting)}`} />
          </Txt>
          {status && <Badge {...status} />}
        </View>
        <Txt>
          <Marked text={postName} />
        </Txt>
        <Txt kind="caption" ink="muted">
          <Marked text={officeOf(words, posting)} />
          {reserved ? ` · ${t("postings.diplomatsOnly")}` : ""}
        </Txt>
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
      <View style={layout.spread}>
        {closingDay && <Txt kind="label">{t("calls.closes", { date: day(closingDay) })}</Txt>}
        <Txt kind="caption" ink="muted" style={layout.shrink}>
          {t("postings.figuresOf", { date: day(figuresDate) })}
        </Txt>
      </View>
    </LinkCard>
  );
}

export const PostingCard = memo(function PostingCard({ posting }: { posting: Posting }): ReactElement {
  return (
    <View>
      <PostingLink posting={posting} />
      <FavouriteStar posting={posting} style={styles.star} />
    </View>
  );
});

export const renderPosting: ListRenderItem<Posting> = ({ item }) => <PostingCard posting={item} />;
