import { breaks } from "@dish/domain/http/field-rules";
import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { lineOfText, proseText } from "@dish/domain/text/user-text";
import { z } from "zod";
import {
  type ChoiceOption,
  type Choices,
  choicesSchema,
  optionsOf,
  payers,
  tableLanguages,
} from "./choices";
import { choicesOfType, type MeetType, meetTypeRules, meetTypeSchema, needsWords } from "./types";

export const MIN_SEATS = 2;
export const MAX_FREE_SEATS = 4;
export const MAX_SEATS = 8;
export const DESCRIPTION_LIMIT = 500;
export const TITLE_LIMIT = 60;
export const OUTING_MINUTES = { least: 30, usual: 120, most: 360 };

/** One host's meets that have yet to start, and those made in 24 hours. */
export const HOSTING_LIMIT = 10;

const planFields = z.object({
  dishId: idSchema,
  startsAt: instantSchema,
  type: meetTypeSchema,
  seats: z.int().min(MIN_SEATS).max(MAX_SEATS).optional(),
  /** What an "other" meet is, or what follows a leisure one. Other types ignore it. */
  title: lineOfText(0, TITLE_LIMIT).nullish(),
  /** From the start to what follows a leisure meet. */
  outingMinutes: z.int().min(OUTING_MINUTES.least).max(OUTING_MINUTES.most).nullish(),
  description: proseText(0, DESCRIPTION_LIMIT).nullish(),
  /** Those of another type are ignored. */
  choices: choicesSchema.default({}),
  payer: z.enum(payers).default("own"),
  language: z.enum(tableLanguages).default("any"),
  /** A friend to ask, on a private meet. */
  coHostId: idSchema.nullish(),
});

export function hasNeededWords({ type, title, description }: z.output<typeof planFields>): boolean {
  return Boolean(title || description) || !needsWords(type);
}

export const meetPlanSchema = planFields.refine(hasNeededWords, breaks("required", "description"));

export type MeetPlan = z.output<typeof meetPlanSchema>;

export const hostingFields = planFields.extend({
  private: z.boolean().default(false),
  /** Makes an unlisted meet for two, with someone whose interest is mutual. */
  withUserId: idSchema.optional(),
});

export const hostingSchema = hostingFields.refine(
  hasNeededWords,
  breaks("required", "description"),
);

export type Hosting = z.output<typeof hostingSchema>;

/** The number of seats that these answers leave no choice about, as a date for two does. */
export function seatsFixedBy(type: MeetType, choices: Choices): number | undefined {
  return choicesOfType(type)
    .map((choice) => choices[choice])
    .map((option) => option && meetTypeRules[type].fixedSeats?.[option])
    .find((seats) => seats !== undefined);
}

/** The type's own choices, each unanswered one given a default that suits the seats. */
export function withDefaultChoices(type: MeetType, picked: Choices, seats: number): Choices {
  const { choices: defaults, fixedSeats } = meetTypeRules[type];
  const fits = (option?: ChoiceOption) => option && (fixedSeats?.[option] ?? seats) === seats;
  return Object.fromEntries(
    choicesOfType(type).map((choice) => [
      choice,
      picked[choice] ?? [defaults[choice], ...optionsOf(choice)].find(fits),
    ]),
  );
}
