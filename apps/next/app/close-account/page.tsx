export { CloseAccountPage as default } from "@dish/next/features/close-account/page";
