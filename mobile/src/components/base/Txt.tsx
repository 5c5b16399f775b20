import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { typeScale, usePalette, type Palette } from "@/theme";

export type Ink = Exclude<keyof Palette, "series">;

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
}

const kinds = StyleSheet.create(typeScale);

export function Txt({ kind = "body", ink = "text", style, ...rest }: Props): ReactElement {
  return <Text {...rest} style={[kinds[kind], { color: usePalette()[ink] }, style]} />;
}
