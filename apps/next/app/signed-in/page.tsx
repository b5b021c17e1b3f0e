export { SignedInPage as default } from "../../features/signed-in/page";
