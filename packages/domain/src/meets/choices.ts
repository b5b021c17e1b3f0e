import { z } from "zod";

/** What a host can pick, besides the type. Each type lists the choices that apply to it. */
export const choiceOptions = {
  mood: ["relaxed", "lively", "new_in_town"],
  format: ["date", "singles"],
  field: ["any_field", "tech", "design", "business", "health", "science", "arts"],
  length: ["45", "60", "90"],
  activity: ["walk", "museum", "cinema", "music", "games", "sport"],
} as const;

export type Choice = keyof typeof choiceOptions;
export type ChoiceOption<Of extends Choice = Choice> = (typeof choiceOptions)[Of][number];
export type Choices = { [Of in Choice]?: ChoiceOption<Of> };

export const choicesSchema = z.object(
  Object.fromEntries(
    Object.entries(choiceOptions).map(([choice, options]) => [choice, z.enum(options).optional()]),
  ) as { [Of in Choice]: z.ZodOptional<z.ZodType<ChoiceOption<Of>, ChoiceOption<Of>>> },
);

export const payers = ["own", "split", "host"] as const;
export type Payer = (typeof payers)[number];

export const tableLanguages = [
  "any",
  "en",
  "fr",
  "es",
  "de",
  "it",
  "pt",
  "ar",
  "zh",
  "ja",
] as const;
export type TableLanguage = (typeof tableLanguages)[number];
