export { InterestedScreen as default } from "@dish/app/features/friends/interested-screen";
