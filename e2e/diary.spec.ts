import { picture } from "@dish/api/tests/support/pictures";
import { spendCoins } from "@dish/domain/coins/endpoints";
import { editReview, listVisits } from "@dish/domain/reviews/endpoints";
import sharp from "sharp";
import { fillReview, submitButton } from "./support/review-form";
import { expect, expectAccessible, test } from "./support/test";

const LYON = { lat: 45.7675, lng: 4.8335 };
const SENT = { name: "Sent. Visible once checked" };

/** A portrait, as a phone in Lyon saves it. */
async function holidayPhoto(name: string) {
  const buffer = await sharp(await picture(name))
    .resize(300, 400, { fit: "fill" })
    .withExif({
      IFD2: { DateTimeOriginal: "2024:08:12 20:15:00" },
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "45/1 46/1 3/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "4/1 50/1 1/1",
      },
    })
    .jpeg()
    .toBuffer();
  return { name, mimeType: "image/jpeg", buffer };
}

test("old photos get a draft each, with their day and place, and send only their frame", async ({
  server,
  open,
}) => {
  await server.place("Chez Paris");
  await server.place("Bouchon des Pentes", { ...LYON, cuisine: "french" });
  const ana = await server.person("Ana");
  const page = await open(ana, "/app/review/new");
  // Playwright does not show a request's files, so they are noted as they are added to its form.
  const uploads = await page.evaluateHandle(() => {
    const files: Blob[] = [];
    FormData.prototype.append = new Proxy(FormData.prototype.append, {
      apply(append, form, parts) {
        files.push(parts[1]);
        return Reflect.apply(append, form, parts);
      },
    });
    return files;
  });
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add several photos" }).click();
  await (await chooser).setFiles(await Promise.all(["a.jpg", "b.jpg"].map(holidayPhoto)));
  await expect(page.getByText("Eaten 12 Aug 2024, as the photo says")).toBeVisible();
  await page.getByRole("button", { name: /^Place/ }).click();
  const places = page.getByRole("dialog").getByRole("button", { name: /Bouchon|Chez Paris/ });
  await expect(places.first()).toContainText("Bouchon des Pentes");
  await places.first().click();
  await page.getByRole("radio", { name: "5 stars" }).click();
  await page.getByRole("textbox", { name: "Dish" }).fill("Quenelle");
  await expect(page.getByRole("radio", { name: "French" })).toBeChecked();
  await page.getByRole("button", { name: "Add the price and tags" }).click();
  await page.getByRole("textbox", { name: "Price paid (EUR)" }).fill("18,50");
  await page.getByRole("checkbox", { name: "Spicy" }).click();
  await expectAccessible(page);
  await submitButton(page).click();
  await expect(page.getByRole("heading", SENT)).toBeVisible();
  await expect(page.getByRole("button", { name: /Invite me to French meals/ })).toBeVisible();
  const bytes = await uploads.evaluate(async (files) => [
    ...new Uint8Array(await new Blob(files).arrayBuffer()),
  ]);
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect([width, height, exif]).toEqual([300, 225, undefined]);

  await page.getByRole("button", { name: "Next photo (1 left)" }).click();
  await expect(page.getByRole("button", { name: "Place, Bouchon des Pentes" })).toBeVisible();
  await page.getByRole("radio", { name: "3 stars" }).click();
  await page.getByRole("textbox", { name: "Dish" }).fill("Tarte praline");
  await submitButton(page).click();
  await expect(page.getByRole("heading", SENT)).toBeVisible();
  expect((await ana.call(listVisits)).items).toMatchObject([
    { dishName: "Tarte praline", eatenOn: "2024-08-12", price: null },
    { dishName: "Quenelle", eatenOn: "2024-08-12", price: 18.5, tags: ["spicy"] },
  ]);
});

test("a listed dish's exact name adds a visit, and the diary keeps and finds both", async ({
  server,
  open,
}) => {
  const ana = await server.person("Ana");
  const first = { dishName: "Phở tái", rating: 2, text: "Lukewarm", eatenOn: "2024-03-02" };
  const { placeId } = await server.publishReview(ana, first);
  const page = await open(ana, `/app/review/new?placeId=${placeId}`);
  await fillReview(page, { dish: "pho tai", stars: 5 });
  await submitButton(page).click();
  await expect(page.getByRole("heading", SENT)).toBeVisible();
  await server.approveAll();

  await page.goto("/app/my-reviews");
  const tiles = page.getByRole("button", { name: /^Phở tái/ });
  await expect(tiles).toHaveText([/5.*2nd time/, /2$/]);
  await expect(page.getByText("1 plate · 1 new cuisine")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("searchbox", { name: "Search my meals" }).fill("lukewarm");
  await expect(tiles).toHaveCount(1);
  await tiles.click();
  await expect(page.getByText("Only you see this visit.")).toBeVisible();
  await expectAccessible(page);
});

test("editing continues the edit that waits, and deleting warns of the boost", async ({
  server,
  open,
}) => {
  const ana = await server.person("Ana", { coins: 50 });
  const { id } = await server.publishReview(ana, { dishName: "Aligot", text: "Old words" });
  await ana.call(spendCoins, { body: { kind: "boost", refId: id } });
  await ana.call(editReview, { params: { id }, body: { rating: 5, text: "Waiting words" } });
  const page = await open(ana, `/app/review/${id}/edit`);
  await expect(page.getByRole("textbox", { name: "Your words" })).toHaveValue("Waiting words");

  await page.goto("/app/my-reviews");
  await page.getByRole("button", { name: /^Aligot.*Edit waiting/ }).click();
  await page.getByRole("button", { name: "Withdraw" }).click();
  await expect(page.getByText("Your edit is being checked.")).toBeHidden();
  await page.getByRole("button", { name: "Delete the review" }).click();
  await expect(page.getByText("its coins are not refunded")).toBeVisible();
});

test("Rate this dish does not open on a draft that became another dish's", async ({
  server,
  open,
}) => {
  const { dishId } = await server.publishReview(await server.person("Ben"), { dishName: "Flan" });
  const page = await open(await server.person("Ana"), `/app/review/new?dishId=${dishId}`);
  await page.getByRole("radio", { name: "2 stars" }).click();
  await page.reload();
  await expect(page.getByText("This is your draft.")).toBeVisible();
  await page.getByRole("textbox", { name: "Dish" }).fill("Cassoulet");
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Dish" })).toHaveValue("Flan");
});

test("a moderator files a misspelt dish under the listed one", async ({ server, open }) => {
  const listed = await server.publishReview(await server.person("Ben"), {
    dishName: "Bœuf bourguignon",
  });
  const ana = await server.person("Ana");
  await server.postReview(ana, { placeId: listed.placeId, dishName: "Boeuf bourgignon" });
  const page = await open(await server.person("Maya", { moderator: true }), "/office");
  await page.getByRole("button", { name: "File under “Bœuf bourguignon”" }).click();
  await expect(page.getByText("New dish")).toBeHidden();
  // The card leaves before the server has answered.
  await expect
    .poll(() => ana.call(listVisits))
    .toMatchObject({ items: [{ dishId: listed.dishId }] });
});
