export { FriendsScreen as default } from "@dish/app/features/friends/screen";
