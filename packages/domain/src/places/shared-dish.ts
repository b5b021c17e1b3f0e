import { dishSchema } from "@dish/domain/dishes/dish";
import { endpoint } from "@dish/domain/http/endpoint";
import { idParams } from "@dish/domain/http/fields";
import { z } from "zod";

/** All that a stranger may see of a dish. It names nobody. */
const sharedDishSchema = dishSchema
  .pick({
    id: true,
    name: true,
    cuisine: true,
    avgRating: true,
    reviewCount: true,
    retired: true,
    placeName: true,
    lat: true,
    lng: true,
  })
  .extend({
    placeAddress: z.string(),
    placeSource: z.string(),
    /** Only the sharer's own, and only if they chose to show it. */
    photoUrl: z.string().nullable(),
  });

export type SharedDish = z.output<typeof sharedDishSchema>;

export const getSharedDish = endpoint({
  method: "get",
  path: "/shared-dishes/:id",
  summary: "What the public page of a dish shows",
  access: "public",
  shows: ["dishes", "reviews"],
  params: idParams,
  query: z.object({ photo: z.string().max(200).optional() }),
  response: sharedDishSchema,
});

export const getSharePhoto = endpoint({
  method: "get",
  path: "/dishes/:id/share-photo",
  summary: "The `photo` that makes a dish's public page show the viewer's own published photo",
  access: "member",
  shows: ["reviews", "dishes"],
  params: idParams,
  response: z.object({ photo: z.string().nullable() }),
});
