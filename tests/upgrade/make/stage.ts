import { randomUUID } from "node:crypto";
import { createClient } from "../../../packages/api/tests/support/client";
import { type Recording, readWhole, type Write } from "../support/fixture";

const HOUR_MS = 3_600_000;

export type Stage = ReturnType<ReturnType<typeof createStage>["at"]>;

/** The story's people, clock and names, which outlive a restart of the server. */
export function createStage(issuer) {
  let now = Date.parse("2027-01-04T09:00:00Z");
  const clock = { now: () => new Date(now) };
  const people: Recording["people"] = {};
  const ids: Recording["ids"] = { places: {}, dishes: {}, reviews: {}, meets: {}, others: {} };
  const writes: Write[] = [];

  function at(origin: string) {
    function person(name: string) {
      const client = createClient(origin, people[name].token);
      function does(method: string, path: string, body?: object) {
        now += 1000;
        return client.ok(method, path, body);
      }
      /** A POST whose answer the server keeps for a repeat. */
      async function once(path: string, sent?: object) {
        now += 1000;
        const key = randomUUID();
        const { status, body } = await client.post(path, sent, { "Idempotency-Key": key });
        if (status >= 300) throw new Error(`POST ${path}: ${JSON.stringify(body)}`);
        writes.push({ as: name, path, sent, key });
        return body;
      }
      return { ...client, id: people[name].id, does, once };
    }

    async function signUp(displayName: string) {
      const name = displayName.normalize("NFD").replace(/\W/g, "").toLowerCase();
      const { token, user } = await createClient(origin).ok("POST", "/auth/session", {
        idToken: await issuer.idToken({ sub: name }),
        signUp: { birthDate: "1990-05-17", displayName, usageStats: name === "ana" },
      });
      people[name] = { id: user.id, token };
      return person(name);
    }

    async function decide(targetId: string, decision: object, kind?: string) {
      const moderator = person("morgan");
      const { items } = (await readWhole(moderator, "/moderation/queue")).body;
      const entry = items.find((one) => one.targetId === targetId && (!kind || one.kind === kind));
      if (!entry) throw new Error(`Nothing waits for ${targetId}.`);
      await moderator.does("POST", `/moderation/queue/${entry.id}/decision`, decision);
    }

    return {
      origin,
      clock,
      people,
      ids,
      writes,
      person,
      signUp,
      approve: (id: string, kind?: string) => decide(id, { status: "approved" }, kind),
      reject: (id: string, reason: string, kind?: string) =>
        decide(id, { status: "rejected", reason }, kind),
      inHours: (hours: number) => new Date(now + hours * HOUR_MS).toISOString(),
      wait(hours: number) {
        now += hours * HOUR_MS;
      },
    };
  }

  return { clock, at };
}
