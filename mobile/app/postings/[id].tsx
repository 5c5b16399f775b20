export { PostingScreen as default } from "@/screens/posting/PostingScreen";
