import { deviceAtom } from "@dish/app/provider/kv/atoms";
import { atom } from "jotai";
import { deviceLanguageTags } from "./device";

export const languages = ["en", "fr"] as const;
export type Language = (typeof languages)[number];

/** Each in its own language, so that people can find theirs from any other. */
export const languageNames: Record<Language, string> = { en: "English", fr: "Français" };

/** Null follows the device. */
export const chosenLanguageAtom = deviceAtom<Language | null>("language", null);

function deviceLanguage(): Language {
  const spoken = deviceLanguageTags().flatMap((tag) =>
    languages.filter((language) => tag.split("-")[0] === language),
  );
  return spoken[0] ?? "en";
}

export const languageAtom = atom((get) => get(chosenLanguageAtom) ?? deviceLanguage());
