import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { picture } from "@dish/api/tests/support/pictures";
import { vi } from "vitest";
import { meetAt, publishReview, reviewOfNewDish } from "./content";
import { type Person, signUp } from "./site";

const PEOPLE = 12;
const MAX_ROUNDS = 100;
const RETRY_FOR_MS = 90_000;
const PAUSE_MS = 50;

export type Traffic = Awaited<ReturnType<typeof startTraffic>>;

/** People who post, buy, spend, host, join and leave, and a moderator who approves, until stopped. */
export async function startTraffic(url: string, moderator: Person) {
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => signUp(url)));
  const first = await publishReview(moderator, moderator);
  /** What the server said was done. */
  const acknowledged = {
    reviews: [first.id],
    approvals: [first.id],
    purchases: [] as string[],
    spends: [] as string[],
    meets: [] as string[],
    seats: new Set<string>(),
  };
  const statuses = new Set<number>();
  let successes = 0;
  let stopping = false;

  /** As the app does: the same key again and again, until the server gives a verdict. */
  async function insist(send: (headers: object) => ReturnType<Person["send"]>) {
    const headers = { "Idempotency-Key": randomUUID() };
    for (
      const deadline = Date.now() + RETRY_FOR_MS;
      Date.now() < deadline;
      await sleep(PAUSE_MS * 4)
    ) {
      const answer = await send(headers).catch(() => undefined);
      if (answer) statuses.add(answer.status);
      if (!answer || answer.status === 429 || answer.status >= 500) continue;
      if (answer.status >= 300) return undefined;
      successes++;
      return answer.body;
    }
    throw new Error("The server never came back.");
  }

  async function round(person: Person) {
    const post = (path: string, body?: object) => insist((key) => person.post(path, body, key));

    const photo = await picture();
    const upload = await insist((key) => person.sendFile(photo, "photo.jpg", key));
    const review = await post("/reviews", reviewOfNewDish(upload.id));
    acknowledged.reviews.push(review.id);

    await post("/coins/purchases", { productId: "coins-100", receipt: randomUUID() });
    acknowledged.purchases.push(person.id);
    // Refused every other time, for want of coins.
    if (await post("/coins/spend", { kind: "premium", period: "week" })) {
      acknowledged.spends.push(person.id);
    }

    const hosted = randomInt(4) === 0 && (await post("/meets", meetAt(first.dishId)));
    if (hosted) acknowledged.meets.push(hosted.id);
    // Everyone wants the newest table, so they race for its seats.
    const meetId = acknowledged.meets.at(-1);
    const joined = meetId && (await post(`/meets/${meetId}/join`));
    if (joined?.myRole !== "guest") return;
    acknowledged.seats.add(`${meetId} ${person.id}`);
    if (randomInt(3) === 0 && (await post(`/meets/${meetId}/leave`))) {
      acknowledged.seats.delete(`${meetId} ${person.id}`);
    }
  }

  async function moderate() {
    const { items } = await insist(() => moderator.get("/moderation/queue"));
    successes--;
    for (const { id, targetId } of items) {
      const path = `/moderation/queue/${id}/decision`;
      await insist((key) => moderator.post(path, { status: "approved" }, key));
      acknowledged.approvals.push(targetId);
    }
  }

  async function keepDoing(work: () => Promise<void>, times: number) {
    for (let turn = 0; turn < times && !stopping; turn++) {
      await work();
      await sleep(PAUSE_MS);
    }
  }

  const finished = Promise.all([
    ...people.map((person) => keepDoing(() => round(person), MAX_ROUNDS)),
    keepDoing(moderate, MAX_ROUNDS * PEOPLE),
  ]);

  return {
    acknowledged,
    statuses,
    /** Resolves once this many more writes have succeeded. */
    async progress(writes: number) {
      const goal = successes + writes;
      const reached = vi.waitUntil(() => successes >= goal, { timeout: RETRY_FOR_MS, interval: 5 });
      await Promise.race([reached, finished]);
    },
    async stop() {
      stopping = true;
      await finished;
    },
  };
}
