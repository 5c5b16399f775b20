export { LegalScreen as default } from "@/screens/account/LegalScreen";
