import { openingHoursOf } from "@dish/domain/places/week";
import { expect, test } from "vitest";
import { currencyAt } from "./country";
import { openingAt } from "./opening";
import { weekFrom } from "./week";

const PARIS = { lat: 48.86, lng: 2.35 };
const TOKYO = { lat: 35.68, lng: 139.69 };
const at = (openingHours, instant, position = PARIS) =>
  openingAt({ ...position, openingHours }, new Date(instant));

// 6 January 2027 is a Wednesday. Paris puts its clocks forward on 28 March.
test.each([
  ["Mo-Fr 12:00-14:30,19:00-22:30", "2027-01-06T11:00Z", true, "2027-01-06T13:30"],
  ["Mo-Fr 12:00-14:30,19:00-22:30", "2027-01-06T13:30Z", false, "2027-01-06T18:00"],
  ["Mo-Fr 12:00-14:30", "2027-01-08T20:00Z", false, "2027-01-11T11:00"],
  ["Tu 19:00-02:00", "2027-01-06T00:30Z", true, "2027-01-06T01:00"],
  ["Mo-Su 12:00-14:00", "2027-03-27T20:00Z", false, "2027-03-28T10:00"],
  ["Mo-Su 12:00-14:00; PH off", "2027-07-14T11:00Z", false, "2027-07-15T10:00"],
  ["Mo-Su 12:00-14:00; Aug off", "2027-08-03T11:00Z", false, null],
  ["Mo-Su 18:00-23:00+", "2027-01-06T19:00Z", true, null],
  ["24/7", "2027-01-06T03:00Z", true, null],
])("%s at %s", (hours, instant, open, until) => {
  expect(at(hours, instant)).toEqual({
    open,
    until: until && `${until}:00.000Z`,
    timeZone: "Europe/Paris",
  });
});

test("goes by the place's own clocks and money", () => {
  expect(at("We 19:00-22:00", "2027-01-06T11:00Z", TOKYO)?.open).toBe(true);
  expect(at("We 19:00-22:00", "2027-01-06T11:00Z")?.open).toBe(false);
  expect([PARIS, TOKYO, { lat: 45, lng: -40 }].map(currencyAt)).toEqual(["EUR", "JPY", null]);
});

test.each([
  null,
  "Tu-Su",
  "Su off",
  "ask the chef at 12:00",
  'We 12:00-14:00 "call us"',
  "10:00-sunset",
])("says nothing of %s", (openingHours) => {
  expect(at(openingHours, "2027-01-06T11:30Z")).toBeNull();
  expect(weekFrom({ ...PARIS, openingHours }, new Date("2027-01-06T11:30Z"))).toBeNull();
});

test("gives back the week that an owner wrote, nights and whole days included", () => {
  const lunch = { from: "12:00", to: "14:30" };
  const week = [
    [],
    [lunch, { from: "19:00", to: "02:00" }],
    [lunch],
    [{ from: "18:00", to: "00:00" }],
    [],
    [{ from: "00:00", to: "00:00" }],
    [{ from: "00:00", to: "00:00" }],
  ];
  const days = weekFrom(
    { ...PARIS, openingHours: openingHoursOf(week) },
    new Date("2027-01-03T23:30Z"),
  );
  expect(days?.[0]?.day).toBe("2027-01-04");
  expect(days?.map(({ spans }) => spans)).toEqual(week);
});
