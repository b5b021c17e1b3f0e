import { countMeal } from "@dish/api/services/achievements/challenges/settle";
import { grantEarnedAchievements } from "@dish/api/services/achievements/grant";
import type { Context } from "@dish/api/services/core/context";
import { forEachDue } from "@dish/api/services/meets/due";
import { finishMeet, meetIsDueToFinish } from "@dish/api/services/meets/finish";

export function finishMeets(context: Context): Promise<boolean> {
  return forEachDue(context, meetIsDueToFinish(context.now), async (inside, meet) => {
    for (const id of await finishMeet(inside, meet)) {
      await grantEarnedAchievements(inside, id, ["hosted", "hostedTypes", "guest"]);
      await countMeal(inside, id, meet);
    }
  });
}
