import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { PlaceLine } from "@dish/app/components/dishes/place-line";
import { distanceWords, joinFacts } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import type { Meet } from "@dish/domain/meets/meet";
import { Card } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AvatarStack } from "./avatar-stack";
import { TypeLine } from "./type-line";
import { shortWhenWords } from "./when";
import { audienceWords, outingWords, ownTitleOf, seatsWords } from "./words";

interface MeetCardProps {
  meet: Meet;
  /** Under the part that opens the meet. */
  children?: ReactNode;
}

export function MeetCard({ meet, children }: MeetCardProps): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  const isStacked = useIsLargeText();
  const isHosting = meet.myRole === "host" || meet.myRole === "co_host";
  const title = ownTitleOf(meet);
  const outing = outingWords(meet);
  return (
    <Card className="gap-0 p-0">
      <Pressable
        role="link"
        onPress={() => router.push(`/meet/${meet.id}`)}
        className="flex-row flex-wrap items-center gap-3 rounded-xl p-3 active:opacity-70"
      >
        <DishPhoto of={meet.dish} className="h-[88px] w-[88px]" />
        <View className={mergeClasses("gap-0.5", isStacked ? "w-full" : "flex-1")}>
          <TypeLine meet={meet} />
          <Text variant="strong" numberOfLines={2}>
            {title ?? meet.dish.name}
          </Text>
          <Text className="font-medium text-sm">
            {joinFacts(shortWhenWords(meet), title && meet.dish.name)}
          </Text>
          <PlaceLine
            name={meet.place.name}
            distance={meet.state === "open" ? distanceWords(position, meet.place) : null}
          />
          {outing ? <Text variant="muted" numberOfLines={1}>{t`Then: ${outing}`}</Text> : null}
          <View className="flex-row items-center gap-x-1.5">
            <AvatarStack members={meet.members} size={20} />
            <Text variant="muted" className="shrink">
              {joinFacts(seatsWords(meet), isHosting ? t`Your table` : audienceWords(meet))}
            </Text>
          </View>
        </View>
      </Pressable>
      {children ? <View className="gap-2 px-3 pb-3">{children}</View> : null}
    </Card>
  );
}
