import { users } from "@dish/api/db/schema/users";
import { achievementCodes } from "@dish/domain/achievements/catalogue";
import { DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";

export async function achievementsOf(person) {
  const items = await person.items("/account/achievements");
  return Object.fromEntries(items.map((item) => [item.code, item]));
}

export async function challengesOf(person, at) {
  const items = await person.items(
    `/account/challenges${at ? `?lat=${at.lat}&lng=${at.lng}` : ""}`,
  );
  return Object.fromEntries(items.map((item) => [item.code, item]));
}

/** What the ladders paid, or else what the given codes did. */
export async function rewardsOf(person, codes = achievementCodes) {
  const entries = await person.items("/account/coin-transactions");
  return entries
    .filter(({ kind, refId }) => kind === "reward" && codes.includes(refId))
    .map(({ refId, delta }) => `${refId} ${delta}`)
    .sort();
}

export async function verdictsOf(person, code) {
  return (await person.items(`/account/achievements/${code}/evidence`))
    .map(({ verdict }) => verdict)
    .reverse();
}

/** Free of the join limit. */
export async function signUpPremium(server) {
  const person = await server.signUp();
  await server.db
    .update(users)
    .set({ premiumUntil: new Date("2040-01-01") })
    .where(eq(users.id, person.id));
  return person;
}

/** Hosts meals that all start within one day, seats the guest if any, and lets them end. */
export async function holdMeals(server, { host, guest, dishId, types = ["friendly"] }) {
  const noon = Math.ceil(server.now().getTime() / DAY_MS) * DAY_MS + 11 * HOUR_MS;
  const ids = [];
  for (const [at, type] of types.entries()) {
    const startsAt = new Date(noon + at * 4 * HOUR_MS).toISOString();
    const meet = await host.ok("POST", "/meets", { dishId, startsAt, type, seats: 2 });
    if (guest) await guest.ok("POST", `/meets/${meet.id}/join`);
    if (guest && type === "romantic") {
      await host.ok("POST", `/meets/${meet.id}/requests/${guest.id}/accept`);
    }
    ids.push(meet.id);
  }
  server.setTime(new Date(noon + 12 * HOUR_MS));
  await server.sweep();
  return ids;
}
