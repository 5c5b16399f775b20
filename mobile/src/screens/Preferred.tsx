import type { Language } from "@destinos/core";
import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import { LanguageContext } from "@/hooks/useWords";
import { languageOf } from "@/i18n";
import { SchemeContext, type Scheme } from "@/theme";

export function useSystemLook(): { scheme: Scheme; language: Language } {
  return {
    scheme: useColorScheme() === "dark" ? "dark" : "light",
    language: languageOf(useLocales()),
  };
}

/** Gives what it holds the theme and the language that the user chose, or else the system's. */
export function Preferred({ children }: { children: ReactNode }): ReactElement {
  const preferences = useStore(useServices().preferences);
  const system = useSystemLook();
  const scheme = preferences.scheme === "system" ? system.scheme : preferences.scheme;
  useEffect(() => {
    // The keyboard, the pickers and the system's dialogs follow the switch too.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(preferences.scheme === "system" ? "unspecified" : preferences.scheme);
  }, [preferences.scheme]);
  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={preferences.language === "system" ? system.language : preferences.language}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        {children}
      </LanguageContext>
    </SchemeContext>
  );
}
