import { Medal } from "@dish/app/components/achievements/medal";
import { cuisineName } from "@dish/app/components/cuisines/names";
import type { Stamp } from "@dish/domain/achievements/endpoints";
import { PressableCard } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Text } from "@dish/ui/src/elements/text";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Stamp as StampIcon } from "@dish/ui/src/icons/stamp";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

export function StampTile({ stamp: { cuisine, dishCount, pending } }: { stamp: Stamp }): ReactNode {
  const { t } = useLingui();
  const tried = dishCount > 0;
  const untriedNote = pending > 0 ? t`Being checked` : t`See the map`;
  return (
    <View className="min-w-[50%] max-w-full grow p-1">
      <PressableCard
        role="link"
        className={mergeClasses(
          "grow flex-row items-center p-2.5",
          tried ? "border-medal bg-gold-soft" : "border-dashed border-input",
        )}
        onPress={() => router.dismissTo(`/?cuisine=${cuisine}`)}
      >
        {tried ? (
          <Medal icon={StampIcon} size={36} />
        ) : (
          <IconDisc icon={pending > 0 ? Hourglass : MapPin} size={36} />
        )}
        <View className="shrink">
          <Text variant="label">{cuisineName(cuisine)}</Text>
          <Text variant="caption">
            {tried ? plural(dishCount, { one: "# dish", other: "# dishes" }) : untriedNote}
          </Text>
        </View>
      </PressableCard>
    </View>
  );
}
