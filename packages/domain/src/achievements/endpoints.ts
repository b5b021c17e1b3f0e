import { dishSchema } from "@dish/domain/dishes/dish";
import { endpoint } from "@dish/domain/http/endpoint";
import {
  daySchema,
  idParams,
  idSchema,
  listOf,
  pageQuery,
  positionQuery,
} from "@dish/domain/http/fields";
import { z } from "zod";
import { achievementCodeSchema, MAX_PUBLIC_BADGES } from "./catalogue";
import { challengeSchema } from "./challenges";
import { achievementSchema, evidenceSchema } from "./progress";
import { stampedCuisines } from "./stamps";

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

export const claimCelebration = endpoint({
  method: "post",
  path: "/account/celebration",
  summary: "Take all that is earned and not yet celebrated. Only one device gets each",
  access: "member",
  changes: ["achievements"],
  response: listOf(achievementSchema.pick({ code: true, rewardWaits: true })),
});

export const choosePublicBadges = endpoint({
  method: "put",
  path: "/account/badges",
  summary: "Choose the earned badges that others see",
  access: "member",
  changes: ["achievements", "meets", "people"],
  body: z.object({ codes: z.array(achievementCodeSchema).max(MAX_PUBLIC_BADGES) }),
});

const stampSchema = z.object({
  cuisine: z.enum(stampedCuisines),
  dishCount: z.int(),
  pending: z.int(),
  /** The day of the review that earned the stamp. */
  earnedOn: daySchema.nullable(),
});
export type Stamp = z.output<typeof stampSchema>;

export const getPassport = endpoint({
  method: "get",
  path: "/account/passport",
  summary: "Every cuisine but `other`, with its stamp and how many of its dishes one has reviewed",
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

export const listChallenges = endpoint({
  method: "get",
  path: "/account/challenges",
  summary: "This month's three challenges, each with a next step near the position or one's home",
  access: "member",
  shows: ["achievements", "dishes", "meets", "places", "saved", "account"],
  query: positionQuery.partial(),
  response: listOf(challengeSchema).extend({
    /** The last day of the month, on the person's own calendar. */
    endsOn: daySchema,
    /** Today among them. */
    daysLeft: z.int(),
  }),
});

const creditSchema = z.object({ credited: z.boolean() });

export const getCredit = endpoint({
  method: "get",
  path: "/account/credit",
  summary: "Whether one is named on the dishes that one rated first",
  access: "member",
  shows: ["achievements"],
  response: creditSchema,
});

export const chooseCredit = endpoint({
  method: "put",
  path: "/account/credit",
  summary: "Choose whether to be named on the dishes that one rated first",
  access: "member",
  changes: ["achievements"],
  body: creditSchema,
});

export const getFirstRater = endpoint({
  method: "get",
  path: "/dishes/:id/first-rater",
  summary: "Who rated a dish first, if they chose to be named",
  access: "member",
  shows: ["achievements", "people"],
  params: idParams,
  response: z.object({ person: z.object({ id: idSchema, displayName: z.string() }).nullable() }),
});
