import type { ContentHandler, ReportHandler } from "../moderation/handlers";

export const meetContent: { meet?: ContentHandler } = {};
export const meetReports: { meet?: ReportHandler<"meet"> } = {};
