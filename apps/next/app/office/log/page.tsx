export { LogPage as default } from "@dish/next/features/office/log/page";
