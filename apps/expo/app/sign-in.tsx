export { SignInScreen as default } from "@dish/app/features/sign-in/screen";
