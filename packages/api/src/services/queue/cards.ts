import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import { isNotNull } from "drizzle-orm";

export const authorOnCard = { id: users.id, displayName: users.displayName };

export const dishOnCard = { id: dishes.id, name: dishes.name, cuisine: dishes.cuisine };

export const placeOnCard = {
  id: places.id,
  name: places.name,
  address: places.address,
  lat: places.lat,
  lng: places.lng,
  isNew: isNotNull(places.proposedBy).mapWith(Boolean),
};

/** Loads the cards of a mixed page with one query per kind, by target id within each kind. */
export async function loadCards<Kind extends string, Card>(
  targets: { kind: Kind; targetId: string }[],
  load: (kind: Kind, targetIds: string[]) => Promise<Map<string, Card>>,
): Promise<(kind: Kind, targetId: string) => Card | undefined> {
  const cards = new Map<Kind, Map<string, Card>>();
  for (const kind of new Set(targets.map((target) => target.kind))) {
    const ids = targets.filter((target) => target.kind === kind).map(({ targetId }) => targetId);
    cards.set(kind, await load(kind, ids));
  }
  return (kind, targetId) => cards.get(kind)?.get(targetId);
}
