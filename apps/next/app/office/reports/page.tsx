export { ReportsPage as default } from "../../../features/office/reports/page";
