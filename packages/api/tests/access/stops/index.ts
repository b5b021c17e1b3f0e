import { accountStops } from "./account";
import { achievementStops } from "./achievements";
import { baseMapStops } from "./base-map";
import { businessStops } from "./business";
import { catalogueStops } from "./catalogue";
import { dishStops } from "./dishes";
import { mediaStops } from "./media";
import { meetStops } from "./meets";
import { moderationStops } from "./moderation";
import { notificationStops } from "./notifications";
import { peopleStops } from "./people";
import { placeStops } from "./places";
import { reviewStops } from "./reviews";
import { safetyStops } from "./safety";
import { serverStops } from "./server";
import { shopStops } from "./shop";

/** Each gives its stops by the access that their routes declare. The last one closes the account. */
const areas = [
  serverStops,
  baseMapStops,
  mediaStops,
  notificationStops,
  placeStops,
  dishStops,
  reviewStops,
  achievementStops,
  meetStops,
  businessStops,
  peopleStops,
  shopStops,
  catalogueStops,
  safetyStops,
  moderationStops,
  accountStops,
];

/** In the order that they are visited. */
export function stopsIn(world) {
  const stopsOfAreas = areas.map((area) => area(world));
  return ["public", "member", "moderator", "account"].flatMap((access) =>
    stopsOfAreas.flatMap((stops) => stops[access] ?? []).map((stop) => ({ ...stop, access })),
  );
}
