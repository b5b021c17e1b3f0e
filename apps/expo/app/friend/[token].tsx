export { FriendLinkScreen as default } from "@dish/app/features/friends/link-screen";
