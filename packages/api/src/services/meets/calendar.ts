import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { calendarEntriesOf } from "@dish/domain/meets/calendar-entry";
import createCalendar, { ICalEventStatus } from "ical-generator";
import { readVisibleMeet, requireSeat } from "./lock";
import { presentMeets } from "./present";

export async function getMeetCalendar(
  context: ViewerContext,
  id: string,
): Promise<{ fileName: string; content: string }> {
  const { revision } = await requireSeat(context, await readVisibleMeet(context, id));
  const meet = orNotFound((await presentMeets(context, [id]))[0], "meet");
  const geo = { lat: meet.place.lat, lon: meet.place.lng };
  const calendar = createCalendar({ prodId: { company: "Dish Rating Social", product: "Meets" } });
  for (const [order, { title, location, start, end }] of calendarEntriesOf(meet).entries()) {
    calendar.createEvent({
      ...(order === 0 ? { id, location: { title: location, geo } } : { id: `${id}-outing` }),
      sequence: revision,
      stamp: context.now,
      start,
      end,
      summary: title,
      url: `${context.origin}/meet/${id}`,
      status: meet.state === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  return { fileName: `meet-${meet.startsAt.slice(0, 10)}.ics`, content: calendar.toString() };
}
