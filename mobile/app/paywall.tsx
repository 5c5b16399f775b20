export { PaywallScreen as default } from "@/screens/plan/PaywallScreen";
