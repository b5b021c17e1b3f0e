import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { LOVED_FROM, type RatingPair } from "./agreement";
import type { TableTopic } from "./taste";

export interface Rated {
  dishId: string;
  name: string;
  nameKey: string;
  cuisine: Cuisine;
  rating: number;
}

/** One person's latest published ratings, newest first. */
export type Palate = Rated[];

const MOST_TOPICS = 3;

function latestByName(palate: Palate): Map<string, Rated> {
  return new Map([...palate].reverse().map((rated) => [rated.nameKey, rated]));
}

/** The dishes of theirs whose name the viewer has rated too, anywhere. */
export function namesakesOf(yours: Palate, theirs: Palate): (RatingPair & { dishId: string })[] {
  const yoursByName = latestByName(yours);
  return [...latestByName(theirs).values()].flatMap(({ nameKey, dishId, rating }) => {
    const own = yoursByName.get(nameKey);
    return own ? [{ dishId, yourRating: own.rating, theirRating: rating }] : [];
  });
}

/** The cuisines in which most of their ratings are 4 or 5, the most often loved first. */
function lovedCuisinesOf(palate: Palate): Cuisine[] {
  const lead = new Map<Cuisine, number>();
  for (const { cuisine, rating } of palate) {
    lead.set(cuisine, (lead.get(cuisine) ?? 0) + (rating >= LOVED_FROM ? 1 : -1));
  }
  return [...lead]
    .filter(([cuisine, by]) => by > 0 && cuisine !== "other")
    .sort(([, one], [, other]) => other - one)
    .map(([cuisine]) => cuisine);
}

export function sharedCuisinesOf(yours: Palate, theirs: Palate): Cuisine[] {
  const loved = lovedCuisinesOf(yours);
  return lovedCuisinesOf(theirs).filter((cuisine) => loved.includes(cuisine));
}

/** What most of a table loves. A dish goes before a cuisine, and stands for its cuisine too. */
export function tableTopicsOf(palates: Map<string, Palate>, viewerId: string): TableTopic[] {
  const topics = new Map<string, { topic: TableTopic; cuisine: Cuisine }>();
  for (const [personId, palate] of palates) {
    const count = (key: string, cuisine: Cuisine, first: TableTopic) => {
      const { topic } = topics.get(key) ?? { topic: first };
      const includesYou = topic.includesYou || personId === viewerId;
      topics.set(key, { cuisine, topic: { ...topic, count: topic.count + 1, includesYou } });
    };
    const nobody = { count: 0, includesYou: false };
    for (const { nameKey, name, cuisine, rating } of latestByName(palate).values()) {
      if (rating >= LOVED_FROM)
        count(`dish ${nameKey}`, cuisine, { kind: "dish", name, ...nobody });
    }
    for (const cuisine of lovedCuisinesOf(palate)) {
      count(`cuisine ${cuisine}`, cuisine, { kind: "cuisine", cuisine, ...nobody });
    }
  }
  const weightOf = ({ kind, count }: TableTopic) => count + (kind === "dish" ? 1.5 : 0);
  return [...topics.values()]
    .filter(({ topic }) => topic.count >= 2)
    .sort((one, other) => weightOf(other.topic) - weightOf(one.topic))
    .filter(
      ({ cuisine }, index, all) => all.findIndex((each) => each.cuisine === cuisine) === index,
    )
    .slice(0, MOST_TOPICS)
    .map(({ topic }) => topic);
}
