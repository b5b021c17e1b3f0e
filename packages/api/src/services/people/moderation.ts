import type { ContentHandler, ReportHandler } from "../moderation/handlers";

export const peopleContent: { bio?: ContentHandler; profile_photo?: ContentHandler } = {};
export const peopleReports: { user?: ReportHandler<"user"> } = {};
