import { randomUUID } from "node:crypto";
import { moveCoins } from "@dish/api/services/core/ledger";
import { inTransaction } from "@dish/api/services/core/transaction";

export const statusOf = async (url: string) => (await fetch(url)).status;

/** Set-up that several test files about people share. */
export function peopleOn(server) {
  async function grant(person, delta: number) {
    const move = { userId: person.id, delta, kind: "reward", reference: randomUUID() } as const;
    await inTransaction(server.context(), (context) => moveCoins(context, move));
  }

  async function sendPhoto(person) {
    return person.ok("PATCH", "/account", { mediaId: await person.upload() });
  }

  async function signUp({ coins = 0, premium = false, photo = false, ...names } = {}) {
    const person = await server.signUp(names);
    if (coins || premium) await grant(person, coins + (premium ? 200 : 0));
    if (premium) await person.ok("POST", "/coins/spend", { kind: "premium", period: "week" });
    if (photo) {
      await sendPhoto(person);
      await server.approve(person.id, "profile_photo");
    }
    return person;
  }

  async function befriend(owner, friend) {
    const { token } = await owner.ok("POST", "/friend-links");
    await friend.ok("POST", `/friend-links/${token}/accept`);
  }

  /** Has someone report the person, and a moderator act on it. */
  async function sanction(person, action: string, reason = "Against the rules") {
    const target = { targetType: "user", targetId: person.id };
    await (await server.signUp()).ok("POST", "/reports", { ...target, reason: "See the profile" });
    return server.moderator.post("/moderation/reports/resolution", { ...target, action, reason });
  }

  /** An open meet in two days, at a dish of its own unless one is given. */
  async function hostMeet(host, fields = {}) {
    const dishId = fields.dishId ?? (await server.publishReview(await server.signUp())).dishId;
    const startsAt = new Date(server.now().getTime() + 48 * 3_600_000).toISOString();
    return host.ok("POST", "/meets", { startsAt, type: "friendly", seats: 4, ...fields, dishId });
  }

  const coinsOf = async (person) => (await person.ok("GET", "/account")).coins;

  return { grant, sendPhoto, signUp, befriend, sanction, hostMeet, coinsOf };
}
