import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { Icon } from "../base/Icon";
import { Row } from "../base/Rows";
import { Txt } from "../base/Txt";
import { Sheet } from "../layout/Sheet";
import type { Option } from "./Segments";

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
  /** A search box, above the options. */
  search?: ReactNode;
}

export function OptionSheet<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
  onClose,
  search,
}: Props<Value>): ReactElement {
  const { t } = useWords();
  return (
    <Sheet title={title} onClose={onClose} tall={Boolean(search)}>
      {search}
      <FlatList
        data={options}
        keyExtractor={(option) => option.value ?? ""}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        ListEmptyComponent={
          <Txt ink="muted" style={layout.centred}>
            {t("common.noMatches")}
          </Txt>
        }
        renderItem={({ item }) => (
          <Row
            role="radio"
            aria-checked={item.value === value}
            label={item.label}
            note={item.note}
            end={item.value === value && <Icon name="checkmark" />}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
