import { dishes } from "@dish/api/db/schema/catalogue";
import { meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { currentPlaceId } from "@dish/api/services/places/identity";
import { and, eq, gt, inArray, type SQL } from "drizzle-orm";
import { announceChange, memberIdsOf } from "./announce";
import { callOff } from "./cancel";
import { meetIsUnfinished } from "./conditions";
import { lockMeets, type MeetRow } from "./lock";
import { whereAndWhen } from "./plan";
import { updateMeet } from "./seats";

export function meetIsAtPlace({ db }: Context, placeId: string): SQL {
  const served = db
    .select({ id: dishes.id })
    .from(dishes)
    .where(eq(dishes.placeId, currentPlaceId(placeId)));
  return inArray(meets.dishId, served);
}

function lockComing(context: Context, where: SQL): Promise<MeetRow[]> {
  return lockMeets(context, and(where, meetIsUnfinished, gt(meets.startsAt, context.now)));
}

/** For retired dishes: cancels their coming meets, and tells everyone why. */
export async function endMeetsOfDishes(context: Context, dishIds: string[]): Promise<void> {
  for (const meet of await lockComing(context, inArray(meets.dishId, dishIds))) {
    await callOff(context, meet, { cause: "dish_retired" });
  }
}

export async function endMeetsAtPlace(context: Context, placeId: string): Promise<void> {
  for (const meet of await lockComing(context, meetIsAtPlace(context, placeId))) {
    await callOff(context, meet, { cause: "place_closed" });
  }
}

/** Call once a place has moved, or has taken over another's dishes. */
export async function moveMeetsToPlace(context: Context, placeId: string): Promise<void> {
  const [place] = await context.db
    .select({ lat: places.lat, lng: places.lng })
    .from(places)
    .where(eq(places.id, placeId));
  if (!place) return;
  for (const meet of await lockComing(context, meetIsAtPlace(context, placeId))) {
    if (meet.lat === place.lat && meet.lng === place.lng) continue;
    const moved = await updateMeet(context, meet, {
      ...whereAndWhen(place, meet.startsAt),
      revision: meet.revision + 1,
    });
    const to = await memberIdsOf(context, meet.id);
    await announceChange(context, moved, { change: "place_moved", to });
  }
}
