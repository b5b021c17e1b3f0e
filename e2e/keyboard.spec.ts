import { expect, test } from "./support/test";

test("the keyboard stays in a dialog and on the open tab, and focus comes back", async ({
  server,
  open,
}) => {
  const { dishId } = await server.publishReview(await server.person("Ana"));
  const page = await open(await server.person("Bo"), `/app/dish/${dishId}`);
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const menu = button("Report or block: review by Ana");

  await menu.press("Enter");
  await button("Report this review").press("Enter");
  await button("Send report").press("Tab");
  await expect(button("Close")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(menu).toBeFocused();

  await button("Back").press("Enter");
  await page.getByRole("tab", { name: "Profile" }).press("Space");
  await expect(page.getByRole("heading", { name: "My profile" })).toBeVisible();
  await expect(page.locator("[role=searchbox]")).toBeHidden();
});
