import { z } from "zod";
import { breaks } from "../http/field-rules";
import { daySchema } from "../http/fields";
import { lineOfText } from "../text/user-text";

const LINK =
  /:\/\/|www\.|[\p{L}\d]\.(com|net|org|fr|io|me|co|app|gg|ly|tv|be|eu|uk|de|xyz|info)\b/iu;
const PHONE_NUMBER = /(\p{Nd}[\s.()/-]*){6}/u;

function holdsContactDetails(name: string): boolean {
  const plain = name.normalize("NFKC").replace(/\p{Cf}/gu, "");
  return plain.includes("@") || LINK.test(plain) || PHONE_NUMBER.test(plain);
}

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
