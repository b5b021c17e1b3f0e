import { endpoint } from "@dish/domain/http/endpoint";
import { breaks } from "@dish/domain/http/field-rules";
import { idParams, listOf, positionQuery } from "@dish/domain/http/fields";
import { lineOfText } from "@dish/domain/text/user-text";
import { placeSchema } from "./place";

export const searchPlaces = endpoint({
  method: "get",
  path: "/places",
  summary: "The 20 nearest places with a word that starts with each word of `q`, accents aside",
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
  summary: "One place",
  access: "member",
  shows: ["places", "business"],
  params: idParams,
  response: placeSchema,
});
