import { MAX_QUERY_LENGTH } from "@destinos/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounced } from "@/hooks/useDebounced";
import { useWords } from "@/hooks/useWords";
import { size, space } from "@/theme";
import { IconButton } from "../base/Button";
import { Icon } from "../base/Icon";
import { Input } from "./Field";

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { paddingLeft: size.icon + space.gap + space.small, paddingRight: size.touch },
  lens: { position: "absolute", left: space.gap, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});

interface Props {
  hint: string;
  /** Follows the text whenever typing pauses. */
  onSearch(query: string): void;
  startsWith?: string;
  onFocus?(): void;
  /** The user has left the box, or pressed its search key. */
  onFinish?(query: string): void;
}

/** Holds the typed text itself, so that a keystroke renders only this. Its owner resets it by changing its key. */
export function SearchBox({ hint, onSearch, startsWith = "", onFocus, onFinish }: Props): ReactElement {
  const { t } = useWords();
  const [text, setText] = useState(startsWith);
  const searchLater = useDebounced(onSearch);
  const change = (typed: string): void => {
    searchLater(typed);
    setText(typed);
  };
  return (
    <View style={styles.box}>
      <Input
        role="searchbox"
        aria-label={`${t("common.search")}: ${hint}`}
        placeholder={hint}
        value={text}
        onChangeText={change}
        onFocus={onFocus}
        onBlur={() => onFinish?.(text)}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search" ink="muted" />
      </View>
      {text ? (
        <IconButton
          icon="close-circle"
          ink="muted"
          label={t("common.clearSearch")}
          onPress={() => change("")}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}
