import { t } from "@lingui/core/macro";
import type { EventWords } from "../notifications/event-message";
import { achievementTitle } from "./words";

export const achievementEventWords: EventWords<"achievement.unlocked"> = {
  "achievement.unlocked": ({ code }) => ({
    title: t`Achievement unlocked`,
    body: achievementTitle(code),
    href: `/achievements/${code}`,
  }),
};
