import { isDeepStrictEqual } from "node:util";
import {
  asSourceSays,
  type PlaceRow,
  withGapsFilled,
  withSourceSaying,
} from "@dish/api/services/places/facts";
import { nameKey } from "@dish/domain/text/name-key";
import type { Entry, Skip } from "./entry";
import { Namesakes } from "./namesakes";
import { pairUp, SAME_SPOT_METRES } from "./pair";

export interface Changes {
  added: Entry[];
  updated: PlaceRow[];
  unchanged: number;
  skips: Skip[];
}

function withoutRepeats(entries: Entry[]): { distinct: Entry[]; skips: Skip[] } {
  const ids = new Set<string>();
  const spots = new Namesakes<Entry>();
  const distinct: Entry[] = [];
  const skips: Skip[] = [];
  for (const entry of entries) {
    const { providerId, where } = entry;
    if (providerId ? ids.has(providerId) : spots.within(SAME_SPOT_METRES, entry).length > 0) {
      skips.push({ where, reason: "repeats an earlier row" });
      continue;
    }
    if (providerId) ids.add(providerId);
    spots.add(entry);
    distinct.push(entry);
  }
  return { distinct, skips };
}

/** An address that only leaves parts out, such as the postcode, is no news. */
function fullerAddress(known: string, offered: string): string {
  const words = (address: string) =>
    nameKey(address)
      .split(/[\s,]+/)
      .filter(Boolean);
  return known === offered || words(offered).every((word) => words(known).includes(word))
    ? known
    : offered;
}

/** A place follows one source, and others only fill its gaps, so that imports never undo each other. */
function merged(place: PlaceRow, { where, source, providerId, ...offered }: Entry): PlaceRow {
  const known = asSourceSays(place);
  const follows = place.providerId
    ? providerId !== null && place.source === source
    : providerId !== null || place.source === source;
  if (!follows) return withSourceSaying(place, withGapsFilled(known, offered));
  const address = fullerAddress(known.address, offered.address);
  return { ...withSourceSaying(place, { ...known, ...offered, address }), source, providerId };
}

export function changesFor(entries: Entry[], known: PlaceRow[]): Changes {
  const { distinct, skips } = withoutRepeats(entries);
  const pairs = pairUp(distinct, known);
  const updated = [...pairs].flatMap(([entry, place]) => {
    const next = merged(place, entry);
    return isDeepStrictEqual(next, place) ? [] : [next];
  });
  const added = distinct.filter((entry) => !pairs.has(entry));
  return { added, updated, unchanged: pairs.size - updated.length, skips };
}
