import { onlyRow } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { dayAt } from "@dish/api/services/places/local-day";
import { timeZoneAt } from "@dish/api/services/places/time-zone";
import type { DishStatistics, StatisticsWeek } from "@dish/domain/business/endpoints";
import { utcDay } from "@dish/domain/time/days";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, count, eq, gte, sql, sum } from "drizzle-orm";
import { ownDish } from "./ownership";
import { planOf } from "./subscription";

const MONDAY = 1;

interface DayTotals {
  day: string;
  reviewCount: number;
  ratingSum: number;
}

function summaryOf(startsOn: string, days: DayTotals[]): StatisticsWeek {
  const reviewCount = days.reduce((total, day) => total + day.reviewCount, 0);
  const ratingSum = days.reduce((total, day) => total + day.ratingSum, 0);
  return { startsOn, reviewCount, avgRating: reviewCount > 0 ? ratingSum / reviewCount : null };
}

/** By the day that each review was first sent, on the place's clocks, as its card shows it. */
export async function getDishStatistics(
  context: ViewerContext,
  dishId: string,
): Promise<DishStatistics> {
  const { db, now, viewer } = context;
  const dish = await ownDish(context, dishId);
  const { statisticsDays } = (await planOf(context, viewer.id)).allowance;
  const place = onlyRow(
    await db
      .select({ lat: places.lat, lng: places.lng })
      .from(places)
      .where(eq(places.id, dish.placeId)),
  );
  const firstDay = utcDay(addMs(new Date(dayAt(place, now)), (1 - statisticsDays) * DAY_MS));
  const day = sql<string>`(${reviews.createdAt} at time zone ${timeZoneAt(place)})::date::text`;
  const totals = await db
    .select({ day, reviewCount: count(), ratingSum: sum(reviews.rating).mapWith(Number) })
    .from(reviews)
    .where(and(eq(reviews.dishId, dish.id), reviewIsApproved, gte(day, firstDay)))
    .groupBy(sql`1`);

  const starts = Array.from({ length: statisticsDays }, (_, index) =>
    addMs(new Date(firstDay), index * DAY_MS),
  )
    .filter((date, index) => index === 0 || date.getUTCDay() === MONDAY)
    .map(utcDay);
  const weeks = starts.map((start, index) => {
    const end = starts[index + 1];
    return summaryOf(
      start,
      totals.filter(({ day }) => day >= start && (!end || day < end)),
    );
  });
  return { ...summaryOf(firstDay, totals), weeks };
}
