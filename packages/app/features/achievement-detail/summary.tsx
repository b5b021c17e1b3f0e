import { Emblem } from "@dish/app/components/achievements/emblem";
import {
  achievementTitle,
  countingRule,
  progressWords,
  rewardWords,
} from "@dish/app/components/achievements/words";
import { formatDate } from "@dish/app/utils/format";
import type { Achievement } from "@dish/domain/achievements/progress";
import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

export function Summary({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useLingui();
  const { code, progress, pending, target, unlockedAt } = achievement;
  const day = unlockedAt && formatDate(unlockedAt);
  const reward = rewardWords(achievement.reward);
  return (
    <View
      className={mergeClasses(
        "items-center gap-3 rounded-xl border p-4",
        day ? "border-medal bg-gold-soft" : "border-border bg-card",
      )}
    >
      <Emblem code={code} earned={unlockedAt !== null} size={72} />
      <Text variant="label" className="text-center text-gold">{t`Reward: ${reward}`}</Text>
      {!day && (
        <ProgressBar
          label={achievementTitle(code)}
          value={progress}
          pending={pending}
          max={target}
          className="self-stretch"
        />
      )}
      <Text variant="strong" className="text-center">
        {day ? t`Earned ${day}` : progressWords(achievement)}
      </Text>
      <Text variant="muted" className="text-center">
        {countingRule(code)}
      </Text>
    </View>
  );
}
