import { readFile } from "node:fs/promises";
import { openEmbeddedDatabase } from "@dish/api/db/embedded";
import { openIdIdentity } from "@dish/api/platform/identity";
import { createLogger } from "@dish/api/platform/logger";
import { memoryPhotoStore } from "@dish/api/platform/memory-photo-store";
import type { Platform } from "@dish/api/platform/platform";
import { startServer } from "@dish/api/server/start-server";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { contextOf } from "@dish/api/services/core/context";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { createIssuer } from "@dish/api/tests/support/issuer";
import { openSession } from "@dish/domain/auth/endpoints";
import type { Locator } from "@playwright/test";
import { caller } from "./support/api";
import { storedSession } from "./support/people";
import { choosePhoto } from "./support/steps";
import { expect, expectAccessible, test } from "./support/test";
import { watchForFaults } from "./support/watch";

const RUE_SAINTE_ANNE = { latitude: 48.8667, longitude: 2.3357 };
const MOST_TAPS = 8;

const MADE_UP_PLACES = `osmid,name,lat,lng,cuisine,opening_hours
1,Cantine Mikazuki,48.86672,2.33572,japanese,24/7
2,Ramen Hoshi,48.8673,2.3361,ramen;japanese,
3,Maison Lotus,48.8661,2.3350,vietnamese,
4,Le Comptoir Bleu,48.8671,2.3344,french,
5,Forno Lunatico,48.8663,2.3366,italian,`;

function placeFile(): Promise<string> | string {
  const samples = process.env.SAMPLE_DATA_DIR;
  return samples
    ? readFile(`${samples}/places/paris-restaurants-2024-12.overpass.json`, "utf8")
    : MADE_UP_PLACES;
}

/** As `serve` runs, with none of the demo's parts: a city's places, and one person who just signed up. */
async function launch(like: Platform) {
  const issuer = await createIssuer();
  const platform: Platform = {
    ...like,
    database: await openEmbeddedDatabase(),
    photoStore: memoryPhotoStore(),
    logger: createLogger("error"),
    identity: openIdIdentity([issuer.provider]),
    site: { ...like.site, demo: null },
  };
  await savePlaces(contextOf(platform), readPlaceFile(await placeFile(), "osm").entries);
  const { origin, stop } = await startServer(platform, { sweepEveryMs: null });
  const signUp = { displayName: "Noa", birthDate: "1990-05-17" };
  const body = { idToken: await issuer.idToken(), signUp };
  const { token } = await caller(origin)(openSession, { body });
  const localStorage = await storedSession({ token, call: caller(origin, token) }, "app");
  return { origin, localStorage, stop: () => stop().finally(platform.database.close) };
}

test("on day one, a first map leads to a first review in eight taps at most", async ({
  server,
  browser,
  faults,
}) => {
  test.slow();
  const { origin, localStorage, stop } = await launch(server.platform);
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    geolocation: RUE_SAINTE_ANNE,
  });
  watchForFaults(context, origin, faults);
  const page = await context.newPage();
  const button = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  let taps = 0;
  async function tap(target: Locator) {
    taps++;
    await target.click();
  }

  try {
    await page.goto(`${origin}/app/`);
    await expect(page.getByRole("heading", { name: "Not rated yet, nearby" })).toBeVisible();
    // The system's own question.
    taps++;
    await context.grantPermissions(["geolocation"]);
    await tap(button("Use my location"));

    const atPlace = page.getByRole("link", { name: /^At .*\?/ });
    await expect(atPlace).toBeInViewport();
    await expect(button(/^Be the first at/).first()).toBeInViewport();
    const markers = page.locator(".maplibregl-marker button");
    await expect.poll(() => markers.count()).toBeGreaterThanOrEqual(4);
    await expectAccessible(page);

    await tap(atPlace);
    await tap(button(/^Rate a dish/));
    // Gallery, then the picture in it.
    taps += 2;
    await choosePhoto(button("Gallery"));
    await tap(page.getByRole("radio", { name: "5 stars" }));
    await page.getByRole("textbox", { name: "Dish" }).fill("Kare raisu");
    await tap(button("Submit"));
    await expect(page.getByRole("heading", { name: "Sent. Visible once checked" })).toBeVisible();
    expect(taps).toBeLessThanOrEqual(MOST_TAPS);

    await page.goto(`${origin}/app/`);
    await expect(button(/^Kare raisu at .*being checked$/)).toBeInViewport();

    await page.getByRole("searchbox").fill("ramen");
    await expect(page.getByRole("heading", { name: "Places" })).toBeVisible();
    await page
      .getByRole("link", { name: /\d\sm\b/ })
      .first()
      .click();
    await expect(button("Directions")).toBeVisible();
  } finally {
    await context.close();
    await stop();
  }
});
