import { listings } from "../../db/schema/discovery";

export const placedSpotFields = {
  dishId: listings.dishId,
  placeId: listings.placeId,
  lat: listings.lat,
  lng: listings.lng,
  standing: listings.standing,
};
