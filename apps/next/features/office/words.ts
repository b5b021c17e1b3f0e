import { formatDate, formatTime } from "@dish/app/utils/format";
import type {
  ContentFlag,
  ContentKind,
  ReportAction,
  ReportTargetType,
} from "@dish/domain/moderation/kinds";
import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

export function momentWords(instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

export function nameOf({ displayName }: { displayName: string }): string {
  return displayName || t`Closed account`;
}

/** Names are not unique, and an appeal quotes the account's id. */
export function nameWithId(person: { id: string; displayName: string }): string {
  return `${nameOf(person)} (${person.id.slice(0, 8)})`;
}

export const subjectNames: Record<ContentKind | ReportTargetType, MessageDescriptor> = {
  review: msg({ context: "moderated", message: "Review" }),
  name: msg({ context: "moderated", message: "Name" }),
  bio: msg({ context: "moderated", message: "Bio" }),
  profile_photo: msg({ context: "moderated", message: "Profile photo" }),
  meet: msg({ context: "moderated", message: "Meet" }),
  reply: msg({ context: "moderated", message: "Reply" }),
  claim: msg({ context: "moderated", message: "Claim" }),
  user: msg({ context: "moderated", message: "Person" }),
  place: msg({ context: "moderated", message: "Place" }),
  place_details: msg({ context: "moderated", message: "Place details" }),
  dish: msg({ context: "moderated", message: "Dish" }),
};

export const flagNames: Record<ContentFlag, MessageDescriptor> = {
  strong_language: msg`May hold strong language`,
  contact_details: msg`May hold contact details`,
  reused_photo: msg`Photo already used`,
};

export const actionNames: Record<ReportAction, MessageDescriptor> = {
  remove: msg`Remove the review`,
  suspend: msg`Suspend the account`,
  suspend_and_remove_reviews: msg`Suspend, and remove all their reviews`,
  remove_reply: msg`Remove the reply`,
  reset_name: msg`Reset the name`,
  remove_bio: msg`Remove the bio`,
  remove_photo: msg`Remove the photo`,
  cancel: msg`Cancel the meet`,
  close_place: msg`Close the place`,
  mended: msg`Mark as mended`,
  retire: msg`Take off the map`,
};
