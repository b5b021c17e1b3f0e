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
  await expect(page.getByText("Yours after one approval")).toBeVisible();

  await page.goto("about:blank");
  await server.approveAll();
  await page.goto(`${server.origin}/app/achievements`);
  const celebration = page.getByRole("dialog", { name: "Achievements unlocked" });
  await expect(celebration).toContainText("First reviewFirst discovery10 coins added");
  await expectAccessible(page);
  await celebration.getByRole("button", { name: "Carry on" }).click();

  await page.getByRole("button", { name: /^Discoverer/ }).click();
  await page.getByRole("switch", { name: "Show “First discovery” in public" }).click();
  const visitor = await server.person("Sam");
  await expect
    .poll(async () => (await visitor.call(getProfile, { params: { id: diner.id } })).badges)
    .toEqual(["discoverer-1"]);

  await page.goto(`${server.origin}/app/achievements`);
  await expect(page.getByRole("button", { name: /^Reviewer/ })).toContainText("1 of 10");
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
  await page.getByRole("button", { name: /^Cuisines/ }).click();
  await expect(page.getByRole("button", { name: /Aligot.*a cuisine already tried/ })).toBeVisible();
  await expect(page.getByRole("link", { name: /^Fattoush/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Cuisine passport" }).click();
  await expect(page.getByRole("heading", { name: "Not yet tried" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("link", { name: /^French, .*2 dishes/ }).click();
  await expect(page).toHaveURL(/my-reviews\?cuisine=french/);
  await page.goBack();
  await page.getByRole("link", { name: /^Lebanese/ }).click();
  await expect(page.getByRole("button", { name: /^Fattoush at/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Cassoulet|Aligot) at/ })).toBeHidden();
});

test("a challenge leads to a place on the map, in a city with no reviews", async ({
  server,
  open,
}) => {
  const lille = { lat: 50.63, lng: 3.06 };
  const cuisines = ["korean", "thai", "greek", "indian"] as const;
  for (const [at, cuisine] of cuisines.entries()) {
    await server.place(`Comptoir ${at + 1}`, { ...lille, lat: lille.lat + at / 1000, cuisine });
  }
  const page = await open(await server.person("Lou"), "/app/achievements", {
    geolocation: { latitude: lille.lat - 0.01, longitude: lille.lng },
  });
  await expect(page.getByRole("link", { name: /Comptoir 1/ })).toHaveCount(3);
  await page
    .getByRole("link", { name: /0 of \d · Comptoir 1/ })
    .first()
    .click();
  await expect(page.getByRole("button", { name: "Comptoir 1", exact: true })).toBeVisible();
});
