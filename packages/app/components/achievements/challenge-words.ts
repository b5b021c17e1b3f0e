import type { ChallengeCode } from "@dish/domain/achievements/challenges";
import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

const titles: Record<ChallengeCode, MessageDescriptor> = {
  "first-at-places": msg`First at three places`,
  "new-cuisines": msg`Two cuisines new to you`,
  "shared-meal": msg`Share a meal`,
  "second-opinions": msg`Two second opinions`,
  "new-places": msg`Four places new to you`,
  "want-to-try": msg`Two from Want to try`,
};

export function challengeTitle(code: ChallengeCode): string {
  return i18n._(titles[code]);
}
