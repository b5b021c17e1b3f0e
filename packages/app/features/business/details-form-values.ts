import type { EndpointInput } from "@dish/domain/http/endpoint";
import { breaks } from "@dish/domain/http/field-rules";
import { correctDetails } from "@dish/domain/places/endpoints";
import type { PlaceDetail } from "@dish/domain/places/place";
import { typedSpans } from "@dish/domain/places/week";
import { lineOfText } from "@dish/domain/text/user-text";
import { z } from "zod";

/** A week that starts on a Monday, to name the days by. */
export const SOME_WEEK = [1, 2, 3, 4, 5, 6, 7].map((date) => `2024-01-0${date}`);

export const detailsFormSchema = correctDetails.body.required().extend({
  week: z.array(z.string().refine((text) => typedSpans(text) !== null, breaks("unreadable_hours"))),
  otherNames: lineOfText(0, 1200),
});

export type DetailsValues = z.output<typeof detailsFormSchema>;

const weekdayOf = (day: string) => new Date(day).getUTCDay();

export function valuesOf(place: PlaceDetail): DetailsValues {
  const { website, otherNames } = { ...place, ...place.beingChecked };
  const typedDay = (day: string) =>
    place.week
      ?.find((coming) => weekdayOf(coming.day) === weekdayOf(day))
      ?.spans.map(({ from, to }) => `${from}-${to ?? "00:00"}`)
      .join(", ") ?? "";
  return {
    week: SOME_WEEK.map(typedDay),
    phone: place.phone ?? "",
    website: website ?? "",
    otherNames: otherNames.join(", "),
    cuisine: place.cuisine,
    diets: place.diets,
    wheelchair: place.wheelchair,
  };
}

/** Only what was changed, so that the rest goes on following the place's source. */
export function changesIn(
  values: DetailsValues,
  before: DetailsValues,
): EndpointInput<typeof correctDetails>["body"] {
  const body = {
    ...values,
    week: values.week.map((text) => typedSpans(text) ?? []),
    otherNames: values.otherNames
      .split(",")
      .map((name) => name.trim())
      .filter(Boolean),
  };
  const isChanged = (field: keyof DetailsValues) =>
    JSON.stringify(values[field]) !== JSON.stringify(before[field]);
  return Object.fromEntries(
    Object.entries(body).filter(([field]) => isChanged(field as keyof DetailsValues)),
  );
}
