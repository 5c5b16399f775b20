import type { Posting } from "@destinos/core";
import { useQueries } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { PrintedTable } from "@/application/printedPage";
import { Button, IconButton } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { Scroller, StackPage } from "@/components/layout/Page";
import { Freshness, MessageCard, Waiting } from "@/components/layout/QueryStates";
import { postingName, situationText } from "@/components/pay/payWords";
import { openCalculator } from "@/components/pay/PostingPay";
import { SituationRow } from "@/components/pay/SituationRow";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useAllowed } from "@/hooks/useGate";
import { useComparison, useEstimator, useSituation } from "@/hooks/useOwnPay";
import { useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";
import { useWords, type Words } from "@/hooks/useWords";
import { layout } from "@/theme";
import { PostingSheet } from "../calculator/PostingPicker";
import { LockedCard } from "../posting/LockedCard";
import { applyingSection, citySection, paySection, type Cell, type Section } from "./comparison";
import { ComparisonBlock } from "./ComparisonBlock";
import { NumberedPosting } from "./NumberedPosting";
import { SharePdfButton } from "./SharePdfButton";

function printed({ t, country }: Words, { title, rows }: Section, postings: Posting[]): PrintedTable {
  const textOf = ({ text, note, highest }: Cell): string =>
    [text, note, highest && t("compare.highest")].filter(Boolean).join("\n");
  return {
    title,
    head: ["", ...postings.map((posting) => `${posting.city}, ${country(posting)}\n${posting.postName}`)],
    rows: rows.map(({ label, cells }) => [label, ...cells.map(textOf)]),
  };
}

function ChosenPosts({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useWords();
  const { postings, full, remove } = useComparison();
  return (
    <Card>
      {postings.map((posting, at) => (
        <View key={posting.id} style={layout.row}>
          <NumberedPosting posting={posting} place={at + 1} />
          <IconButton
            icon="calculator-outline"
            label={t("compare.estimate", { name: postingName(posting) })}
            onPress={() => openCalculator(posting.id)}
          />
          <IconButton
            icon="close"
            ink="muted"
            label={t("compare.remove", { name: postingName(posting) })}
            onPress={() => remove(posting.id)}
          />
        </View>
      ))}
      {!full && <Button kind="outline" icon="add" label={t("compare.choose")} onPress={onAdd} />}
      <SituationRow />
    </Card>
  );
}

export function CompareScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { queries } = useServices();
  const catalogue = useCatalogue();
  const { postings, add } = useComparison();
  const situation = useSituation();
  const estimate = useEstimator();
  const today = useToday();
  const seesCities = useAllowed("city");
  const cities = useQueries({
    queries: postings.map(({ id }) => ({ ...queries.city(id), enabled: seesCities })),
  });
  const [choosing, setChoosing] = useState(false);

  const entries = postings.map((posting, at) => ({
    posting,
    labelled: estimate(posting),
    city: cities[at]?.data,
  }));
  const awaitedCity = cities.find(({ data }) => !data);
  const sections = [
    paySection(words, catalogue.data?.salaryTable ?? null, entries),
    applyingSection(words, postings, situation.group, today),
    ...(seesCities && !awaitedCity ? [citySection(words, entries)] : []),
  ];
  const columns = postings.map(({ city }, at) => `${at + 1} · ${city}`);
  const share = (
    <SharePdfButton
      page={() => ({
        title: t("compare.pdfTitle"),
        subtitle: situationText(words, situation),
        tables: sections.filter(({ rows }) => rows.length > 0).map((part) => printed(words, part, postings)),
        notes: [...sections.flatMap(({ notes }) => notes), t("calculator.disclaimer")],
      })}
    />
  );

  return (
    <StackPage title={t("compare.title")} foot={postings.length > 0 && share}>
      <Scroller>
        <Freshness query={catalogue} />
        {!catalogue.data ? (
          <Waiting query={catalogue} cards={2} />
        ) : postings.length === 0 ? (
          <MessageCard
            icon="git-compare-outline"
            title={t("compare.none")}
            message={t("compare.noneHint")}
            action={{ label: t("compare.choose"), onPress: () => setChoosing(true) }}
          />
        ) : (
          <>
            <ChosenPosts onAdd={() => setChoosing(true)} />
            {sections.map((section) => (
              <ComparisonBlock key={section.title} section={section} columns={columns} />
            ))}
            {seesCities ? (
              awaitedCity && <Waiting query={awaitedCity} />
            ) : (
              <LockedCard feature="city" citiesOf={postings.map(({ id }) => id)} />
            )}
            <Txt ink="muted">{t("calculator.disclaimer")}</Txt>
          </>
        )}
      </Scroller>
      {choosing && <PostingSheet onChange={({ id }) => add(id)} onClose={() => setChoosing(false)} />}
    </StackPage>
  );
}
