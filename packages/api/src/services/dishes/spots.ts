import { listings, mapCells } from "@dish/api/db/schema/discovery";

export const placedSpotFields = {
  dishId: listings.dishId,
  placeId: listings.placeId,
  lat: listings.lat,
  lng: listings.lng,
  standing: listings.standing,
};

export const clusterFields = {
  dishId: mapCells.dishId,
  standing: mapCells.standing,
  lat: mapCells.lat,
  lng: mapCells.lng,
  dishCount: mapCells.dishCount,
  placeCount: mapCells.placeCount,
  west: mapCells.west,
  south: mapCells.south,
  east: mapCells.east,
  north: mapCells.north,
};
