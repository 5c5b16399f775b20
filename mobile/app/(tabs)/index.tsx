export { PostingsScreen as default } from "@/screens/postings/PostingsScreen";
