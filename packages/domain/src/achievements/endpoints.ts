import { z } from "zod";
import { cuisineSchema } from "../dishes/cuisines";
import { dishSchema } from "../dishes/dish";
import { endpoint } from "../http/endpoint";
import { listOf, pageQuery, positionQuery } from "../http/fields";
import { achievementCodeSchema, MAX_PUBLIC_BADGES } from "./catalogue";
import { achievementSchema, evidenceSchema } from "./progress";

const codeParams = z.object({ code: achievementCodeSchema });

export const listAchievements = endpoint({
  method: "get",
  path: "/account/achievements",
  summary: "Every achievement, with one's progress",
  access: "account",
  response: listOf(achievementSchema),
});

export const listEvidence = endpoint({
  method: "get",
  path: "/account/achievements/:code/evidence",
  summary: "What counted toward an achievement, what did not, and why, newest first",
  access: "member",
  params: codeParams,
  query: pageQuery,
  response: listOf(evidenceSchema),
});

export const markCelebrated = endpoint({
  method: "post",
  path: "/account/achievements/:code/celebration",
  summary: "Note that the moment of unlocking was shown, so that it is shown once",
  access: "member",
  params: codeParams,
});

export const choosePublicBadges = endpoint({
  method: "put",
  path: "/account/badges",
  summary: "Choose the earned badges that others see",
  access: "member",
  body: z.object({ codes: z.array(achievementCodeSchema).max(MAX_PUBLIC_BADGES) }),
});

const stampSchema = z.object({ cuisine: cuisineSchema, dishCount: z.int(), pending: z.int() });
export type Stamp = z.output<typeof stampSchema>;

export const getPassport = endpoint({
  method: "get",
  path: "/account/passport",
  summary: "Every cuisine, with how many of its dishes one has reviewed",
  access: "member",
  response: listOf(stampSchema),
});

export const suggestNextDishes = endpoint({
  method: "get",
  path: "/account/next-dishes",
  summary: "Well-rated dishes nearby that would bring an achievement closer",
  access: "member",
  query: positionQuery,
  response: z.object({ unrated: dishSchema.nullable(), inNewCuisine: dishSchema.nullable() }),
});
