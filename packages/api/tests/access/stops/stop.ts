import { PARIS } from "@dish/api/tests/support/server";

export const near = PARIS;

/** One request, with the status that a stranger gets, and a blocked person's where it differs. */
export const stop = (route, stranger, { id, token, code, ...rest } = {}) => ({
  route,
  stranger,
  params: { id, token, code },
  ...rest,
});
