import { breaks } from "@dish/domain/http/field-rules";
import { holdsContactDetails } from "@dish/domain/text/contact-details";
import { nameKey } from "@dish/domain/text/name-key";
import { lineOfText, withoutInvisible } from "@dish/domain/text/user-text";

/** Digits, and Cyrillic and Greek letters, that pass for the Latin letter. */
const LOOKALIKES = {
  a: "4аα",
  c: "с",
  d: "ԁ",
  e: "3еε",
  i: "1!|іι",
  m: "м",
  n: "ν",
  o: "0оο",
  p: "рρ",
  s: "5$ѕ",
  t: "7тτ",
};

const STAFF_WORD = /^(admins?|modos?|staff|support|official|officiel(le)?)$/;
/** Long enough to be no part of an honest name, however it is spaced. */
const STAFF_PHRASE = /moderat(or|eur|rice|ion)|administrat|dishrating|formermember|ancienmembre/;

function asLatin(character: string): string {
  return Object.entries(LOOKALIKES).find(([, all]) => all.includes(character))?.[0] ?? character;
}

function posesAsStaff(name: string): boolean {
  const key = name.split(" ").map(withoutInvisible).map(nameKey).join(" ");
  return [key, [...key].map(asLatin).join("")].some((reading) => {
    const words = reading.split(/\P{L}+/u);
    const joined = words.join("");
    return STAFF_PHRASE.test(joined) || [joined, ...words].some((word) => STAFF_WORD.test(word));
  });
}

export const displayNameSchema = lineOfText(2, 30)
  .refine((name) => !/^\p{M}+$/u.test(withoutInvisible(name)), breaks("control_characters"))
  .refine((name) => !holdsContactDetails(name), breaks("contact_details"))
  .refine((name) => !posesAsStaff(name), breaks("staff_name"));
