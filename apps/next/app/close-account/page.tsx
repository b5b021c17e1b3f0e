export { CloseAccountPage as default } from "../../features/close-account/page";
