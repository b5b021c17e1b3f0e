import type { City } from "@dish/domain/base-map/endpoints";
import { type List, PAGE_SIZE } from "@dish/domain/http/fields";
import { nameKey } from "@dish/domain/text/name-key";
import { frenchCityNames } from "./french-city-names";

interface KnownCity extends City {
  countryCode: string;
  population: number;
  /** Every name of the city, each word led by a space. */
  words: string;
}

const wordsOf = (text: string): string => ` ${nameKey(text).replaceAll("-", " ")}`;
const rounded = (degrees: number): number => Number(degrees.toFixed(3));

async function readCities(): Promise<KnownCity[]> {
  const { cityMapping } = (await import("city-timezones")).default;
  return cityMapping
    .map((row) => ({
      name: row.city,
      region: row.province ?? "",
      country: row.country,
      countryCode: String(row.iso2),
      lat: rounded(row.lat),
      lng: rounded(row.lng),
      population: row.pop,
      words: [row.city, row.city_ascii, frenchCityNames[row.city] ?? ""].map(wordsOf).join(""),
    }))
    .sort((one, other) => other.population - one.population);
}

let cities: Promise<KnownCity[]> | undefined;

/** Largest first. The package is 2 MB, so it is read when first needed. */
export function loadCities(): Promise<KnownCity[]> {
  cities ??= readCities();
  return cities;
}

export async function searchCities(text = "", language = "en"): Promise<List<City>> {
  const typed = wordsOf(text);
  const countries = new Intl.DisplayNames(language, { type: "region" });
  const items = (await loadCities())
    .filter((city) => (typed.trim() ? city.words.includes(typed) : city.countryCode === "FR"))
    .slice(0, PAGE_SIZE)
    .map(({ name, region, country, countryCode, lat, lng }) => ({
      name: (language === "fr" && frenchCityNames[name]) || name,
      region,
      country: (/^[A-Z]{2}$/.test(countryCode) && countries.of(countryCode)) || country,
      lat,
      lng,
    }));
  return { items };
}
