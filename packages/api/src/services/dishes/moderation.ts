import type { ReportHandler } from "../moderation/handlers";

export const dishReports: { dish?: ReportHandler<"dish"> } = {};
