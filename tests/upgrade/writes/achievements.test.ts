import { expect, test } from "vitest";
import { person } from "../support/world";

test("rungs reached before the upgrade are paid once, and celebrated together", async () => {
  const ana = person("ana");
  await ana.read("/account/achievements");
  const rewards = (await ana.all("/account/coin-transactions"))
    .filter(({ kind, refId }) => kind === "reward" && /^(reviews|tastemaker)/.test(refId))
    .map(({ refId, delta }) => `${refId} ${delta}`);
  expect(rewards.sort()).toEqual(["reviews-1 10", "reviews-10 50", "tastemaker-3 10"]);

  const celebrate = async () =>
    (await ana.ok("POST", "/account/celebration")).items.map(({ code }) => code);
  const news = await celebrate();
  expect(news).toEqual(expect.arrayContaining(["tastemaker-1", "tastemaker-3"]));
  expect(news).not.toContain("reviews-1");
  expect(await celebrate()).toEqual([]);
});
