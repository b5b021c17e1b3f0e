import { breaks } from "@dish/domain/http/field-rules";
import { z } from "zod";

const INVISIBLE = /[\s\p{Cf}\u115F\u1160\u2800\u3164\uFFA0]|\p{Variation_Selector}/gu;
// Lone surrogates cannot be stored, and direction overrides would reorder the text around a name.
const FORBIDDEN = /[^\P{Cc}\t\n\r]|[\p{Cs}\u202D\u202E]/u;

/** Limits count code points after NFC, so an emoji is one character and not two. */
export function textLength(text: string): number {
  return [...text.normalize("NFC")].length;
}

function limitedText(min: number, max: number, tidy: (text: string) => string) {
  return z
    .string()
    .overwrite((text) => tidy(text.normalize("NFC")).trim())
    .refine((text) => !FORBIDDEN.test(text), breaks("control_characters"))
    .check(({ value: input, issues }) => {
      const visible = textLength(input.replace(INVISIBLE, ""));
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

/** A review, a bio or a reason: line breaks are kept. */
export function proseText(min: number, max: number) {
  return limitedText(min, max, (text) => text.replace(/\r\n?/g, "\n"));
}
