import { getProfile } from "@dish/domain/people/endpoints";
import { choosePlace, fillReview, submitButton } from "./support/review-form";
import { expect, expectAccessible, test } from "./support/test";

test("a first review earns its coins, is celebrated once, and is in the history", async ({
  server,
  open,
}) => {
  await server.place("Le Premier Pas");
  const diner = await server.person("Robin");
  const page = await open(diner, "/app/review/new");
  await page.getByRole("button", { name: /^Place/ }).click();
  await choosePlace(page, "premier", "Le Premier Pas");
  await fillReview(page, { dish: "Blanquette", stars: 4, cuisine: "French" });
  await submitButton(page).click();
  await expect(page.getByText("0 of 1, and 1 being checked · then it is yours")).toBeVisible();

  await page.goto("about:blank");
  await server.approveAll();
  await page.goto(`${server.origin}/app/achievements`);
  const celebration = page.getByRole("dialog", { name: "Achievement unlocked" });
  await expect(celebration).toContainText("First review10 coins added");
  await expectAccessible(page);
  await celebration.getByRole("button", { name: "Next achievement" }).click();
  await expect(celebration).toContainText("First discovery");
  await celebration.getByRole("button", { name: "Show this badge" }).click();

  await page.getByRole("switch", { name: "Show this badge in public" }).click();
  const visitor = await server.person("Sam");
  await expect
    .poll(async () => (await visitor.call(getProfile, { params: { id: diner.id } })).badges)
    .toEqual(["discoverer-1"]);

  await page.goto(`${server.origin}/app/achievements`);
  await expect(page.getByRole("link", { name: /Ten dishes reviewed/ })).toContainText("1 of 10");
  await expect(celebration).toBeHidden();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Coin history" }).click();
  await expect(page.getByText("Reward for “First review”")).toBeVisible();
  await expect(page.getByText("Balance 10")).toBeVisible();
  await expectAccessible(page);
});

test("an achievement explains itself and leads on, and so does the passport", async ({
  server,
  open,
}) => {
  const [diner, critic] = [await server.person("Alex"), await server.person("Kim")];
  await server.publishReview(diner, { dishName: "Cassoulet" });
  await server.publishReview(diner, { dishName: "Aligot" });
  await server.publishReview(critic, { dishName: "Fattoush", cuisine: "lebanese", rating: 5 });

  const page = await open(diner, "/app/achievements");
  await page.getByRole("link", { name: /Five cuisines.*try Lebanese/ }).click();
  await expect(page.getByRole("button", { name: /Aligot.*a cuisine already tried/ })).toBeVisible();
  await expect(page.getByRole("link", { name: /^Fattoush/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Cuisine passport" }).click();
  await expect(page.getByRole("link", { name: "French 2 dishes" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("link", { name: /^Lebanese/ }).click();
  await expect(page.getByRole("button", { name: /^Fattoush at/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Cassoulet|Aligot) at/ })).toBeHidden();
});
