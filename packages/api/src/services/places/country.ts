import type { Position } from "@dish/domain/geo/position";
import { iso1A2Code } from "@rapideditor/country-coder";
import countryToCurrency from "country-to-currency";

const currencies: Record<string, string | undefined> = countryToCurrency;

/** ISO 3166-1. A territory has its own code, since it may have its own money and phone numbers. */
export function countryAt({ lat, lng }: Position): string | null {
  return iso1A2Code([lng, lat], { level: "territory" });
}

export function currencyAt(position: Position): string | null {
  return (
    currencies[countryAt(position) ?? ""] ??
    currencies[iso1A2Code([position.lng, position.lat]) ?? ""] ??
    null
  );
}
