import { NotificationsScreen } from "@dish/app/features/notifications/screen";
import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { signOut } from "@dish/app/provider/session/session";
import { listNotifications, markNotificationsRead } from "@dish/domain/notifications/endpoints";
import type { Notification } from "@dish/domain/notifications/events";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { getDefaultStore } from "jotai";
import { Platform, View } from "react-native";
import { api } from "./support/fake-api";
import { pushEvent } from "./support/fake-socket";
import { renderPart } from "./support/render";

const system = jest.mocked(Notifications);
const shown = () => system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

function approval(id: string): Notification {
  const about = { kind: "review", targetId: id, dishId: "ramen", subject: "Ramen" } as const;
  const createdAt = "2027-01-06T12:00:00Z";
  return { id, createdAt, read: false, type: "moderation.result", status: "approved", ...about };
}

function list(...items: Notification[]) {
  api.answer(listNotifications, { items, unreadCount: items.length });
}

// The switch belongs to the device, so it outlives a test's session.
beforeEach(() => getDefaultStore().set(notificationsEnabledAtom, true));

test("a live event is shown once by the system, and a tap opens its screen", async () => {
  // Android 13 says "denied" before it has asked.
  const status = Platform.OS === "android" ? "denied" : "undetermined";
  const unasked = { granted: false, status, canAskAgain: true };
  system.getPermissionsAsync.mockResolvedValueOnce(
    unasked as Notifications.NotificationPermissionsStatus,
  );
  list();
  const app = await renderPart(<View />);
  await waitFor(() => expect(system.requestPermissionsAsync).toHaveBeenCalled());
  expect(system.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    system.requestPermissionsAsync.mock.invocationCallOrder[0] ?? 0,
  );

  list(approval("1"));
  await pushEvent(approval("1"));
  await waitFor(() => expect(api.callsTo(listNotifications)).toHaveLength(2));
  await pushEvent({ type: "refresh" });
  expect(shown()).toEqual([
    { title: "Your review is published", body: "Ramen", data: { href: "/dish/ramen" } },
  ]);

  const tap = { notification: { request: { content: shown()[0] } } };
  const onTap = system.addNotificationResponseReceivedListener.mock.lastCall?.[0];
  act(() => onTap?.(tap as Notifications.NotificationResponse));
  expect(app.getPathname()).toBe("/dish/ramen");

  await act(async () => signOut());
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("nothing is shown while notifications are turned off", async () => {
  await renderPart(<View />);
  act(() => getDefaultStore().set(notificationsEnabledAtom, false));
  await pushEvent(approval("1"));
  expect(shown()).toEqual([]);
});

test("what came while the app was closed is summed up, listed and marked as read", async () => {
  list();
  await renderPart(<NotificationsScreen />);
  await screen.findByText("Nothing yet");

  screen.unmount();
  list(approval("3"), approval("2"), approval("1"));
  api.answer(
    markNotificationsRead,
    () => void api.answer(listNotifications, { items: [], unreadCount: 0 }),
  );
  await renderPart(<NotificationsScreen />);
  await waitFor(() => expect(shown()).toMatchObject([{ title: "3 new notifications" }]));
  await waitFor(() =>
    expect(api.callsTo(markNotificationsRead)).toMatchObject([{ body: { upToId: "3" } }]),
  );
});
