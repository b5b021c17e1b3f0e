import { type Cuisine, cuisines } from "@dish/domain/dishes/cuisines";
import { nameKey } from "@dish/domain/text/name-key";

/** Regions, signature dishes and French words that each of our cuisines takes in. */
const ALSO_KNOWN_AS: Partial<Record<Cuisine, string>> = {
  french:
    "crepe,savory pancakes,brasserie,bistro,corsican,alsatian,breton,flammkuchen,lyonnaise,francais,francaise",
  italian: "pizza,italian pizza,pasta,sicilian,sardinian,italien,italienne",
  japanese: "sushi,ramen,udon,soba,bento,yakitori,japonais,japonaise",
  chinese: "sichuan,cantonese,yunnan,dim sum,chinois,chinoise",
  vietnamese: "pho,vietnam,vietnamien,vietnamienne",
  indian: "indien,indienne",
  thai: "thailandais,thailandaise",
  korean: "corean,coreen,coreenne",
  lebanese: "libanais,libanaise",
  moroccan: "couscous,marocain,marocaine",
  mexican: "tex-mex,mexicain,mexicaine",
  american: "burger,hot dog,diner,americain,americaine",
  spanish: "tapas,paella,espagnol,espagnole",
  greek: "grec,grecque",
  turkish: "kebab,turc,turque",
  portuguese: "portugais,portugaise",
  african: "senegalese,ivorian,cameroonian,malian,nigerian,africain,africaine",
  caribbean: "jamaican,haitian,antillais,antillaise",
  german: "bavarian",
  british: "fish and chips,english",
};

const BY_OTHER_NAME = new Map(
  cuisines.flatMap(
    (cuisine) => ALSO_KNOWN_AS[cuisine]?.split(",").map((word) => [word, cuisine] as const) ?? [],
  ),
);

/** A cuisine that is named outright comes before one that a dish suggests. */
export function cuisineOf(serves: string[]): Cuisine | null {
  const words = serves.map(nameKey);
  const named = words.map((word) => cuisines.find((cuisine) => cuisine === word));
  return [...named, ...words.map((word) => BY_OTHER_NAME.get(word))].find(Boolean) ?? null;
}
