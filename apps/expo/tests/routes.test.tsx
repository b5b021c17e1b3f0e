import { readdirSync } from "node:fs";
import path from "node:path";
import { queryClient } from "@dish/app/provider/query/client";
import { markNotificationsRead } from "@dish/domain/notifications/endpoints";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { pressBackKey } from "./support/back-key";
import { api } from "./support/fake-api";
import { applyNativeStyles, whatOnlyBrowsersDraw } from "./support/native-styles";
import { renderApp } from "./support/render";
import { answerEveryRead, type Filling, SAMPLE_ID } from "./support/sample-answers";
import { setTextScale } from "./support/text-scale";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "dishrating", extra: { hasGoogleMapsKey: true } } },
}));

/** Every file under app/, with words that its screen shows once it has its data. */
const ROUTES: Record<string, RegExp> = {
  "(tabs)/index": /Sample name 1/,
  "(tabs)/meets": /Sample name 1/,
  "(tabs)/profile": /Sample bio/,
  "+not-found": /This link leads nowhere/,
  "achievements/[code]": /Sample dishName 1/,
  "achievements/index": /Your ladders/,
  business: /Sample text 1/,
  claim: /Sample placeName 1/,
  "coin-history": /Sample subject 2/,
  "dish/[id]": /Sample text 1/,
  "edit-profile": /^10 \/ /,
  "friend/[token]": /Sample displayName 1/,
  friends: /Sample displayName 1/,
  interested: /Sample displayName 1/,
  "meet/[id]/edit": /A guest has joined/,
  "meet/[id]/index": /Sample name 1/,
  "meet/new": /Who can join/,
  "my-reviews": /Sample dishName 1/,
  notifications: /Sample subject 1/,
  passport: /JAPANESE/,
  "person/[id]": /Sample bio 1/,
  "place/[id]": /Sample address 1/,
  "review/[id]/edit": /Sample rejectionReason 1/,
  "review/new": /Start with a photo/,
  saved: /Sample name 1/,
  "settings/blocked": /Sample displayName 1/,
  "settings/index": /Blocked people/,
  shop: /€0.49/,
  "taste-matches": /Sample displayName 1/,
  // It gives way to the map for someone who is signed in.
  "sign-in": /Sample name 1/,
};

const OWNER_WITH_PREMIUM = {
  role: "owner",
  ownsPlace: true,
  coins: 640,
  premiumUntil: "2099-01-01T00:00:00.000Z",
  bio: "Sample bio",
  bioStatus: "pending",
} as const;

function addressOf(route: string) {
  const filled = route
    .replace("[id]", SAMPLE_ID)
    .replace("[code]", "reviews-10")
    .replace("[token]", "a".repeat(32));
  return `/${filled.replace(/^\(tabs\)\/|\/?index$/g, "")}`;
}

async function answersArrive() {
  await act(async () => undefined);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), { interval: 5 });
}

/** Gives a size to the parts that wait for one, such as the map and the chart. */
async function settle() {
  await answersArrive();
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } }, persist() {} };
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => String(type) === "View" && props.onLayout,
  );
  await act(async () => Promise.all(measured.map(({ props }) => props.onLayout(event))));
  await answersArrive();
}

async function open(route: string, filling: Filling) {
  answerEveryRead(filling);
  api.answer(markNotificationsRead, undefined);
  await renderApp(
    addressOf(route),
    filling === "full" ? { account: OWNER_WITH_PREMIUM } : { language: "fr" },
  );
  await settle();
}

function expectNoFault() {
  const failures = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, state }) => (state.error ? `${queryKey[0]}: ${state.error}` : []));
  expect(failures).toEqual([]);
  expect(whatOnlyBrowsersDraw()).toEqual([]);
}

beforeAll(applyNativeStyles);

test("every route is in the list", () => {
  const routes = readdirSync(path.join(__dirname, "../app"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\.tsx$/, "").replaceAll(path.sep, "/"));
  expect(routes.sort()).toEqual(Object.keys(ROUTES).sort());
});

describe.each(Object.entries(ROUTES))("%s", (route, words) => {
  test("shows full answers", async () => {
    await open(route, "full");
    await screen.findAllByText(words);
    expectNoFault();
  });

  test("shows bare answers, in French and large text", async () => {
    setTextScale(2);
    await open(route, "bare");
    expectNoFault();
  });
});

test("business mode shows each of its desks", async () => {
  await open("business", "full");
  const desks = { Highlights: /Sample name 1/, Statistics: /Sample name 1/, Offers: /€/ };
  for (const [name, words] of Object.entries(desks)) {
    fireEvent.press(screen.getByRole("radio", { name }));
    await settle();
    await screen.findAllByText(words);
    expectNoFault();
  }
});

test("a dialog leaves with its screen when a link opens another, and returns with it", async () => {
  await open("place/[id]", "full");
  fireEvent.press(screen.getByRole("button", { name: "Directions" }));
  await screen.findByText("Walk");
  expectNoFault();

  act(() => router.navigate("/settings"));
  await screen.findByText("Blocked people");
  expect(screen.queryByText("Walk")).toBeNull();
  pressBackKey();
  await screen.findByText("Walk");
});

test("a tab's dialog leaves with it too", async () => {
  await open("(tabs)/meets", "full");
  fireEvent.press(screen.getByRole("button", { name: "Set my tastes" }));
  await screen.findByLabelText("Close");
  act(() => router.navigate("/profile"));
  await screen.findAllByText(/Sample bio/);
  expect(screen.queryByLabelText("Close")).toBeNull();
});

test("after a link started the app, the back key leads to the tabs before it leaves", async () => {
  await open("dish/[id]", "full");
  expect(pressBackKey()).toBe(true);
  await settle();
  expect(screen.getByRole("tab", { name: "Map", selected: true })).toBeOnTheScreen();
  expect(pressBackKey()).toBe(false);
});

test("someone who is signed out is welcomed in place of the route", async () => {
  answerEveryRead("full");
  await renderApp(addressOf("dish/[id]"), { account: null });
  await settle();
  expect(screen.getByText("Rate the dish, not the restaurant.")).toBeOnTheScreen();
  expect(screen.queryByText(/Sample name/)).toBeNull();
  expectNoFault();
});
