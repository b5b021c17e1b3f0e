import { brokenRule, type FieldRule } from "@dish/domain/http/field-rules";
import { t } from "@lingui/core/macro";
import type { z } from "zod";

const ruleWords: Record<FieldRule, () => string> = {
  required: () => t`This is required.`,
  control_characters: () => t`This holds characters that cannot be shown.`,
  contact_details: () => t`A name cannot hold a link, a handle or a phone number.`,
  staff_name: () => t`A name cannot pass for the service or its staff.`,
  unreadable_hours: () => t`Write hours such as 12:00-14:30, 19:00-23:00.`,
  impossible_date: () => t`This date is not possible.`,
};

export const notAcceptedWords = (): string => t`This value is not accepted.`;

/** A schema's complaint, in the person's language. */
export function issueWords(issue: z.core.$ZodRawIssue): string {
  const rule = brokenRule(issue);
  if (rule) return ruleWords[rule]();
  if (issue.input === "") return ruleWords.required();
  if (issue.code === "too_small") {
    const minimum = Number(issue.minimum);
    if (issue.origin === "number") return t`Choose at least ${minimum}.`;
    return minimum > 1 ? t`Write at least ${minimum} characters.` : ruleWords.required();
  }
  if (issue.code === "too_big") {
    const maximum = Number(issue.maximum);
    if (issue.origin === "string") return t`Keep it to ${maximum} characters.`;
    return t`Choose at most ${maximum}.`;
  }
  if (issue.code === "invalid_format" && issue.format === "date") {
    return ruleWords.impossible_date();
  }
  return notAcceptedWords();
}
