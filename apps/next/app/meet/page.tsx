export { SharedMeetPage as default } from "../../features/shared-link/page";
