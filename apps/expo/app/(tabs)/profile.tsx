export { MyProfileScreen as default } from "@dish/app/features/my-profile/screen";
