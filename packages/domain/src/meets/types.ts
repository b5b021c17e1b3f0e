import { z } from "zod";
import type { Choice, ChoiceOption, Choices } from "./choices";

export interface MeetTypeRule {
  defaultSeats: number;
  /** What the host is asked, with the default answers. */
  choices: Choices;
  /** The choice that cards show and that the list filters by. */
  headline: Choice | null;
  /** Answers that settle the number of seats. */
  fixedSeats?: Partial<Record<ChoiceOption, number>>;
  /** Whether it counts toward participations and achievements. */
  counts: boolean;
  /** Only people who opted in are invited, and a safety sheet comes before joining or hosting. */
  optIn?: true;
  /** Answers that make a seat something to ask the host for. */
  byRequest?: ChoiceOption[];
  /** What its title names: the meet itself, which is a draft until that is approved, or what follows. */
  title?: "meet" | "outing";
  showsSharedTastes?: true;
  /** Each member may give a field and an aim. */
  asksAims?: true;
  /** What the card after the meal offers, besides rating the dish. */
  followUp: "stay_in_touch" | "interest" | "host_again";
}

const rules = {
  friendly: {
    defaultSeats: 4,
    choices: { mood: "relaxed" },
    headline: "mood",
    counts: true,
    showsSharedTastes: true,
    followUp: "stay_in_touch",
  },
  romantic: {
    defaultSeats: 2,
    choices: { format: "date" },
    headline: "format",
    fixedSeats: { date: 2 },
    counts: false,
    optIn: true,
    byRequest: ["date"],
    followUp: "interest",
  },
  professional: {
    defaultSeats: 4,
    choices: { field: "any_field", length: "60" },
    headline: "field",
    counts: true,
    asksAims: true,
    followUp: "host_again",
  },
  leisure: {
    defaultSeats: 4,
    choices: { activity: "walk" },
    headline: "activity",
    title: "outing",
    counts: true,
    followUp: "interest",
  },
  other: {
    defaultSeats: 4,
    choices: {},
    headline: null,
    counts: true,
    title: "meet",
    followUp: "interest",
  },
} satisfies Record<string, MeetTypeRule>;

export type MeetType = keyof typeof rules;

export const meetTypeRules: Record<MeetType, MeetTypeRule> = rules;
export const meetTypes = Object.keys(rules) as MeetType[];
export const meetTypeSchema = z.enum(meetTypes);

/** The types that count toward participations and achievements. */
export const countedMeetTypes = meetTypes.filter((type) => meetTypeRules[type].counts);

/** Someone who has ticked no type is open to these. */
export const typesOpenByDefault = meetTypes.filter((type) => !meetTypeRules[type].optIn);

export const optInMeetTypes = meetTypes.filter((type) => meetTypeRules[type].optIn);

export function isOptedIn(openTo: MeetType[]): boolean {
  return openTo.some((type) => meetTypeRules[type].optIn);
}

/** Nothing but the host's own words says what it is, so it waits for a moderator. */
export function needsWords(type: MeetType): boolean {
  return meetTypeRules[type].title === "meet";
}

export function takesRequests({ type, choices }: { type: MeetType; choices: Choices }): boolean {
  return Object.values(choices).some((option) => meetTypeRules[type].byRequest?.includes(option));
}

export function choicesOfType(type: MeetType): Choice[] {
  return Object.keys(meetTypeRules[type].choices) as Choice[];
}
