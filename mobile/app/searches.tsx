export { SavedSearchesScreen as default } from "@/screens/alerts/SavedSearchesScreen";
