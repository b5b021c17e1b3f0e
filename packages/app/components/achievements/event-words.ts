import type { EventWords } from "@dish/app/utils/event-message";
import { t } from "@lingui/core/macro";
import { achievementTitle } from "./words";

export const achievementEventWords: EventWords<"achievement.unlocked"> = {
  "achievement.unlocked": ({ code }) => ({
    title: t`Achievement unlocked`,
    body: achievementTitle(code),
    href: `/achievements/${code}`,
  }),
};
