import { createClaim } from "@dish/domain/business/claims";
import { getPlace } from "@dish/domain/places/endpoints";
import { getSharePhoto } from "@dish/domain/places/shared-dish";
import { expect, expectAccessible, test } from "./support/test";

const DESKTOP = { viewport: { width: 1280, height: 800 } };

test("a place with no dish shows its details, and leads to a review", async ({ server, open }) => {
  const { id } = await server.place("Udon Hoshi", {
    cuisine: "japanese",
    openingHours: "24/7",
    phone: "+33 1 99 00 10 10",
    diets: ["vegan"],
  });
  const page = await open(await server.person("Ada"), `/app/place/${id}`);
  await expect(page.getByText("Vegan options")).toBeVisible();
  await expect(page.getByText("No dish rated yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Call +33 1 99 00 10 10" })).toBeVisible();
  await page.getByRole("button", { name: "Open", exact: true }).click();
  await expect(page.getByText("All day")).toHaveCount(7);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Rate a dish here" }).click();
  await expect(page).toHaveURL(new RegExp(`/review/new\\?placeId=${id}`));
});

test("a diner reports a place as listed twice, and a moderator merges the two", async ({
  server,
  open,
}) => {
  const twin = await server.place("Le Jumeau");
  const kept = await server.place("Le Jumeau", { address: "3 rue Haute" });
  const diner = await open(await server.person("Ben"), `/app/place/${twin.id}`);
  await diner.getByRole("button", { name: /^Something wrong/ }).click();
  await diner.getByRole("radio", { name: "Listed twice" }).click();
  await diner.getByRole("button", { name: "Send report" }).click();
  await expect(diner.getByText("A moderator will look at it.")).toBeVisible();

  const moderator = await server.moderator();
  const office = await open(moderator, "/office/reports", DESKTOP);
  await office.getByRole("button", { name: "Merge" }).click();
  await office.getByRole("radio", { name: /3 rue Haute/ }).click();
  await office.getByRole("dialog").getByRole("button", { name: "Merge" }).click();
  await expect(office.getByRole("article")).toContainText("3 rue Haute");
  expect((await moderator.call(getPlace, { params: { id: twin.id } })).id).toBe(kept.id);
});

test("an owner corrects their hours, and their website waits for a check", async ({
  server,
  open,
}) => {
  const owner = await server.person("Cléo");
  const { id } = await server.place("Chez Cléo");
  await owner.call(createClaim, { body: { placeId: id, mediaId: await owner.upload() } });
  await server.approveAll();
  const page = await open(owner, "/app/business");
  await page.getByRole("radio", { name: "Details" }).click();
  await page.getByLabel("Website").fill("cleo.example.org");
  await page.getByLabel("Monday", { exact: true }).fill("noon");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Write hours such as")).toBeVisible();
  await page.getByLabel("Monday", { exact: true }).fill("12h-14h30");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Being checked.")).toBeVisible();
  expect(await owner.call(getPlace, { params: { id } })).toMatchObject({
    openingHours: "Mo 12:00-14:30",
    website: null,
  });
});

test("a stranger sees a shared dish, with the photo that its author chose to show", async ({
  server,
  open,
}) => {
  const author = await server.person("Dora");
  const { dishId } = await server.publishReview(author, { dishName: "Aligot" });
  const { photo } = await author.call(getSharePhoto, { params: { id: dishId } });
  const page = await open(null, `/dish/${dishId}?photo=${photo}`);
  await expect(page.getByRole("main")).toContainText(/Aligot.*4\.0.*1 review.*Chez Test/);
  await expect(page.getByRole("img", { name: "Aligot" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Directions" })).toHaveAttribute("href", /48\.857/);
  await expect(page.getByText("Dora")).toHaveCount(0);
  await expectAccessible(page);
});
