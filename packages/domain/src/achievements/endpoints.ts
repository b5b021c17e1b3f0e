import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { dishSchema } from "@dish/domain/dishes/dish";
import { endpoint } from "@dish/domain/http/endpoint";
import { listOf, pageQuery, positionQuery } from "@dish/domain/http/fields";
import { z } from "zod";
import { achievementCodeSchema, MAX_PUBLIC_BADGES } from "./catalogue";
import { achievementSchema, evidenceSchema } from "./progress";

const codeParams = z.object({ code: achievementCodeSchema });

export const listAchievements = endpoint({
  method: "get",
  path: "/account/achievements",
  summary: "Every achievement, with one's progress",
  access: "account",
  shows: ["achievements"],
  response: listOf(achievementSchema),
});

export const listEvidence = endpoint({
  method: "get",
  path: "/account/achievements/:code/evidence",
  summary: "What counted toward an achievement, what did not, and why, newest first",
  access: "member",
  shows: ["achievements"],
  params: codeParams,
  query: pageQuery,
  response: listOf(evidenceSchema),
});

export const markCelebrated = endpoint({
  method: "post",
  path: "/account/achievements/:code/celebration",
  summary: "Note that the moment of unlocking was shown, so that it is shown once",
  access: "member",
  changes: ["achievements"],
  params: codeParams,
});

export const choosePublicBadges = endpoint({
  method: "put",
  path: "/account/badges",
  summary: "Choose the earned badges that others see",
  access: "member",
  changes: ["achievements", "meets", "people"],
  body: z.object({ codes: z.array(achievementCodeSchema).max(MAX_PUBLIC_BADGES) }),
});

const stampSchema = z.object({ cuisine: cuisineSchema, dishCount: z.int(), pending: z.int() });
export type Stamp = z.output<typeof stampSchema>;

export const getPassport = endpoint({
  method: "get",
  path: "/account/passport",
  summary: "Every cuisine, with how many of its dishes one has reviewed",
  access: "member",
  shows: ["achievements"],
  response: listOf(stampSchema),
});

export const suggestNextDishes = endpoint({
  method: "get",
  path: "/account/next-dishes",
  summary: "Well-rated dishes nearby that would bring an achievement closer",
  access: "member",
  shows: ["achievements", "dishes"],
  query: positionQuery,
  response: z.object({ unrated: dishSchema.nullable(), inNewCuisine: dishSchema.nullable() }),
});
