import { mkdirSync, writeFileSync } from "node:fs";
import { startServer } from "@dish/api/server/start-server";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { tempPaths } from "../support/temp-folder";

const server = await startTestServer();
const tempPath = tempPaths();
mkdirSync(tempPath("website"));
writeFileSync(tempPath("website/dish.html"), "<head></head>the page");
const site = await startServer(server.platform, {
  sweepEveryMs: null,
  folders: { app: tempPath("app"), website: tempPath("website") },
});
afterAll(site.stop);

const [ana, ben] = [await server.signUp({ displayName: "Anaximandre" }), await server.signUp()];
const place = await server.addPlace({ name: "Chez $& Lou", address: "3 rue Haute" });
const review = await server.publishReview(ana, {
  placeId: place.id,
  dishName: 'Soupe "><script>',
  text: "My secret",
});
const { dishId } = review;
const shared = (photo = "") => server.nobody.ok("GET", `/shared-dishes/${dishId}?photo=${photo}`);
const page = async (path) => (await fetch(`${site.origin}/dish/${path}`)).text();

test("a stranger sees the dish, its place and its mean, and nothing of any person", async () => {
  const dish = await shared();
  expect(dish).toMatchObject({
    placeName: place.name,
    avgRating: 4,
    reviewCount: 1,
    photoUrl: null,
  });
  expect(JSON.stringify(dish)).not.toMatch(new RegExp(`Anaximandre|secret|${ana.id}|${review.id}`));
});

test("its link has a preview, in which names stay text", async () => {
  const html = await page(dishId);
  expect(html).toContain('content="Soupe &quot;&gt;&lt;script&gt; · Chez $&amp; Lou"');
  expect(html).toContain('content="★ 4.0 (1) · 3 rue Haute"');
  expect(html).not.toContain("og:image");
  for (const id of [place.id, "nonsense"]) expect(await page(id)).toBe("<head></head>the page");
});

test("shows a photo only by its author's choice, and only while it is published", async () => {
  const passOf = async (member) => (await member.ok("GET", `/dishes/${dishId}/share-photo`)).photo;
  expect(await passOf(ben)).toBeNull();
  const pass = await passOf(ana);
  expect((await shared(pass.split(".")[0])).photoUrl).toBeNull();
  expect((await fetch((await shared(pass)).photoUrl)).status).toBe(200);
  expect(await page(`${dishId}?photo=${pass}`)).toContain("og:image");

  await server.publishReview(ben, { dishId });
  await ana.ok("DELETE", `/reviews/${review.id}`);
  expect((await shared(pass)).photoUrl).toBeNull();
});
