import { randomUUID } from "node:crypto";
import { users } from "@dish/api/db/schema/users";
import { startSession } from "@dish/api/services/core/sessions";
import { HOUR_MS } from "@dish/domain/time/durations";
import { createClient } from "../support/client";
import { PARIS, startTestServer } from "../support/server";

export const NEARBY = `/meets?lat=${PARIS.lat}&lng=${PARIS.lng}`;

export const idsOf = (items) => items.map(({ id }) => id);
export const codesOf = (answers) => answers.map(({ status, body }) => body.code ?? status).sort();

/** A server with one listed dish, and quick ways to make people and meets. */
export async function startMeetScene() {
  const server = await startTestServer();

  /** Straight into the database, since these tests need hundreds. */
  async function person(fields: Partial<typeof users.$inferInsert> = {}) {
    const [{ id, displayName }] = await server.db
      .insert(users)
      .values({
        authSubject: randomUUID(),
        displayName: `Diner ${randomUUID().slice(0, 4)}`,
        birthDate: "1990-05-17",
        createdAt: server.now(),
        ...fields,
      })
      .returning();
    const client = createClient(server.url, await startSession(server.context(), id));
    return {
      id,
      displayName,
      ...client,
      join: (meet) => client.post(`/meets/${meet.id}/join`),
      wait: (meet) => client.post(`/meets/${meet.id}/waitlist`),
      answer: (meet, asker, answer) =>
        client.post(`/meets/${meet.id}/requests/${asker.id}/${answer}`),
      edit: (meet, changes) => {
        const { dishId, startsAt, type, choices, seats, payer, title, description } = meet;
        const plan = { dishId, startsAt, type, choices, seats, payer, title, description };
        return client.put(`/meets/${meet.id}`, { ...plan, ...changes });
      },
      news: async () =>
        (await client.items("/account/notifications")).map(({ change, type }) => change ?? type),
      leave: (meet) => client.post(`/meets/${meet.id}/leave`),
      cancel: (meet) => client.post(`/meets/${meet.id}/cancel`),
      see: (meet) => client.ok("GET", `/meets/${meet.id}`),
      sees: async (meet) => (await client.get(`/meets/${meet.id}`)).status === 200,
      block: (other) => client.ok("POST", "/blocks", { blockedId: other.id }),
      invite: (other, meet) =>
        client.post("/coins/spend", { kind: "invite", refId: other.id, meetId: meet.id }),
      account: () => client.ok("GET", "/account"),
      invitations: () => client.items("/invitations"),
      notifications: () => client.items("/account/notifications"),
    };
  }

  async function dishAt(place = {}, cuisine = "french") {
    const placeId = (await server.addPlace(place)).id;
    return (await server.publishReview(await person(), { placeId, cuisine })).dishId;
  }

  const dishId = await dishAt();
  const inHours = (hours: number) => new Date(+server.now() + hours * HOUR_MS).toISOString();
  const plan = (fields = {}) => ({ dishId, startsAt: inHours(24), type: "friendly", ...fields });

  return {
    server,
    dishId,
    dishAt,
    inHours,
    plan,
    person,
    people: (count: number, fields = {}) =>
      Promise.all(Array.from({ length: count }, () => person(fields))),
    premium: () => ({ premiumUntil: new Date(inHours(24 * 365)) }),
    /** With `host`, the person who hosts it. */
    async meet(fields = {}, by?) {
      const host = by ?? (await person());
      return { ...(await host.ok("POST", "/meets", plan(fields))), host };
    },
    /** A seat at a date for two: asked for, and given. */
    async seatAtDate(date, guest) {
      await guest.ok("POST", `/meets/${date.id}/join`);
      await date.host.ok("POST", `/meets/${date.id}/requests/${guest.id}/accept`);
    },
    async befriend(one, other) {
      const { token } = await one.ok("POST", "/friend-links");
      await other.ok("POST", `/friend-links/${token}/accept`);
    },
    async passHours(hours: number) {
      server.advance(hours * HOUR_MS);
      await server.sweep();
    },
  };
}
