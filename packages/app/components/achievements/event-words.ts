import { coinsInWords } from "@dish/app/components/coins/words";
import { joinFacts } from "@dish/app/components/dishes/words";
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
    title: t`Your finds helped others`,
    body: joinFacts(
      saves > 0 && plural(saves, { one: "# new save", other: "# new saves" }),
      ratings > 0 && plural(ratings, { one: "# new review", other: "# new reviews" }),
    ),
    href: "/achievements/tastemaker-1",
  }),
  "challenge.completed": ({ code, coins }) => ({
    title: t`Challenge done`,
    body: joinFacts(challengeTitle(code), coinsInWords(coins)),
    href: "/achievements",
  }),
};
