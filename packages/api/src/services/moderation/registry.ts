import { claimContent } from "@dish/api/services/business/claim-moderation";
import { replyContent, replyReports } from "@dish/api/services/business/reply-moderation";
import { dishReports, placeReports } from "@dish/api/services/catalogue/moderation";
import { placeDetailsContent } from "@dish/api/services/catalogue/owners-details";
import { meetContent, meetReports } from "@dish/api/services/meets/moderation";
import { bioContent, nameContent, profilePhotoContent } from "@dish/api/services/people/moderation";
import type { ContentHandler, ReportHandler } from "@dish/api/services/queue/handlers";
import { reviewContent, reviewReports } from "@dish/api/services/reviews/moderation";
import { personReports } from "@dish/api/services/safety/person-reports";
import type { ContentKind, ReportTargetType } from "@dish/domain/moderation/kinds";

export const contentHandlers: Record<ContentKind, ContentHandler> = {
  review: reviewContent,
  name: nameContent,
  bio: bioContent,
  profile_photo: profilePhotoContent,
  meet: meetContent,
  reply: replyContent,
  claim: claimContent,
  place_details: placeDetailsContent,
};

export const reportHandlers: Record<ReportTargetType, ReportHandler> = {
  review: reviewReports,
  user: personReports,
  meet: meetReports,
  dish: dishReports,
  place: placeReports,
  reply: replyReports,
};
