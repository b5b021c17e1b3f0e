import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, idSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import { allTopics } from "@dish/domain/http/topics";
import { reasonSchema } from "@dish/domain/moderation/endpoints";
import { newPlaceSchema } from "@dish/domain/reviews/submission";
import { lineOfText } from "@dish/domain/text/user-text";
import { z } from "zod";
import { placeSchema } from "./place";

const officePlaceSchema = placeSchema
  .pick({ id: true, name: true, address: true, lat: true, lng: true, source: true, closed: true })
  .extend({ dishCount: z.int(), owned: z.boolean() });

export type OfficePlace = z.output<typeof officePlaceSchema>;

export const browsePlaces = endpoint({
  method: "get",
  path: "/moderation/places",
  summary: "Open places that match `q`, else those with a namesake within 50 m; or closed places",
  access: "moderator",
  shows: ["places", "dishes", "business"],
  query: pageQuery.extend({
    q: lineOfText(0, 100).optional(),
    state: z.enum(["open", "closed"]).optional(),
  }),
  response: listOf(officePlaceSchema),
});

const mending = {
  access: "moderator",
  changes: allTopics,
  params: idParams,
  response: officePlaceSchema,
} as const;

export const correctPlace = endpoint({
  ...mending,
  method: "patch",
  path: "/moderation/places/:id",
  summary: "Rename or move a place. Later imports keep the correction",
  body: newPlaceSchema.extend({ name: lineOfText(1, 100) }).partial(),
});

export const mergePlace = endpoint({
  ...mending,
  method: "post",
  path: "/moderation/places/:id/merge",
  summary: "Merge a place into another, with its dishes, reviews, claims and meets",
  body: z.object({ intoId: idSchema }),
});

export const closePlace = endpoint({
  ...mending,
  method: "post",
  path: "/moderation/places/:id/close",
  summary: "Close a place: its dishes leave the map, and its coming meets are cancelled",
  body: z.object({ reason: reasonSchema }),
});

export const reopenPlace = endpoint({
  ...mending,
  method: "post",
  path: "/moderation/places/:id/reopen",
  summary: "Reopen a place, with the dishes that its closing took off the map",
});
