import type { z } from "zod";

/** Checks that zod has no issue code for. The server sends these words; the app translates the rule. */
export const fieldRules = {
  required: "This is required.",
  control_characters: "Control characters are not allowed.",
  contact_details: "A name cannot hold a link, a handle or a phone number.",
  staff_name: "A name cannot pass for the service or its staff.",
  unreadable_hours: "Write hours such as 12:00-14:30, 19:00-23:00.",
  impossible_date: "This date is not possible.",
} as const;

export type FieldRule = keyof typeof fieldRules;

/** For `.refine(check, breaks("required", "dishName"))`. */
export function breaks(rule: FieldRule, ...path: string[]) {
  return { params: { rule }, path };
}

export function brokenRule(issue: z.core.$ZodRawIssue): FieldRule | undefined {
  if (issue.code === "custom") return issue.params?.rule;
  return issue.input === undefined || issue.input === null ? "required" : undefined;
}
