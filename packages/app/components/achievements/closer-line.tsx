import { ladderOf } from "@dish/domain/achievements/progress";
import type { ReactNode } from "react";
import { AchievementCard } from "./achievement-card";
import { useAchievements } from "./queries";

/** After posting or hosting: how near the next reward now is. Nothing, if nothing on its way counts. */
export function CloserLine({ counter }: { counter: "reviews" | "hosted" }): ReactNode {
  const { next } = ladderOf(useAchievements().data?.items ?? [], counter);
  return next?.pending ? <AchievementCard achievement={next} /> : null;
}
