import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { PersonAvatar } from "@dish/app/components/people/avatar";
import { agreementWords, ratingsWords } from "@dish/app/components/taste/words";
import type { TasteMatch } from "@dish/domain/taste/taste";
import { PressableCard } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { useLingui } from "@lingui/react";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

export function MatchCard({ match }: { match: TasteMatch }): ReactNode {
  useLingui();
  const { id, displayName, taste, dish } = match;
  return (
    <PressableCard role="link" className="gap-3" onPress={() => router.push(`/person/${id}`)}>
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={match} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{displayName}</Text>
          <Text variant="muted">{agreementWords(taste)}</Text>
        </View>
        <ChevronRight size={18} className="text-muted-foreground" />
      </View>
      <View className="flex-row items-center gap-3">
        <DishPhoto of={dish} className="h-10 w-10" />
        <View className="flex-1">
          <Text variant="label">{dish.name}</Text>
          <Text variant="caption">{ratingsWords(dish, displayName)}</Text>
        </View>
      </View>
    </PressableCard>
  );
}
