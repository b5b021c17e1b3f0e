import { listPlaceDishes } from "@dish/api/services/dishes/at-place";
import { listDishes } from "@dish/api/services/dishes/map/list";
import { findPins } from "@dish/api/services/dishes/map/pins";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { onPostgres } from "../support/database";
import { pagesReadIn } from "../support/pages";
import { PARIS, startTestServer } from "../support/server";
import { plantDishes } from "./plant";
import { phoneView } from "./views";

const server = await startTestServer();
const viewer = { id: (await server.signUp()).id, moderator: false, premium: false };

const pagesOf = (names: string, read) => pagesReadIn({ ...server.context(), viewer }, read, names);

test.runIf(onPostgres)(
  "a long menu costs no more than a short one, and the map keeps to its own index",
  async () => {
    const scattered = Array.from({ length: 2000 }, (_, n) => ({
      lat: PARIS.lat + ((n * 37) % 101) / 2000,
      lng: PARIS.lng + ((n * 53) % 103) / 1500,
    }));
    const planted = await plantDishes(server, [
      ...Array(200).fill({ lat: 45, lng: 4 }),
      ...Array(2000).fill({ lat: 46, lng: 4 }),
      ...scattered,
    ]);
    await server.db.execute(sql`analyze`);
    const menu = (at: number) =>
      pagesOf("", (context) => listPlaceDishes(context, planted[at].placeId, undefined));
    expect(await menu(200)).toBeLessThan(1.5 * (await menu(0)));

    const bbox = phoneView({ lat: PARIS.lat + 0.02, lng: PARIS.lng + 0.03 }, 14);
    const map = (context) =>
      Promise.all([findPins(context, { bbox, zoom: 14 }), listDishes(context, { bbox })]);
    expect(await pagesOf("^listings_best$", map)).toBeGreaterThan(0);
    expect(await pagesOf("^listings_best_of_", map)).toBe(0);
  },
  120_000,
);
