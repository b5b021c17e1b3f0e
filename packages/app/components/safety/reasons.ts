import type { ReportTargetType } from "@dish/domain/moderation/kinds";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

interface ReportWords {
  title: MessageDescriptor;
  /** One tap fills the reason, which can then be added to. */
  reasons: MessageDescriptor[];
}

const abusive = msg`Insulting or hateful`;
const spam = msg`Spam or advertising`;
const illegal = msg`Illegal content`;

export const reportWords: Record<ReportTargetType, ReportWords> = {
  review: {
    title: msg`Report this review`,
    reasons: [msg`Fake or paid for`, msg`Not this dish`, abusive, spam, illegal],
  },
  user: {
    title: msg`Report this person`,
    reasons: [msg`Harassment`, msg`Fake profile`, msg`Under 18`, spam, illegal],
  },
  meet: {
    title: msg`Report this meet`,
    reasons: [msg`Seems unsafe`, msg`Misleading`, abusive, spam, illegal],
  },
  reply: {
    title: msg`Report the owner’s reply`,
    reasons: [abusive, msg`Names or exposes someone`, spam, illegal],
  },
  place: {
    title: msg`What is wrong with this place?`,
    reasons: [
      msg`The place has closed`,
      msg`It has moved`,
      msg`Listed twice`,
      msg`Wrong name`,
      msg`Wrong pin or address`,
    ],
  },
  dish: {
    title: msg`No longer served?`,
    reasons: [msg`Taken off the menu`, msg`The place has closed`],
  },
};
