import { coinsInWords } from "@dish/app/components/coins/words";
import type { EventWords } from "@dish/app/utils/event-message";
import { plural, t } from "@lingui/core/macro";
import { challengeTitle } from "./challenge-words";
import { achievementTitle } from "./words";

export const achievementEventWords: EventWords<
  "achievement.unlocked" | "achievement.useful" | "challenge.completed"
> = {
  "achievement.unlocked": ({ code }) => ({
    title: t`Achievement unlocked`,
    body: achievementTitle(code),
    href: `/achievements/${code}`,
  }),
  "achievement.useful": ({ saves, ratings }) => ({
    title: t`Dishes that you listed were useful`,
    body: [
      saves && plural(saves, { one: "Saved # time", other: "Saved # times" }),
      ratings && plural(ratings, { one: "Rated # more time", other: "Rated # more times" }),
    ]
      .filter(Boolean)
      .join(" · "),
    href: "/achievements/tastemaker-1",
  }),
  "challenge.completed": ({ code, coins }) => ({
    title: t`Challenge done`,
    body: `${challengeTitle(code)} · ${coinsInWords(coins)}`,
    href: "/achievements",
  }),
};
