export { JobScreen as default } from "@/screens/jobs/JobScreen";
