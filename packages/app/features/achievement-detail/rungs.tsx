import { Emblem } from "@dish/app/components/achievements/emblem";
import { achievementTitle } from "@dish/app/components/achievements/words";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import type { Achievement } from "@dish/domain/achievements/progress";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

export function Rungs({
  rungs,
  shown,
}: {
  rungs: Achievement[];
  shown: AchievementCode;
}): ReactNode {
  if (rungs.length < 2) return null;
  return (
    <View className="flex-row flex-wrap justify-center">
      {rungs.map(({ code, target, unlockedAt }) => (
        <Pressable
          key={code}
          role="link"
          aria-label={achievementTitle(code)}
          className={mergeClasses(
            "min-w-11 items-center gap-0.5 rounded-lg py-1.5 active:opacity-70",
            code === shown && "bg-muted",
          )}
          onPress={() => router.setParams({ code })}
        >
          <Emblem code={code} earned={unlockedAt !== null} size={36} />
          <Text variant="caption">{target}</Text>
        </Pressable>
      ))}
    </View>
  );
}
