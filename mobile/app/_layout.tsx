import { CrashScreen } from "@/screens/CrashScreen";

export { AppRoot as default } from "@/screens/AppRoot";
export { StartFailed as ErrorBoundary } from "@/screens/WholeAppNotices";

export const unstable_settings = {
  // A link straight to a detail still has the tabs behind it.
  anchor: "(tabs)",
  screenErrorBoundary: CrashScreen,
};
