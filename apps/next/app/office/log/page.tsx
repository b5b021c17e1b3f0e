export { LogPage as default } from "../../../features/office/log/page";
