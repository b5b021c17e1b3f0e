import { Emblem } from "@dish/app/components/achievements/emblem";
import { ladderName, rewardWords } from "@dish/app/components/achievements/words";
import type { Counter } from "@dish/domain/achievements/catalogue";
import type { Ladder } from "@dish/domain/achievements/progress";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

export function LadderRow({ counter, ladder }: { counter: Counter; ladder: Ladder }): ReactNode {
  const { t } = useLingui();
  const { rungs, reached, next } = ladder;
  const opened = next ?? reached;
  if (!opened) return null;
  const { progress, target } = opened;
  const { coins, premiumDays } = opened.reward;
  const reward = coins || premiumDays ? rewardWords(opened.reward) : t`a badge`;
  const [climbed, all] = [rungs.filter(({ unlockedAt }) => unlockedAt).length, rungs.length];
  return (
    <ListItem
      leading={<Emblem code={(reached ?? opened).code} earned={Boolean(reached)} />}
      title={ladderName(counter)}
      subtitle={next ? t`${progress} of ${target} · then ${reward}` : t`Every rung climbed`}
      onPress={() => router.push(`/achievements/${opened.code}`)}
      trailing={
        <View role="img" aria-label={t`Rung ${climbed} of ${all}`} className="flex-row gap-[3px]">
          {rungs.map(({ code, unlockedAt }) => (
            <View
              key={code}
              className={mergeClasses(
                "h-2 w-2 rounded-full",
                unlockedAt ? "bg-star" : "bg-secondary",
              )}
            />
          ))}
        </View>
      }
    />
  );
}
