import { Emblem } from "@dish/app/components/achievements/emblem";
import { rewardUse } from "@dish/app/components/achievements/reward-use";
import { achievementTitle } from "@dish/app/components/achievements/words";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { Button } from "@dish/ui/src/elements/button";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

export function LatestEarned({ code }: { code: AchievementCode }): ReactNode {
  useLingui();
  const { sentence, action, href } = rewardUse(code);
  return (
    <View className="items-center gap-2 rounded-xl border border-medal bg-gold-soft p-4">
      <Emblem code={code} earned size={64} />
      <Heading className="text-center font-bold text-xl">{achievementTitle(code)}</Heading>
      <Text className="text-center">{sentence}</Text>
      <Button size="sm" className="mt-1 px-4" onPress={() => router.navigate(href)}>
        {action}
      </Button>
    </View>
  );
}
