import { breaks } from "@dish/domain/http/field-rules";
import { daySchema } from "@dish/domain/http/fields";
import { displayNameSchema } from "@dish/domain/people/display-name";
import { z } from "zod";

export const signUpSchema = z.object({
  birthDate: daySchema.refine((day) => day >= "1900-01-01", breaks("impossible_date")),
  displayName: displayNameSchema,
  usageStats: z.boolean().default(false),
  deviceDate: daySchema.optional(),
});

export type SignUp = z.output<typeof signUpSchema>;
