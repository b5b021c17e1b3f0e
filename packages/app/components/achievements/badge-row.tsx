import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Emblem } from "./emblem";
import { achievementTitle } from "./words";

/** The badges that someone chose to show. */
export function BadgeRow({
  codes,
  className,
}: {
  codes: AchievementCode[];
  className?: string;
}): ReactNode {
  useLingui();
  if (codes.length === 0) return null;
  return (
    <View className={mergeClasses("flex-row flex-wrap gap-1.5", className)}>
      {codes.map((code) => (
        <View
          key={code}
          className="max-w-full flex-row items-center gap-1.5 rounded-2xl bg-gold-soft py-0.5 pr-2.5 pl-0.5"
        >
          <Emblem code={code} earned size={24} />
          <Text className="shrink font-semibold text-gold text-xs">{achievementTitle(code)}</Text>
        </View>
      ))}
    </View>
  );
}
