import type { OidcProvider } from "@destinos/core";
import Ionicons from "@expo/vector-icons/Ionicons";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { useContext, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "@/components/base/Button";
import { Touch } from "@/components/base/Touch";
import { Txt } from "@/components/base/Txt";
import { useWords } from "@/hooks/useWords";
import { layout, round, SchemeContext, size, space } from "@/theme";

interface Props {
  disabled: boolean;
  onPress(): void;
}

const styles = StyleSheet.create({
  system: { width: "100%", height: size.control },
  drawn: { minHeight: size.control, borderRadius: round.button, paddingHorizontal: space.edge },
});

/** An iPhone draws Apple's own button. Elsewhere Apple allows only black and white, so the theme's colours are not used. */
function AppleButton({ disabled, onPress }: Props): ReactElement {
  const { t } = useWords();
  const dark = useContext(SchemeContext) === "dark";
  if (Platform.OS === "ios")
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={round.button}
        style={styles.system}
        onPress={() => disabled || onPress()}
      />
    );
  const [backgroundColor, color] = dark ? ["white", "black"] : ["black", "white"];
  return (
    <Touch disabled={disabled} onPress={onPress} style={[layout.row, styles.drawn, { backgroundColor }]}>
      <Ionicons aria-hidden name="logo-apple" size={size.icon} color={color} />
      <Txt kind="title" style={[layout.shrink, layout.centred, { color }]}>
        {t("signIn.providers.apple")}
      </Txt>
    </Touch>
  );
}

export function ProviderButton({ provider, ...rest }: Props & { provider: OidcProvider }): ReactElement {
  const { t } = useWords();
  if (provider === "apple") return <AppleButton {...rest} />;
  return <Button {...rest} kind="outline" icon="logo-google" label={t("signIn.providers.google")} />;
}
