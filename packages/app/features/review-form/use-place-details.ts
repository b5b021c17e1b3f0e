import { type ChosenPlace, listedIdOf } from "@dish/app/components/places/chosen-place";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { formatInstant } from "@dish/app/utils/format";
import { getPlace } from "@dish/domain/places/endpoints";
import type { Place } from "@dish/domain/places/place";

/** Nothing for a missing place, or until the server has answered. */
export function usePlaceDetails(place: ChosenPlace | null): Place | undefined {
  const id = listedIdOf(place) ?? "";
  return useApiQuery(getPlace, { params: { id } }, { enabled: id !== "", keepOffline: true }).data;
}

/** On the device's calendar, until the place's is known. */
export function todayAt(place: Place | undefined): string {
  const now = new Date();
  const part = (options: Intl.DateTimeFormatOptions) =>
    formatInstant(now, { ...options, timeZone: place?.timeZone });
  return [part({ year: "numeric" }), part({ month: "2-digit" }), part({ day: "2-digit" })].join(
    "-",
  );
}
