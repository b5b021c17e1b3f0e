import { formatDate, formatTime } from "@dish/app/utils/format";
import type {
  ContentFlag,
  ContentKind,
  ReportAction,
  ReportTargetType,
} from "@dish/domain/moderation/kinds";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export function momentWords(instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Names are not unique, and an appeal quotes the account's id. */
export function nameWithId({ id, displayName }: { id: string; displayName: string }): string {
  return `${displayName} (${id.slice(0, 8)})`;
}

export const subjectNames: Record<ContentKind | ReportTargetType, MessageDescriptor> = {
  review: msg({ context: "moderated", message: "Review" }),
  bio: msg({ context: "moderated", message: "Bio" }),
  profile_photo: msg({ context: "moderated", message: "Profile photo" }),
  meet: msg({ context: "moderated", message: "Meet" }),
  reply: msg({ context: "moderated", message: "Reply" }),
  claim: msg({ context: "moderated", message: "Claim" }),
  user: msg({ context: "moderated", message: "Person" }),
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
  reset_name: msg`Reset the name`,
  remove_bio: msg`Remove the bio`,
  remove_photo: msg`Remove the photo`,
  cancel: msg`Cancel the meet`,
  retire: msg`Take off the map`,
};

const abusive = msg`It is insulting, hateful or sexual.`;
const contact = msg`It holds contact details or advertising.`;
const personal = msg`It shows or names someone else.`;
const notOwn = msg`The photo is not your own.`;
const pretence = msg`Pretending to be someone else.`;

/** Worded for the author, who is sent the one that is chosen. */
export const rejectionReasons: Record<ContentKind, MessageDescriptor[]> = {
  review: [
    msg`The photo does not show the dish.`,
    notOwn,
    abusive,
    contact,
    personal,
    msg`The dish or the place is wrongly named.`,
  ],
  bio: [abusive, contact, personal],
  profile_photo: [notOwn, abusive, contact, personal],
  meet: [abusive, contact, msg`It does not describe a shared meal.`],
  reply: [abusive, contact, personal],
  claim: [
    msg`The proof cannot be read.`,
    msg`The proof does not tie you to this place.`,
    msg`This place already has an owner.`,
  ],
};

export const actionReasons: Record<ReportAction, MessageDescriptor[]> = {
  remove: rejectionReasons.review,
  remove_bio: rejectionReasons.bio,
  remove_photo: rejectionReasons.profile_photo,
  cancel: rejectionReasons.meet,
  reset_name: [abusive, contact, pretence],
  suspend: [
    msg`Harassment or abuse of other members.`,
    msg`Fake reviews, spam or advertising.`,
    pretence,
    msg`The account holder appears to be under 18.`,
  ],
  retire: [msg`The place no longer serves this dish.`, msg`The place has closed.`],
};
