import { wrapLongitude } from "@dish/domain/geo/box";
import { RADIANS } from "@dish/domain/geo/position";
import type { Region } from "react-native-maps";
import { type Camera, type Size, worldWidth, zoomToSpan } from "./camera";

/** The region is flatter than any map, so that its width alone sets the zoom. */
export function regionOf({ lat, lng, zoom }: Camera, { width }: Size): Region {
  const longitudeDelta = Math.min(359, (360 * width) / worldWidth(zoom));
  const latitudeDelta = (longitudeDelta * Math.cos(lat * RADIANS)) / 4;
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

export function cameraOfRegion(region: Region, { width }: Size): Camera {
  // Android gives east minus west, which is negative across the antimeridian.
  const degrees = region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360);
  return {
    lat: region.latitude,
    lng: wrapLongitude(region.longitude),
    zoom: zoomToSpan(degrees / 360, width),
  };
}
