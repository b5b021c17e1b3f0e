export { OfficeFrame as default } from "../../features/office/frame";
