import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { useAccount } from "@dish/app/provider/session/hooks";
import type { Meet } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Text } from "@dish/ui/src/elements/text";
import { CalendarPlus } from "@dish/ui/src/icons/calendar-plus";
import { Star } from "@dish/ui/src/icons/star";
import { User } from "@dish/ui/src/icons/user";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { match } from "ts-pattern";
import { StayInTouch } from "./stay-in-touch";
import { WhoCame } from "./who-came";
import { dishAtPlaceWords } from "./words";

function FollowUp({ meet }: { meet: Meet }) {
  const { t } = useLingui();
  const account = useAccount();
  const others = meet.members.filter(({ id }) => id !== null && id !== account.id);
  if (others.length === 0) return null;
  return match(meetTypeRules[meet.type].followUp)
    .with("stay_in_touch", () => meet.afterwards && <StayInTouch meet={meet} others={others} />)
    .with("host_again", () => (
      <Button
        variant="link"
        size="sm"
        icon={CalendarPlus}
        onPress={() => router.push(`/meet/new?dishId=${meet.dishId}&type=${meet.type}`)}
      >
        {t`Worth repeating? Host the next one`}
      </Button>
    ))
    .with("interest", () => (
      <>
        <Text variant="muted">
          {t`Want to see someone again? Say “I’m interested” on their profile.`}
        </Text>
        <ChipGroup label={t`Who was there`}>
          {others.map(({ id, displayName }) => (
            <Chip
              key={id}
              icon={User}
              label={displayName ?? ""}
              onPress={() => router.push(`/person/${id}`)}
            />
          ))}
        </ChipGroup>
      </>
    ))
    .exhaustive();
}

/** `action` sits in the corner: the button that puts the card away. */
export function AfterwardsCard({ meet, action }: { meet: Meet; action?: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <DishPhoto of={meet.dish} className="h-14 w-14" />
        <View className="flex-1">
          <Text variant="strong">{t`How was your meal?`}</Text>
          <Text variant="muted">{dishAtPlaceWords(meet)}</Text>
        </View>
        {action}
      </View>
      <Button
        variant="outline"
        size="sm"
        icon={Star}
        onPress={() => router.push(`/review/new?dishId=${meet.dishId}`)}
      >
        {t`Rate this dish`}
      </Button>
      {meet.afterwards && meet.members.length > 1 && <WhoCame meet={meet} />}
      <FollowUp meet={meet} />
    </Card>
  );
}
