import { endpoint } from "../http/endpoint";
import { breaks } from "../http/field-rules";
import { idParams, listOf, positionQuery } from "../http/fields";
import { lineOfText } from "../text/user-text";
import { placeSchema } from "./place";

export const searchPlaces = endpoint({
  method: "get",
  path: "/places",
  summary: "The 20 nearest places with a word that starts with each word of `q`, accents aside",
  access: "member",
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
  params: idParams,
  response: placeSchema,
});
