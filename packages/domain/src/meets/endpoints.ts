import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, idSchema, listOf, pageQuery, positionQuery } from "@dish/domain/http/fields";
import { personSchema } from "@dish/domain/people/person";
import { z } from "zod";
import { choicesSchema } from "./choices";
import { hostingSchema, meetPlanSchema } from "./hosting";
import { attendances, invitationSchema, meetDetailSchema, meetSchema } from "./meet";
import { meetTypeSchema } from "./types";

const onOneMeet = { access: "member", params: idParams, response: meetDetailSchema } as const;

export const hostMeet = endpoint({
  method: "post",
  path: "/meets",
  summary: "Host a meet, or plan one with a mutual interest",
  changes: ["achievements", "meets", "moderation"],
  access: "member",
  body: hostingSchema,
  response: meetDetailSchema,
  creates: true,
});

export const editMeet = endpoint({
  ...onOneMeet,
  method: "put",
  path: "/meets/:id",
  summary: "Change one's meet. Its type, dish and time are fixed once a guest has joined",
  changes: ["achievements", "meets", "moderation"],
  body: meetPlanSchema,
});

export const listOpenMeets = endpoint({
  method: "get",
  path: "/meets",
  summary: "The nearest meets with a free seat, soonest first",
  shows: ["meets"],
  access: "member",
  query: z.object({
    ...positionQuery.shape,
    ...pageQuery.shape,
    ...choicesSchema.shape,
    type: meetTypeSchema.optional(),
  }),
  response: listOf(meetSchema),
});

export const getMeet = endpoint({
  ...onOneMeet,
  method: "get",
  path: "/meets/:id",
  summary: "A meet, as this person may see it",
  shows: ["meets"],
});

export const joinMeet = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/join",
  summary: "Take a seat, which accepts any invitation to the meet",
  changes: ["achievements", "meets"],
});

export const leaveMeet = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/leave",
  summary: "Give up one's seat",
  changes: ["achievements", "meets"],
});

export const cancelMeet = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/cancel",
  summary: "Cancel one's meet, which refunds its paid invitations",
  changes: ["achievements", "coins", "meets", "moderation"],
});

export const removeGuest = endpoint({
  ...onOneMeet,
  method: "delete",
  path: "/meets/:id/guests/:userId",
  summary: "Take a guest off one's meet, for good",
  changes: ["meets"],
  params: idParams.extend({ userId: idSchema }),
});

export const setAttendance = endpoint({
  ...onOneMeet,
  method: "put",
  path: "/meets/:id/attendance",
  summary: "Tell the table that one is coming, late or there",
  changes: ["meets"],
  body: z.object({ attendance: z.enum(attendances).nullable() }),
});

export const getMeetCalendar = endpoint({
  ...onOneMeet,
  method: "get",
  path: "/meets/:id/calendar",
  summary: "The meet as an iCalendar file, for a member",
  shows: ["meets"],
  response: z.object({ fileName: z.string(), content: z.string() }),
});

export const dismissAfterwards = endpoint({
  method: "delete",
  path: "/meets/:id/afterwards",
  summary: "Put away the card that follows a finished meet",
  changes: ["meets"],
  access: "member",
  params: idParams,
});

const inviteeSchema = personSchema.extend({
  tie: z.enum(["friend", "mutual_interest", "reviewer"]),
  /** By the viewer, so that it tells nothing about automatic invitations. */
  invited: z.boolean(),
});

export type Invitee = z.output<typeof inviteeSchema>;

export const listInvitees = endpoint({
  ...onOneMeet,
  method: "get",
  path: "/meets/:id/invitees",
  summary: "People to invite: friends, mutual interests and reviewers of the dish",
  shows: ["meets", "people"],
  response: listOf(inviteeSchema),
});

export const listOwnMeets = endpoint({
  method: "get",
  path: "/account/meets",
  summary: "One's meets: coming (soonest first), past, or just finished and not yet put away",
  shows: ["meets"],
  access: "account",
  query: pageQuery.extend({ when: z.enum(["coming", "past", "afterwards"]).default("coming") }),
  response: listOf(meetSchema),
});

const comingMeets = {
  method: "get",
  shows: ["meets"],
  access: "member",
  params: idParams,
  query: pageQuery,
  response: listOf(meetSchema),
} as const;

export const listDishMeets = endpoint({
  ...comingMeets,
  path: "/dishes/:id/meets",
  summary: "A dish's coming meets, soonest first",
});

export const listPlaceMeets = endpoint({
  ...comingMeets,
  path: "/places/:id/meets",
  summary: "A place's coming meets, soonest first",
});

export const listInvitations = endpoint({
  method: "get",
  path: "/invitations",
  summary: "Invitations that wait for one's answer, newest first",
  shows: ["meets"],
  access: "member",
  query: pageQuery,
  response: listOf(invitationSchema),
});

export const declineInvitation = endpoint({
  method: "post",
  path: "/invitations/:id/decline",
  summary: "Decline an invitation. The host learns only a count",
  changes: ["meets"],
  access: "member",
  params: idParams,
});
