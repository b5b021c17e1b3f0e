import { msg } from "@lingui/core/macro";

/** What the app's screen and the website's page both say. */
export const claimWords = {
  title: msg`Claim a place`,
  invitation: msg`Reply to reviews, highlight dishes and see how each one is doing. Claiming is free.`,
  manage: msg`Open business mode`,
};
