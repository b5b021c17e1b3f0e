import type { ProblemWords } from "@dish/app/utils/api/words";
import type { meetProblems } from "@dish/domain/meets/problems";
import { t } from "@lingui/core/macro";

export const meetProblemWords: ProblemWords<typeof meetProblems> = {
  join_limit: () => t`You have used your free joins for now.`,
  seats_need_premium: () => t`A table of more than four needs Premium.`,
  cannot_join: () => t`You cannot join this meet. There are other tables nearby.`,
  hosting_limit: () => t`You can have ten meets coming, and make ten a day. Try again later.`,
  wish_limit: () => t`You can wait or ask for ten seats at a time. Give one up first.`,
  seat_free: () => t`A seat has just come free. You can take it now.`,
  cannot_co_host: () =>
    t`This friend cannot co-host this kind of meet. Choose another, or host alone.`,
  meet_full: () => t`The last seat has just been taken.`,
  meet_closed: () => t`This meet has started, or is no longer on.`,
  meet_locked: () => t`This cannot change once a guest has joined.`,
  host_cannot_leave: () => t`The host cannot leave, only cancel.`,
  already_invited: () => t`This person has already been invited. You were not charged.`,
  cannot_invite: () => t`This person cannot be invited to this meet. You were not charged.`,
};
