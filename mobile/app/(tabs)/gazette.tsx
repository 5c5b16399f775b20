export { GazetteScreen as default } from "@/screens/gazette/GazetteScreen";
