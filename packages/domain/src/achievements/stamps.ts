import { type Cuisine, cuisines } from "@dish/domain/dishes/cuisines";

export type StampedCuisine = Exclude<Cuisine, "other">;

export const stampedCuisines = cuisines.filter((code): code is StampedCuisine => code !== "other");
