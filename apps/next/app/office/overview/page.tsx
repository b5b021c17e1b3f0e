export { OverviewPage as default } from "@dish/next/features/office/overview/page";
