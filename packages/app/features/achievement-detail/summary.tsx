import { Emblem } from "@dish/app/components/achievements/emblem";
import { ProgressLine } from "@dish/app/components/achievements/progress-line";
import {
  achievementTitle,
  countingRule,
  progressWords,
  rewardWords,
} from "@dish/app/components/achievements/words";
import { formatDate } from "@dish/app/utils/format";
import type { Achievement } from "@dish/domain/achievements/progress";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

export function Summary({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useLingui();
  const { code, unlockedAt, rewardWaits } = achievement;
  const day = unlockedAt && formatDate(unlockedAt);
  const reward = rewardWords(achievement.reward);
  return (
    <View
      className={mergeClasses(
        "items-center gap-2 rounded-xl border p-4",
        day ? "border-medal bg-gold-soft" : "border-border bg-card",
      )}
    >
      <Emblem code={code} earned={unlockedAt !== null} size={80} />
      <Heading className="text-center">{achievementTitle(code)}</Heading>
      <Text variant="label" className="text-center text-gold">
        {rewardWaits ? t`Reward: ${reward}, in a month with room for it` : t`Reward: ${reward}`}
      </Text>
      {!day && (
        <ProgressLine label={achievementTitle(code)} of={achievement} className="self-stretch" />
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
