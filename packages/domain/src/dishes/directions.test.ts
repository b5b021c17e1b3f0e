import { describe, expect, test } from "vitest";
import { directionsUrl, mapsAppOn, travelModesBetween } from "./directions";

const paris = { lat: 48.857, lng: 2.352 };
const versailles = { lat: 48.805, lng: 2.12 };
const lyon = { lat: 45.764, lng: 4.836 };

describe("transit", () => {
  test("is offered when both ends are in the Paris region", () => {
    expect(travelModesBetween(paris, versailles)).toEqual(["walk", "cycle", "drive", "transit"]);
  });

  test.each([
    ["to Lyon", paris, lyon],
    ["from Lyon", lyon, paris],
    ["from an unknown position", null, paris],
  ])("is not offered %s", (_, from, to) => {
    expect(travelModesBetween(from, to)).toEqual(["walk", "cycle", "drive"]);
  });

  test.each([
    [48.12, 1.446, true],
    [49.242, 3.559, true],
    [48.119, 2, false],
    [49.243, 2, false],
    [48.5, 1.445, false],
    [48.5, 3.56, false],
  ])("to %d, %d at the edge of the box: %s", (lat, lng, offered) => {
    expect(travelModesBetween(paris, { lat, lng }).includes("transit")).toBe(offered);
  });
});

test.each([
  ["ios", "16.4", "apple-before-18.4"],
  ["ios", "18.3.2", "apple-before-18.4"],
  ["ios", "18.4", "apple"],
  ["ios", "18.10", "apple"],
  ["ios", "26", "apple"],
  ["android", 35, "google"],
  ["web", "0.0.0", "google"],
])("%s %s opens %s", (system, version, app) => {
  expect(mapsAppOn(system, version)).toBe(app);
});

const apple = "https://maps.apple.com/directions?destination=48.805000,2.120000&mode=";
const olderApple = "https://maps.apple.com/?daddr=48.805000,2.120000&dirflg=";
const google =
  "https://www.google.com/maps/dir/?api=1&destination=48.805000%2C2.120000&travelmode=";

test.each([
  ["apple", "walk", `${apple}walking`],
  ["apple", "cycle", `${apple}cycling`],
  ["apple", "drive", `${apple}driving`],
  ["apple", "transit", `${apple}transit`],
  ["apple-before-18.4", "walk", `${olderApple}w`],
  ["apple-before-18.4", "cycle", `${google}bicycling`],
  ["apple-before-18.4", "drive", `${olderApple}d`],
  ["apple-before-18.4", "transit", `${olderApple}r`],
  ["google", "walk", `${google}walking`],
  ["google", "cycle", `${google}bicycling`],
  ["google", "drive", `${google}driving`],
  ["google", "transit", `${google}transit`],
] as const)("the address for %s, %s", (app, mode, url) => {
  expect(directionsUrl(app, mode, versailles)).toBe(url);
});

test("a coordinate near zero is never written with an exponent", () => {
  expect(directionsUrl("apple", "walk", { lat: 51.5, lng: 1e-7 })).toContain("51.500000,0.000000");
});
