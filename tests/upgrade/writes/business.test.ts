import { expect, test } from "vitest";
import { decide, others, person, places, reviews } from "../support/world";

test("a waiting claim gives the place to its owner", async () => {
  await decide(others.waitingClaim);
  expect((await person("pia").read("/business")).places).toMatchObject([{ id: places.trattoria }]);
});

test("a waiting reply takes the place of the approved one", async () => {
  await decide(others.waitingReply);
  const { ownerReply } = await person("farid").read(`/reviews/${reviews.boosted}`);
  expect(ownerReply).toBe("Merci beaucoup !");
});
