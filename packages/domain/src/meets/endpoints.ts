import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { endpoint } from "@dish/domain/http/endpoint";
import {
  idParams,
  idSchema,
  instantSchema,
  listOf,
  pageQuery,
  positionQuery,
} from "@dish/domain/http/fields";
import { personSchema } from "@dish/domain/people/person";
import { openingSchema } from "@dish/domain/places/opening";
import { z } from "zod";
import { choicesSchema } from "./choices";
import { datingSchema } from "./dating";
import { hostingSchema, MAX_SEATS, meetPlanSchema } from "./hosting";
import {
  attendances,
  invitationSchema,
  meetDetailSchema,
  meetSchema,
  seatAnswersSchema,
} from "./meet";
import { meetTypeSchema } from "./types";

const onOneMeet = { access: "member", params: idParams, response: meetDetailSchema } as const;

/** Each of these makes the screens of the whole table read again. */
const toldToTable = { ...onOneMeet, limit: { allowed: 60, per: "hour" } } as const;

const personParams = idParams.extend({ userId: idSchema });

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
  changes: ["achievements", "coins", "meets", "moderation"],
  // An edit can invite afresh, and tells everyone who was invited by name.
  limit: { allowed: 40, per: "day" },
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
    /** The first and last day, on the calendar of each meet's place. */
    from: z.iso.date().optional(),
    to: z.iso.date().optional(),
    /** `any` adds full tables, which have a waitlist. */
    seats: z.enum(["free", "any"]).optional(),
  }),
  response: listOf(meetSchema),
});

export const getMeet = endpoint({
  ...onOneMeet,
  method: "get",
  path: "/meets/:id",
  summary: "A meet, as this person may see it",
  shows: ["meets", "people", "reviews"],
});

export const joinMeet = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/join",
  summary: "Take a free or held seat, accepting any invitation. On a date for two, ask for it",
  changes: ["achievements", "meets"],
});

export const joinWaitlist = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/waitlist",
  summary: "Get in line for a full meet, which uses no join",
  changes: ["meets"],
});

export const acceptRequest = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/requests/:userId/accept",
  summary: "Give the seat of one's date for two to someone who asked",
  changes: ["achievements", "meets"],
  params: personParams,
});

export const declineRequest = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/requests/:userId/decline",
  summary: "Turn a request down. The person learns only that the seat is gone",
  changes: ["meets"],
  params: personParams,
});

export const leaveMeet = endpoint({
  ...onOneMeet,
  method: "post",
  path: "/meets/:id/leave",
  summary: "Give up one's seat, one's place in line or one's request",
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
  params: personParams,
});

export const setAttendance = endpoint({
  ...toldToTable,
  method: "put",
  path: "/meets/:id/attendance",
  summary: "Tell the table that one is coming, late or there",
  changes: ["meets"],
  body: z.object({ attendance: z.enum(attendances).nullable() }),
});

export const setSeatAnswers = endpoint({
  ...toldToTable,
  method: "patch",
  path: "/meets/:id/seat",
  summary: "Tell the table one's field and aim, or whether one stays for what follows",
  changes: ["meets"],
  body: seatAnswersSchema.partial(),
});

export const setBooking = endpoint({
  ...toldToTable,
  method: "put",
  path: "/meets/:id/booking",
  summary: "Say, as a host, whether the table is booked",
  changes: ["meets"],
  body: z.object({ booked: z.boolean() }),
});

export const sayWhoCame = endpoint({
  ...onOneMeet,
  method: "put",
  path: "/meets/:id/who-came",
  summary: "Say privately who stayed away from a finished meet",
  changes: ["account", "achievements", "meets", "people"],
  body: z.object({ absentIds: z.array(idSchema).max(MAX_SEATS) }),
});

export const stayInTouch = endpoint({
  ...onOneMeet,
  method: "put",
  path: "/meets/:id/stay-in-touch/:userId",
  summary: "After a friendly meet: two people who both say so become friends",
  changes: ["account", "dishes", "meets", "people", "reviews"],
  params: personParams,
  body: z.object({ wanted: z.boolean() }),
  response: z.object({ friend: z.boolean() }),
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
  summary: "One's meets: coming, waited or asked for, past, or just finished and not yet put away",
  shows: ["meets"],
  access: "account",
  query: pageQuery.extend({
    when: z.enum(["coming", "waiting", "past", "afterwards"]).default("coming"),
  }),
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

export const getMeetProspects = endpoint({
  method: "get",
  path: "/dishes/:id/meet-prospects",
  summary: "Before hosting: roughly how many could be invited, and whether the place is open then",
  shows: ["meets"],
  access: "member",
  params: idParams,
  query: z.object({ type: meetTypeSchema, startsAt: instantSchema }),
  response: z.object({
    /** At least this many, where 0 is anything under ten. */
    reach: z.literal([0, 10, 50]),
    opening: openingSchema.nullable(),
  }),
});

export const listLovedCuisines = endpoint({
  method: "get",
  path: "/account/loved-cuisines",
  summary: "The cuisines that one has given four stars or more, to start one's preferences from",
  shows: ["reviews"],
  access: "member",
  response: z.object({ cuisines: z.array(cuisineSchema) }),
});

export const getDating = endpoint({
  method: "get",
  path: "/account/dating",
  summary: "Who one is and hopes to meet. Nobody else ever reads it",
  shows: ["account", "meets"],
  access: "member",
  response: datingSchema,
});

export const setDating = endpoint({
  method: "put",
  path: "/account/dating",
  summary: "Say who one is and hopes to meet, while open to romantic meets",
  changes: ["meets"],
  access: "member",
  // Which meets show depends on these answers, so trying them all would read a host's.
  limit: { allowed: 6, per: "day" },
  body: datingSchema,
  response: datingSchema,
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
  summary: "Decline an invitation. The host learns only a count, unless it ends a plan for two",
  changes: ["meets"],
  access: "member",
  params: idParams,
});
