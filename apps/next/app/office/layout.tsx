export { OfficeFrame as default } from "@dish/next/features/office/frame";
