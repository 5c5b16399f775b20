export { PastAlertsScreen as default } from "@/screens/alerts/PastAlertsScreen";
