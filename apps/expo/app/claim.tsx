export { ClaimScreen as default } from "@dish/app/features/claim/screen";
