import { addMs, MINUTE_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { nextBatchTime } from "./schedule";

const now = new Date("2027-01-06T12:00:00Z");
const after = (minutes: number) => addMs(now, minutes * MINUTE_MS);

test.each([
  [12, 5],
  [30, 5],
  [120, 20],
  [360, 60],
  [10_000, 60],
])("with %i minutes left, the next batch comes in %i", (left, wait) => {
  expect(nextBatchTime(after(left), now)).toEqual(after(wait));
});
