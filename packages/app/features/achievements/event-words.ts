import { t } from "@lingui/core/macro";
import type { EventWords } from "../notifications/event-message";

export const achievementEventWords: EventWords<"achievement.unlocked"> = {
  "achievement.unlocked": ({ code }) => ({
    title: t`Achievement unlocked`,
    href: `/achievements/${code}`,
  }),
};
