import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { palettes, size, space, type Palette, type Scheme } from "./tokens";

export * from "./tokens";

export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}

/** Makes a hook for a style sheet, which is built when it is first used in each scheme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetOf = (scheme: Scheme): Styles => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useSheet() {
    return sheetOf(useContext(SchemeContext));
  };
}

export const layout = StyleSheet.create({
  page: { width: "100%", maxWidth: size.page, alignSelf: "center", padding: space.edge, gap: space.gap },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flex: 1, minWidth: 0, gap: space.hair },
  stack: { gap: space.gap },
  tight: { gap: space.tiny },
  row: { flexDirection: "row", alignItems: "center", gap: space.small },
  wrap: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: space.small,
    rowGap: space.small,
  },
  spread: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    flexWrap: "wrap",
    columnGap: space.gap,
  },
  columns: { flexDirection: "row", gap: space.gap },
  centred: { textAlign: "center" },
});
