import { MyReviewsScreen } from "@dish/app/features/my-reviews/screen";
import { NewReviewScreen } from "@dish/app/features/review-form/screen";
import { signOut } from "@dish/app/provider/session/session";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { getPlace, searchPlaces } from "@dish/domain/places/endpoints";
import type { Place } from "@dish/domain/places/place";
import { createReview } from "@dish/domain/reviews/endpoints";
import type { Review } from "@dish/domain/reviews/review";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Image } from "expo-image";
import { View } from "react-native";
import { api } from "./support/fake-api";
import { disk, picked, picker } from "./support/fake-photos";
import { renderPart } from "./support/render";

jest.mock("expo-file-system", () => require("./support/fake-photos").fileSystem);
jest.mock("expo-image-picker", () => require("./support/fake-photos").picker);
jest.mock("expo-image-manipulator", () => require("./support/fake-photos").manipulator);
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Warning: "warning" },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

const MEDIA_ID = "00000000-0000-4000-8000-0000000000aa";
const place = {
  id: "00000000-0000-4000-8000-0000000000bb",
  name: "Café des Oliviers",
  address: "",
  source: "openstreetmap",
  lat: 48.857,
  lng: 2.352,
} as Place;

const appended = jest.spyOn(FormData.prototype, "append");
const uploadedFiles = () => appended.mock.calls.map(([, file]) => file);

beforeEach(() => {
  disk.files.clear();
  api.answer(searchPlaces, { items: [place] });
  api.answer(uploadMedia, { id: MEDIA_ID, url: "" });
  api.answer(createReview, {} as Review);
});

async function press(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

async function writeReview() {
  await press("Camera");
  await screen.findByText("Retake");
  await press("4 stars", "radio");
  await press(/^Place/);
  await press(/Café des Oliviers/);
  fireEvent.changeText(screen.getByLabelText("Dish"), "Chakchouka");
  await press("French", "radio");
}

test("a camera photo is shrunk, cropped and sent with its review", async () => {
  await renderPart(<NewReviewScreen />);
  expect(await screen.findByRole("button", { name: "Submit" })).toBeDisabled();
  await writeReview();
  await press("Crop");
  await press("Zoom in");
  await press("Done");
  await press("Submit");

  await screen.findByText("Sent. Visible once checked");
  expect(uploadedFiles()).toEqual([
    { uri: expect.stringMatching(/-1638x1228\.jpg$/), name: "photo.jpg", type: "image/jpeg" },
  ]);
  expect(api.callsTo(createReview)).toMatchObject([
    { body: { mediaId: MEDIA_ID, rating: 4, dishName: "Chakchouka", placeId: place.id } },
  ]);
  expect(disk.keptPhotos()).toEqual([]);
  expect(Haptics.selectionAsync).toHaveBeenCalled();
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith("success");
});

test("a retaken photo and a discarded draft leave no file behind", async () => {
  await renderPart(<NewReviewScreen />);
  await press("Camera");
  await screen.findByText("Retake");
  const [first] = disk.keptPhotos();
  await press("Retake");
  await press("Take a photo");
  await waitFor(() => expect(disk.keptPhotos()).not.toContain(first));
  expect(disk.files.size).toBe(1);

  screen.unmount();
  await renderPart(<MyReviewsScreen />);
  await press(/^Edit or discard/);
  await press("Discard the draft");
  await press("Discard the draft");
  expect([...disk.files]).toEqual([]);
});

test("a refused review waits to be mended, and its new photo is uploaded", async () => {
  api.refuse(createReview, "photo_damaged");
  await renderPart(<NewReviewScreen />);
  await writeReview();
  await press("Submit");
  await screen.findByText("Not accepted");

  api.answer(createReview, {} as Review);
  await press("Continue editing");
  await press("Retake");
  await press("Take a photo");
  await press("Submit");
  await screen.findByText("Sent. Visible once checked");
  const [first, second] = uploadedFiles().slice(-2);
  expect(api.callsTo(uploadMedia)).toHaveLength(2);
  expect(second).not.toEqual(first);
});

test("an owner is told at once that their own place cannot be rated", async () => {
  api.answer(getPlace, { ...place, ownedByViewer: true, week: null, beingChecked: null });
  await renderPart(<NewReviewScreen />, { account: { ownsPlace: true } });
  await press(/^Place/);
  await press(/Café des Oliviers/);
  expect(await screen.findByText(/Owners cannot rate/)).toBeTruthy();
});

test("a refused camera says where to allow it", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderPart(<NewReviewScreen />);
  await press("Camera");
  await screen.findByText(/Allow the camera/);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("an unsent review outlives a restart, a cleared cache and a moved documents folder", async () => {
  api.loseConnection(uploadMedia);
  await renderPart(<NewReviewScreen />);
  await writeReview();
  await press("Submit");
  await screen.findByText("Saved on this device");

  screen.unmount();
  disk.clearCache();
  disk.moveDocuments("file:///app-2/documents");
  api.answer(uploadMedia, { id: MEDIA_ID, url: "" });
  api.loseConnection(createReview);
  await renderPart(<MyReviewsScreen />);
  await waitFor(() => expect(api.callsTo(createReview)).toHaveLength(1));
  expect(uploadedFiles().at(-1)).toMatchObject({ uri: disk.keptPhotos()[0] });

  api.answer(createReview, {} as Review);
  const [retry] = await screen.findAllByRole("button", { name: "Retry" });
  await act(async () => retry && fireEvent.press(retry));
  await waitFor(() => expect(screen.queryByText("Not sent yet")).toBeNull());
  const [first, second] = api.callsTo(createReview);
  expect(second?.headers["Idempotency-Key"]).toMatch(/^\w{32}$/);
  expect(second?.headers["Idempotency-Key"]).toBe(first?.headers["Idempotency-Key"]);
  expect(api.callsTo(uploadMedia)).toHaveLength(2);
});

test("a photo taken while the app was killed joins its draft, until signing out", async () => {
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  await renderPart(<NewReviewScreen />);
  fireEvent.changeText(await screen.findByLabelText("Dish"), "Ramen");
  await press("Camera");

  screen.unmount();
  picker.getPendingResultAsync.mockResolvedValueOnce(picked);
  const app = await renderPart(<View />);
  await waitFor(() => expect(app.getPathname()).toBe("/review/new"));

  screen.unmount();
  await renderPart(<NewReviewScreen />);
  expect(await screen.findByLabelText("Dish")).toHaveDisplayValue("Ramen");
  expect(screen.getByRole("button", { name: "Submit" })).toBeEnabled();
  expect(disk.keptPhotos()).toHaveLength(1);

  screen.unmount();
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
  signOut();
  await waitFor(() => expect([...disk.files]).toEqual([]));
  expect(clearDiskCache).toHaveBeenCalled();
});

test("a review whose author signs out during the upload is not posted for the next person", async () => {
  let finishUpload = () => {};
  const answer = { id: MEDIA_ID, url: "" };
  api.answer(uploadMedia, () => {
    return new Promise((resolve) => {
      finishUpload = () => resolve(answer);
    });
  });
  await renderPart(<NewReviewScreen />);
  await writeReview();
  await press("Submit");
  await waitFor(() => expect(api.callsTo(uploadMedia)).toHaveLength(1));

  screen.unmount();
  signOut();
  await renderPart(null, { account: { id: place.id } });
  jest.mocked(Haptics.notificationAsync).mockClear();
  await act(async () => finishUpload());
  expect(api.callsTo(createReview)).toEqual([]);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test("an old photo gives its day, and the places near where it was taken", async () => {
  const exif = {
    DateTimeOriginal: "2024:08:12 20:15:00",
    GPSLatitude: 33.45,
    GPSLatitudeRef: "S",
    GPSLongitude: 70.66,
    GPSLongitudeRef: "W",
  };
  const assets = picked.assets.map((asset) => ({ ...asset, exif }));
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ ...picked, assets });
  await renderPart(<NewReviewScreen />);
  await press("Gallery");
  await screen.findByText("Eaten 12 Aug 2024, as the photo says");
  await press(/^Place/);
  await screen.findByText("Near where the photo was taken");
  expect(api.callsTo(searchPlaces).at(-1)?.query).toMatchObject({ lat: -33.45, lng: -70.66 });
});
