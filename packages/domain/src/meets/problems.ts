export const meetProblems = {
  join_limit: 403,
  seats_need_premium: 403,
  /** Neutral on purpose: it hides a removal or a suspension. */
  cannot_join: 403,
  hosting_limit: 403,
  wish_limit: 403,
  meet_full: 409,
  seat_free: 409,
  meet_closed: 409,
  meet_locked: 409,
  host_cannot_leave: 409,
  already_invited: 409,
  /** Neutral on purpose: it hides the other person's preferences and blocks. */
  cannot_invite: 409,
  cannot_co_host: 409,
} as const;
