import { formatDistance } from "@dish/app/utils/format";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { plural } from "@lingui/core/macro";

export function reviewCountWords(count: number): string {
  return plural(count, { one: "# review", other: "# reviews" });
}

export function starWords(count: number): string {
  return plural(count, { one: "# star", other: "# stars" });
}

export function distanceWords(from: Position | null, to: Position): string | null {
  return from && formatDistance(metresBetween(from, to));
}

export function joinFacts(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}
