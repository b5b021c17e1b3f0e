export { SharedFriendPage as default } from "@dish/next/features/shared-link/page";
