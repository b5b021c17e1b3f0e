export { SuspendedPage as default } from "@dish/next/features/office/suspended/page";
