import { rememberDishes } from "@dish/app/components/dishes/seen";
import { DirectionsButton } from "@dish/app/components/places/directions-button";
import { MapScreen } from "@dish/app/features/map/screen";
import type { Pin } from "@dish/domain/dishes/dish";
import {
  getSurroundings,
  listDishes,
  listDots,
  listPins,
  listTrending,
  listWaitingPins,
} from "@dish/domain/dishes/endpoints";
import { boxHolds, boxParam } from "@dish/domain/geo/box";
import { HOUR_MS } from "@dish/domain/time/durations";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Image } from "expo-image";
import * as Location from "expo-location";
import { colorScheme } from "nativewind";
import { Linking, Platform } from "react-native";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "dishrating", extra: {} } },
}));

jest.mock("react-native-maps", () => {
  const react = require("react");
  function MapView({ ref, ...props }: { ref: unknown }) {
    react.useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return require("react/jsx-runtime").jsx("MapView", props);
  }
  function Marker({ ref, ...props }: { ref: unknown; accessibilityLabel: string }) {
    react.useImperativeHandle(ref, () => ({ redraw: () => mockRedraw(props.accessibilityLabel) }));
    return require("react/jsx-runtime").jsx("Marker", props);
  }
  return { __esModule: true, default: MapView, Marker, Callout: "Callout" };
});

const ramen: Pin = {
  id: "00000000-0000-4000-8000-0000000000d1",
  name: "Ramen",
  cuisine: "japanese",
  avgRating: 87 / 20,
  reviewCount: 20,
  highlighted: false,
  retired: false,
  usualPrice: null,
  tags: [],
  ownRating: null,
  friendRatings: [],
  placeId: "00000000-0000-4000-8000-0000000000a1",
  placeName: "Kiwa",
  lat: 48.86,
  lng: 2.352,
  photoUrl: "https://photos.example/photos/key/large.webp",
  thumbhash: null,
  more: 3,
  bounds: { west: 2.35, south: 48.859, east: 2.354, north: 48.861 },
  onePlace: false,
  meetComing: false,
};

const RAMEN_PIN = "Ramen at Kiwa, rated 4.4 from 20 reviews";
const map = () => screen.getByLabelText("Map of dishes");

const lastViewAsked = () => boxParam.parse(api.callsTo(listPins).at(-1)?.query.bbox);

function allowLocation() {
  const granted = { granted: true } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce(granted);
}

function standAt(latitude: number, longitude: number) {
  allowLocation();
  const fix = { coords: { latitude, longitude } } as Location.LocationObject;
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValueOnce(fix);
}

async function openMap({ hasGoogleMapsKey = true, answer = () => {} } = {}) {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsKey });
  api.answer(listPins, { items: [ramen] });
  api.answer(listDishes, { items: [ramen], outsideView: false });
  api.answer(listTrending, { items: [] });
  api.answer(getSurroundings, { here: null, best: [], unrated: [] });
  answer();
  const app = await renderPart(<MapScreen />);
  const layout = { width: 390, height: 760 };
  fireEvent(screen.getByTestId("map-screen"), "layout", { nativeEvent: { layout } });
  return app;
}

// First, because only the first reading of a run is waited for.
test("the map waits a moment for a slow position, and keeps it underground", async () => {
  let giveFix = () => {};
  const fix = { coords: { latitude: 48.86, longitude: 2.35 } } as Location.LocationObject;
  allowLocation();
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValueOnce(
    new Promise((resolve) => {
      giveFix = () => resolve(fix);
    }),
  );
  await openMap();
  await screen.findByLabelText(RAMEN_PIN);
  // Trending waits for the same moment, so the pins did not go ahead of it.
  expect(api.callsTo(listTrending)).toHaveLength(1);
  await act(async () => giveFix());
  expect(screen.getByLabelText("You are here")).toBeTruthy();

  allowLocation();
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValueOnce(new Error("No signal"));
  screen.unmount();
  await openMap();
  await screen.findByLabelText(RAMEN_PIN);
  expect(screen.getByLabelText("You are here")).toBeTruthy();
});

test("a pin is redrawn until its photo has loaded, then frozen, and opens the dish", async () => {
  const app = await openMap();
  const pin = await screen.findByLabelText(RAMEN_PIN);
  const photo = pin.findByType(Image);
  expect(photo.props.source.uri).toMatch(/small\.webp$/);
  // Android starts no fade inside a marker, and the photo would stay transparent.
  expect(photo.props.transition).toBe(0);
  // Screen readers get the title, and an empty callout keeps it from opening as a bubble.
  expect(pin.props.title).toBe(RAMEN_PIN);
  expect(pin.findByProps({ tooltip: true })).toBeTruthy();

  // The badge has no photo to wait for, so it is frozen first.
  const badge = screen.getByLabelText("3 more dishes around Kiwa");
  await waitFor(() => expect(badge.props.tracksViewChanges).toBe(false));
  expect(pin.props.tracksViewChanges).toBe(true);
  expect(mockRedraw).not.toHaveBeenCalledWith(RAMEN_PIN);
  act(() => photo.props.onLoad());
  await waitFor(() => expect(pin.props.tracksViewChanges).toBe(false));
  expect(mockRedraw).toHaveBeenCalledWith(RAMEN_PIN);

  fireEvent.press(pin);
  expect(app.getPathname()).toBe(`/dish/${ramen.id}`);
});

test("+N zooms to its dishes, and a view across the antimeridian asks for both sides", async () => {
  await openMap();
  fireEvent(map(), "mapReady");
  fireEvent.press(await screen.findByLabelText("3 more dishes around Kiwa"));
  const [region] = mockAnimateToRegion.mock.lastCall;
  expect(region.longitude).toBeCloseTo(2.352);
  expect(region.longitudeDelta).toBeGreaterThan(0.004);
  expect(region.longitudeDelta).toBeLessThan(0.008);
  await waitFor(() => expect(api.callsTo(listPins).length).toBeGreaterThan(1));
  const { west, south, east, north } = ramen.bounds;
  expect(boxHolds(lastViewAsked(), { lat: north, lng: west })).toBe(true);
  expect(boxHolds(lastViewAsked(), { lat: south, lng: east })).toBe(true);

  const longitudeDelta = Platform.OS === "android" ? -340 : 20;
  const pacific = { latitude: -18, longitude: 180, latitudeDelta: 28, longitudeDelta };
  fireEvent(map(), "regionChangeComplete", pacific);
  await waitFor(() => expect(api.callsTo(listPins).at(-1)?.query.bbox).toMatch(/^170,.*,-170,/));
  const box = lastViewAsked();
  expect(boxHolds(box, { lat: -18.1, lng: 178.4 })).toBe(true);
  expect(boxHolds(box, { lat: -21.1, lng: -175.2 })).toBe(true);
});

test("offline, pins that were seen are laid out again for a new view or a search", async () => {
  await openMap();
  await screen.findByLabelText(RAMEN_PIN);
  fireEvent(map(), "mapReady");
  act(() => onlineManager.setOnline(false));
  const around = { latitude: 48.86, latitudeDelta: 0.01, longitudeDelta: 0.01 };

  fireEvent(map(), "regionChangeComplete", { ...around, longitude: 2.5 });
  expect(screen.queryByLabelText(RAMEN_PIN)).toBeNull();
  fireEvent(map(), "regionChangeComplete", { ...around, longitude: 2.353 });
  expect(await screen.findByLabelText(RAMEN_PIN)).toBeTruthy();
  expect(screen.getByText("Offline · as last seen")).toBeTruthy();

  const search = screen.getByLabelText("What are you craving?");
  fireEvent.changeText(search, "pizza");
  await waitFor(() => expect(screen.queryByLabelText(RAMEN_PIN) === null).toBe(true));
  fireEvent.changeText(search, "japonais");
  expect(await screen.findByLabelText(RAMEN_PIN)).toBeTruthy();

  // A dish that the server no longer shows is forgotten.
  api.answer(listPins, { items: [] });
  api.answer(listDishes, { items: [], outsideView: false });
  fireEvent.changeText(search, "");
  await screen.findByText("Nearby");
  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(screen.queryByLabelText(RAMEN_PIN) === null).toBe(true));
  act(() => onlineManager.setOnline(false));
  fireEvent(map(), "regionChangeComplete", { ...around, longitude: 2.351 });
  expect(screen.queryByLabelText(RAMEN_PIN) === null).toBe(true);
});

test("a dish that no pin can be hiding any more does not come back offline", async () => {
  const gone = { ...ramen, id: "00000000-0000-4000-8000-0000000000d2", name: "Gone", lng: 2.346 };
  await openMap({ answer: () => rememberDishes([gone]) });
  await screen.findByLabelText(RAMEN_PIN);
  fireEvent(map(), "mapReady");
  act(() => onlineManager.setOnline(false));
  const view = { latitude: 48.86, longitude: 2.349, latitudeDelta: 0.02, longitudeDelta: 0.02 };
  fireEvent(map(), "regionChangeComplete", view);
  expect(await screen.findByLabelText(RAMEN_PIN)).toBeTruthy();
  expect(screen.queryByLabelText(/^Gone at/)).toBeNull();
});

test("offline, a well-reviewed dish leads its pin, ahead of one with a single five", async () => {
  await openMap();
  await screen.findByLabelText(RAMEN_PIN);
  fireEvent(map(), "mapReady");
  const gyoza = { id: "00000000-0000-4000-8000-0000000000d0", name: "Gyoza" };
  act(() => rememberDishes([{ ...ramen, ...gyoza, avgRating: 5, reviewCount: 1 }]));
  act(() => onlineManager.setOnline(false));

  const view = { latitude: 48.86, longitude: 2.353, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(map(), "regionChangeComplete", view);
  expect(await screen.findByText("+1")).toBeTruthy();
  expect(screen.getByLabelText(RAMEN_PIN)).toBeTruthy();
});

test("the map opens where the device is, unless it was moved within the hour", async () => {
  const [lyon, nantes] = [
    { lat: 45.764, lng: 4.836 },
    { lat: 47.21, lng: -1.59 },
  ];
  const viewsAsked = () => api.callsTo(listPins).map(({ query }) => boxParam.parse(query.bbox));
  async function reopenAt({ lat, lng }: typeof lyon) {
    standAt(lat, lng);
    await openMap();
    await screen.findByLabelText(RAMEN_PIN);
    return map().props.initialRegion.latitude;
  }

  expect(await reopenAt(lyon)).toBeCloseTo(lyon.lat, 1);
  expect(viewsAsked().map((box) => boxHolds(box, lyon))).toEqual([true]);
  fireEvent(map(), "mapReady");
  const moved = { latitude: 45, longitude: 5, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(map(), "regionChangeComplete", moved);

  screen.unmount();
  expect(await reopenAt(nantes)).toBe(moved.latitude);

  screen.unmount();
  const now = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + 2 * HOUR_MS);
  await reopenAt(nantes);
  await waitFor(() => expect(viewsAsked().some((box) => boxHolds(box, nantes))).toBe(true));
  clock.mockRestore();
});

test("a change of theme reaches the map, which Android makes anew where it was", async () => {
  await openMap();
  await screen.findByLabelText(RAMEN_PIN);
  fireEvent(map(), "mapReady");
  const moved = { latitude: 48.861, longitude: 2.353, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  await act(async () => fireEvent(map(), "regionChangeComplete", moved));

  await act(async () => colorScheme.set("dark"));
  expect(map().props.userInterfaceStyle).toBe("dark");
  expect(map().props.initialRegion.latitude === moved.latitude).toBe(Platform.OS === "android");
  await act(async () => colorScheme.set("light"));
});

test("with no dish around, the map comes down to the places, and offers the one here", async () => {
  const spot = { lat: 48.8667, lng: 2.3357 };
  const details = { source: "osm", cuisine: null, diets: [], opening: null };
  const here = { ...details, ...spot, id: ramen.placeId, name: "Kiwa" };
  const next = { ...here, lat: 48.8672, id: "00000000-0000-4000-8000-0000000000a2", name: "Hoshi" };
  const photo = { photoUrl: null, thumbhash: null };
  const waiting = { ...spot, ...photo, reviewId: ramen.id, placeId: here.id, placeName: "Kiwa" };
  standAt(spot.lat, spot.lng);
  const app = await openMap({
    answer() {
      api.answer(listPins, { items: [] });
      api.answer(getSurroundings, { here, best: [], unrated: [here, next] });
      api.answer(listDots, { items: [here, next] });
      api.answer(listWaitingPins, { items: [{ ...waiting, dishName: "Udon" }] });
    },
  });

  const dot = await screen.findByLabelText("Hoshi");
  expect(screen.getByText("At Kiwa?")).toBeTruthy();
  expect(screen.getByText("Not rated yet, nearby")).toBeTruthy();
  expect(screen.getByLabelText("Be the first at Hoshi")).toBeTruthy();
  expect(screen.getByLabelText("Udon at Kiwa: your review is being checked")).toBeTruthy();
  expect(screen.queryByLabelText("Kiwa")).toBeNull();
  fireEvent.press(dot);
  expect(app.getPathname()).toBe(`/place/${next.id}`);
});

test("with no Google Maps key, Android lists the dishes instead of crashing", async () => {
  await openMap({ hasGoogleMapsKey: false });
  if (Platform.OS === "android") {
    expect(await screen.findByRole("link", { name: /Ramen/ })).toBeTruthy();
    expect(screen.queryByLabelText("Map of dishes")).toBeNull();
  } else {
    expect(await screen.findByLabelText(RAMEN_PIN)).toBeTruthy();
  }
});

test("permission for location is asked on a tap, never on opening", async () => {
  await openMap();
  const ask = await screen.findByRole("button", { name: "Use my location" });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(ask));
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("directions open the platform's own maps app", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue("18.4" as never);
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  standAt(48.857, 2.352);
  await renderPart(<DirectionsButton to={{ lat: 48.805, lng: 2.12 }} placeName="Versailles" />);
  fireEvent.press(screen.getByRole("button", { name: "Directions" }));
  fireEvent.press(await screen.findByRole("button", { name: "Transit" }));
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? "https://maps.apple.com/directions?destination=48.805000,2.120000&mode=transit"
      : "https://www.google.com/maps/dir/?api=1&destination=48.805000%2C2.120000&travelmode=transit",
  );
});
