import { remindersFor } from "@dish/app/components/meets/reminders/reminders";
import { tomorrowEvening } from "@dish/app/features/host-meet/form";
import { MeetsScreen } from "@dish/app/features/meet-list/screen";
import { signOut } from "@dish/app/provider/session/session";
import { getDish } from "@dish/domain/dishes/endpoints";
import { getMeet, getMeetProspects, hostMeet, listOwnMeets } from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { addMs, DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { pressBackKey } from "./support/back-key";
import { api } from "./support/fake-api";
import { camille, renderApp, renderPart } from "./support/render";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "saved" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const id = "00000000-0000-4000-8000-0000000000aa";
const dishId = "00000000-0000-4000-8000-0000000000bb";
const place = { id, name: "Kumo", address: "3 rue Sainte-Anne", lat: 48.86, lng: 2.33 };
const dish = { name: "Curry", cuisine: "japanese", photoUrl: null, thumbhash: null } as const;
const start = tomorrowEvening("Europe/Paris", addMs(new Date(), 2 * DAY_MS));

const meet: MeetDetail = {
  id,
  dishId,
  dish,
  place,
  hostId: camille.id,
  coHostId: null,
  startsAt: start.toISOString(),
  endsAt: null,
  timeZone: "Europe/Paris",
  type: "romantic",
  choices: { format: "date" },
  payer: "own",
  language: "any",
  seats: 2,
  seatsLeft: 1,
  description: null,
  descStatus: null,
  private: false,
  audience: "open",
  state: "open",
  members: [{ ...camille, role: "host", attendance: null, field: null, aim: null, staysOn: null }],
  myRole: "host",
  tableWord: "Paprika 42",
  hostBadges: [],
  sharedCuisines: [],
  invitation: null,
  invitationCounts: { sent: 10, accepted: 0, declined: 1 },
  askedCoHost: null,
  sharesTableWithBlocked: false,
  descRejectionReason: null,
  cancelReason: null,
  shareUrl: null,
  ...{ title: null, outingAt: null, booked: false, entry: "join", myWish: null, afterwards: null },
  ...{ hostCard: null, requests: [], waiting: 0, mix: { fields: [], aims: [] }, topics: [] },
  ...{ changedTerms: [], usualPrice: null, placePhone: null, opening: null, cancelCause: null },
};

async function press(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** Answers the phone's own picker, and gives back the zone that it was shown in. */
async function pickTime(instant: Date) {
  await press(/^Date and time/);
  if (Platform.OS === "ios") {
    const picker = screen.UNSAFE_root.find((node) => String(node.type) === "DateTimePicker");
    const { timeZoneName } = picker.props;
    fireEvent(picker, "valueChange", {}, instant);
    await press("Done");
    return timeZoneName;
  }
  const opened = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  for (const mode of ["date", "time"]) {
    expect(opened()?.mode).toBe(mode);
    const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
    await act(async () => opened()?.onValueChange?.(event, instant));
  }
  return opened()?.timeZoneName;
}

it("suggests 19:30 on the place's clocks, also on the night that they change", () => {
  const suggested = tomorrowEvening("Europe/Paris", new Date("2027-03-27T00:10:30Z"));
  expect(suggested.toISOString()).toBe("2027-03-28T17:30:00.000Z");
});

it("hosts with the phone's date picker, and goes back to a field that is refused", async () => {
  api.answer(getDish, {
    ...dish,
    ...{ id: dishId, placeId: id, placeName: place.name, placeAddress: "", lat: 0, lng: 0 },
    ...{ avgRating: 4, reviewCount: 1, spread: [0, 0, 0, 1, 0], timeZone: "Europe/Paris" },
    ...{ highlighted: false, retired: false, saved: false },
    ...{ usualPrice: null, tags: [], ownRating: null, friendRatings: [], opening: null },
  });
  api.answer(getMeet, meet);
  api.answer(getMeetProspects, { reach: 10, opening: null });
  api.refuse(hostMeet, "not_found", { fields: { dishId: "Gone" } });
  const app = await renderApp(`/meet/new?dishId=${dishId}`);

  // Android's picker cannot limit the time of day, so the form has to.
  await pickTime(addMs(new Date(), HOUR_MS / 2));
  await screen.findByText("Pick a time at least an hour from now.");
  expect(await pickTime(start)).toBe("Europe/Paris");

  async function goToTheEnd() {
    await press("Continue");
    fireEvent.press(await screen.findByRole("radio", { name: /^Leisure/ }));
    await press("Continue");
    await press("Host this meet");
  }
  await goToTheEnd();
  await screen.findByText("This dish is no longer listed. Pick another.");
  await press("Continue");
  await screen.findByText("2 / 3");
  const swipeLocks = () =>
    screen.UNSAFE_root.findAll((node) => node.props.options?.gestureEnabled === false);
  expect(swipeLocks()).not.toEqual([]);
  expect(pressBackKey()).toBe(true);
  await screen.findByText("1 / 3");
  expect(swipeLocks()).toEqual([]);
  api.answer(hostMeet, meet);
  await goToTheEnd();
  await screen.findByText("Paprika 42");
  expect(app.getPathname()).toBe(`/meet/${id}`);
  expect(api.callsTo(hostMeet).at(-1)?.body).toMatchObject({
    dishId,
    startsAt: meet.startsAt,
    type: "leisure",
  });
});

it("opens the calendar's own dialog, with what follows and no word of the type", async () => {
  const outingAt = addMs(start, 2 * HOUR_MS).toISOString();
  api.answer(getMeet, { ...meet, type: "leisure", choices: {}, title: "Musée Picasso", outingAt });
  jest.spyOn(Platform, "Version", "get").mockReturnValue("16.4");
  await renderApp(`/meet/${id}`);
  await press("Add to calendar");
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: "Curry · Kumo",
      location: "Kumo, 3 rue Sainte-Anne",
      startDate: start,
      endDate: addMs(start, 4 * HOUR_MS),
      timeZone: "Europe/Paris",
      notes: "Then: Musée Picasso, 21:30",
    }),
  );
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

it.each([
  ["forward", "2027-03-28T22:30:00Z", "2027-03-27T23:30:00.000Z"],
  ["back", "2027-10-31T22:30:00Z", "2027-10-30T21:30:00.000Z"],
])("reminds on the calendar day before, when the clocks go %s", (_way, startsAt, eve) => {
  const [first, second] = remindersFor([{ ...meet, startsAt }], new Date(0));
  expect(first?.at.toISOString()).toBe(eve);
  expect(second?.title).toMatch(/^Your meet is at \d\d:30$/);
});

describe("reminders", () => {
  const waiting = new Map<string, Notifications.NotificationRequestInput>();
  const expectWaiting = (count: number) => waitFor(() => expect(waiting.size).toBe(count));

  beforeEach(() => {
    const phone = jest.mocked(Notifications);
    phone.scheduleNotificationAsync.mockImplementation(async (request) => {
      waiting.set(request.identifier ?? "", request);
      return "";
    });
    phone.cancelScheduledNotificationAsync.mockImplementation(
      async (key) => void waiting.delete(key),
    );
    phone.getAllScheduledNotificationsAsync.mockImplementation(
      async () => [...waiting.values()] as Notifications.NotificationRequest[],
    );
  });

  function comingMeetsAre(...items: MeetDetail[]) {
    api.answer(listOwnMeets, ({ query }) => ({ items: query.when === "coming" ? items : [] }));
  }

  it("come the day before and two hours before, and go with the session", async () => {
    comingMeetsAre(meet);
    await renderPart(<MeetsScreen />);
    await screen.findByText("Your next 14 days · 1 meet");
    await expectWaiting(2);
    const body = "Curry at Kumo. Open to check it’s still on.";
    expect([...waiting.values()]).toMatchObject([
      {
        content: { title: "Your meet is tomorrow at 19:30", body, data: { href: `/meet/${id}` } },
        trigger: { type: "date", date: addMs(start, -DAY_MS) },
      },
      { content: { body }, trigger: { date: addMs(start, -2 * HOUR_MS) } },
    ]);
    expect(JSON.stringify([...waiting.values()])).not.toMatch(/romantic/i);

    act(signOut);
    await expectWaiting(0);
  });

  it("are brought up to date when the app comes back to the front", async () => {
    comingMeetsAre(meet);
    await renderPart(null);
    await expectWaiting(2);

    act(() => focusManager.setFocused(false));
    const tonight = addMs(new Date(), 5 * HOUR_MS).toISOString();
    comingMeetsAre({ ...meet, id: dishId, startsAt: tonight });
    act(() => focusManager.setFocused(true));
    await expectWaiting(1);
    expect([...waiting.values()][0]?.content.data).toEqual({ href: `/meet/${dishId}` });
  });
});
