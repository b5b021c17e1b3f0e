export { ClaimPage as default } from "../../features/claim/page";
