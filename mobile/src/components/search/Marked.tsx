import { matchedSpans, type Query } from "@destinos/core";
import { createContext, useContext, type ReactNode } from "react";
import { Text } from "react-native";
import { themed } from "@/theme";

/** How the text in a list's search box was read. */
export const QueryContext = createContext<Query | undefined>(undefined);

const useStyles = themed((palette) => ({
  match: { backgroundColor: palette.warningTint, color: palette.text },
}));

/** Goes inside a `Txt`, and highlights the words that the list's search matched. */
export function Marked({ text }: { text: string }): ReactNode {
  const { match } = useStyles();
  const spans = matchedSpans(text, useContext(QueryContext));
  if (spans.length === 0) return text;
  return [
    ...spans.flatMap(({ start, end }, index) => [
      text.slice(spans[index - 1]?.end ?? 0, start),
      <Text key={start} testID="match" style={match}>
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(spans.at(-1)?.end),
  ];
}
