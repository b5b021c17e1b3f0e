export { AfterSignInScreen as default } from "@dish/app/features/sign-in/screen";
