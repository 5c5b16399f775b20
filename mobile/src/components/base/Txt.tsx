import { memo, type ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { INKS, themed, typeScale, type Ink } from "@/theme";

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
}

const kinds = StyleSheet.create(typeScale);
const useInks = themed((palette) => Object.fromEntries(INKS.map((ink) => [ink, { color: palette[ink] }])));

export const Txt = memo(function Txt({ kind = "body", ink = "text", style, ...rest }: Props): ReactElement {
  return <Text {...rest} style={[kinds[kind], useInks()[ink], style]} />;
});
