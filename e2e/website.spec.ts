import { getAccount } from "@dish/domain/account/endpoints";
import { signInAs } from "./support/steps";
import { expect, expectAccessible, test } from "./support/test";

const PAGES = [
  {
    link: "How reviews work",
    says: /within 3 days.*We do not verify that the author ate.*First review10 coins/,
  },
  { link: "Terms of use", says: /Test Operator.*governs these terms: France/ },
  { link: "Privacy policy", says: "Test Operator" },
  { link: "Subscription terms", says: "10 highlighted dishes" },
  { link: "Subscription privacy policy", says: "Test Operator" },
  { link: "Contact", says: "operator@example.org" },
];

test("the home page leads to every public page, and to the app", async ({ open }) => {
  const page = await open(null, "/");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(/^Rate the dish/);
  await expect(page.getByRole("link", { name: "Open the app" })).toHaveAttribute("href", "/app/");
  await expectAccessible(page);

  for (const { link, says } of PAGES) {
    await page.getByRole("contentinfo").getByRole("link", { name: link, exact: true }).click();
    await expect(page).toHaveTitle(`${link} · Dish Rating Social`);
    await expect(page.getByRole("main")).toContainText(says);
    await expectAccessible(page);
  }

  expect((await page.goto("/no-such-page"))?.status()).toBe(404);
  await expect(page.getByRole("heading", { name: "Page not found" })).toBeVisible();
});

test("it speaks the browser's language, and remembers another choice", async ({ open }) => {
  const page = await open(null, "/", { locale: "fr-FR", colorScheme: "dark" });
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(/^Notez le plat/);
  await expect(page.locator("html")).toHaveAttribute("lang", "fr");
  await expectAccessible(page);

  const scrollsSideways = await page.evaluate(() => {
    const root = document.documentElement;
    root.style.fontSize = "200%";
    return root.scrollWidth > root.clientWidth;
  });
  expect(scrollsSideways, "with large text").toBe(false);

  await page.getByRole("button", { name: "English" }).click();
  await page.getByRole("link", { name: "Contact" }).click();
  await expect(page.getByRole("link", { name: "operator@example.org" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "In an emergency" })).toBeVisible();
});

test("a shared link leads to the same thing in the app", async ({ server, open }) => {
  const diner = await server.person("Hana", { subject: "hana" });
  const { dishId } = await server.publishReview(diner, { dishName: "Pot-au-feu" });
  await server.skipCelebrations(diner.id);
  const page = await open(null, "/");

  for (const path of ["friend/a-token", `meet/${dishId}`, `dish/${dishId}`]) {
    await page.goto(`/${path}`);
    await expect(page.getByRole("link", { name: "Open in the app" })).toHaveAttribute(
      "href",
      `dishrating://${path}`,
    );
  }
  await expectAccessible(page);
  await page.getByRole("link", { name: "Continue in the browser" }).click();
  await signInAs(page, "hana");
  await expect(page.getByRole("heading", { name: "Pot-au-feu" })).toBeVisible();
});

test("an account is closed on the website, which keeps a session of its own", async ({
  server,
  open,
}) => {
  const leaver = await server.person("Ivo", { subject: "ivo" });
  const page = await open(await server.person("Jo"), "/app/settings");
  await page.goto("/close-account");
  await page.getByRole("button", { name: "Sign in to continue" }).click();
  await signInAs(page, "ivo");
  await expect(page.getByText("Signed in as Ivo")).toBeVisible();

  await page.getByRole("button", { name: "Close account" }).click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Close my account" }).click();
  await expect(page.getByText("Your account is closed")).toBeVisible();
  await expect(leaver.call(getAccount)).rejects.toThrow("401");

  await page.goto("/app/profile");
  await expect(page.getByText("Jo", { exact: true })).toBeVisible();
});

test("the app's first load, before the map, is under 450 kB as sent", async ({
  server,
  request,
}) => {
  const html = await (await request.get(`${server.origin}/app/`)).text();
  let bytes = 0;
  for (const file of new Set(html.match(/(?<=(src|href)=")\/app\/[^"]+\.(js|css)/g))) {
    const sent = await request.head(server.origin + file, { headers: { "Accept-Encoding": "br" } });
    bytes += Number(sent.headers()["content-length"]);
  }
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(450_000);
});
