import { joinFacts } from "@dish/app/components/dishes/words";
import { useComingMeets } from "@dish/app/components/meets/queries";
import { shortWhenWords, startsWithin } from "@dish/app/components/meets/when";
import { dishAtPlaceWords } from "@dish/app/components/meets/words";
import type { Meet } from "@dish/domain/meets/meet";
import { DAY_MS } from "@dish/domain/time/durations";
import { PressableCard } from "@dish/ui/src/elements/card";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { InheritedTextClass, Text } from "@dish/ui/src/elements/text";
import { CalendarClock } from "@dish/ui/src/icons/calendar-clock";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

const FORTNIGHT_MS = 14 * DAY_MS;

/** It will not open unless its host rewords it. */
function isTurnedDown({ state, descStatus }: Meet): boolean {
  return state === "draft" && descStatus === "rejected";
}

export function ReminderCard(): ReactNode {
  const { t } = useLingui();
  const { items, data, isLoading, hasNextPage } = useComingMeets();
  if (!data) return isLoading && <Skeleton className="h-[68px] rounded-xl" />;

  const soon = items.filter((meet) => startsWithin(meet, FORTNIGHT_MS) && !isTurnedDown(meet));
  const [next] = soon;
  const count = soon.length;
  const howMany =
    hasNextPage && count === items.length
      ? t`${count} meets or more`
      : plural(count, { one: "# meet", other: "# meets" });
  return (
    <PressableCard
      role="link"
      onPress={() => router.push(next ? `/meet/${next.id}` : "/meet/new")}
      className="flex-row items-center gap-3 border-primary bg-primary web:hover:border-primary"
    >
      <InheritedTextClass value="text-primary-foreground">
        <CalendarClock size={26} />
        <View className="flex-1">
          <Text className="text-sm">{joinFacts(t`Your next 14 days`, count > 0 && howMany)}</Text>
          <Text variant="strong">
            {next
              ? joinFacts(shortWhenWords(next), dishAtPlaceWords(next))
              : t`Nothing planned. Pick a dish to share`}
          </Text>
        </View>
        <ChevronRight size={18} />
      </InheritedTextClass>
    </PressableCard>
  );
}
