import { asSentence } from "@dish/app/components/dishes/facts";
import { formatInstant } from "@dish/app/utils/format";
import type { Diet, WheelchairAccess } from "@dish/domain/places/details";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const dietOptionWords: Record<Diet, MessageDescriptor> = {
  vegetarian: msg`Vegetarian options`,
  vegan: msg`Vegan options`,
  halal: msg`Halal options`,
  kosher: msg`Kosher options`,
  gluten_free: msg`Gluten-free options`,
};

export const wheelchairWords: Record<WheelchairAccess, MessageDescriptor> = {
  yes: msg`Step-free`,
  limited: msg`Partly accessible`,
  no: msg`No wheelchair access`,
};

/** Of a calendar day, `YYYY-MM-DD`. */
export function weekdayName(day: string): string {
  return asSentence(formatInstant(`${day}T12:00:00Z`, { weekday: "long", timeZone: "UTC" }));
}
