import { type KeptPhoto, keptPhotoSchema } from "@dish/app/components/photos/kept-photos";
import { chosenPlaceSchema } from "@dish/app/components/places/chosen-place";
import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import type { Dish } from "@dish/domain/dishes/dish";
import { breaks } from "@dish/domain/http/field-rules";
import { idSchema } from "@dish/domain/http/fields";
import { dishNameSchema, opinionSchema, type ReviewEdit } from "@dish/domain/reviews/submission";
import type { Visit } from "@dish/domain/reviews/visit";
import { deviceDay, latestDayOnEarth } from "@dish/domain/time/days";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

const { rating, eatenOn } = opinionSchema.shape;

/** Taken from the contract, so that a field added there is kept, edited and sent. */
const opinionFields = opinionSchema.keyof().options;

function pick<Source, Key extends keyof Source>(source: Source, keys: Key[]): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

const valuesSchema = z.object({
  /** Null in an edit that keeps its photo. */
  photo: keptPhotoSchema.nullable(),
  ...opinionSchema.shape,
  rating: rating.nullable().refine((stars) => Boolean(stars), breaks("required")),
  eatenOn: eatenOn
    .unwrap()
    .refine((day) => day <= latestDayOnEarth(new Date()), breaks("impossible_date")),
  place: chosenPlaceSchema.nullable(),
  /** Set while the name is that of a listed dish. */
  dishId: idSchema.nullable(),
  dishName: dishNameSchema,
  /** They have seen what is listed here, and this is none of it. */
  isNewDish: z.boolean(),
  cuisine: cuisineSchema.nullable().refine((code) => Boolean(code), breaks("required")),
});

export type ReviewValues = z.output<typeof valuesSchema>;
export type ReviewFormHandle = UseFormReturn<ReviewValues, unknown, ReviewValues>;

/** Places cannot be searched offline, so there the place may wait. */
export const reviewSchemas = {
  offline: valuesSchema,
  online: valuesSchema.extend({
    place: valuesSchema.shape.place.refine((place) => Boolean(place), breaks("required")),
  }),
};

export function blankValues(known: Partial<ReviewValues> = {}): ReviewValues {
  return {
    photo: null,
    rating: null,
    text: "",
    eatenOn: deviceDay(new Date()),
    place: null,
    dishId: null,
    dishName: "",
    isNewDish: false,
    cuisine: null,
    ...known,
  };
}

/** Today, unless the photo is older. */
export function dayOfPhoto(photo: KeptPhoto | null): string {
  const today = deviceDay(new Date());
  const day = photo?.taken?.day;
  return day && day < today ? day : today;
}

export function valuesOfDish({
  id,
  name,
  cuisine,
  placeId,
  placeName,
  lat,
  lng,
}: Dish): ReviewValues {
  const place = { id: placeId, name: placeName, position: { lat, lng } };
  return blankValues({ dishId: id, dishName: name, cuisine, place });
}

/** As it was sent last, so that a correction that waits is continued and not lost. */
export function valuesOfVisit(visit: Visit): ReviewValues {
  const review = visit.correction ?? visit;
  const { dishId, dishName, cuisine } = review;
  const place = visit.proposedPlace ?? { id: review.placeId, name: review.placeName };
  return blankValues({
    ...pick(review, opinionFields),
    dishId,
    dishName,
    cuisine,
    place,
  });
}

/** Whether there is anything that the person would mind losing. */
export function isStarted(values: ReviewValues): boolean {
  const { photo, dishName, dishId } = values;
  // The day is filled in for them.
  const hasOpinion = opinionFields.some(
    (field) => field !== "eatenOn" && [values[field]].flat().some(Boolean),
  );
  return Boolean(photo || hasOpinion || (dishName && !dishId));
}

export function toRequestBody(values: ReviewValues, mediaId: string | undefined): ReviewEdit {
  const { dishId, dishName, cuisine, place } = values;
  const opinion = { mediaId, ...pick(values, opinionFields), rating: values.rating ?? 0 };
  if (dishId) return { ...opinion, dishId };
  const where = place && ("id" in place ? { placeId: place.id } : { place });
  return { ...opinion, dishName, cuisine: cuisine ?? undefined, ...where };
}
