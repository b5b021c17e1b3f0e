const SPELT_OUT: Record<string, string> = {
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ø: "o",
  đ: "d",
  ł: "l",
};

// Hermes has no script properties, hence the ranges. In other scripts a mark makes another word.
const ACCENTED_LATIN_OR_GREEK = /([a-z\u00DF-\u024F\u0370-\u03FF])\p{M}+/gu;

/** Two names with the same key are the same dish or place. */
export function nameKey(name: string): string {
  return name
    .replace(/[’‘ʼ`´′]/g, "'")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Cf}/gu, "")
    .normalize("NFD")
    .replace(ACCENTED_LATIN_OR_GREEK, "$1")
    .normalize("NFC")
    .replace(/[œæßøđł]/g, (letter) => SPELT_OUT[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}
