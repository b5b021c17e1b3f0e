import { boxHolds } from "@dish/domain/geo/box";
import { metresBetween } from "@dish/domain/geo/position";
import { describe, expect, test } from "vitest";
import { startTestServer } from "../support/server";

const { nobody, platform } = await startTestServer();

const featuresOf = async (sheet) => (await nobody.ok("GET", `/base-map/${sheet}`)).features;
const linesOf = (coordinates) =>
  typeof coordinates[0][0] === "number" ? [coordinates] : coordinates.flatMap(linesOf);
const cities = (query) => nobody.items(`/cities?${new URLSearchParams(query)}`);

describe("the base map", () => {
  test("draws Paris where it is, in the demo alone", async () => {
    expect((await nobody.get("/base-map/paris")).status).toBe(404);
    platform.site.demo = { people: [] };
    const features = await featuresOf("paris");
    const region = { west: 2.1, south: 48.7, east: 2.6, north: 49 };
    const points = features.flatMap(({ geometry }) => linesOf([geometry.coordinates]).flat());
    expect(points.length).toBeGreaterThan(10_000);
    expect(points.filter(([lng, lat]) => !boxHolds(region, { lat, lng }))).toEqual([]);

    const tower = features.find(({ properties }) => properties.name === "Tour Eiffel");
    const [lng, lat] = tower.geometry.coordinates;
    expect(metresBetween({ lat, lng }, { lat: 48.85826, lng: 2.2945 })).toBeLessThan(50);
  });

  test("has no coast or border that jumps across the map at the antimeridian", async () => {
    const features = await featuresOf("world");
    const lines = features
      .filter(({ properties }) => properties.kind !== "city")
      .flatMap(({ geometry }) => linesOf(geometry.coordinates));
    const jumps = lines.flatMap((line) =>
      line.filter(([lng, lat], at) => at > 0 && lat > -85 && Math.abs(lng - line[at - 1][0]) > 180),
    );
    expect(lines.length).toBeGreaterThan(1000);
    expect(jumps).toEqual([]);
  });

  test("has no other sheet", async () => {
    expect((await nobody.get("/base-map/constructor")).status).toBe(404);
  });
});

describe("the city search", () => {
  test("offers France's largest cities before anything is typed", async () => {
    const names = (await cities({})).map(({ name }) => name);
    expect(names.slice(0, 3)).toEqual(["Paris", "Marseille", "Lyon"]);
  });

  test.each([
    ["são p", "São Paulo"],
    ["BESANÇON", "Besançon"],
    ["etienne", "Saint-Étienne"],
    ["londres", "London"],
  ])("finds %s", async (q, name) => {
    expect((await cities({ q }))[0].name).toBe(name);
  });

  test("answers in French when asked", async () => {
    const [city] = await cities({ q: "london", language: "fr" });
    expect(city).toMatchObject({ name: "Londres", country: "Royaume-Uni" });
  });

  test.each(["%", "\\", "(.*)"])("takes %s as text", async (q) => {
    expect(await cities({ q })).toEqual([]);
  });
});
