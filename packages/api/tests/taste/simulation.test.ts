import { users } from "@dish/api/db/schema/users";
import { diceFor } from "@dish/api/demo/dice";
import { listTasteMatches } from "@dish/api/services/taste/matches";
import { startTestServer } from "@dish/api/tests/support/server";
import { expect, test } from "vitest";
import { ratingsOn } from "./plant";

const server = await startTestServer();

const GROUPS = 5;
const PEOPLE = 200;
const DISHES = 150;
const REVIEWS_EACH = 40;

// A dish has a quality that everyone sees, and each group likes it up to 2 stars more or less. A rating
// is off by up to a star, and one in ten is drawn at random. What people eat says nothing of their group.
test("at least 8 of a person's first 10 matches are from their planted group", async () => {
  const dice = diceFor("planted tastes");
  const { dishes, rate } = await ratingsOn(server);
  const menu = (await dishes(Array(DISHES).fill({}))).map((dish) => {
    const quality = dice.between(2.8, 4.2);
    return { ...dish, worth: Array.from({ length: GROUPS }, () => quality + dice.between(-2, 2)) };
  });
  const people = Array.from({ length: PEOPLE }, (_, n) => ({
    id: `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`,
    group: n % GROUPS,
  }));
  const createdAt = server.now();
  await server.db
    .insert(users)
    .values(people.map(({ id }) => ({ id, displayName: "Diner", discoverable: true, createdAt })));

  const starsFor = (worth: number) =>
    Math.round(dice.chance(0.1) ? dice.between(0.5, 5.49) : worth + dice.between(-1, 1));
  await rate(
    people.flatMap((person) => {
      const eaten = new Set();
      // Some dishes are far more popular than others.
      while (eaten.size < REVIEWS_EACH)
        eaten.add(menu[Math.floor(dice.between(0, 1) ** 2 * DISHES)]);
      return [...eaten].map((dish) => {
        const stars = starsFor(dish.worth[person.group]);
        return [person, dish, Math.max(1, Math.min(5, stars))];
      });
    }),
  );

  const groupOf = new Map(people.map(({ id, group }) => [id, group]));
  const fromOwnGroup = [];
  for (const { id, group } of people.slice(0, 50)) {
    const viewer = { id, moderator: false, premium: false };
    const { items } = await listTasteMatches({ ...server.context(), viewer });
    fromOwnGroup.push(items.slice(0, 10).filter((match) => groupOf.get(match.id) === group).length);
  }
  expect(Math.min(...fromOwnGroup)).toBeGreaterThanOrEqual(8);
}, 120_000);
