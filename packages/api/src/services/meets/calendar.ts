import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import createCalendar, { ICalEventStatus } from "ical-generator";
import { getMeet } from "./detail";

const USUAL_LENGTH_MS = 2 * HOUR_MS;

/** Calendars get shared, so the file names neither the type nor the people. */
export async function getMeetCalendar(
  context: ViewerContext,
  meetId: string,
): Promise<{ fileName: string; content: string }> {
  const { id, myRole, dish, place, startsAt, endsAt, state } = await getMeet(context, meetId);
  if (!myRole) throw new Problem("forbidden", "Only someone with a seat can do this.");
  const start = new Date(startsAt);
  const calendar = createCalendar({ prodId: { company: "Dish Rating Social", product: "Meets" } });
  calendar.createEvent({
    id,
    stamp: context.now,
    start,
    end: endsAt ?? addMs(start, USUAL_LENGTH_MS),
    summary: `${dish.name} · ${place.name}`,
    location: {
      title: [place.name, place.address].filter(Boolean).join(", "),
      geo: { lat: place.lat, lon: place.lng },
    },
    url: `${context.origin}/meet/${id}`,
    status: state === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { fileName: `meet-${startsAt.slice(0, 10)}.ics`, content: calendar.toString() };
}
