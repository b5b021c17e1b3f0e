import type { ContentKind, ReportAction } from "@dish/domain/moderation/kinds";
import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

const abusive = msg`It is insulting, hateful or sexual.`;
const contact = msg`It holds contact details or advertising.`;
const personal = msg`It shows or names someone else.`;
const notOwn = msg`The photo is not your own.`;
const fakeReviews = msg`Fake reviews, spam or advertising.`;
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
  name: [abusive, contact, pretence],
  bio: [abusive, contact, personal],
  profile_photo: [notOwn, abusive, contact, personal],
  meet: [abusive, contact, msg`It does not describe a shared meal.`],
  reply: [abusive, contact, personal],
  place_details: [msg`The website is not this place’s own.`, abusive, contact],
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
  reset_name: rejectionReasons.name,
  suspend: [
    msg`Harassment or abuse of other members.`,
    fakeReviews,
    pretence,
    msg`The account holder appears to be under 18.`,
  ],
  suspend_and_remove_reviews: [fakeReviews],
  remove_reply: rejectionReasons.reply,
  retire: [msg`The place no longer serves this dish.`],
  close_place: [msg`The place has closed.`, msg`It is not a place to eat.`],
  mended: [msg`The listing has been corrected.`],
};

export const liftReasons: MessageDescriptor[] = [
  msg`The appeal was upheld.`,
  msg`The suspension has lasted long enough.`,
];

const presets = [
  ...Object.values(rejectionReasons),
  ...Object.values(actionReasons),
  liftReasons,
].flat();

/** A preset is sent and stored in English, and read in the reader's language. A typed reason stays as typed. */
export function reasonWords(reason: string): string {
  const preset = presets.find(({ message }) => message === reason);
  return preset ? i18n._(preset) : reason;
}
