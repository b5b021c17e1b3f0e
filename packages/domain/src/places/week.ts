import { daySchema } from "@dish/domain/http/fields";
import { z } from "zod";

const MOST_SPANS_A_DAY = 4;

const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

/** On the place's clocks. An end at or before the start is on the next day. */
const spanSchema = z.object({ from: z.string().regex(TIME), to: z.string().regex(TIME) });
export type HoursSpan = z.output<typeof spanSchema>;

/** Monday first. A day with no span is closed. */
export const usualWeekSchema = z.array(z.array(spanSchema).max(MOST_SPANS_A_DAY)).length(7);
export type UsualWeek = z.output<typeof usualWeekSchema>;

export const dayHoursSchema = z.object({
  day: daySchema,
  /** `to` is null where the place names no closing time. */
  spans: z.array(spanSchema.extend({ to: spanSchema.shape.to.nullable() })),
});
export type DayHours = z.output<typeof dayHoursSchema>;

const WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];

/** In OpenStreetMap's syntax. Commas join the days, since a semicolon would cut a night short. */
export function openingHoursOf(week: UsualWeek): string | null {
  const rules = week.flatMap((spans, day) => {
    const times = spans.map(({ from, to }) => `${from}-${to === "00:00" ? "24:00" : to}`);
    return times.length > 0 ? `${WEEKDAYS[day]} ${times.join(",")}` : [];
  });
  return rules.join(", ") || null;
}

function typedTime(text = ""): string | undefined {
  const [, hours, minutes = "00"] =
    /^(\d\d?)(?:\s?[:h.]?\s?(\d\d)|\s?h)?$/i.exec(text.trim()) ?? [];
  const time = `${hours?.padStart(2, "0")}:${minutes}`.replace("24:00", "00:00");
  return TIME.test(time) ? time : undefined;
}

/** Reads a day as people type it: "12:00-14:30, 19h–23h". Null where it cannot. */
export function typedSpans(text: string): HoursSpan[] | null {
  const spans: HoursSpan[] = [];
  for (const part of text.split(/[,;/]/).filter((each) => each.trim())) {
    const times = part.split(/[-–—]/);
    const [from, to] = times.map(typedTime);
    if (!from || !to || times.length > 2) return null;
    spans.push({ from, to });
  }
  return spans.length <= MOST_SPANS_A_DAY ? spans : null;
}
