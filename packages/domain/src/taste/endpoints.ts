import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, listOf } from "@dish/domain/http/fields";
import { dishIdeaSchema, tasteMatchSchema } from "./taste";

export const listTasteMatches = endpoint({
  method: "get",
  path: "/account/taste-matches",
  summary: "The 20 people who agree most with oneself, among those who chose to be found",
  access: "member",
  shows: ["dishes", "people", "reviews"],
  response: listOf(tasteMatchSchema),
});

export const listDishIdeas = endpoint({
  method: "get",
  path: "/users/:id/dish-ideas",
  summary: "Dishes to share with this person: those that both loved, then their favourites",
  access: "member",
  shows: ["dishes", "people", "reviews", "saved"],
  params: idParams,
  response: listOf(dishIdeaSchema),
});
