export { PreferenceScreen as default } from "@/screens/compare/PreferenceScreen";
