import { listPins } from "@dish/domain/dishes/endpoints";
import { getReview, listOwnReviews, listPersonReviews } from "@dish/domain/reviews/endpoints";
import sharp from "sharp";
import { choosePlace, fillReview, submitButton } from "./support/review-form";
import { PARIS } from "./support/reviews";
import { choosePhoto } from "./support/steps";
import { expect, expectAccessible, test } from "./support/test";

const geolocation = { latitude: PARIS.lat, longitude: PARIS.lng };

test("acceptance 2: a review is pending for its author, hidden from others, then a pin", async ({
  server,
  open,
}) => {
  const [ana, ben] = [await server.person("Ana"), await server.person("Ben")];
  const page = await open(ana, "/app/", { geolocation });
  await page.getByRole("button", { name: "Rate a dish" }).click();
  await fillReview(page, { dish: "Chakchouka", stars: 4, cuisine: "French" });
  await page.getByRole("button", { name: /^Place/ }).click();
  await page.getByRole("searchbox", { name: "Search for a place" }).fill("Café des Oliviers");
  await page.getByRole("button", { name: "Add a missing place" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Add this place" }).click();
  await submitButton(page).click();
  await expect(page.getByRole("heading", { name: "Sent. Visible once checked" })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "My reviews" }).click();
  const tile = page.getByRole("button", { name: /Chakchouka/ });
  await expect(tile).toContainText("Being checked");
  await expectAccessible(page);

  const [pending] = (await ana.call(listOwnReviews)).items;
  await expect(ben.call(getReview, { params: { id: pending?.id ?? "" } })).rejects.toThrow("404");
  expect((await ben.call(listPersonReviews, { params: { id: ana.id }, query: {} })).items).toEqual(
    [],
  );
  expect((await ben.call(listPins, { query: { bbox: "2,48,3,49" } })).items).toEqual([]);

  await server.approveAll();
  await expect(page.getByText("Your review is published")).toBeVisible();
  const map = await open(ben, "/app/", { geolocation });
  await expect(
    map.getByRole("button", { name: "Chakchouka at Café des Oliviers, rated 4.0 from 1 review" }),
  ).toBeVisible();
});

test("acceptance 3: Submit stays disabled until there is a photo", async ({ server, open }) => {
  const place = await server.place("Maison Lotus");
  const { dishId } = await server.publishReview(await server.person("Ben"), {
    placeId: place.id,
    dishName: "Phở tái",
  });
  const page = await open(await server.person("Ana"), `/app/review/new?dishId=${dishId}`);
  await expect(page.getByRole("textbox", { name: "Dish" })).toHaveValue("Phở tái");
  await page.getByRole("radio", { name: "5 stars" }).click();
  await page.getByRole("textbox", { name: "Your words" }).fill("A broth worth the queue.");
  await expect(submitButton(page)).toBeDisabled();
  await expectAccessible(page);

  await choosePhoto(page.getByRole("button", { name: "Gallery" }));
  await expect(submitButton(page)).toBeEnabled();
});

test("a near-duplicate is caught, the crop is sent, and the next dish keeps the place", async ({
  server,
  open,
}) => {
  const place = await server.place("Le Bœuf Couronné");
  const listed = await server.publishReview(await server.person("Ben"), {
    placeId: place.id,
    dishName: "Crème brûlée",
  });
  const ana = await server.person("Ana");
  const page = await open(ana, "/app/review/new");
  await fillReview(page, { dish: "creme brule", stars: 5, cuisine: "French" });
  await page.getByRole("button", { name: /^Place/ }).click();
  await expect(page.getByRole("link", { name: "© OpenStreetMap contributors" })).toBeVisible();
  await choosePlace(page, "boeuf", "Le Bœuf Couronné");

  await page.getByRole("button", { name: "Crop" }).click();
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Done" }).click();

  await submitButton(page).click();
  await expect(page.getByText("Choose a listed dish below")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /Crème brûlée/ }).click();
  await submitButton(page).click();
  await expect(page.getByRole("heading", { name: "Sent. Visible once checked" })).toBeVisible();

  const [review] = (await ana.call(listOwnReviews)).items;
  expect(review).toMatchObject({ dishId: listed.dishId, rating: 5 });
  const sent = await (await fetch(review?.photoUrl ?? "")).arrayBuffer();
  expect(await sharp(sent).metadata()).toMatchObject({ width: 320, height: 240 });

  await page.getByRole("button", { name: "Add another dish" }).click();
  await expect(page.getByRole("button", { name: "Place, Le Bœuf Couronné" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Dish" })).toBeEmpty();
});

test("a rejection is heard on next opening the app, then mended, resent and deleted", async ({
  server,
  open,
}) => {
  const ana = await server.person("Ana");
  await server.postReview(ana, { dishName: "Tartiflette", text: "Call me on 0612345678" });
  const page = await open(ana, "/app/notifications");
  await expect(page.getByText("Nothing yet")).toBeVisible();
  await page.goto("about:blank");
  await server.rejectAll("Remove the phone number");

  await page.goto("/app/my-reviews");
  await expect(page.getByText("Your review was not published")).toBeVisible();
  await page.goto("/app/notifications");
  await expect(page.getByRole("img", { name: "Unread" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /Your review was not published/ }).click();

  const tile = page.getByRole("button", { name: /Tartiflette.*Chez Test/ });
  await tile.click();
  await expect(page.getByRole("link", { name: "How to appeal" })).toHaveAttribute(
    "href",
    /contact\?lang=en$/,
  );
  await page.getByRole("button", { name: "Mend and resend" }).click();
  await page.getByRole("textbox", { name: "Your words" }).fill("Proper reblochon.");
  await submitButton(page).click();
  await expect(page.getByRole("heading", { name: "Sent. Visible once checked" })).toBeVisible();
  const { items } = await ana.call(listOwnReviews);
  expect(items).toMatchObject([
    { status: "pending", text: "Proper reblochon.", photoUrl: expect.any(String) },
  ]);

  await page.getByRole("button", { name: "Done" }).click();
  await expect(tile).toContainText("Being checked");
  await tile.click();
  await page.getByRole("button", { name: "Delete the review" }).click();
  await expect(page.getByRole("heading", { name: "Delete this review?" })).toBeVisible();
  await page.getByRole("button", { name: "Delete the review" }).click();
  await expect(page.getByText("Your food diary starts here")).toBeVisible();
});
