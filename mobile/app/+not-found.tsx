export { MissingScreen as default } from "@/screens/MissingScreen";
