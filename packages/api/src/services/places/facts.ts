import { places } from "@dish/api/db/schema/places";
import type { PlaceDetails, PlaceFacts } from "@dish/domain/places/details";

export const NO_DETAILS: PlaceDetails = {
  openingHours: null,
  phone: null,
  website: null,
  cuisine: null,
  serves: [],
  diets: [],
  wheelchair: null,
  otherNames: [],
};

export const DETAILS = Object.keys(NO_DETAILS) as (keyof PlaceDetails)[];

export const FACTS: (keyof PlaceFacts)[] = ["name", "nameKey", "lat", "lng", "address", ...DETAILS];

/** A place's facts as they are shown, and beside them its source's version of those that were corrected. */
export interface CorrectedFacts extends PlaceFacts {
  overruled: Partial<PlaceFacts>;
}

export interface PlaceRow extends CorrectedFacts {
  id: string;
  source: string;
  providerId: string | null;
}

export function pick<Of, const Key extends keyof Of>(
  from: Of,
  keys: readonly Key[],
): Pick<Of, NoInfer<Key>> {
  return Object.fromEntries(keys.map((key) => [key, from[key]])) as Pick<Of, Key>;
}

export const placeRowColumns = pick(places, ["id", "source", "providerId", "overruled", ...FACTS]);

export function correctedFacts({ overruled }: CorrectedFacts): (keyof PlaceFacts)[] {
  return FACTS.filter((fact) => fact in overruled);
}

export function asSourceSays(place: CorrectedFacts): PlaceFacts {
  return { ...pick(place, FACTS), ...place.overruled };
}

/** What a source now says is shown, except where a person has corrected it. */
export function withSourceSaying<Row extends CorrectedFacts>(place: Row, said: PlaceFacts): Row {
  const corrected = correctedFacts(place);
  return { ...place, ...said, ...pick(place, corrected), overruled: pick(said, corrected) };
}

/** The columns to write for a person's correction, which later imports then leave alone. */
export function correction(
  place: CorrectedFacts,
  facts: Partial<PlaceFacts>,
): Partial<CorrectedFacts> {
  const corrected = FACTS.filter((fact) => facts[fact] !== undefined);
  return {
    ...pick(facts, corrected),
    overruled: { ...pick(place, corrected), ...place.overruled },
  };
}

export function withGapsFilled(known: PlaceFacts, offered: Partial<PlaceFacts>): PlaceFacts {
  const isGap = (value: unknown) =>
    value === null || value === "" || (Array.isArray(value) && value.length === 0);
  const gaps = FACTS.filter((fact) => isGap(known[fact]) && offered[fact] !== undefined);
  return { ...pick(known, FACTS), ...pick(offered, gaps) };
}
