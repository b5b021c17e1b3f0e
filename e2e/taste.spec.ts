import { getAccount, updateAccount } from "@dish/domain/account/endpoints";
import { spendCoins } from "@dish/domain/coins/endpoints";
import { listSavedDishes } from "@dish/domain/dishes/endpoints";
import { acceptFriendLink, createFriendLink } from "@dish/domain/people/endpoints";
import { expect, expectAccessible, test } from "./support/test";

test("reviews lead to someone with one's taste, and to a dish of theirs to try", async ({
  server,
  open,
}) => {
  const [ana, lea] = [await server.person("Ana"), await server.person("Léa")];
  for (const [dishName, rating] of Object.entries({ Ramen: 5, Gyoza: 4, Mochi: 2 })) {
    const { dishId } = await server.publishReview(lea, { dishName, rating });
    await server.publishReview(ana, { dishId, rating });
  }
  await server.publishReview(lea, { dishName: "Udon", rating: 5 });
  await lea.call(updateAccount, { body: { discoverable: true } });

  const page = await open(ana, "/app/profile");
  await page.getByRole("button", { name: /^People with your taste/ }).click();
  await expect(page.getByText("May they find you too?")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "No thanks" }).click();
  await expect(page.getByRole("switch", { name: "Let them find me" })).not.toBeChecked();
  await page.getByRole("switch", { name: "Let them find me" }).click();
  await expect.poll(async () => (await ana.call(getAccount)).discoverable).toBe(true);

  await page.getByRole("link", { name: /^Léa.*3 of 3 dishes.*Ramen/ }).click();
  await expect(page.getByText("Close tastes")).toBeVisible();
  await expect(page.getByRole("link", { name: "Gyoza You 4 · Léa 4" })).toBeVisible();
  await expect(page.getByText(/^Premium members see your interest at once/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save to Want to try" }).click();
  await expect
    .poll(async () => (await ana.call(listSavedDishes, { query: {} })).items)
    .toMatchObject([{ name: "Udon" }]);
});

test("Friends shows their recent meals, and a friend's profile leads with a meal", async ({
  server,
  open,
}) => {
  const [ana, lea] = [await server.person("Ana"), await server.person("Léa")];
  await server.publishReview(lea, { dishName: "Bo bun", rating: 5 });
  const { token } = await ana.call(createFriendLink);
  await lea.call(acceptFriendLink, { params: { token } });

  const page = await open(ana, "/app/friends");
  await expect(page.getByRole("link", { name: "Bo bun Léa gave it 5" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Léa", exact: true }).click();
  await page.getByRole("button", { name: "Eat together" }).click();
  await expect(page).toHaveURL(new RegExp(`/meet/new\\?.*${lea.id}`));
});

test("blocking names the unlock that it would end", async ({ server, open }) => {
  const [ana, ben] = [await server.person("Ana"), await server.person("Ben", { coins: 30 })];
  await ana.call(updateAccount, { body: { mediaId: await ana.upload() } });
  await server.approveAll();
  await ben.call(spendCoins, { body: { kind: "unlock", refId: ana.id } });
  const page = await open(ben, `/app/person/${ana.id}`);
  await page.getByRole("button", { name: "Report or block" }).click();
  await page.getByRole("button", { name: "Block", exact: true }).click();
  await expect(page.getByText(/You unlocked their photo with coins/)).toBeVisible();
});
