import { expect, it } from "vitest";
import { instantAt, wallClockOf } from "./wall-clock";

it.each([
  ["Europe/Paris", "2027-03-28T19:30", "2027-03-28T17:30:00.000Z"],
  ["Europe/Paris", "2027-03-28T01:30", "2027-03-28T00:30:00.000Z"],
  ["America/New_York", "2027-03-14T04:00", "2027-03-14T08:00:00.000Z"],
  ["Asia/Kathmandu", "2027-01-12T00:15", "2027-01-11T18:30:00.000Z"],
])("in %s, %s is %s", (timeZone, wallClock, instant) => {
  expect(instantAt(wallClock, timeZone).toISOString()).toBe(instant);
  expect(wallClockOf(new Date(instant), timeZone)).toBe(wallClock);
});
