import { MeanRating } from "@dish/app/components/dishes/rating";
import { reviewCountWords } from "@dish/app/components/dishes/words";
import { formatDay } from "@dish/app/utils/format";
import type { DishStatistics } from "@dish/domain/business/endpoints";
import { Card } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WeekChart } from "./week-chart";

export function WeekByWeek({ statistics }: { statistics: DishStatistics }): ReactNode {
  const { t } = useLingui();
  const { weeks, reviewCount, avgRating } = statistics;
  const since = formatDay(statistics.startsOn);
  const reviews = reviewCountWords(reviewCount);
  const latestFirst = [...weeks].reverse();

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Text variant="strong" className="flex-1">{t`${reviews} since ${since}`}</Text>
          {avgRating !== null && <MeanRating mean={avgRating} />}
        </View>
        <WeekChart weeks={weeks} />
      </Card>
      {latestFirst.map((week) => {
        const day = formatDay(week.startsOn);
        return (
          week.avgRating !== null && (
            <View key={week.startsOn} className="flex-row items-center gap-3 px-3">
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                <Text className="shrink">{t`Week of ${day}`}</Text>
                <Text variant="muted">{reviewCountWords(week.reviewCount)}</Text>
              </View>
              <MeanRating mean={week.avgRating} />
            </View>
          )
        );
      })}
    </>
  );
}
