export { ClaimPage as default } from "@dish/next/features/claim/page";
