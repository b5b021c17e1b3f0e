import { metresBetween, type Position } from "@dish/domain/geo/position";

type Named = Position & { nameKey: string };

/** About 110 m, which is more than any distance that is asked about. */
const BAND_DEGREES = 0.001;

/** Places by name and band of latitude, so that a chain's thousands of branches are not compared. */
export class Namesakes<Place extends Named> {
  private readonly bands = new Map<string, Place[]>();

  constructor(places: Place[] = []) {
    for (const place of places) this.add(place);
  }

  add(place: Place): void {
    const key = bandOf(place, 0);
    const band = this.bands.get(key) ?? [];
    band.push(place);
    this.bands.set(key, band);
  }

  /** Nearest first. */
  within(metres: number, of: Named): Place[] {
    return [-1, 0, 1]
      .flatMap((offset) => this.bands.get(bandOf(of, offset)) ?? [])
      .filter((place) => metresBetween(of, place) <= metres)
      .sort((one, other) => metresBetween(of, one) - metresBetween(of, other));
  }
}

function bandOf({ nameKey, lat }: Named, offset: number): string {
  return `${Math.floor(lat / BAND_DEGREES) + offset} ${nameKey}`;
}
