const LINK =
  /:\/\/|www\.|[\p{L}\d]\.(com|net|org|fr|io|me|co|app|gg|ly|tv|be|eu|uk|de|xyz|info)\b/iu;
const PHONE_NUMBER = /(\p{Nd}[\s.()/-]*){6}/u;

/** A link, a handle or a phone number. */
export function holdsContactDetails(text: string): boolean {
  const plain = text.normalize("NFKC").replace(/\p{Cf}/gu, "");
  return plain.includes("@") || LINK.test(plain) || PHONE_NUMBER.test(plain);
}
