import { getAccount, updateAccount } from "@dish/domain/account/endpoints";
import { createClaim } from "@dish/domain/business/claims";
import { putReply } from "@dish/domain/business/endpoints";
import { getDish } from "@dish/domain/dishes/endpoints";
import { getMeet, hostMeet } from "@dish/domain/meets/endpoints";
import { createReport, listQueue, resolveReports } from "@dish/domain/moderation/endpoints";
import { getReview } from "@dish/domain/reviews/endpoints";
import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/test";

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const DECISIONS = "**/moderation/queue/*/decision";

const cardOf = (page: Page) => page.getByRole("article", { name: "Waiting for a decision" });

/** A card takes no press until it has been on screen for a moment. */
async function pressOn(page: Page, shown: string, key: string) {
  await expect(cardOf(page)).toContainText(shown);
  await expect(cardOf(page).getByRole("button", { name: "Approve" })).toBeEnabled();
  await page.keyboard.press(key);
}

test("each keystroke decides one card, without waiting for the server", async ({
  server,
  open,
}) => {
  const [author, moderator] = [await server.person("Ada"), await server.moderator()];
  const place = { name: "Le Nouveau", lat: 48.86, lng: 2.35 };
  const reviews = [
    await server.postReview(author, { dishName: "Aligot", text: "Stretchy.", place }),
  ];
  for (const dishName of ["Blanquette", "Cassoulet", "Daube"]) {
    reviews.push(await server.postReview(author, { dishName }));
  }
  const page = await open(moderator, "/office", DESKTOP);
  const card = cardOf(page);
  await expect(card).toContainText(/Ada.*Aligot.*New dish.*Le Nouveau.*New place.*Stretchy\./);
  await expect(card.getByRole("img", { name: "The submitted photo" })).toBeVisible();
  await expectAccessible(page);

  let release = () => {};
  const held = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route(DECISIONS, (route) => held.then(() => route.continue()));

  // The second press is the key repeating while held down, which must approve nothing.
  await expect(card.getByRole("button", { name: "Approve" })).toBeEnabled();
  await page.keyboard.down("a");
  await expect(card).toContainText("Blanquette");
  await expect(card.getByRole("button", { name: "Approve" })).toBeEnabled();
  await page.keyboard.down("a");
  await page.keyboard.up("a");
  await expect(card).toContainText("Blanquette");
  await page.keyboard.press("j");
  await expect(card).toContainText("Cassoulet");
  await page.keyboard.press("k");
  await pressOn(page, "Blanquette", "a");

  await pressOn(page, "Cassoulet", "r");
  await expect(page.getByRole("dialog", { name: "Reject" })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press("1");

  await pressOn(page, "Daube", "r");
  await page.getByRole("dialog").waitFor();
  await page.keyboard.press("t");
  await page.keyboard.type("A dark jar, 2 of them");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  expect((await moderator.call(listQueue)).items).toHaveLength(4);

  release();
  await expect
    .poll(() => Promise.all(reviews.map(({ id }) => author.call(getReview, { params: { id } }))))
    .toMatchObject([
      { status: "approved" },
      { status: "approved" },
      { status: "rejected", rejectionReason: "The photo does not show the dish." },
      { status: "rejected", rejectionReason: "A dark jar, 2 of them" },
    ]);
});

test("every kind of content is decided and logged by name, and a lost decision comes back", async ({
  server,
  open,
}) => {
  const [bea, olga] = [await server.person("Bea"), await server.person("Olga")];
  const moderator = await server.moderator();
  const { id: placeId } = await server.place("Chez Olga");
  const { id, dishId } = await server.publishReview(bea, {
    placeId,
    dishName: "Flan",
    text: "Dry.",
  });
  await olga.call(createClaim, { body: { placeId, mediaId: await olga.upload() } });
  const startsAt = addMs(server.now(), 3 * HOUR_MS).toISOString();
  const meet = await bea.call(hostMeet, {
    body: { dishId, startsAt, type: "other", description: "Bring a poem" },
  });
  await bea.call(updateAccount, { body: { bio: "Fond of flans" } });
  await bea.call(updateAccount, { body: { mediaId: await bea.upload() } });
  const page = await open(moderator, "/office");
  const card = cardOf(page);
  const approve = async (shown: RegExp) => {
    await expect(card).toContainText(shown);
    const decided = page.waitForResponse(DECISIONS);
    await card.getByRole("button", { name: "Approve" }).click();
    expect((await decided).ok()).toBe(true);
  };

  await approve(/Meet.*Bea.*Flan.*Starts.*Bring a poem/);
  await approve(/Claim.*Olga.*Chez Olga/);
  await approve(/Bio.*Bea.*Fond of flans/);
  await expect(card.getByRole("img", { name: "The submitted photo" })).toBeVisible();
  await card.getByRole("button", { name: "Reject" }).click();
  await page.getByRole("button", { name: "The photo is not your own." }).click();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();

  await olga.call(putReply, { params: { id }, body: { text: "More caramel next time." } });
  await page.getByRole("radio", { name: "Reply" }).click();
  await page.route(DECISIONS, (route) => route.abort(), { times: 1 });
  await card.getByRole("button", { name: "Approve" }).click();
  await expect(page.locator("[data-sonner-toast]")).toBeVisible();
  await approve(/Reply.*Olga.*Flan.*Dry\..*More caramel/);
  expect((await bea.call(getMeet, { params: { id: meet.id } })).state).toBe("open");
  expect((await bea.call(getReview, { params: { id } })).ownerReply).toMatch(/^More caramel/);

  const target = { targetType: "dish", targetId: dishId, reason: "Gone" } as const;
  await bea.call(createReport, { body: target });
  await moderator.call(resolveReports, { body: { ...target, action: "retire" } });
  await page.getByRole("link", { name: "Dishes" }).click();
  await page.getByRole("button", { name: "Put back on the map" }).click();
  await expect(page.getByText("Off the map")).toBeHidden();

  await page.getByRole("link", { name: "Log" }).click();
  await expect(page.getByRole("listitem")).toContainText([
    /Back on the map.*Flan, Chez Olga/,
    /Taken off the map.*Flan, Chez Olga.*Gone/,
    /Approved.*Reply.*Flan · Olga/,
    /Rejected.*Profile photo.*Bea.*not your own.*By Morgan/,
    /Approved.*Bio.*Bea/,
    /Approved.*Claim.*Chez Olga · Olga/,
    /Approved.*Meet.*Flan · Bea/,
  ]);
});

test("reports are grouped, acted on and logged, and a suspension is lifted", async ({
  server,
  open,
}) => {
  const troll = await server.person("Troll");
  const { id: reviewId } = await server.publishReview(troll, { text: "Too salty." });
  for (const name of ["Cy", "Di"]) {
    const { call } = await server.person(name);
    const reason = `Rude to ${name}`;
    await call(createReport, { body: { targetType: "user", targetId: troll.id, reason } });
    await call(createReport, { body: { targetType: "review", targetId: reviewId, reason } });
  }
  const page = await open(await server.moderator(), "/office/reports", {
    ...DESKTOP,
    colorScheme: "dark",
  });
  const groups = page.getByRole("article");
  await expect(groups).toHaveText([
    /Troll.*2 reports.*Rude to Di.*Rude to Cy/,
    /Too salty.*2 reports/,
  ]);
  await expectAccessible(page);

  await groups.last().getByRole("button", { name: "Dismiss" }).click();
  await expect(groups).toHaveCount(1);
  // Troll has neither a bio nor a photo to remove.
  await expect(groups.getByRole("button")).toHaveText([
    "Dismiss",
    /^Suspend the/,
    /^Suspend, and/,
    /^Reset/,
  ]);
  await page.getByRole("button", { name: "Suspend the account" }).click();
  await page.getByRole("button", { name: "Harassment" }).click();
  await expect(page.getByText("No open reports")).toBeVisible();
  expect((await troll.call(getAccount)).suspensionReason).toMatch(/^Harassment/);

  await page.getByRole("link", { name: "Suspended" }).click();
  await expect(page.getByRole("listitem")).toContainText("Troll");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Lift the suspension" }).click();
  await page.getByRole("button", { name: "The appeal was upheld." }).click();
  await expect(page.getByText("Nobody is suspended")).toBeVisible();
  expect((await troll.call(getAccount)).suspensionReason).toBeNull();

  await page.getByRole("link", { name: "Log" }).click();
  await expect(page.getByRole("listitem")).toContainText([
    /Suspension lifted.*Troll.*appeal was upheld.*Morgan/,
    /Suspended.*Troll.*Harassment/,
    /Reports dismissed.*Soupe à l’oignon, Chez Test · Troll/,
  ]);
  await expectAccessible(page);
});

test("a misspelt dish is merged into the right one, which is then renamed", async ({
  server,
  open,
}) => {
  const { id: placeId } = await server.place("Trattoria Due");
  const [eli, fay] = [await server.person("Eli"), await server.person("Fay")];
  const { dishId } = await server.publishReview(eli, { placeId, dishName: "Tiramisu", rating: 5 });
  await server.publishReview(fay, { placeId, dishName: "Tiramissou", rating: 4 });
  const page = await open(await server.moderator(), "/office/dishes", DESKTOP);
  const rows = page.getByRole("listitem");
  const dialog = page.getByRole("dialog");

  await page.getByRole("searchbox").fill("trattoria due");
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);
  await rows.filter({ hasText: "Tiramissou" }).getByRole("button", { name: "Merge" }).click();
  await dialog.getByRole("radio", { name: "Tiramisu" }).click();
  await dialog.getByRole("button", { name: "Merge" }).click();
  await expect(rows).toHaveText([/Tiramisu.*2 reviews/]);

  await page.getByRole("button", { name: "Rename" }).click();
  await dialog.getByLabel("Name", { exact: true }).fill("Tiramisù classico");
  await dialog.getByLabel("Cuisine").selectOption("italian");
  await dialog.getByRole("button", { name: "Save" }).click();
  await expect(rows).toHaveText([/Tiramisù classico/]);
  await expect(page.getByRole("button", { name: "Rename" })).toBeFocused();
  expect(await eli.call(getDish, { params: { id: dishId } })).toMatchObject({
    cuisine: "italian",
    avgRating: 4.5,
  });
});

test("a double press decides one card, which can be taken down, and its author reads why in French", async ({
  server,
  open,
}) => {
  const author = await server.person("Hal");
  const reviews: { id: string }[] = [];
  for (const dishName of ["Escargots", "Flamiche", "Garbure"]) {
    reviews.push(await server.postReview(author, { dishName }));
  }
  const statuses = async () =>
    (await Promise.all(reviews.map(({ id }) => author.call(getReview, { params: { id } })))).map(
      ({ status }) => status,
    );
  const page = await open(await server.moderator(), "/office", DESKTOP);
  await expect(page).toHaveTitle(/^\(3\) Back office/);
  await cardOf(page).getByRole("button", { name: "Approve" }).dblclick({ delay: 50 });
  await pressOn(page, "Flamiche", "a");
  await page.keyboard.press("a");
  await expect(page.getByRole("link", { name: "Queue" })).toHaveText("Queue1");
  await expect(page.getByRole("button", { name: "Take down" })).toHaveCount(2);
  expect(await statuses()).toEqual(["approved", "approved", "pending"]);

  await pressOn(page, "Garbure", "u");
  await expectAccessible(page);
  await page.keyboard.press("a");
  await page.keyboard.press("1");
  await expect.poll(statuses).toEqual(["approved", "rejected", "pending"]);

  await page.getByRole("link", { name: "Overview" }).click();
  await expect(page.getByRole("row", { name: /^Review 1 / })).toBeVisible();
  await expectAccessible(page);

  const app = await open(author, "/app/notifications", { locale: "fr-FR" });
  await expect(app.getByText(/Flamiche · La photo ne montre pas/)).toBeVisible();
});

test("someone who is not a moderator sees no queue", async ({ server, open }) => {
  const diner = await server.person("Gus");
  const page = await open(diner, "/office");
  await expect(page.getByRole("heading", { name: "For moderators only" })).toBeVisible();
  await expect(page.getByText(diner.id)).toBeVisible();
  await expect(page.getByRole("link", { name: "Reports" })).toBeHidden();
});
