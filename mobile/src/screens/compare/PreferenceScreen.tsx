import { openUntil, type Posting } from "@destinos/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { PrintedTable } from "@/application/printedPage";
import { IconButton } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { CardList } from "@/components/layout/CardList";
import { StackPage } from "@/components/layout/Page";
import { NoFavourites } from "@/components/NoFavourites";
import { postingName } from "@/components/pay/payWords";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useFavouriteIds, useOrderUnsaved } from "@/hooks/useFavourites";
import { useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";
import { useWords, type Words } from "@/hooks/useWords";
import { layout, space } from "@/theme";
import { stateText } from "./comparison";
import { NumberedPosting } from "./NumberedPosting";
import { SharePdfButton } from "./SharePdfButton";

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.small } });

function printed(words: Words, postings: Posting[], today: string): PrintedTable {
  const { t, day, country } = words;
  const unknown = t("common.notPublished");
  return {
    head: [
      t("preference.position"),
      t("posting.code"),
      t("posting.title"),
      t("posting.city"),
      t("postings.group"),
      t("postings.level"),
      t("compare.state"),
    ],
    rows: postings.map((posting, at) => {
      const until = openUntil(posting, today);
      return [
        `${at + 1}`,
        posting.postCode ?? unknown,
        `${posting.postName}\n${posting.missionName}`,
        `${posting.city}\n${country(posting)}`,
        posting.groups.join("/") || unknown,
        `${posting.level ?? unknown}`,
        stateText(words, posting, today) + (until ? `\n${t("compare.closes")}: ${day(until)}` : ""),
      ];
    }),
  };
}

function Choice({
  posting,
  at,
  last,
  onMove,
}: {
  posting: Posting;
  at: number;
  last: boolean;
  onMove(to: number): void;
}): ReactElement {
  const { t } = useWords();
  const name = postingName(posting);
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <NumberedPosting posting={posting} place={at + 1} />
      </View>
      <View style={layout.row}>
        <Txt kind="caption" ink="muted" style={layout.fill}>
          {`${t("posting.code")}: ${posting.postCode ?? t("common.notPublished")}`}
        </Txt>
        <IconButton
          icon="arrow-up-circle-outline"
          label={t("preference.first", { name })}
          disabled={at === 0}
          onPress={() => onMove(0)}
        />
        <IconButton
          icon="chevron-up"
          label={t("preference.up", { name })}
          disabled={at === 0}
          onPress={() => onMove(at - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={t("preference.down", { name })}
          disabled={last}
          onPress={() => onMove(at + 1)}
        />
      </View>
    </Card>
  );
}

/** The favourites in the order that an application would list them. */
export function PreferenceScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { favourites } = useServices();
  const catalogue = useCatalogue();
  const today = useToday();
  const unsaved = useOrderUnsaved();
  const postings = useFavouriteIds().flatMap((id) => catalogue.data?.search.posting(id) ?? []);

  function move(id: string, to: number): void {
    const others = postings.map((posting) => posting.id).filter((other) => other !== id);
    favourites.reorder([...others.slice(0, to), id, ...others.slice(to)]);
  }

  const share = (
    <SharePdfButton
      page={() => ({
        title: t("preference.title"),
        tables: [printed(words, postings, today)],
        notes: [t("preference.checkCodes")],
      })}
    />
  );
  return (
    <StackPage title={t("preference.title")} foot={postings.length > 0 && share}>
      <CardList
        query={catalogue}
        items={postings}
        renderItem={({ item }) => (
          <Choice
            posting={item}
            at={postings.indexOf(item)}
            last={item === postings.at(-1)}
            onMove={(to) => move(item.id, to)}
          />
        )}
        controls={
          <>
            <Txt ink="muted">{t("preference.hint")}</Txt>
            {unsaved && <Notice tone="warning" text={t("preference.unsaved")} />}
          </>
        }
        empty={<NoFavourites />}
      />
    </StackPage>
  );
}
