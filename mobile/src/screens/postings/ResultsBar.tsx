import { POSTING_SORTS, type PostingFilter, type PostingSort } from "@destinos/core";
import { memo, useState, type ReactElement } from "react";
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

const Actions = memo(function Actions({ filter, sort, onChange }: Omit<Props, "count">): ReactElement {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  const sorts = filter.q?.trim() ? [undefined, ...POSTING_SORTS] : POSTING_SORTS;
  return (
    <View style={styles.actions}>
      <AlertMeButton filter={filter} />
      <IconButton icon="swap-vertical" label={t("postings.sort")} onPress={() => setChoosing(true)} />
      {choosing && (
        <OptionSheet
          title={t("postings.sort")}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
          onClose={() => setChoosing(false)}
          options={sorts.map((value) => ({ value, label: t(`postings.sorts.${value ?? "match"}`) }))}
        />
      )}
    </View>
  );
});

export function ResultsCount({ count, sort }: Pick<Props, "count" | "sort">): ReactElement {
  const { t, number } = useWords();
  return (
    <View>
      <Heading>{t("postings.count", { count, total: number(count) })}</Heading>
      <Txt kind="caption" ink="muted">
        {t(`postings.sorts.${sort ?? "match"}`)}
      </Txt>
    </View>
  );
}

/** The count and the order of the postings found, and the way to be alerted of their calls. */
export function ResultsBar({ count, ...actions }: Props): ReactElement {
  return (
    <View style={layout.spread}>
      <ResultsCount count={count} sort={actions.sort} />
      <Actions {...actions} />
    </View>
  );
}
