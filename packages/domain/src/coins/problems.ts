export const coinProblems = {
  receipt_refused: 400,
  insufficient_coins: 402,
  nothing_for_sale: 403,
  receipt_used: 409,
  no_photo_to_unlock: 409,
  review_not_published: 409,
} as const;
