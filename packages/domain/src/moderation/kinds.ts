import { z } from "zod";

export const moderationStatuses = ["pending", "approved", "rejected"] as const;
export const moderationStatusSchema = z.enum(moderationStatuses);
export type ModerationStatus = z.output<typeof moderationStatusSchema>;

export const contentKinds = [
  "review",
  "name",
  "bio",
  "profile_photo",
  "meet",
  "reply",
  "claim",
  "place_details",
] as const;
export type ContentKind = (typeof contentKinds)[number];

/** Hints for the moderator. None of them decides anything. */
export const contentFlags = ["strong_language", "contact_details", "reused_photo"] as const;
export type ContentFlag = (typeof contentFlags)[number];

/** An owner's reply is named by the id of the review that it answers. */
export const reportTargetTypes = ["review", "user", "meet", "dish", "reply", "place"] as const;
export type ReportTargetType = (typeof reportTargetTypes)[number];

export const reportStates = ["open", "actioned", "dismissed"] as const;

/** What a moderator can do about a reported target, besides dismissing its reports. */
export const reportActions = {
  review: ["remove", "suspend_and_remove_reviews"],
  user: ["suspend", "suspend_and_remove_reviews", "reset_name", "remove_bio", "remove_photo"],
  meet: ["cancel"],
  dish: ["retire", "close_place"],
  place: ["close_place", "mended"],
  reply: ["remove_reply"],
} as const satisfies Record<ReportTargetType, readonly string[]>;

export type ReportAction<Type extends ReportTargetType = ReportTargetType> =
  (typeof reportActions)[Type][number];

/** These fall on whoever is behind the target, and follow them to their next account. */
export function isSuspension(
  action: ReportAction,
): action is "suspend" | "suspend_and_remove_reviews" {
  return action === "suspend" || action === "suspend_and_remove_reviews";
}
