import { stop } from "./stop";

export function mediaStops() {
  return {
    member: [stop("POST /media", 201)],
  };
}
