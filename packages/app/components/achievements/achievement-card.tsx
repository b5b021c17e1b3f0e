import { joinFacts } from "@dish/app/components/dishes/words";
import { formatDate } from "@dish/app/utils/format";
import type { Achievement } from "@dish/domain/achievements/progress";
import { Badge } from "@dish/ui/src/elements/badge";
import { PressableCard } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Emblem } from "./emblem";
import { ProgressLine } from "./progress-line";
import { achievementTitle, progressWords, rewardWords } from "./words";

export function AchievementCard({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useLingui();
  const { code, unlockedAt, reward, shownInPublic } = achievement;
  const title = achievementTitle(code);
  const day = unlockedAt && formatDate(unlockedAt);
  return (
    <PressableCard
      role="link"
      className="flex-row items-center gap-3"
      onPress={() => router.push(`/achievements/${code}`)}
    >
      <Emblem code={code} earned={unlockedAt !== null} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <Badge tone="gold" label={rewardWords(reward)} />
        </View>
        {!unlockedAt && <ProgressLine label={title} of={achievement} />}
        <Text variant="muted">
          {day
            ? joinFacts(t`Earned ${day}`, shownInPublic && t`on your profile`)
            : progressWords(achievement)}
        </Text>
      </View>
    </PressableCard>
  );
}
