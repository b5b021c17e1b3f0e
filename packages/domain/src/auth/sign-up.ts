import { breaks } from "@dish/domain/http/field-rules";
import { daySchema } from "@dish/domain/http/fields";
import { holdsContactDetails } from "@dish/domain/text/contact-details";
import { lineOfText } from "@dish/domain/text/user-text";
import { z } from "zod";

export const displayNameSchema = lineOfText(2, 30).refine(
  (name) => !holdsContactDetails(name),
  breaks("contact_details"),
);

export const signUpSchema = z.object({
  birthDate: daySchema.refine((day) => day >= "1900-01-01", breaks("impossible_date")),
  displayName: displayNameSchema,
  usageStats: z.boolean().default(false),
  deviceDate: daySchema.optional(),
});

export type SignUp = z.output<typeof signUpSchema>;
