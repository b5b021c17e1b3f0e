import { breaks } from "@dish/domain/http/field-rules";
import { z } from "zod";

const INVISIBLE = /[\s\p{Cf}\u2800]|\p{Default_Ignorable_Code_Point}/gu;
// Lone surrogates cannot be stored, and direction overrides would reorder the text around a name.
const FORBIDDEN = /[^\P{Cc}\t\n\r]|[\p{Cs}\u202D\u202E]/u;

/** Limits count code points after NFC, so an emoji is one character and not two. */
export function textLength(text: string): number {
  return [...text.normalize("NFC")].length;
}

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, "");
}

function limitedText(min: number, max: number, tidy: (text: string) => string) {
  return z
    .string()
    .overwrite((text) => tidy(text.normalize("NFC")).trim())
    .refine((text) => !FORBIDDEN.test(text), breaks("control_characters"))
    .check(({ value: input, issues }) => {
      const visible = textLength(withoutInvisible(input));
      if (visible < min) issues.push({ code: "too_small", origin: "string", minimum: min, input });
      if (textLength(input) > max) {
        issues.push({ code: "too_big", origin: "string", maximum: max, input });
      }
    })
    .meta({ minLength: min, maxLength: max });
}

/** A name, an address or a search: one line. */
export function lineOfText(min: number, max: number) {
  return limitedText(min, max, (text) => text.replace(/\s+/g, " "));
}

/** A review, a bio or a reason: line breaks are kept, with at most one empty line in a row. */
export function proseText(min: number, max: number) {
  return limitedText(min, max, (text) =>
    text.replace(/\r\n?|[\u2028\u2029]/g, "\n").replace(/\n\s*\n/g, "\n\n"),
  );
}
