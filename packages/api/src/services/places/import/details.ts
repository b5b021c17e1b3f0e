import { phoneNumberIn } from "@dish/api/services/places/contacts";
import type { Position } from "@dish/domain/geo/position";
import { diets, type PlaceDetails, type WheelchairAccess } from "@dish/domain/places/details";
import { websiteIn } from "@dish/domain/places/website";
import { nameKey } from "@dish/domain/text/name-key";
import { lineOfText } from "@dish/domain/text/user-text";
import type { Fields } from "./columns";
import { cuisineOf } from "./cuisine";

const MOST_IN_A_LIST = 12;
const shortText = lineOfText(1, 100);
/** OpenStreetMap's own limit. */
const hoursText = lineOfText(1, 255);

const YES = /^(yes|only|designated|oui|true|1)$/i;
const NO = /^(no|non|false|0)$/i;

function listIn(text: string | undefined, separator = /;/): string[] {
  const items = text?.split(separator).flatMap((item) => shortText.safeParse(item).data ?? []);
  return [...new Set(items)].slice(0, MOST_IN_A_LIST);
}

function wheelchairIn(text = ""): WheelchairAccess | undefined {
  if (/^(limited|partial)$/i.test(text)) return "limited";
  if (YES.test(text)) return "yes";
  return NO.test(text) ? "no" : undefined;
}

function firstOf(texts: string[] | undefined, read: (text: string) => string | null) {
  return texts?.map((text) => read(text.trim())).find(Boolean) ?? undefined;
}

const unlessEmpty = (list: string[]) => (list.length > 0 ? list : undefined);

/** What the record does not say, or says unreadably, is left out, so that it overwrites nothing. */
export function detailsOf(fields: Fields, name: string, at: Position): Partial<PlaceDetails> {
  const serves = listIn(fields.cuisine?.toLowerCase().replaceAll("_", " "), /[;,]/);
  const offered = diets.filter((diet) => YES.test(fields[diet] ?? ""));
  const details: Partial<PlaceDetails> = {
    openingHours: hoursText.safeParse(fields.hours).data,
    phone: firstOf(fields.phone?.split(/[;,]| \/ /), (text) => phoneNumberIn(text, at)),
    website: firstOf(fields.website?.split(";"), websiteIn),
    serves: unlessEmpty(serves),
    cuisine: serves.length > 0 ? cuisineOf(serves) : undefined,
    diets: diets.some((diet) => fields[diet]) ? offered : undefined,
    wheelchair: wheelchairIn(fields.wheelchair),
    otherNames: unlessEmpty(
      listIn(fields.otherNames).filter((other) => nameKey(other) !== nameKey(name)),
    ),
  };
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value !== undefined));
}
