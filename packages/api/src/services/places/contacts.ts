import type { Position } from "@dish/domain/geo/position";
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/max";
import { countryAt } from "./country";

/** In international form, or null unless it is a real number at an ordinary rate. */
export function phoneNumberIn(text: string, at: Position): string | null {
  const country = countryAt(at) ?? "";
  const number = parsePhoneNumberFromString(text, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  if (!number?.isValid() || number.ext || number.getType() === "PREMIUM_RATE") return null;
  return number.formatInternational();
}
