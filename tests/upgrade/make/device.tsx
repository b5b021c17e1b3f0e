// Fills a pretend phone through a release's own screens. `device.sh` runs it among that release's tests.
import { writeFileSync } from "node:fs";
import { lastViewAtom } from "@dish/app/features/location/last-view";
import { localBilling } from "@dish/app/provider/billing/local-billing";
import { listOwnClaims } from "@dish/domain/business/claims";
import { suggestDishes } from "@dish/domain/dishes/endpoints";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { getPlace, searchPlaces } from "@dish/domain/places/endpoints";
import { createReview, editReview, getReview } from "@dish/domain/reviews/endpoints";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { getDefaultStore } from "jotai";
import { api } from "./support/fake-api";
import { disk } from "./support/fake-photos";
import { camille, renderApp } from "./support/render";
import { answerEveryRead, SAMPLE_ID } from "./support/sample-answers";

jest.mock("expo-file-system", () => require("./support/fake-photos").fileSystem);
jest.mock("expo-image-picker", () => require("./support/fake-photos").picker);
jest.mock("expo-image-manipulator", () => require("./support/fake-photos").manipulator);

const MEDIA_ID = "00000000-0000-4000-8000-0000000000aa";
const place = {
  id: "00000000-0000-4000-8000-0000000000bb",
  name: "Café des Oliviers",
  address: "",
  source: "openstreetmap",
  lat: 48.857,
  lng: 2.352,
};
const review = {
  id: SAMPLE_ID,
  dishId: SAMPLE_ID,
  dishName: "Brik",
  cuisine: "french",
  placeId: place.id,
  placeName: place.name,
  authorId: camille.id,
  rating: 3,
  status: "approved",
  eatenOn: "2025-12-01",
};

async function open(url: string, language?: "fr") {
  if (screen.isDetached === undefined) screen.unmount();
  await renderApp(url, { account: { role: "owner", ownsPlace: true }, language });
}

async function press(name: string | RegExp, role = "button") {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function writeReview(dish: string, { offline = false } = {}) {
  await open("/review/new");
  await press("Camera");
  await screen.findByText("Retake");
  await press("4 stars", "radio");
  if (offline) {
    await act(async () => onlineManager.setOnline(false));
  } else {
    await press(/^Place/);
    await press(/Café des Oliviers/);
  }
  await type("Dish", dish);
  await press("French", "radio");
  await type(/^Your words/, `About ${dish} 🍮`);
}

async function leaveReviews() {
  api.answer(uploadMedia, { id: MEDIA_ID, url: "" });
  api.refuse(createReview, "photo_damaged");
  await writeReview("Refused soup");
  await press("Submit");
  await screen.findByText("Not accepted");

  await writeReview("Placeless pie", { offline: true });
  await press("Submit");
  await screen.findByText("Saved, waiting for its place");
  await act(async () => onlineManager.setOnline(true));

  api.loseConnection(createReview);
  await writeReview("Unanswered tart");
  await press("Submit");
  await screen.findByText("Saved on this device");

  api.loseConnection(uploadMedia);
  await writeReview("Queued stew");
  await press("Crop");
  await press("Zoom in");
  await press("Done");
  await press("Submit");
  await screen.findByText("Saved on this device");

  api.loseConnection(editReview);
  await open(`/review/${SAMPLE_ID}/edit`);
  await type(/^Your words/, "A queued edit");
  await press(/^(Submit|Send|Save)/);
  await screen.findByText("Saved on this device");
  await open(`/review/${SAMPLE_ID}/edit`);
  await type(/^Your words/, "An unfinished edit");

  await writeReview("Unfinished salad");
}

async function leaveForms() {
  await open("/edit-profile");
  await type("Bio", "An unfinished bio");

  await open(`/person/${SAMPLE_ID}`);
  await press("Report or block");
  fireEvent.press(await screen.findByText("Report"));
  await type("What is wrong?", "An unfinished report");

  await open("/business");
  await press(/^(Edit reply|Reply)$/);
  await type("Your reply", "An unfinished reply");

  api.answer(listOwnClaims, { items: [] });
  await open("/claim");
  await type(/^Note/, "An unfinished claim");

  for (const [url, text] of [
    [`/meet/new?dishId=${SAMPLE_ID}`, "An unfinished meet"],
    [`/meet/${SAMPLE_ID}/edit`, "An unfinished change of plan"],
  ]) {
    await open(url);
    await press("Continue");
    await press("Continue");
    await type(/^Description|^What|^A word/, text);
  }

  await open("/meets");
  await press("Set my tastes");
  await press("Thai", "checkbox");
  await open("/meets");
  await press("Skip");
}

async function chooseSettings() {
  await open("/");
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } }, persist() {} };
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  );
  await act(async () => Promise.all(measured.map(({ props }) => props.onLayout(event))));
  await press("Dismiss");
  await act(async () => getDefaultStore().set(lastViewAtom, { lat: 45.76, lng: 4.83, zoom: 13 }));
  await open("/settings");
  await press(/^Notifications/, "switch");
  await open("/profile");
  await press(/^Business mode/, "switch");
  await act(async () => void (await localBilling.purchase("coins-100")));
}

test("fill a phone", async () => {
  answerEveryRead("full");
  api.answer(suggestDishes, { items: [] });
  api.answer(searchPlaces, { items: [place] });
  api.answer(getPlace, place);
  api.answer(getReview, review);

  await leaveReviews();
  await leaveForms();
  await chooseSettings();
  await open("/settings", "fr");
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  const { stores } = require("react-native-mmkv");
  const contentsOf = (store) =>
    Object.fromEntries(store.getAllKeys().map((key: string) => [key, store.getString(key)]));
  const device = {
    now: new Date(),
    secureStore: Object.fromEntries(
      jest.mocked(SecureStore.setItem).mock.calls.map(([key, value]) => [key, value]),
    ),
    mmkv: Object.fromEntries(Object.entries(stores).map(([id, store]) => [id, contentsOf(store)])),
    documents: disk.keptPhotos().map((uri) => uri.slice(disk.documents.length)),
  };
  writeFileSync(process.env.DEVICE_FILE, `${JSON.stringify(device, null, 2)}\n`);
}, 300_000);
