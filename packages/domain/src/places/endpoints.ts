import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { endpoint } from "@dish/domain/http/endpoint";
import { breaks } from "@dish/domain/http/field-rules";
import { idParams, listOf, positionQuery } from "@dish/domain/http/fields";
import { lineOfText } from "@dish/domain/text/user-text";
import { z } from "zod";
import { dietSchema, diets, wheelchairSchema } from "./details";
import { placeDetailSchema, placeSchema } from "./place";
import { WEBSITE_MAX_LENGTH } from "./website";
import { usualWeekSchema } from "./week";

export const searchPlaces = endpoint({
  method: "get",
  path: "/places",
  summary:
    "The 20 places within 50 km that best match `q` by a name or what they serve, or else the nearest",
  access: "member",
  shows: ["places"],
  query: positionQuery
    .partial()
    .extend({ q: lineOfText(0, 100).optional() })
    .refine(({ lat, lng }) => lat !== undefined || lng === undefined, breaks("required", "lat"))
    .refine(({ lat, lng }) => lng !== undefined || lat === undefined, breaks("required", "lng")),
  response: listOf(placeSchema),
});

export const getPlace = endpoint({
  method: "get",
  path: "/places/:id",
  summary: "One place, or the one that it was merged into",
  access: "member",
  shows: ["places", "business"],
  params: idParams,
  response: placeDetailSchema,
});

export const correctDetails = endpoint({
  method: "patch",
  path: "/places/:id/details",
  summary: "As its owner, correct a place. A new website or other name shows once it is checked",
  access: "member",
  changes: ["places", "dishes", "meets", "moderation"],
  params: idParams,
  body: z
    .object({
      /** With every day empty, the hours become unknown. */
      week: usualWeekSchema,
      /** Empty to remove it, as for the website. */
      phone: lineOfText(0, 40),
      website: lineOfText(0, WEBSITE_MAX_LENGTH),
      cuisine: cuisineSchema.nullable(),
      diets: z.array(dietSchema).max(diets.length),
      wheelchair: wheelchairSchema.nullable(),
      otherNames: z.array(lineOfText(1, 100)).max(12),
    })
    .partial(),
  response: placeDetailSchema,
});
