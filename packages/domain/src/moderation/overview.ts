import { endpoint } from "@dish/domain/http/endpoint";
import { daySchema, instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";
import { contentKinds } from "./kinds";

const backlogSchema = z.object({
  items: z.array(
    z.object({
      kind: z.enum([...contentKinds, "report"]),
      count: z.int(),
      /** When the oldest of them was sent. */
      since: instantSchema,
    }),
  ),
});

export type Backlog = z.output<typeof backlogSchema>;

export const getBacklog = endpoint({
  method: "get",
  path: "/moderation/backlog",
  summary: "How much waits for this moderator, of each kind, and since when",
  access: "moderator",
  shows: ["moderation"],
  response: backlogSchema,
});

export const ACTIVITY_WEEKS = 8;

const activitySchema = z.object({
  items: z.array(
    z.object({ startsOn: daySchema, signUps: z.int(), reviews: z.int(), meets: z.int() }),
  ),
});

export type Activity = z.output<typeof activitySchema>;

export const getActivity = endpoint({
  method: "get",
  path: "/moderation/activity",
  summary: "Sign-ups, published reviews and new meets by week, from Monday in UTC, latest first",
  access: "moderator",
  shows: ["moderation", "meets", "reviews"],
  costly: true,
  response: activitySchema,
});
