export { ReportsPage as default } from "@dish/next/features/office/reports/page";
