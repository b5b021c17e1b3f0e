import { DishRow } from "@dish/app/components/dishes/dish-row";
import { ChangeCityButton } from "@dish/app/components/location/change-city-button";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { listTrending } from "@dish/domain/dishes/endpoints";
import { MINUTE_MS } from "@dish/domain/time/durations";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { Flame } from "@dish/ui/src/icons/flame";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListHeading } from "./list-heading";

export function TrendingHeading({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useLingui();
  const isFromMap = useOrigin().source === "map";
  return (
    <ListHeading
      icon={<Flame className="text-destructive" />}
      title={t`Trending nearby`}
      note={isFromMap ? t`Around the centre of the map` : undefined}
      actions={
        <>
          {isFromMap && <ChangeCityButton />}
          {action}
        </>
      }
    />
  );
}

export function TrendingList(): ReactNode {
  const { t } = useLingui();
  const { position, isSettled } = useOrigin();
  const trending = useApiQuery(
    listTrending,
    { query: position },
    {
      enabled: isSettled,
      keepPrevious: true,
      refetchInterval: useIsFocused() ? MINUTE_MS : undefined,
    },
  );
  const empty = (
    <Text variant="muted">
      {t`No dish within 5 km was reviewed this week. Rate one, and it will be the first here.`}
    </Text>
  );
  if (trending.isPaused && !trending.data) {
    return <Text variant="muted">{t`Trending will be back once you are online.`}</Text>;
  }
  return (
    <QueryView query={trending} skeleton={<SkeletonRows count={3} />} empty={empty}>
      {({ items }) => (
        <View className="gap-2.5">
          {items.map((dish) => (
            <DishRow
              key={dish.id}
              dish={dish}
              from={position}
              reason={plural(dish.recentReviewCount, {
                one: "# review this week",
                other: "# reviews this week",
              })}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}
