import { createClaim } from "@dish/domain/business/claims";
import { DAY_MS } from "@dish/domain/time/durations";
import type { Page } from "@playwright/test";
import type { TestServer } from "./support/server";
import { choosePhoto } from "./support/steps";
import { expect, expectAccessible, test } from "./support/test";

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();

async function ownerOf(server: TestServer, placeName: string) {
  const owner = await server.person("Giulia");
  const { id: placeId } = await server.place(placeName);
  await owner.call(createClaim, { body: { placeId, mediaId: await owner.upload() } });
  await server.approveAll();
  return owner;
}

test("a place is claimed on the website, and its owner's reply reaches a diner", async ({
  server,
  open,
}) => {
  const [owner, diner] = [await server.person("Olga"), await server.person("Dan")];
  const place = await server.place("Café des Œillets", { address: "3 rue des Marmitons" });
  const { dishId } = await server.publishReview(diner, {
    placeId: place.id,
    dishName: "Pissaladière",
    text: "A little salty.",
  });

  const website = await open(owner, "/claim");
  await press(website, "Send claim");
  await expect(website.getByRole("main").getByRole("alert")).toHaveCount(2);
  await website.getByRole("button", { name: /^Your place/ }).click();
  await website.getByRole("searchbox").fill("cafe oeillets");
  await website.getByRole("button", { name: /Café des Œillets/ }).click();
  await press(website, "Add a picture of the proof");
  await choosePhoto(website.getByRole("button", { name: "Choose from the gallery" }));
  await expect(website.getByText("Proof added")).toBeVisible();
  await expectAccessible(website);
  await press(website, "Send claim");
  await expect(website.getByText("Being checked", { exact: true })).toBeInViewport();

  const app = await open(owner, "/app/claim");
  await expect(app.getByText("Being checked", { exact: true })).toBeVisible();
  const office = await open(await server.moderator(), "/office");
  const card = office.getByRole("article", { name: "Waiting for a decision" });
  await expect(card).toContainText("Café des Œillets");
  await card.getByRole("button", { name: /Approve/ }).click();
  const told = app.getByText("Your claim is approved");
  await expect(told).toBeVisible();
  await expect(app.getByText("You are the owner")).toBeVisible();
  await website.locator("html").dispatchEvent("visibilitychange");
  await expect(website.getByText("You are the owner")).toBeVisible();
  // axe would measure the toast while it fades.
  await expect(told).toBeHidden({ timeout: 15_000 });
  await expectAccessible(app);

  await press(app, "Open business mode");
  await press(app, "Reply");
  await app.getByRole("textbox", { name: "Your reply" }).fill("Fewer anchovies from now on.");
  await press(app, "Send reply");
  await expect(app.getByText("Your reply, visible once checked")).toBeVisible();
  await expect(app.getByRole("article")).toContainText(diner.displayName);
  await expectAccessible(app);
  await app.getByRole("radio", { name: "Highlights" }).click();
  await app.getByRole("switch", { name: "Pissaladière" }).click();
  await expect(app.getByText("1 of 3 highlights in use")).toBeVisible();
  await expectAccessible(app);
  await app.getByRole("radio", { name: "Statistics" }).click();
  await expect(app.getByText(/^1 review since/)).toBeVisible();
  await expectAccessible(app);

  await server.approveAll();
  const dish = await open(diner, `/app/dish/${dishId}`);
  await expect(dish.getByRole("article")).toContainText("Café des Œillets replied");
  await expect(dish.getByRole("article")).toContainText("Fewer anchovies from now on.");
  await expect(dish.getByText("Highlighted", { exact: true })).toBeVisible();

  await app.getByRole("radio", { name: "Reviews" }).click();
  await press(app, "Delete reply");
  await app.getByRole("dialog").getByRole("button", { name: "Delete reply" }).click();
  await expect(app.getByRole("article")).not.toContainText("Fewer anchovies");
});

test("acceptance 12: an offer shows its terms and privacy links before paying", async ({
  server,
  open,
}) => {
  const page = await open(await ownerOf(server, "Trattoria Prova"), "/app/business");
  await page.getByRole("radio", { name: "Offers" }).click();

  for (const name of ["Yearly subscription", "Monthly subscription"]) {
    const offer = page.getByRole("group", { name });
    const pay = offer.getByRole("button", { name: /^Pay €\d+\.\d\d$/ });
    await pay.scrollIntoViewIfNeeded();
    for (const linkName of ["Terms of this offer", "Privacy policy"]) {
      const link = offer.getByRole("link", { name: linkName });
      await expect(link).toBeInViewport();
      expect((await link.boundingBox())?.y).toBeLessThan((await pay.boundingBox())?.y ?? 0);
    }
  }
  await expectAccessible(page);

  const monthly = page.getByRole("group", { name: "Monthly subscription" });
  for (const [name, heading] of [
    ["Terms of this offer", /terms/i],
    ["Privacy policy", /privacy/i],
  ] as const) {
    const opened = page.context().waitForEvent("page");
    await monthly.getByRole("link", { name }).click();
    const legal = await opened;
    await expect(legal.getByRole("heading", { level: 1 })).toHaveText(heading);
    await legal.close();
  }

  await monthly.getByRole("button", { name: /^Pay/ }).click();
  await expect(page.getByText(/^Active, and paid until/)).toBeVisible();
  await press(page, "Cancel subscription");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel subscription" }).click();
  await expect(page.getByText(/^Cancelled\. It runs until/)).toBeVisible();

  await server.advance(32 * DAY_MS);
  await page.reload();
  await page.getByRole("radio", { name: "Offers" }).click();
  await expect(page.getByText(/^Cancelled\. It ended on/)).toBeVisible();
});
