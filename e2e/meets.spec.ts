import { acceptRequest, getMeet, joinMeet, leaveMeet } from "@dish/domain/meets/endpoints";
import { markInterest } from "@dish/domain/people/endpoints";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { button, choice, hostWithDish, meetOf, words } from "./support/meets";
import { expect, expectAccessible, test } from "./support/test";

test("with no dish to host, the way leads to a first review", async ({ server, open }) => {
  const page = await open(await server.person("Una"), "/app/meet/new");
  await button(page, "Dish, Pick a dish").click();
  await button(page, "Rate a dish").click();
  await expect(page).toHaveURL(/review\/new/);
});

test("with no meet nearby, there is nothing to filter", async ({ server, open }) => {
  const page = await open(await server.person("Ugo"), "/app/meets");
  await expect(words(page, "No table has a free seat nearby.")).toBeVisible();
  await expect(choice(page, /^(All|Tomorrow)$/)).toHaveCount(0);
});

test("a full table is found by its day, waited for, and its freed seat taken", async ({
  server,
  open,
}) => {
  const { host, dishId } = await hostWithDish(server, "Wanda", "Garbure");
  const [guest, next] = [await server.person("Gil"), await server.person("Nell")];
  const startsAt = addMs(server.now(), 5 * DAY_MS).toISOString();
  const params = await meetOf(server, host, { dishId, seats: 2, startsAt });
  await guest.call(joinMeet, { params });
  const page = await open(next, "/app/meets");
  await page.getByRole("checkbox", { name: "Full tables too" }).click();
  await choice(page, "Tomorrow").click();
  await expect(words(page, "No such meet nearby.")).toBeVisible();
  await choice(page, "Tomorrow").click();
  await page.getByRole("link", { name: /Garbure.*Full/ }).click();
  await button(page, "Join the waitlist").click();
  await expect(words(page, "You are first in line.")).toBeVisible();
  await guest.call(leaveMeet, { params });
  await expect(words(page, "Held for you until")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Take my seat").click();
  await expect(words(page, "Your table word")).toBeVisible();
});

test("a time is picked on the place's clocks, and a bad one keeps the form", async ({
  server,
  open,
}) => {
  const { host, dishId } = await hostWithDish(server, "Nora", "Cassoulet");
  const page = await open(host, `/app/meet/new?dishId=${dishId}`, {
    timezoneId: "America/New_York",
  });
  const time = page.getByLabel("Date and time");
  await time.fill("2020-01-01T20:00");
  await button(page, "Continue").click();
  await expect(words(page, "Pick a time at least an hour from now.")).toBeVisible();
  await expectAccessible(page);
  await time.fill(
    `${addMs(server.now(), 3 * DAY_MS)
      .toISOString()
      .slice(0, 10)}T20:00`,
  );
  await button(page, "Continue").click();
  await expect(words(page, "20:00 Paris time")).toBeVisible();
  await button(page, "Continue").click();
  await page.getByRole("textbox").fill("Typed before a reload");

  await page.reload();
  await expect(time).toHaveValue(/T20:00$/);
  await button(page, "Continue").click();
  await button(page, "Continue").click();
  await button(page, "Host this meet").click();
  await expect(words(page, "Typed before a reload")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("link", { name: /Cassoulet.*20:00 Paris time/ })).toBeVisible();
});

test("a host invites, and a guest turns up, until the meet is cancelled", async ({
  server,
  open,
}) => {
  const { host, dishId } = await hostWithDish(server, "Ivo", "Choucroute", 10);
  const guest = await server.person("Rita");
  await server.publishReview(guest, { dishId });
  const startsAt = addMs(server.now(), HOUR_MS + MINUTE_MS).toISOString();
  const { id } = await meetOf(server, host, { dishId, startsAt });
  const hosting = await open(host, `/app/meet/${id}`);
  await button(hosting, "Invite someone").click();
  await button(hosting, "Invite Rita for 20 coins").click();
  await expect(words(hosting, "You have 0.")).toBeVisible();
  await expectAccessible(hosting);
  await hosting.keyboard.press("Escape");

  const permissions = ["clipboard-read", "clipboard-write"];
  const joining = await open(guest, `/app/meet/${id}`, { permissions });
  await expect(words(joining, "Ivo invited you personally")).toBeVisible();
  await button(joining, "Join").click();
  await words(joining, "Your table word").waitFor();
  await expect(choice(joining, "Running late")).toHaveCount(0);
  await joining.clock.setSystemTime(addMs(server.now(), 10 * MINUTE_MS));
  await joining.reload();
  await choice(joining, "Running late").click();
  await expect(hosting.getByRole("button", { name: /Rita.*Running late/ })).toBeVisible();
  await expect(button(joining, "Directions")).toBeInViewport();
  await expect(button(joining, "Invite someone")).not.toBeInViewport();
  await button(joining, "Copy my plan").click();
  await expect
    .poll(() => joining.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Choucroute at Chez Test[\s\S]*With: Ivo/);
  const download = joining.waitForEvent("download");
  await button(joining, "Add to calendar").click();
  expect((await download).suggestedFilename()).toMatch(/^meet-.*\.ics$/);

  await button(hosting, "Cancel meet").click();
  await button(hosting, "Yes, cancel it").click();
  await expect(words(joining, "This meet was cancelled")).toBeVisible();
});

test("a mutual interest plans a meet for the two of them", async ({ server, open }) => {
  const { host } = await hostWithDish(server, "Paul", "Quenelle");
  const match = await server.person("Mira");
  await host.call(markInterest, { body: { toId: match.id } });
  await match.call(markInterest, { body: { toId: host.id } });
  const page = await open(host, `/app/person/${match.id}`);
  await button(page, "Plan a meet").click();
  await button(page, "Dish, Pick a dish").click();
  await page.getByRole("searchbox").fill("quenele");
  await page.getByRole("dialog").getByRole("button", { name: "Quenelle" }).click();
  await page.getByLabel("Date and time").waitFor();
  await button(page, "Continue").click();
  await button(page, "Continue").click();
  await button(page, "Send the invitation").click();
  await expect(words(page, "Just the two of you")).toBeVisible();
  const theirs = await open(match, "/app/meets");
  await expect(words(theirs, "Paul planned this for the two of you")).toBeVisible();
});

test("acceptance 7: a fourth join in 30 days shows the limit and the Premium offer", async ({
  server,
  open,
}) => {
  const { host, dishId } = await hostWithDish(server, "Hélène", "Aligot");
  const guest = await server.person("Gus");
  for (let joined = 0; joined < 3; joined++) {
    await guest.call(joinMeet, { params: await meetOf(server, host, { dishId }) });
  }
  const { id } = await meetOf(server, host, { dishId });
  const page = await open(guest, `/app/meet/${id}`);
  await button(page, "Join").click();

  const limit = page.getByRole("dialog", { name: "You have joined 3 meets in 30 days" });
  const freeAgain = addMs(server.now(), 30 * DAY_MS).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "short",
    timeZone: "Europe/Paris",
  });
  await expect(limit).toContainText(`Your next free join is on ${freeAgain}`);
  await expect(limit).toContainText("Unlimited joins with Premium");
  await expectAccessible(page);
  await button(page, "Get Premium").click();
  await expect(page).toHaveURL(/\/shop\?for=premium$/);
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText("Premium");
  expect((await guest.call(getMeet, { params: { id } })).myRole).toBeNull();
});

test("acceptance 9: once A blocks B, B's review and profile go, and B cannot join", async ({
  server,
  open,
}) => {
  const { host: ana, dishId } = await hostWithDish(server, "Ana", "Tartiflette");
  const ben = await server.person("Ben");
  await server.publishReview(ben, { dishId, text: "Too much cheese" });
  const { id } = await meetOf(server, ana, { dishId });
  const bens = await open(ben, `/app/meet/${id}`);
  await button(bens, "Join").waitFor();

  const anas = await open(ana, `/app/dish/${dishId}`);
  await expect(words(anas, "Too much cheese")).toBeVisible();
  await button(anas, "Report or block: review by Ben").click();
  await anas.getByRole("button", { name: /^Block/ }).click();
  await anas
    .getByRole("dialog", { name: "Block Ben?" })
    .getByRole("button", { name: "Block" })
    .click();
  await expect(anas.getByRole("article")).toHaveCount(1);
  await expect(words(anas, "Too much cheese")).toHaveCount(0);
  await anas.goto(`/app/person/${ben.id}`);
  await expect(words(anas, "Nothing here")).toBeVisible();

  await bens.reload();
  await expect(words(bens, "Nothing here")).toBeVisible();
  await expect(button(bens, "Join")).toHaveCount(0);
  await expect(ben.call(joinMeet, { params: { id } })).rejects.toThrow("404");
});

// Last, because it moves the server's clock ahead of the browsers'.
test("acceptance 8: a romantic meet that is done adds no participation", async ({
  server,
  open,
}) => {
  const { host, dishId } = await hostWithDish(server, "Romy", "Soufflé");
  const guest = await server.person("Jo");
  const page = await open(guest, "/app/profile");
  async function attend(type: "friendly" | "romantic") {
    const { id } = await meetOf(server, host, { dishId, type });
    await guest.call(joinMeet, { params: { id } });
    if (type === "romantic") await host.call(acceptRequest, { params: { id, userId: guest.id } });
    await server.advance(5 * HOUR_MS + 1000);
  }
  const participations = words(page, /^participations?$/).locator("..");
  await attend("friendly");
  await expect(participations).toHaveText(/^1/);

  await attend("romantic");
  await page.goto("/app/meets");
  await expect(page.getByRole("link", { name: /Romantic.*Finished/ })).toBeVisible();
  await expect(button(page, "Rate this dish")).toBeVisible();
  await expect(words(page, "Want to see someone again?")).toBeVisible();
  await button(page, "Put this away").click();
  await expect(button(page, "Stay in touch with Romy")).toBeVisible();
  await page.goto("/app/profile");
  await expect(participations).toHaveText(/^1/);
});
