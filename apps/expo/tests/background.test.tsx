import { draftsAtom } from "@dish/app/provider/outbox/drafts";
import { signOut } from "@dish/app/provider/session/session";
import { currentSession, currentSessionAtom } from "@dish/app/provider/session/state";
import { call } from "@dish/app/utils/api/call";
import { listOwnMeets } from "@dish/domain/meets/endpoints";
import { listNotifications } from "@dish/domain/notifications/endpoints";
import type { Notification } from "@dish/domain/notifications/events";
import { createReview, getReview } from "@dish/domain/reviews/endpoints";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { screen, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { getDefaultStore } from "jotai";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";
import { answerEveryRead, SAMPLE_ID } from "./support/sample-answers";

const system = jest.mocked(Notifications);
const store = getDefaultStore();
const scheduled = () => system.scheduleNotificationAsync.mock.calls.map(([request]) => request);

const invitation = {
  id: "1",
  createdAt: "2027-01-06T12:00:00Z",
  read: false,
  type: "invitation.sent",
  invitationId: SAMPLE_ID,
  meetId: SAMPLE_ID,
  dishName: "Ramen",
} as Notification;

/** Someone who has opened the app once, which the system has since ended. */
async function closeTheApp() {
  answerEveryRead("bare");
  api.answer(listNotifications, { items: [], unreadCount: 0 });
  await renderPart(null);
  await waitFor(() => expect(api.callsTo(listNotifications)).not.toEqual([]));
  await waitFor(() => expect(system.getAllScheduledNotificationsAsync).toHaveBeenCalled());
  screen.unmount();
  store.set(currentSessionAtom, undefined);
}

function wake(): Promise<BackgroundTaskResult> {
  const [name] = jest.mocked(registerTaskAsync).mock.lastCall ?? [];
  return jest.requireMock("expo-task-manager").tasks.get(name)();
}

test("a closed app shows what is new, once", async () => {
  await closeTheApp();
  api.answer(listNotifications, { items: [invitation], unreadCount: 1 });
  expect([await wake(), await wake()]).toEqual(Array(2).fill(BackgroundTaskResult.Success));
  expect(scheduled().map(({ content }) => content.data)).toEqual([{ href: `/meet/${SAMPLE_ID}` }]);
});

test("a closed app adds the reminders of a new meet, and drops those of a cancelled one", async () => {
  await closeTheApp();
  answerEveryRead("full");
  api.answer(listNotifications, { items: [], unreadCount: 0 });
  const list = await call(listOwnMeets, { query: { when: "coming" } });
  const startsAt = addMs(new Date(), 3 * DAY_MS).toISOString();
  const answerWith = (state: "open" | "cancelled") =>
    api.answer(listOwnMeets, {
      ...list,
      items: list.items.slice(0, 1).map((meet) => ({ ...meet, startsAt, state })),
    });

  answerWith("open");
  await wake();
  const reminders = scheduled();
  expect(reminders.length).toBeGreaterThan(0);

  system.getAllScheduledNotificationsAsync.mockResolvedValueOnce(reminders as never);
  answerWith("cancelled");
  await wake();
  expect(system.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual(
    reminders.map(({ identifier }) => identifier),
  );
  expect(scheduled()).toEqual(reminders);
});

test("a closed app sends a queued review", async () => {
  await closeTheApp();
  api.answer(createReview, await call(getReview, { params: { id: SAMPLE_ID } }));
  const place = { id: SAMPLE_ID, name: "Kumo" };
  const values = { rating: 5, text: "", place, dishName: "Ramen", cuisine: "japanese" };
  const draft = { key: "review:1", stage: "queued", mediaId: SAMPLE_ID, values };
  store.set(draftsAtom, { [draft.key]: draft });
  await wake();
  expect(api.callsTo(createReview)).toMatchObject([{ body: { rating: 5, mediaId: SAMPLE_ID } }]);
  expect(store.get(draftsAtom)).toEqual({});
});

test("nothing is shown after signing out, even of an answer that was on its way", async () => {
  await closeTheApp();
  api.answer(listNotifications, () => {
    signOut();
    return { items: [invitation], unreadCount: 1 };
  });
  await wake();
  const asked = api.callsTo(listNotifications).length;
  await wake();
  expect(api.callsTo(listNotifications)).toHaveLength(asked);
  expect(scheduled()).toEqual([]);
  expect(unregisterTaskAsync).toHaveBeenCalled();
});

test("a session that has ended stops the checks", async () => {
  await closeTheApp();
  api.refuse(listNotifications, "unauthenticated");
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  expect(currentSession()).toBeNull();
  expect(unregisterTaskAsync).toHaveBeenCalled();
});
