import { readFile } from "node:fs/promises";
import { getAccount, updateAccount } from "@dish/domain/account/endpoints";
import { listCoinTransactions } from "@dish/domain/coins/endpoints";
import { createFriendLink } from "@dish/domain/people/endpoints";
import type { Page } from "@playwright/test";
import type { TestServer } from "./support/server";
import { choosePhoto, signInAs, signUp } from "./support/steps";
import { expect, expectAccessible, test } from "./support/test";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

async function personWithPhoto(server: TestServer, name: string) {
  const person = await server.person(name);
  await person.call(updateAccount, { body: { mediaId: await person.upload() } });
  await server.approveAll();
  return person;
}

test("acceptance 4: with 10 coins, Unlock photo opens the Shop and spends nothing", async ({
  server,
  open,
}) => {
  const ana = await personWithPhoto(server, "Ana");
  const tom = await server.person("Tom", { coins: 10 });
  const page = await open(tom, `/app/person/${ana.id}`);
  await button(page, /^Unlock photo/).click();

  await expect(page.getByRole("heading", { name: "Shop" })).toBeVisible();
  await expect(page.getByText("You have 10 coins")).toBeVisible();
  expect((await tom.call(getAccount)).coins).toBe(10);
  await expectAccessible(page);

  await button(page, "Buy 600 coins for €9.99").click();
  await button(page, /^A week of Premium/).click();
  await button(page, "Spend 200 coins").click();
  await expect(page.getByText("You have 410 coins")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("img", { name: "Photo of Ana", exact: true })).toBeVisible();
});

test("acceptance 5: with 30 coins, Unlock photo clears it and leaves 0", async ({
  server,
  open,
}) => {
  const ana = await personWithPhoto(server, "Ana");
  const ines = await server.person("Inès", { coins: 30 });
  const page = await open(ines, `/app/person/${ana.id}`);
  await expect(page.getByRole("img", { name: "Blurred photo of Ana" })).toBeVisible();
  await expectAccessible(page);

  const clearPhoto = page.waitForResponse(/medium\.webp\?.*signature/);
  await button(page, /^Unlock photo/).click();
  expect((await clearPhoto).status()).toBe(200);
  await expect(page.getByRole("img", { name: "Photo of Ana", exact: true })).toBeVisible();
  expect((await ines.call(getAccount)).coins).toBe(0);
  const { items } = await ines.call(listCoinTransactions, { query: {} });
  expect(items[0]).toMatchObject({ kind: "unlock", delta: -30 });
});

test("acceptance 6: interest shows only once mutual, tells both and enables Plan a meet", async ({
  server,
  open,
}) => {
  const [ana, ben] = [await server.person("Ana"), await server.person("Ben")];
  const anasPage = await open(ana, `/app/person/${ben.id}`);
  await button(anasPage, "I’m interested").click();
  await expect(anasPage.getByText("You are interested")).toBeVisible();

  const bensPage = await open(ben, `/app/person/${ana.id}`);
  await expect(button(bensPage, "I’m interested")).toBeVisible();
  for (const page of [anasPage, bensPage]) await expect(button(page, "Plan a meet")).toBeHidden();

  await button(bensPage, "I’m interested").click();
  await Promise.all([
    expect(anasPage.getByText("Ben is interested in you too")).toBeVisible(),
    expect(bensPage.getByText("Ana is interested in you too")).toBeVisible(),
  ]);
  for (const page of [anasPage, bensPage]) await expect(button(page, "Plan a meet")).toBeEnabled();
  await button(anasPage, "Plan a meet").click();
  await expect(anasPage).toHaveURL(new RegExp(`/meet/new\\?withUserId=${ben.id}`));
});

test("acceptance 11: closing signs out at once, and signing in again starts at 0 coins", async ({
  server,
  open,
}) => {
  const zoe = await server.person("Zoe", { coins: 120, premiumDays: 30, subject: "zoe" });
  const page = await open(zoe, "/app/settings");
  const download = page.waitForEvent("download");
  await button(page, "Download my data").click();
  const data = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(data.account).toMatchObject({ id: zoe.id, coins: 120 });
  await expectAccessible(page);

  await button(page, "Close account").click();
  await expect(page.getByText("120 coins and any remaining Premium")).toBeVisible();
  await expect(button(page, "Close my account")).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await expectAccessible(page);
  await button(page, "Close my account").click();

  await signInAs(page, "zoe");
  await expect(zoe.call(getAccount)).rejects.toThrow("unauthenticated");
  await signUp(page, "Zoe");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(button(page, "0 coins")).toBeVisible();
  await expect(button(page, "Premium not active")).toBeVisible();
});

test("a friend link survives signing up, and a block ends the friendship", async ({
  server,
  open,
}) => {
  const ana = await personWithPhoto(server, "Ana");
  const { token } = await ana.call(createFriendLink);
  const page = await open(null, `/app/friend/${token}`);
  await signInAs(page, "newcomer");
  await signUp(page, "Noor");
  await expect(page.getByText("Become friends with Ana?")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Become friends").click();
  await button(page, "See their profile").click();
  await expect(page.getByRole("img", { name: "Photo of Ana", exact: true })).toBeVisible();

  const anasPage = await open(ana, "/app/friends");
  await expect(button(anasPage, "Noor")).toBeVisible();
  await expectAccessible(anasPage);
  await button(anasPage, "Noor").click();
  await button(anasPage, "Report or block").click();
  await button(anasPage, "Block").click();
  await button(anasPage, "Block").click();
  await expect(anasPage.getByText("No friends yet")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Nothing here")).toBeVisible();

  await anasPage.goto("/app/settings/blocked");
  await button(anasPage, "Unblock Noor").click();
  await expect(button(anasPage, "Unblock Noor")).toBeHidden();
  await page.reload();
  await expect(page.getByRole("img", { name: "Blurred photo of Ana" })).toBeVisible();
});

test("a bio and a photo wait for a moderator, and a rejection says why", async ({
  server,
  open,
}) => {
  const page = await open(await server.person("Ana"), "/app/profile");
  await button(page, "Edit profile").click();
  await button(page, "Add a photo").click();
  await choosePhoto(button(page, "Choose from the gallery"));
  await expect(button(page, "Change photo")).toBeVisible();
  await page.getByLabel("Bio", { exact: true }).fill("Soup first.");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByText("Your new photo is visible once checked.")).toHaveCount(1);
  await expect(page.getByText("Your new bio is visible once checked.")).toBeVisible();
  await expectAccessible(page);

  await server.rejectAll("Not about you");
  await expect(page.getByRole("main").getByRole("alert")).toHaveText([
    /photo was not approved.*Not about you/,
    /bio was not published.*Not about you/,
  ]);
  await button(page, "Dismiss").first().click();
  await expect(page.getByRole("main").getByRole("alert")).toHaveCount(1);
});

test("a name is corrected through the queue, and cannot pose as staff", async ({
  server,
  open,
}) => {
  const page = await open(await server.person("Anna"), "/app/profile");
  await button(page, "Edit profile").click();
  await page.getByLabel("Display name").fill("Moderator");
  await button(page, "Save").click();
  await expect(page.getByText("A name cannot pass for the service or its staff.")).toBeVisible();
  await page.getByLabel("Display name").fill("Ana");
  await button(page, "Save").click();
  await expect(page.getByText("Others see Anna until the name Ana is checked.")).toHaveCount(1);
  await server.approveAll();
  await expect(page.getByRole("heading", { name: "Ana", exact: true })).toBeVisible();
});
