import { asSourceSays, type PlaceRow } from "@dish/api/services/places/facts";
import { metresBetween } from "@dish/domain/geo/position";
import { OPENSTREETMAP } from "@dish/domain/places/place";
import type { Entry } from "./entry";
import { Namesakes } from "./namesakes";

/** Real namesakes stand 20 m apart, so only a much closer row is a repeat. */
export const SAME_SPOT_METRES = 5;
/** How far apart two sources may put one place. */
const SAME_PLACE_METRES = 50;
/** Further than this, a namesake with the same id is taken for another branch. */
const LONGEST_MOVE_METRES = 25_000;

const elementKind = (providerId: string) => providerId.split("/")[0];

/** An id may be reused, or be a row's number, so the name or the spot must agree with it. */
function agreement(entry: Entry, place: PlaceRow): "whole" | "partial" | "none" {
  const views = [place, asSourceSays(place)];
  const sameName = views.some(({ nameKey }) => nameKey === entry.nameKey);
  const metres = Math.min(...views.map((view) => metresBetween(view, entry)));
  if (metres <= SAME_PLACE_METRES) return sameName ? "whole" : "partial";
  return sameName && metres <= LONGEST_MOVE_METRES ? "partial" : "none";
}

/** Under another id of its own source, a place was renumbered on the spot, or redrawn as a building. */
function reachOf(entry: Entry, place: PlaceRow): number {
  if (!entry.providerId || !place.providerId || entry.source !== place.source)
    return SAME_PLACE_METRES;
  const redrawn = elementKind(entry.providerId) !== elementKind(place.providerId);
  return redrawn ? SAME_PLACE_METRES : SAME_SPOT_METRES;
}

/** Which known place each entry is. The surest pairs go first, and a place is paired once. */
export function pairUp(entries: Entry[], known: PlaceRow[]): Map<Entry, PlaceRow> {
  const pairs = new Map<Entry, PlaceRow>();
  const taken = new Set<PlaceRow>();
  function pairBy(find: (entry: Entry) => PlaceRow | undefined): void {
    for (const entry of entries) {
      const place = pairs.has(entry) ? undefined : find(entry);
      if (!place || taken.has(place)) continue;
      pairs.set(entry, place);
      taken.add(place);
    }
  }

  const byId = new Map(known.map((place) => [place.providerId, place]));
  const holderOfId = (entry: Entry) => (entry.providerId ? byId.get(entry.providerId) : undefined);
  const holderIf = (entry: Entry, agrees: "whole" | "partial") => {
    const place = holderOfId(entry);
    return place && agreement(entry, place) === agrees ? place : undefined;
  };

  pairBy((entry) => holderIf(entry, "whole"));
  pairBy((entry) => (entry.source === OPENSTREETMAP ? holderIf(entry, "partial") : undefined));

  const namesakes = new Namesakes(
    known
      .filter((place) => !taken.has(place))
      .flatMap((place) =>
        [place, asSourceSays(place)].map(({ nameKey, lat, lng }) => ({ nameKey, lat, lng, place })),
      ),
  );
  // The closest pairs go first, so that a new namesake next door cannot take another row's place.
  for (const metres of [SAME_SPOT_METRES, SAME_PLACE_METRES]) {
    pairBy(
      (entry) =>
        namesakes
          .within(metres, entry)
          .find(
            (view) =>
              !taken.has(view.place) && metresBetween(view, entry) <= reachOf(entry, view.place),
          )?.place,
    );
  }

  // Once a known place has come under another's id, the file's ids are row numbers and prove nothing.
  const renumbered = [...pairs].some(([entry, place]) => (holderOfId(entry) ?? place) !== place);
  if (!renumbered) pairBy((entry) => holderIf(entry, "partial"));
  return pairs;
}
