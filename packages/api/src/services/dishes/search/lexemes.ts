import { lexeme } from "@dish/api/db/words";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { cuisineTag, cuisineWords, indexedWordsOf } from "@dish/domain/dishes/search-words";
import { type Box, splitBox } from "@dish/domain/geo/box";
import { type CellAddress, cellAt, cellKey, cellsOver } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";

/** A listing's cells at these levels are words too, so one index finds "pizza" and "here" at once. */
const AREA_LEVELS = [6, 8, 10, 12, 14, 16];
const MOST_AREAS = 16;

const areaTag = (cell: CellAddress) => ` ${cellKey(cell)}`;

/** The text of `listings.words`. */
export function listingWords(
  dish: Position & { cuisine: Cuisine },
  names: string[],
  placeName: string,
): string {
  const weighted = (words: string[], place: string) =>
    words.map((word) => `${lexeme(word)}:${place}`);
  const areas = AREA_LEVELS.map((level) => areaTag(cellAt(dish, level)));
  return [
    ...weighted(names.flatMap(indexedWordsOf), "1A"),
    ...weighted([cuisineTag(dish.cuisine), ...cuisineWords(dish.cuisine)], "2B"),
    ...weighted(areas, "3C"),
    ...weighted(indexedWordsOf(placeName), "4"),
  ].join(" ");
}

/** A `tsquery` for a few areas that together cover the box, unless it is continents wide. */
export function areaQuery(box: Box): string | undefined {
  let finest: CellAddress[] | undefined;
  for (const level of AREA_LEVELS) {
    const cells = splitBox(box).flatMap((half) => {
      const { xs, top, bottom } = cellsOver(half, level);
      const ys = Array.from({ length: bottom - top + 1 }, (_, step) => top + step);
      return xs.flatMap((x) => ys.map((y) => ({ level, x, y })));
    });
    if (cells.length > MOST_AREAS) break;
    finest = cells;
  }
  return finest?.map((cell) => lexeme(areaTag(cell))).join(" | ");
}
