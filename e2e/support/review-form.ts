import type { Locator, Page } from "@playwright/test";
import { choosePhoto } from "./steps";

export function submitButton(page: Page): Locator {
  return page.getByRole("button", { name: "Submit" });
}

/** Everything on New review but the place. */
export async function fillReview(
  page: Page,
  { dish, stars, cuisine }: { dish: string; stars: number; cuisine?: string },
): Promise<void> {
  await choosePhoto(page.getByRole("button", { name: "Gallery" }));
  await page.getByRole("img", { name: "Your photo" }).waitFor();
  await page.getByRole("radio", { name: `${stars} stars` }).click();
  await page.getByRole("textbox", { name: "Dish" }).fill(dish);
  if (cuisine) await page.getByRole("radio", { name: cuisine }).click();
}

/** In the open place picker. */
export async function choosePlace(page: Page, typed: string, name: string): Promise<void> {
  await page.getByRole("searchbox", { name: "Search for a place" }).fill(typed);
  await page.getByRole("dialog").getByRole("button", { name }).first().click();
}
