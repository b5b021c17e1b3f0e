import type { Cuisine } from "@dish/domain/dishes/cuisines";

/** A cuisine's code is its English name. The French feminine starts with the masculine. */
export const frenchCuisineNames: Record<Exclude<Cuisine, "other">, string> = {
  french: "française",
  italian: "italienne",
  japanese: "japonaise",
  chinese: "chinoise",
  vietnamese: "vietnamienne",
  indian: "indienne",
  thai: "thaïlandaise",
  korean: "coréenne",
  lebanese: "libanaise",
  moroccan: "marocaine",
  mexican: "mexicaine",
  american: "américaine",
  spanish: "espagnole",
  greek: "grecque",
  turkish: "turque turc",
  portuguese: "portugaise",
  african: "africaine",
  ethiopian: "éthiopienne",
  peruvian: "péruvienne",
  brazilian: "brésilienne",
  caribbean: "antillaise caribéenne",
  german: "allemande",
  british: "britannique anglaise",
  ukrainian: "ukrainienne",
};
