export { LocalControlsScreen as default } from "@/screens/local/LocalControlsScreen";
