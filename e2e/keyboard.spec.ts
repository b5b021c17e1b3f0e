import { PARIS } from "./support/reviews";
import { expect, test } from "./support/test";

test("dialogs, links, the sheet and the tabs work by keyboard", async ({ server, open }) => {
  const { dishId } = await server.publishReview(await server.person("Ana"));
  const page = await open(await server.person("Bo"), `/app/dish/${dishId}`, {
    geolocation: { latitude: PARIS.lat, longitude: PARIS.lng },
  });
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const menu = button("Report or block: review by Ana");

  await menu.press("Enter");
  await button("Report this review").press("Enter");
  await button("Send report").press("Tab");
  await expect(button("Close")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(menu).toBeFocused();

  await page.getByRole("link", { name: /Chez Test/ }).press("Enter");
  await expect(page).toHaveURL(/\/place\//);
  await page.goto("/app/");
  await page.getByRole("link", { name: /this week/ }).focus();
  await expect(button("Lower the list")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(/\/dish\//);
  await page.goBack();
  await expect(button("Lower the list"), "the map is as it was left").toBeVisible();

  await page.getByRole("tab", { name: "Profile" }).press("Space");
  await expect(page.getByRole("heading", { name: "My profile" })).toBeVisible();
  await expect(page.locator("[role=searchbox]")).toBeHidden();
});
