import { expect, test } from "vitest";
import { dayForAgeCheck, isAdultOn } from "./age";

test.each([
  ["2009-01-06", "2027-01-06", true],
  ["2009-01-07", "2027-01-06", false],
  ["2008-02-29", "2026-02-28", false],
  ["2008-02-29", "2026-03-01", true],
  ["9990-01-01", "2027-01-06", false],
])("born %s, adult on %s: %s", (birthDate, today, adult) => {
  expect(isAdultOn(birthDate, today)).toBe(adult);
});

test.each([
  ["2027-01-06", "2027-01-06"],
  ["2027-01-08", "2027-01-07"],
  [undefined, "2027-01-07"],
])("at 03:00 UTC on the 7th, a device that says %s is judged on %s", (deviceDate, day) => {
  expect(dayForAgeCheck(deviceDate, new Date("2027-01-07T03:00:00Z"))).toBe(day);
});
