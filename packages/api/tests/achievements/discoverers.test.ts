import { DAY_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { verdictsOf } from "./helpers";

const server = await startTestServer();

test("an author hears at most weekly, and with no names, that their dishes were useful", async () => {
  const [author, fan] = [await server.signUp(), await server.signUp()];
  const { dishId } = await server.publishReview(author);
  const saved = `/account/saved-dishes/${dishId}`;
  async function noticesAfter(days) {
    server.advance(days * DAY_MS);
    await Promise.all([server.sweep(), server.sweep()]);
    return (await author.items("/account/notifications"))
      .filter(({ type }) => type === "achievement.useful")
      .map(({ id, createdAt, read, type, ...told }) => told);
  }
  for (const person of [author, fan]) await person.ok("PUT", saved);
  await server.publishReview(fan, { dishId });
  expect(await noticesAfter(6)).toEqual([]);
  expect(await noticesAfter(1)).toEqual([{ saves: 1, ratings: 1 }]);

  await fan.ok("DELETE", saved);
  expect(await noticesAfter(7)).toHaveLength(1);
  await fan.ok("PUT", saved);
  expect(await noticesAfter(7)).toHaveLength(1);
});

test("a dish names its first rater only by their choice, while their review stands, and not across a block", async () => {
  const [author, reader, blocked] = [
    await server.signUp({ displayName: "Ines" }),
    await server.signUp(),
    await server.signUp(),
  ];
  const { id, dishId } = await server.publishReview(author);
  await server.publishReview(reader, { dishId });
  const namedTo = async (person) =>
    (await person.ok("GET", `/dishes/${dishId}/first-rater`)).person;
  await reader.ok("PUT", "/account/credit", { credited: true });
  expect(await namedTo(reader)).toBeNull();

  await author.ok("PUT", "/account/credit", { credited: true });
  await author.ok("POST", "/blocks", { blockedId: blocked.id });
  expect(await namedTo(reader)).toEqual({ id: author.id, displayName: "Ines" });
  expect(await namedTo(blocked)).toBeNull();
  await author.ok("DELETE", `/reviews/${id}`);
  expect(await namedTo(reader)).toBeNull();
});

test("a dish that has left the map is the discovery of whoever puts it back", async () => {
  const [former, finder] = [await server.signUp(), await server.signUp()];
  const { id, dishId } = await server.publishReview(former);
  await former.ok("DELETE", `/reviews/${id}`);
  const waiting = await server.postReview(finder, { dishId });
  expect(await verdictsOf(finder, "discoverer-1")).toEqual(["being_checked"]);
  await server.approve(waiting.id);
  await server.publishReview(former, { dishId });
  expect(await verdictsOf(finder, "tastemaker-1")).toEqual(["counted"]);
  expect(await verdictsOf(former, "tastemaker-1")).toEqual(["already_listed"]);
});
