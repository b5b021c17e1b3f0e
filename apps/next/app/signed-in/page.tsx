export { SignedInPage as default } from "@dish/next/features/signed-in/page";
