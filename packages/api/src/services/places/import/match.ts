import { isDeepStrictEqual } from "node:util";
import { CommandError } from "@dish/api/platform/command-error";
import { metresBetween } from "@dish/domain/geo/position";
import { OPENSTREETMAP } from "@dish/domain/places/place";
import { nameKey } from "@dish/domain/text/name-key";
import type { Entry, Skip } from "./entry";
import { Namesakes } from "./namesakes";

export type KnownPlace = Omit<Entry, "where"> & { id: string };

export interface Changes {
  added: Entry[];
  updated: KnownPlace[];
  unchanged: number;
  skips: Skip[];
}

/** Real namesakes stand 20 m apart, so only a much closer row is a repeat. */
const SAME_SPOT_METRES = 5;
/** How far apart two sources may put one place. */
const SAME_PLACE_METRES = 50;
const ANOTHER_PLACE_METRES = 1000;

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

function pairUp(entries: Entry[], known: KnownPlace[]): Map<Entry, KnownPlace> {
  const pairs = new Map<Entry, KnownPlace>();
  const byId = new Map(known.map((place) => [place.providerId, place]));
  for (const entry of entries) {
    const place = entry.providerId && byId.get(entry.providerId);
    if (place) pairs.set(entry, place);
  }

  const taken = new Set(pairs.values());
  const namesakes = new Namesakes(known.filter((place) => !taken.has(place)));
  // The closest pairs go first, so that a new namesake next door cannot take another row's place.
  for (const metres of [SAME_SPOT_METRES, SAME_PLACE_METRES]) {
    for (const entry of entries.filter((entry) => !pairs.has(entry))) {
      const mayBeSame = (place: KnownPlace) =>
        !taken.has(place) &&
        !(entry.providerId && place.providerId && entry.source === place.source);
      const place = namesakes.within(metres, entry).find(mayBeSame);
      if (!place) continue;
      pairs.set(entry, place);
      taken.add(place);
    }
  }
  return pairs;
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
function merged(place: KnownPlace, { where, ...entry }: Entry): KnownPlace {
  const follows = place.providerId
    ? place.providerId === entry.providerId
    : entry.providerId !== null || place.source === entry.source;
  if (!follows) return { ...place, address: place.address || entry.address };
  if (
    place.nameKey !== entry.nameKey &&
    metresBetween(place, entry) > ANOTHER_PLACE_METRES &&
    entry.source !== OPENSTREETMAP
  ) {
    throw new CommandError(
      `The id of "${entry.name}" (${where}) already belongs to "${place.name}", somewhere else. If this file has ids of its own, give it another --source.`,
    );
  }
  return { ...entry, id: place.id, address: fullerAddress(place.address, entry.address) };
}

export function changesFor(entries: Entry[], known: KnownPlace[]): Changes {
  const { distinct, skips } = withoutRepeats(entries);
  const pairs = pairUp(distinct, known);
  const updated = [...pairs].flatMap(([entry, place]) => {
    const next = merged(place, entry);
    return isDeepStrictEqual(next, place) ? [] : [next];
  });
  const added = distinct.filter((entry) => !pairs.has(entry));
  return { added, updated, unchanged: pairs.size - updated.length, skips };
}
