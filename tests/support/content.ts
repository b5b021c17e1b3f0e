import { randomUUID } from "node:crypto";
import type { Person } from "./site";

const { SAMPLE_DATA_DIR } = process.env;

export const HEIC_PHOTO =
  SAMPLE_DATA_DIR && `${SAMPLE_DATA_DIR}/photo-formats/iphone_13_pro_max.HEIC`;

export const PARIS_VIEW = "bbox=2.2,48.8,2.5,48.9";

export function reviewOfNewDish(mediaId: string) {
  const name = randomUUID().slice(0, 8);
  return {
    mediaId,
    rating: 4,
    text: 'Crème "brûlée" (très bonne), \\ 🍮\nà refaire',
    dishName: `Dish ${name}`,
    cuisine: "french",
    place: { name: `Place ${name}`, lat: 48.8566, lng: 2.3522 },
  };
}

export function meetAt(dishId: string, seats = 3) {
  const startsAt = new Date(Date.now() + 2 * 86_400_000).toISOString();
  return { dishId, seats, startsAt, type: "friendly" };
}

async function queueEntryFor(targetId: string, moderator: Pick<Person, "ok">, query = "") {
  const { items, nextCursor } = await moderator.ok("GET", `/moderation/queue${query}`);
  const entry = items.find((item) => item.targetId === targetId);
  return entry || !nextCursor ? entry : queueEntryFor(targetId, moderator, `?cursor=${nextCursor}`);
}

/** Posts a review as `author`, has it approved, and gives it with its `dishId`. */
export async function publishReview(
  author: Pick<Person, "ok" | "upload">,
  moderator: Pick<Person, "ok">,
) {
  const { id } = await author.ok("POST", "/reviews", reviewOfNewDish(await author.upload()));
  const entry = await queueEntryFor(id, moderator);
  await moderator.ok("POST", `/moderation/queue/${entry.id}/decision`, { status: "approved" });
  return author.ok("GET", `/reviews/${id}`);
}
