import type { ContentKind, ReportTargetType } from "@dish/domain/moderation/kinds";
import { businessContent } from "../business/moderation";
import { dishReports } from "../dishes/moderation";
import { meetContent, meetReports } from "../meets/moderation";
import { peopleContent, peopleReports } from "../people/moderation";
import { reviewContent, reviewReports } from "../reviews/moderation";
import type { ContentHandler, ReportHandler } from "./handlers";

export const contentHandlers = {
  review: reviewContent,
  ...peopleContent,
  ...meetContent,
  ...businessContent,
} as Record<ContentKind, ContentHandler>;

export const reportHandlers = {
  review: reviewReports,
  ...peopleReports,
  ...meetReports,
  ...dishReports,
} as Record<ReportTargetType, ReportHandler>;
