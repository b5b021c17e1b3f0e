import { boxHolds } from "@dish/domain/geo/box";
import { beforeAll, describe, expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";
import { plantDishes } from "./plant";
import { namesOf, phoneView, viewPath } from "./views";

const server = await startTestServer();
const diner = await server.signUp();
const view = phoneView(PARIS, 13);

const list = (more: object, box = view) => diner.ok("GET", viewPath("/dishes/list", box, more));
const found = async (q: string, more = {}) => namesOf((await list({ q, ...more })).items);

await plantDishes(server, [
  ...[
    { name: "Tiramisu", cuisine: "italian", placeName: "Pizza Roma", ratingSum: 5 },
    { name: "Pizza margherita", cuisine: "italian" },
    { name: "Pita", cuisine: "greek" },
    { name: "Penne all’arrabbiata", cuisine: "italian" },
    { name: "Sushi", cuisine: "japanese" },
    { name: "味噌ラーメン", cuisine: "japanese" },
    { name: "Burger", cuisine: "american" },
    { name: "Butter naan", cuisine: "indian" },
    { name: "Bánh mì", cuisine: "vietnamese" },
    { name: "Crème Brûlée" },
    { name: "Bœuf bourguignon" },
    { name: "Œuf mayonnaise" },
    { name: "Poulet rôti" },
    { name: "Chocolat 70%" },
    { name: "Crêpe", placeName: "Le Goéland" },
    { name: "Cappuccino", cuisine: "other" },
  ].map((dish, n) => ({ ...dish, lat: PARIS.lat + n / 1000, lng: PARIS.lng })),
  { name: "Quenelle de Marseille", lat: 43.3, lng: 5.37, ratingSum: 5 },
  { name: "Quenelle de Lyon", lat: 45.76, lng: 4.84 },
]);

test.each([
  ["piza", ["Pizza margherita", "Tiramisu"]],
  ["suhsi", ["Sushi"]],
  ["buger", ["Burger"]],
  ["capucino", ["Cappuccino"]],
  ["bourgignion", ["Bœuf bourguignon"]],
  ["creme brul", ["Crème Brûlée"]],
  ["BRÛLÉE crème", ["Crème Brûlée"]],
  ["boeuf", ["Bœuf bourguignon"]],
  ["japonais", ["Sushi", "味噌ラーメン"]],
  ["japanese", ["Sushi", "味噌ラーメン"]],
  ["ﾗｰﾒﾝ", ["味噌ラーメン"]],
  ["chicken", ["Poulet rôti"]],
  ["pâtes", ["Penne all’arrabbiata"]],
  ["banhmi", ["Bánh mì"]],
  ["greek food", ["Pita"]],
  ["crepes", ["Crêpe"]],
  ["goeland", ["Crêpe"]],
  ["tiramisu de roma", ["Tiramisu"]],
  ["arrabbiata", ["Penne all’arrabbiata"]],
  ["%", ["Chocolat 70%"]],
  ["'", ["Penne all’arrabbiata"]],
  ["_", []],
  ["\\", []],
  ["sushi:* | !burger & (", []],
  ["pizza sushi", []],
  ["cassoulet", []],
])("%s finds %j", async (q, names) => {
  expect(await found(q)).toEqual(names);
});

test("a search gives pins too, and combines with a cuisine", async () => {
  const pins = await diner.items(viewPath("/dishes", view, { q: "pizza" }));
  expect(pins).toMatchObject([{ name: "Pizza margherita", more: 1 }]);
  expect(await found("pi", { cuisine: "greek" })).toEqual(["Pita"]);
  expect(await found("sushi", { cuisine: "greek" })).toEqual([]);
  expect(await found("  ")).toHaveLength(16);
});

test("with nothing in view, the list offers the nearest matches", async () => {
  const fromParis = await list({ q: "quenelle" });
  expect(fromParis.outsideView).toBe(true);
  expect(namesOf(fromParis.items)).toEqual(["Quenelle de Lyon", "Quenelle de Marseille"]);
  expect((await found("quenelle", { lat: 43, lng: 5 }))[0]).toBe("Quenelle de Marseille");
  expect(await diner.items(viewPath("/dishes", view, { q: "quenelle" }))).toEqual([]);

  const countryside = phoneView({ lat: 46, lng: 4 }, 14);
  expect((await list({}, countryside)).items[0].name).toBe("Quenelle de Lyon");
  expect(namesOf((await list({ cuisine: "greek" }, countryside)).items)).toEqual(["Pita"]);
  expect(await list({ q: "sushi" })).toMatchObject({ outsideView: false });
});

test("among the nearest at one place, a dish of that name leads those of the place's name", async () => {
  const place = await server.addPlace({ name: "Aligot et compagnie", lat: 44.7, lng: 2.8 });
  await server.publishReview(diner, { placeId: place.id, dishName: "Farçous", rating: 5 });
  await server.publishReview(diner, { placeId: place.id, dishName: "Aligot", rating: 3 });
  expect(await found("aligot")).toEqual(["Aligot", "Farçous"]);
});

describe("on French menus in Nantes", () => {
  const NANTES = { lat: 47.22, lng: -1.55 };
  const city = phoneView(NANTES, 13);
  const inNantes = async (q: string, box = city) => namesOf((await list({ q }, box)).items);
  beforeAll(() =>
    plantDishes(
      server,
      [
        { name: "Maki saumon", placeName: "Ramen Ya", ratingSum: 5 },
        { name: "Nouilles sautées" },
        { name: "Soupe à l’oignon" },
        { name: "Falafels" },
        { name: "Pad thaï" },
        { name: "Cheeseburger" },
        { name: "Escargots", placeName: "Chez Tante" },
        { name: "Plateau de fromages" },
        { name: "Tarte au citron" },
        { name: "Gâteau nantais" },
        { name: "Glace vanille" },
        { name: "Pommes de terre sautées" },
        { name: "Noix de St-Jacques" },
        { name: "Shoyu ramen" },
      ].map((dish, n) => ({ ...dish, lat: NANTES.lat + n / 1000, lng: NANTES.lng })),
    ),
  );

  test.each([
    ["noodels", ["Nouilles sautées", "Pad thaï", "Shoyu ramen"]],
    ["onoin soup", ["Soupe à l’oignon"]],
    ["falafle", ["Falafels"]],
    ["pad tai", ["Pad thaï"]],
    ["hamburger", ["Cheeseburger"]],
    ["cheese burger", ["Cheeseburger"]],
    ["cheeze", ["Cheeseburger", "Plateau de fromages"]],
    ["dessert", ["Tarte au citron", "Gâteau nantais", "Glace vanille"]],
    ["lemon pie", ["Tarte au citron"]],
    ["ice cream", ["Glace vanille"]],
    ["potatoes", ["Pommes de terre sautées"]],
    ["scallops", ["Noix de St-Jacques"]],
    ["saint jacques", ["Noix de St-Jacques"]],
    ["cheap falafel", ["Falafels"]],
    ["ramen", ["Shoyu ramen", "Maki saumon"]],
    ["best ramen in Nantes", ["Shoyu ramen", "Maki saumon"]],
    ["ramen nantes", ["Shoyu ramen", "Maki saumon"]],
    ["ramen ya", ["Maki saumon"]],
  ])("%s finds %j", async (q, names) => {
    expect(await inNantes(q)).toEqual(names);
  });

  test("the city's ramen comes before the sushi of a place named Ramen", async () => {
    expect(await inNantes("ramen", phoneView(NANTES, 18))).toEqual(["Shoyu ramen", "Maki saumon"]);
  });

  test("a city out of view is searched when it is named", async () => {
    const fromParis = await list({ q: "burger à Nantes" });
    expect(fromParis.outsideView).toBe(true);
    expect(namesOf(fromParis.items)[0]).toBe("Cheeseburger");
  });

  test("the office searches in the same way", async () => {
    const { items } = await server.moderator.ok("GET", "/moderation/dishes?q=onoin+soup");
    expect(namesOf(items)).toEqual(["Soupe à l’oignon"]);
  });
});

test("a name that waits for a moderator is not found", async () => {
  const review = await server.postReview(diner, { dishName: "Kouign-amann" });
  expect(await found("kouign")).toEqual([]);
  await server.approve(review.id);
  expect(await found("kouing")).toEqual(["Kouign-amann"]);
});

test("the longest names are listed and found", async () => {
  const dishName = "㌖".repeat(60);
  await server.publishReview(diner, { dishName, place: { name: "㍿".repeat(100), ...PARIS } });
  expect(await found(`${dishName} ㍿`)).toEqual([dishName]);
});

describe("among many dishes", () => {
  const TOKYO = { lat: 35.68, lng: 139.7 };
  const OSAKA = { lat: 34.69, lng: 135.5 };
  let planted = [];

  test("a common word gives the 200 best, as a full scan would", async () => {
    const around = (centre, name, count) =>
      Array.from({ length: count }, (_, n) => ({
        name: `${name} ${n}`,
        lat: centre.lat + (n % 40) / 2000,
        lng: centre.lng + n / 1e5,
        reviewCount: 20,
        ratingSum: 40 + ((n * 37) % 61),
      }));
    planted = await plantDishes(server, [
      ...around(TOKYO, "Soba zaru", 1500),
      ...around(OSAKA, "Takoyaki", 1500),
      { name: "Takoyaki from afar", ...TOKYO },
      { name: "Monjayaki", lat: TOKYO.lat, lng: phoneView(TOKYO, 11).east + 0.001 },
    ]);
    const box = phoneView(TOKYO, 11);
    const best = planted
      .filter((dish) => boxHolds(box, dish) && dish.name.startsWith("Soba"))
      .sort((one, other) => other.ratingSum - one.ratingSum);
    for (const q of ["soba", "zaru sob"]) {
      const lastPage = await list({ q, cursor: 180 }, box);
      expect(namesOf(lastPage.items)).toEqual(namesOf(best.slice(180, 200)));
      expect(lastPage.nextCursor).toBeUndefined();
    }
  });

  test("a beginning finds its words whether it has few endings or many", async () => {
    for (const typed of ["149", "1"]) {
      const matches = planted.filter(({ name }) => name.startsWith(`Soba zaru ${typed}`));
      const { items } = await list({ q: `soba ${typed}` }, phoneView(TOKYO, 11));
      const best = matches.sort((one, other) => other.ratingSum - one.ratingSum).slice(0, 20);
      expect(namesOf(items)).toEqual(namesOf(best));
    }
  });

  test("a rare word just outside the view is not found in it", async () => {
    expect(await list({ q: "monjayaki" }, phoneView(TOKYO, 11))).toMatchObject({
      outsideView: true,
    });
  });

  test("a word that is common elsewhere still finds its one dish here", async () => {
    expect(namesOf((await list({ q: "takoyaki" }, phoneView(TOKYO, 11))).items)).toEqual([
      "Takoyaki from afar",
    ]);
  });
});
