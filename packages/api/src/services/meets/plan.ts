import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { fieldProblem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { currentDishId } from "@dish/api/services/dishes/identity";
import { isListed } from "@dish/api/services/dishes/ranking";
import { dayAt } from "@dish/api/services/places/local-day";
import { timeZoneAt } from "@dish/api/services/places/time-zone";
import type { Position } from "@dish/domain/geo/position";
import {
  MAX_FREE_SEATS,
  type MeetPlan,
  seatsFixedBy,
  withDefaultChoices,
} from "@dish/domain/meets/hosting";
import { startFault } from "@dish/domain/meets/schedule";
import { meetTypeRules } from "@dish/domain/meets/types";
import { and, eq } from "drizzle-orm";
import type { MeetRow } from "./lock";

type Venue = Pick<MeetRow, "dishId" | "lat" | "lng">;
type WhereAndWhen = Pick<MeetRow, "lat" | "lng" | "timeZone" | "startsAt" | "localDay">;

export function whereAndWhen({ lat, lng }: Position, startsAt: Date): WhereAndWhen {
  const spot = { lat, lng };
  return { ...spot, timeZone: timeZoneAt(spot), startsAt, localDay: dayAt(spot, startsAt) };
}

const START_FAULTS = {
  too_soon: "A meet starts at least an hour from now.",
  too_far: "A meet starts within two years.",
};

async function venueOf({ db }: ViewerContext, dishId: string): Promise<Venue> {
  const [found] = await db
    .select({ dishId: dishes.id, lat: places.lat, lng: places.lng })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(and(eq(dishes.id, currentDishId(dishId)), isListed));
  if (!found) throw fieldProblem("dishId", "This dish is no longer listed.", "not_found");
  return found;
}

function checkedSeats({ viewer }: ViewerContext, plan: MeetPlan, before?: MeetRow): number {
  const fixed = seatsFixedBy(plan.type, plan.choices);
  const seats = plan.seats ?? fixed ?? meetTypeRules[plan.type].defaultSeats;
  if (fixed && seats !== fixed) throw fieldProblem("seats", `This choice is for ${fixed} people.`);
  if (before && seats < before.seatsTaken) {
    throw fieldProblem("seats", `${before.seatsTaken} seats are already taken.`);
  }
  if (seats > Math.max(MAX_FREE_SEATS, before?.seats ?? 0) && !viewer.premium) {
    const detail = `More than ${MAX_FREE_SEATS} seats need Premium.`;
    throw fieldProblem("seats", detail, "seats_need_premium");
  }
  return seats;
}

type PlanColumns = WhereAndWhen &
  Pick<MeetRow, "dishId" | "type" | "seats" | "choices" | "payer" | "language" | "outingMinutes">;

/** Checks a plan and fills in its defaults. On an edit, what stays as it was is not checked again. */
export async function columnsOfPlan(
  context: ViewerContext,
  plan: MeetPlan,
  before?: MeetRow,
): Promise<PlanColumns> {
  const { type, payer, language } = plan;
  const startsAt = new Date(plan.startsAt);
  const fault = startFault(startsAt, context.now);
  if (fault && startsAt.getTime() !== before?.startsAt.getTime()) {
    throw fieldProblem("startsAt", START_FAULTS[fault]);
  }
  const seats = checkedSeats(context, plan, before);
  const { dishId, ...spot } =
    before?.dishId === plan.dishId ? before : await venueOf(context, plan.dishId);
  const hasOuting = meetTypeRules[type].title === "outing";
  const outingMinutes = (hasOuting && plan.outingMinutes) || null;
  const choices = withDefaultChoices(type, plan.choices, seats);
  return {
    ...whereAndWhen(spot, startsAt),
    dishId,
    type,
    seats,
    choices,
    payer,
    language,
    outingMinutes,
  };
}
