export { SuspendedPage as default } from "../../../features/office/suspended/page";
