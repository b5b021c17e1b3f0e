export { SharedFriendPage as default } from "../../features/shared-link/page";
