export { AppRoot as default } from "@/screens/AppRoot";

/** A link straight to a detail still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };
