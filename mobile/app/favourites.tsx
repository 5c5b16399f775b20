export { FavouritesScreen as default } from "@/screens/profile/FavouritesScreen";
