import type { ContentKind, ReportTargetType } from "@dish/domain/moderation/kinds";
import { claimContent } from "../business/claim-moderation";
import { replyContent } from "../business/reply-moderation";
import { dishReports } from "../dishes/moderation";
import { meetContent, meetReports } from "../meets/moderation";
import { bioContent, personReports, profilePhotoContent } from "../people/moderation";
import { reviewContent, reviewReports } from "../reviews/moderation";
import type { ContentHandler, ReportHandler } from "./handlers";

export const contentHandlers: Record<ContentKind, ContentHandler> = {
  review: reviewContent,
  bio: bioContent,
  profile_photo: profilePhotoContent,
  meet: meetContent,
  reply: replyContent,
  claim: claimContent,
};

export const reportHandlers: Record<ReportTargetType, ReportHandler> = {
  review: reviewReports,
  user: personReports,
  meet: meetReports,
  dish: dishReports,
};
