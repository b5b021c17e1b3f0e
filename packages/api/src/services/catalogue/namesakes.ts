import type { ViewerContext } from "@dish/api/services/core/context";
import { searchPlaces } from "@dish/api/services/places/search";
import { metresBetween } from "@dish/domain/geo/position";
import type { ContentCard } from "@dish/domain/moderation/endpoints";

/** A diner's pin can be a street off. */
const NAMESAKE_METRES = 250;
const MOST_NAMESAKES = 3;

/** Adds to a card with a new place the listed ones nearby that its name finds. */
export async function withNamesakes<Card extends ContentCard>(
  context: ViewerContext,
  card: Card,
): Promise<Card> {
  const { place } = card;
  if (!place?.isNew) return card;
  const found = await searchPlaces(context, { q: place.name, lat: place.lat, lng: place.lng });
  const namesakes = found
    .map(({ id, name, address, ...position }) => ({
      id,
      name,
      address,
      metres: Math.round(metresBetween(place, position)),
    }))
    .filter(({ id, metres }) => id !== place.id && metres <= NAMESAKE_METRES)
    .slice(0, MOST_NAMESAKES);
  return { ...card, place: { ...place, namesakes } };
}
