export { SignedInScreen as default } from "@/screens/account/SignedInScreen";
