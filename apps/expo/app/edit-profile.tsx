export { EditProfileScreen as default } from "@dish/app/features/my-profile/edit-screen";
