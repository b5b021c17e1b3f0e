import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import {
  formatDay,
  formatDistance,
  formatMoney,
  formatRating,
  formatTime,
} from "@dish/app/utils/format";
import { listQueue } from "@dish/domain/moderation/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { DateTimeField, DayField } from "@dish/ui/src/elements/date-field";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { i18n } from "@lingui/core";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Keyboard, Platform, ScrollView } from "react-native";
import { pressBackKey } from "./support/back-key";
import { api } from "./support/fake-api";
import { renderApp, renderPart } from "./support/render";
import { setTextScale } from "./support/text-scale";

function Queue() {
  return (
    <Page title="Queue">
      <QueryView query={usePagedQuery(listQueue)} empty={<Text>All done</Text>}>
        {() => <Text>Work to do</Text>}
      </QueryView>
    </Page>
  );
}

describe("a query's states", () => {
  it("offers Retry after a failure, then shows the empty state", async () => {
    api.refuse(listQueue, "internal");
    await renderPart(<Queue />);
    await screen.findByText("This could not be loaded");

    api.answer(listQueue, { items: [] });
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(await screen.findByText("All done")).toBeOnTheScreen();
  });

  it("says that it is offline, and loads by itself on reconnecting", async () => {
    api.answer(listQueue, { items: [] });
    onlineManager.setOnline(false);
    await renderPart(<Queue />, { language: "fr" });
    await screen.findByText("Vous êtes hors ligne");

    await act(async () => onlineManager.setOnline(true));
    expect(await screen.findByText("All done")).toBeOnTheScreen();
  });
});

describe("formats, with the Intl that Hermes has", () => {
  it.each([
    [
      "en",
      ["4.4", "5.0", "450\u00A0m", "1\u00A0km", "1.2\u00A0km", "€4.99", "3 Jan 2020", "20:00"],
    ],
    [
      "fr",
      [
        "4,4",
        "5,0",
        "450\u00A0m",
        "1\u00A0km",
        "1,2\u00A0km",
        "4,99\u00A0€",
        "3 janv. 2020",
        "20:00",
      ],
    ],
  ])("writes figures and days in %s", (language, expected) => {
    i18n.activate(language);
    expect([
      formatRating(87 / 20),
      formatRating(5),
      formatDistance(447),
      formatDistance(998),
      formatDistance(1234),
      formatMoney(4.99, "EUR"),
      formatDay("2020-01-03"),
      formatTime("2027-01-12T19:00:00Z", "Europe/Paris"),
    ]).toEqual(expected);
  });

  it("counts zero as singular in French only", () => {
    const words = (language: string) => {
      i18n.activate(language);
      return i18n._("{count, plural, one {one} other {many}}", { count: 0 });
    };
    expect([words("en"), words("fr")]).toEqual(["many", "one"]);
  });
});

/** Answers the phone's picker once for each of its steps, and gives back how it was set up. */
function pick(...steps: Date[]) {
  if (Platform.OS === "ios") {
    const picker = screen.UNSAFE_root.find((node) => String(node.type) === "DateTimePicker");
    const { props } = picker;
    fireEvent(picker, "valueChange", {}, steps.at(-1));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    return props;
  }
  const open = jest.mocked(DateTimePickerAndroid.open);
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  for (const step of steps) act(() => open.mock.lastCall?.[0].onValueChange?.(event, step));
  return open.mock.lastCall?.[0];
}

describe("date fields", () => {
  it("shows and picks a time on the place's clocks", async () => {
    const onChange = jest.fn();
    const value = new Date("2027-03-20T18:30:00Z");
    await renderPart(
      <DateTimeField label="When" timeZone="Europe/Paris" value={value} onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole("button", { name: /^When, .*20 March.*19:30/ }));
    const evening = new Date("2027-03-28T17:30:00Z");
    expect(pick(new Date("2027-03-28T12:00:00Z"), evening)).toMatchObject({
      timeZoneName: "Europe/Paris",
    });
    expect(onChange.mock.calls).toEqual([[evening]]);
  });

  it("reaches back before 1970", async () => {
    await renderPart(
      <DayField label="Born" value="1990-05-04" max="2027-01-06" onChange={jest.fn()} />,
    );
    fireEvent.press(screen.getByRole("button", { name: "Born, 4 May 1990" }));
    expect(pick(new Date("1948-02-29T12:00:00Z"))?.minimumDate?.getUTCFullYear()).toBe(1900);
  });

  it("gives a calendar day", async () => {
    const onChange = jest.fn();
    await renderPart(<DayField label="Born" value="1990-05-04" onChange={onChange} />);

    fireEvent.press(screen.getByRole("button", { name: "Born, 4 May 1990" }));
    pick(new Date("1992-02-29T12:00:00Z"));
    expect(onChange.mock.calls).toEqual([["1992-02-29"]]);
  });
});

describe("a dialog", () => {
  function MenuThenQuestion() {
    const [shown, setShown] = useState<"menu" | "question">();
    const close = () => setShown(undefined);
    return (
      <>
        <Button onPress={() => setShown("menu")}>More</Button>
        <Dialog open={shown === "menu"} onClose={close} title="Menu">
          <Button onPress={() => setShown("question")}>Report</Button>
        </Dialog>
        <Dialog open={shown === "question"} onClose={() => setShown("menu")} title="Why?" />
      </>
    );
  }

  it("lowers the keyboard, hides the screen from screen readers, and lets its content scroll", async () => {
    const dismiss = jest.spyOn(Keyboard, "dismiss");
    await renderPart(<MenuThenQuestion />);
    fireEvent.press(screen.getByText("More"));
    expect(dismiss).toHaveBeenCalled();
    expect(screen.queryByText("More")).toBeNull();
    const dialog = screen.UNSAFE_root.find(
      ({ type, props }) => String(type) === "View" && props.role === "dialog",
    );
    expect(dialog.props.onStartShouldSetResponder).toBeUndefined();
  });

  it("takes the back key, also from the dialog that it replaced", async () => {
    await renderPart(<MenuThenQuestion />);
    fireEvent.press(screen.getByText("More"));
    fireEvent.press(screen.getByText("Report"));
    pressBackKey();
    expect(screen.getByText("Menu")).toBeOnTheScreen();
    pressBackKey();
    expect(screen.getByText("More")).toBeOnTheScreen();
    expect(pressBackKey()).toBe(false);
  });

  it("keeps its buttons in view, until large text would leave its content no room", async () => {
    const scrolling = () => within(screen.UNSAFE_getByType(ScrollView)).queryByText("Save");
    await renderPart(<Dialog open onClose={jest.fn()} title="Bio" footer={<Text>Save</Text>} />);
    expect(screen.getByText("Save")).toBeOnTheScreen();
    expect(scrolling()).toBeNull();
    setTextScale(2);
    expect(scrolling()).toBeOnTheScreen();
  });
});

it("has VoiceOver read a toast, which TalkBack does unasked", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  await renderPart(null);
  act(() => void toast.error("Not saved"));
  await screen.findByText("Not saved");
  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    Platform.OS === "ios" ? ["Not saved"] : [],
  );
});

it("leads back to the map from a link that goes nowhere", async () => {
  const app = await renderApp("/no/such/page");
  await screen.findByText("This link leads nowhere");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(app.getPathname()).toBe("/");
});
