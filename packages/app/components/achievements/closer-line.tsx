import { achievementRules } from "@dish/domain/achievements/catalogue";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { AchievementCard } from "./achievement-card";
import { useAchievements } from "./queries";

/** After posting or hosting: how near the next reward now is. Nothing, if nothing on its way counts. */
export function CloserLine({ counter }: { counter: "reviews" | "hosted" }): ReactNode {
  const { t } = useLingui();
  const next = useAchievements().data?.items.find(
    ({ code, unlockedAt }) => !unlockedAt && achievementRules[code].counter === counter,
  );
  if (!next?.pending) return null;
  const left = next.target - next.progress - next.pending;
  const lastStep = counter === "hosted" ? t`yours if a guest comes` : t`then it is yours`;
  const hint =
    left > 0 ? plural(left, { one: "then # more to go", other: "then # more to go" }) : lastStep;
  return <AchievementCard achievement={next} hint={hint} />;
}
