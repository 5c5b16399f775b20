export { GazetteItemScreen as default } from "@/screens/gazette/GazetteItemScreen";
