import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { joinFacts } from "@dish/app/components/dishes/words";
import { TypeLine } from "@dish/app/components/meets/type-line";
import { shortWhenWords } from "@dish/app/components/meets/when";
import { audienceWords, ownTitleOf, seatsWords } from "@dish/app/components/meets/words";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

export function MeetHeader({ meet }: { meet: MeetDetail }): ReactNode {
  const isStacked = useIsLargeText();
  const title = ownTitleOf(meet);
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/dish/${meet.dishId}`)}
      className="flex-row flex-wrap items-center gap-3 rounded-xl active:opacity-70"
    >
      <DishPhoto of={meet.dish} className="h-24 w-24 rounded-xl" />
      <View className={mergeClasses("gap-1", isStacked ? "w-full" : "flex-1")}>
        <TypeLine meet={meet} />
        <Heading className="font-bold text-xl">{title ?? meet.dish.name}</Heading>
        {title ? <Text variant="label">{meet.dish.name}</Text> : null}
        <Text variant="muted">{joinFacts(shortWhenWords(meet), meet.place.name)}</Text>
        <Text variant="muted">{joinFacts(seatsWords(meet), audienceWords(meet))}</Text>
      </View>
      {!isStacked && <ChevronRight size={18} className="text-muted-foreground" />}
    </Pressable>
  );
}
