import type {
  Choice,
  ChoiceOption,
  Payer,
  TableLanguage,
  WorkAim,
} from "@dish/domain/meets/choices";
import type { Meet } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const choiceNames: Record<Choice, MessageDescriptor> = {
  mood: msg`Mood`,
  format: msg`Kind of table`,
  field: msg({ message: "Field", context: "of work" }),
  length: msg({ message: "Length", context: "of a meal" }),
  activity: msg`What follows`,
};

export const optionNames: Record<ChoiceOption, MessageDescriptor> = {
  relaxed: msg`Relaxed`,
  lively: msg`Lively`,
  new_in_town: msg`New in town`,
  date: msg`A date for two`,
  singles: msg`Singles’ table`,
  any_field: msg`Any field`,
  tech: msg({ message: "Tech", context: "of work" }),
  design: msg({ message: "Design", context: "of work" }),
  business: msg({ message: "Business", context: "of work" }),
  health: msg({ message: "Health", context: "of work" }),
  science: msg({ message: "Science", context: "of work" }),
  arts: msg({ message: "Arts", context: "of work" }),
  45: msg`45 min`,
  60: msg`60 min`,
  90: msg`90 min`,
  walk: msg`Walk after`,
  museum: msg`Museum after`,
  cinema: msg`Cinema after`,
  music: msg`Music after`,
  games: msg`Games after`,
  sport: msg`Sport after`,
};

export const payerNames: Record<Payer, MessageDescriptor> = {
  own: msg`Each pays their own`,
  split: msg`The bill is split`,
  host: msg`The host pays`,
};

export const tableLanguageNames: Record<TableLanguage, MessageDescriptor> = {
  any: msg`Any language`,
  en: msg({ message: "English", context: "language" }),
  fr: msg({ message: "French", context: "language" }),
  es: msg({ message: "Spanish", context: "language" }),
  de: msg({ message: "German", context: "language" }),
  it: msg({ message: "Italian", context: "language" }),
  pt: msg({ message: "Portuguese", context: "language" }),
  ar: msg({ message: "Arabic", context: "language" }),
  zh: msg({ message: "Chinese", context: "language" }),
  ja: msg({ message: "Japanese", context: "language" }),
};

export function headlineOf({ type, choices }: Meet): MessageDescriptor | undefined {
  const { headline } = meetTypeRules[type];
  const option = headline ? choices[headline] : undefined;
  return option && optionNames[option];
}

export const aimNames: Record<WorkAim, MessageDescriptor> = {
  hiring: msg`Hiring`,
  looking: msg`Looking for work`,
  mentoring: msg`Mentoring`,
  swapping_notes: msg`Swapping notes`,
};
