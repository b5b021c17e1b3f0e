import type { CancelCause, Introduction, MeetTerm } from "@dish/domain/meets/meet";
import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
export function nameAndAgeWords({ displayName: name, decade }: Introduction): string {
  if (decade === null) return name;
  return decade < 20 ? t`${name}, under 20` : t`${name}, ${decade}s`;
}

export const termNames: Record<MeetTerm, MessageDescriptor> = {
  type: msg`the type of meet`,
  dishId: msg`the dish`,
  startsAt: msg`the time`,
  payer: msg`who pays`,
  language: msg`the language`,
  outing: msg`what follows`,
};

export const cancelCauseWords: Record<CancelCause, MessageDescriptor> = {
  dish_retired: msg`The dish is no longer served.`,
  place_closed: msg`The place has closed.`,
  plan_declined: msg`This plan did not work out for the two of you.`,
};
