import { z } from "zod";

export const workFields = ["tech", "design", "business", "health", "science", "arts"] as const;
export type WorkField = (typeof workFields)[number];

export const workAims = ["hiring", "looking", "mentoring", "swapping_notes"] as const;
export type WorkAim = (typeof workAims)[number];

/** What a host can pick, besides the type. Each type lists the choices that apply to it. */
export const choicesSchema = z
  .object({
    mood: z.enum(["relaxed", "lively", "new_in_town"]),
    format: z.enum(["date", "singles"]),
    field: z.enum(["any_field", ...workFields]),
    length: z.enum(["45", "60", "90"]),
    activity: z.enum(["walk", "museum", "cinema", "music", "games", "sport"]),
  })
  .partial();

export type Choices = z.output<typeof choicesSchema>;
export type Choice = keyof Choices;
export type ChoiceOption = NonNullable<Choices[Choice]>;

export function optionsOf(choice: Choice): ChoiceOption[] {
  return choicesSchema.shape[choice].unwrap().options;
}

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
