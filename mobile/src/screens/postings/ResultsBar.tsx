import { POSTING_SORTS, type PostingFilter, type PostingSort } from "@destinos/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AlertMeButton } from "@/components/AlertMeButton";
import { IconButton } from "@/components/base/Button";
import { Heading } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { OptionSheet } from "@/components/form/OptionSheet";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

const styles = StyleSheet.create({ actions: { flexDirection: "row", alignItems: "center" } });

interface Props {
  count: number;
  filter: PostingFilter;
  /** Undefined is the best match first. */
  sort: PostingSort | undefined;
  onChange(fields: PostingFilter): void;
}

/** The count and the order of the postings found, and the way to be alerted of their calls. */
export function ResultsBar({ count, filter, sort, onChange }: Props): ReactElement {
  const { t, number } = useWords();
  const [choosing, setChoosing] = useState(false);
  const nameOf = (value: PostingSort | undefined): string => t(`postings.sorts.${value ?? "match"}`);
  const sorts = filter.q?.trim() ? [undefined, ...POSTING_SORTS] : POSTING_SORTS;
  return (
    <View style={layout.spread}>
      <View>
        <Heading>{t("postings.count", { count, total: number(count) })}</Heading>
        <Txt kind="caption" ink="muted">
          {nameOf(sort)}
        </Txt>
      </View>
      <View style={styles.actions}>
        <AlertMeButton filter={filter} />
        <IconButton icon="swap-vertical" label={t("postings.sort")} onPress={() => setChoosing(true)} />
      </View>
      {choosing && (
        <OptionSheet
          title={t("postings.sort")}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
          onClose={() => setChoosing(false)}
          options={sorts.map((value) => ({ value, label: nameOf(value) }))}
        />
      )}
    </View>
  );
}
