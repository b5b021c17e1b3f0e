// Hermes has no Intl.PluralRules, which Lingui's plurals need.
import "intl-pluralrules";
import { getLocales } from "expo-localization";

/** Most preferred first. */
export function deviceLanguageTags(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}

/** Only a web page has to declare its language. */
export function declareLanguage(_language: string): void {}
