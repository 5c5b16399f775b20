import Constants from "expo-constants";
import { Platform } from "react-native";

/**
 * The configured server, or else the one that served the web app, or the development machine's.
 * A phone's release always has one configured: `metro.config.js` refuses to build it otherwise.
 */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, "");
  if (Platform.OS === "web") return window.location.origin;
  return `http://${Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1"}:3000`;
}
