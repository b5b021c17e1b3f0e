export const placeProblems = {
  bad_phone: 400,
  bad_website: 400,
  place_closed: 409,
  two_owners: 409,
} as const;
