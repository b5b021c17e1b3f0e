import { expect, test } from "vitest";
import { dishes, person, reviews } from "../support/world";

test("open reports can be acted on", async () => {
  const target = { targetType: "review", targetId: reviews.reported };
  const resolution = { ...target, action: "remove", reason: "Not about the dish" };
  await person("morgan").ok("POST", "/moderation/reports/resolution", resolution);
  expect((await person("emma").get(`/reviews/${reviews.reported}`)).status).toBe(404);
  const open = await person("morgan").all("/moderation/reports");
  expect(open).not.toContainEqual(expect.objectContaining(target));
});

test("a suspension can be lifted", async () => {
  const { id } = person("sam");
  await person("morgan").ok("POST", `/moderation/suspensions/${id}/lift`, { reason: "A mistake" });
  expect(await person("emma").read(`/users/${id}`)).toMatchObject({ displayName: "Sam" });
});

test("a retired dish can be restored", async () => {
  const dish = await person("morgan").ok("POST", `/moderation/dishes/${dishes.retired}/restore`);
  expect(dish.retired).toBe(false);
});
