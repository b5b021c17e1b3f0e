// Hermes has no Intl.PluralRules, which Lingui's plurals need, nor the Intl.Locale under it.
import "@formatjs/intl-locale/polyfill-force";
import "@formatjs/intl-pluralrules/polyfill-force";
import "@formatjs/intl-pluralrules/locale-data/en";
import "@formatjs/intl-pluralrules/locale-data/fr";
import { getLocales } from "expo-localization";

/** Most preferred first. */
export function deviceLanguageTags(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}

/** Only a web page has to declare its language. */
export function declareLanguage(_language: string): void {}
