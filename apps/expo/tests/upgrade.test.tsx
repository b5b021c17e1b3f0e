import { lastViewAtom } from "@dish/app/components/location/last-view";
import { localBilling } from "@dish/app/provider/billing/local-billing";
import { languageAtom } from "@dish/app/provider/i18n/language";
import { queryClient } from "@dish/app/provider/query/client";
import { call } from "@dish/app/utils/api/call";
import { getAccount } from "@dish/domain/account/endpoints";
import { listOwnClaims } from "@dish/domain/business/claims";
import { listBusinessReviews } from "@dish/domain/business/endpoints";
import { suggestDishes } from "@dish/domain/dishes/endpoints";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { getPlace } from "@dish/domain/places/endpoints";
import { createReview, editReview, getReview } from "@dish/domain/reviews/endpoints";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { api } from "./support/fake-api";
import { disk } from "./support/fake-photos";
import {
  installOverRelease,
  releasedAccount,
  releasedDrafts,
  setClockToRelease,
} from "./support/released-phone";
import { camille, renderApp } from "./support/render";
import { answerEveryRead, SAMPLE_ID } from "./support/sample-answers";

jest.mock("expo-file-system", () => require("./support/fake-photos").fileSystem);
jest.mock("expo-image-picker", () => require("./support/fake-photos").picker);
jest.mock("expo-image-manipulator", () => require("./support/fake-photos").manipulator);

const NEW_MEDIA_ID = "00000000-0000-4000-8000-0000000000cc";
const params = { id: SAMPLE_ID };
const store = getDefaultStore();

const draftSaying = (text: string) =>
  releasedDrafts.find(({ values }) => values.text?.includes(text));

/** With the session that is on the phone, and no other. */
const open = (url: string) => renderApp(url, { account: null });

async function press(name: string | RegExp) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

beforeAll(setClockToRelease);

beforeEach(async () => {
  answerEveryRead("full");
  api.answer(getAccount, { ...camille, ...releasedAccount });
  api.answer(suggestDishes, { items: [] });
  api.answer(getPlace, { ...(await call(getPlace, { params })), ownedByViewer: false });
  for (const write of [uploadMedia, createReview, editReview]) api.loseConnection(write);
  installOverRelease();
});

// First, since rendering sets the language.
test("the language, the map's view and an unfinished purchase are kept", async () => {
  expect(store.get(languageAtom)).toBe("fr");
  expect(store.get(lastViewAtom)).toMatchObject({ lat: 45.76, lng: 4.83, zoom: 13 });
  expect(await localBilling.restore()).toMatchObject([{ productId: "coins-100" }]);
});

test("the session is kept, and its stored account does until a new one arrives", async () => {
  api.loseConnection(getAccount);
  await open("/profile");
  await screen.findByText("Camille");
  expect(screen.getByRole("switch", { name: "Business mode" })).toBeChecked();
  expect(screen.queryByRole("button", { name: "Skip" })).toBeNull();
  expect(api.callsTo(getAccount)[0]?.headers.Authorization).toBe("Bearer session-token");
});

test("notifications stay off", async () => {
  await open("/settings");
  expect(await screen.findByRole("switch", { name: "Notifications" })).not.toBeChecked();
});

test("the location banner stays dismissed", async () => {
  await open("/");
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } }, persist() {} };
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => String(type) === "View" && props.onLayout,
  );
  await act(async () => Promise.all(measured.map(({ props }) => props.onLayout(event))));
  await screen.findByRole("searchbox");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText("Use my location")).toBeNull();
});

test("every unsent review is listed, and keeps its photo", async () => {
  await open("/my-reviews");
  const dishes = ["Refused soup", "Placeless pie", "Unanswered tart", "Queued stew", "Brik"];
  for (const dish of [...dishes, "Unfinished salad"]) await screen.findAllByText(dish);
  await screen.findByRole("button", { name: "Choose the place" });
  expect(disk.keptPhotos()).toHaveLength(5);
});

test("queued reviews are sent, and those that may have arrived are the same request", async () => {
  const review = await call(getReview, { params });
  api.answer(uploadMedia, { id: NEW_MEDIA_ID, url: "" });
  api.answer(createReview, review);
  api.answer(editReview, review);
  await open("/my-reviews");
  await screen.findByText("Your 3 reviews were sent");

  const [unanswered, queued, ...others] = api.callsTo(createReview);
  expect(others).toEqual([]);
  expect(api.callsTo(uploadMedia)).toHaveLength(1);
  expect(queued?.body).toMatchObject({
    mediaId: NEW_MEDIA_ID,
    dishName: "Queued stew",
    rating: 4,
    text: "About Queued stew 🍮",
    eatenOn: "2027-01-06",
  });
  for (const [sent, text] of [
    [unanswered, "Unanswered tart"],
    [api.callsTo(editReview)[0], "A queued edit"],
  ] as const) {
    expect(draftSaying(text)?.attempt).toEqual({
      idempotencyKey: sent?.headers["Idempotency-Key"],
      request: JSON.stringify(sent?.body),
    });
  }
  expect(disk.keptPhotos()).toHaveLength(3);
});

test("an unfinished review is taken up whole, and can be sent", async () => {
  await open("/review/new");
  await screen.findByDisplayValue("About Unfinished salad 🍮");
  api.answer(uploadMedia, { id: NEW_MEDIA_ID, url: "" });
  await press("Submit");
  const whole = { dishName: "Unfinished salad", rating: 4, mediaId: NEW_MEDIA_ID };
  await waitFor(() => expect(api.callsTo(createReview).at(-1)?.body).toMatchObject(whole));
});

test.each([
  ["An unfinished edit", `/review/${SAMPLE_ID}/edit`, []],
  ["An unfinished bio", "/edit-profile", ["Restore"]],
  ["An unfinished claim", "/claim", []],
  ["An unfinished meet", `/meet/new?dishId=${SAMPLE_ID}`, ["Continue", "Continue"]],
  ["An unfinished change of plan", `/meet/${SAMPLE_ID}/edit`, ["Restore", "Continue", "Continue"]],
])("“%s” is in its form", async (text, url, buttons) => {
  api.answer(listOwnClaims, { items: [] });
  await open(url);
  for (const button of buttons) await press(button);
  expect(await screen.findByDisplayValue(text)).toBeTruthy();
});

test("an unfinished report is in its form", async () => {
  await open(`/person/${SAMPLE_ID}`);
  await press("Report or block");
  fireEvent.press(await screen.findByText("Report"));
  expect(await screen.findByDisplayValue("An unfinished report")).toBeTruthy();
});

test("an unfinished reply is in its form", async () => {
  const id = draftSaying("An unfinished reply")?.key.replace("reply/", "") ?? "";
  const list = await call(listBusinessReviews, { params, query: {} });
  const items = list.items.slice(0, 1).map((review) => ({ ...review, id }));
  api.answer(listBusinessReviews, { ...list, items });
  await open("/business");
  await press("Edit reply");
  await press("Restore");
  expect(await screen.findByDisplayValue("An unfinished reply")).toBeTruthy();
});

test("unsaved invitation preferences are in their form", async () => {
  await open("/profile");
  await press(/^Invitation preferences/);
  await press("Restore");
  expect(await screen.findByRole("checkbox", { name: "Thai" })).toBeChecked();
});
