export { SituationScreen as default } from "@/screens/situation/SituationScreen";
