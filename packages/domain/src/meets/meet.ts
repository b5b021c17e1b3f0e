import { achievementCodeSchema } from "@dish/domain/achievements/catalogue";
import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { dishSchema } from "@dish/domain/dishes/dish";
import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { personSchema } from "@dish/domain/people/person";
import { personRecordSchema } from "@dish/domain/people/record";
import { openingSchema } from "@dish/domain/places/opening";
import { tableTopicSchema, tasteSchema } from "@dish/domain/taste/taste";
import { z } from "zod";
import { choicesSchema, payers, tableLanguages, workAims, workFields } from "./choices";
import { meetTypeSchema } from "./types";

export const meetStates = ["draft", "open", "full", "cancelled", "done"] as const;
export type MeetState = (typeof meetStates)[number];

/** People may be on their way. */
export function isAnnounced(state: MeetState): boolean {
  return state === "open" || state === "full";
}

export function isOver(state: MeetState): boolean {
  return state === "done" || state === "cancelled";
}

/** `private` is for the hosts' friends; `unlisted` is for the two people of a planned meet. */
export const audiences = ["open", "private", "unlisted"] as const;
export type Audience = (typeof audiences)[number];

export const memberRoles = ["host", "co_host", "guest"] as const;
export type MemberRole = (typeof memberRoles)[number];

/** Why a meet was called off, where neither its host nor a moderator chose it. */
export const cancelCauses = ["dish_retired", "place_closed", "plan_declined"] as const;
export type CancelCause = (typeof cancelCauses)[number];

/** What people agree to by joining. */
export const meetTerms = ["type", "dishId", "startsAt", "payer", "language", "outing"] as const;
export type MeetTerm = (typeof meetTerms)[number];

export const attendances = ["confirmed", "late", "arrived"] as const;
export type Attendance = (typeof attendances)[number];

export const invitationReasons = ["nearby", "personal", "friends", "planned", "co_host"] as const;
export type InvitationReason = (typeof invitationReasons)[number];

export const invitationStates = ["sent", "accepted", "declined", "expired"] as const;

/** What a member tells the table, on the types that ask. */
export const seatAnswersSchema = z.object({
  field: z.enum(workFields).nullable(),
  aim: z.enum(workAims).nullable(),
  /** For what follows the meal. */
  staysOn: z.boolean().nullable(),
});

export type SeatAnswers = z.output<typeof seatAnswersSchema>;

/** Outsiders get nothing of a guest but the role, and nobody's attendance. */
const memberSchema = z.object({
  id: idSchema.nullable(),
  displayName: z.string().nullable(),
  role: z.enum(memberRoles),
  /** Always the blurred photo. */
  photoUrl: z.string().nullable(),
  attendance: z.enum(attendances).nullable(),
  ...seatAnswersSchema.shape,
});

export type MeetMember = z.output<typeof memberSchema>;

export const meetSchema = z.object({
  id: idSchema,
  hostId: idSchema,
  coHostId: idSchema.nullable(),
  dishId: idSchema,
  dish: z.object({ name: z.string(), cuisine: cuisineSchema, ...photoFields }),
  place: z.object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
  }),
  startsAt: instantSchema,
  /** Only where the host has promised a length. */
  endsAt: instantSchema.nullable(),
  timeZone: z.string(),
  type: meetTypeSchema,
  choices: choicesSchema,
  payer: z.enum(payers),
  language: z.enum(tableLanguages),
  seats: z.int(),
  seatsLeft: z.int(),
  /** These three are null for others until a moderator has approved the words. */
  title: z.string().nullable(),
  description: z.string().nullable(),
  descStatus: moderationStatusSchema.nullable(),
  private: z.boolean(),
  audience: z.enum(audiences),
  state: z.enum(meetStates),
  members: z.array(memberSchema),
  myRole: z.enum(memberRoles).nullable(),
  /** When what follows the meal starts. */
  outingAt: instantSchema.nullable(),
  booked: z.boolean(),
  /** How this viewer would get a free seat. A guest whom the host removed cannot. */
  entry: z.enum(["join", "ask", "removed"]),
  /** The viewer's place on the waitlist, held seat or request. */
  myWish: z
    .object({ state: z.enum(["waiting", "held", "asking"]), heldUntil: instantSchema.nullable() })
    .nullable(),
  /** The viewer's own answers after the meal, which nobody else sees. */
  afterwards: z
    .object({ absentIds: z.array(idSchema).nullable(), staysInTouchWith: z.array(idSchema) })
    .nullable(),
});

export type Meet = z.output<typeof meetSchema>;

const invitationFields = z.object({
  id: idSchema,
  meetId: idSchema,
  toUserId: idSchema,
  paid: z.boolean(),
  state: z.enum(invitationStates),
  reason: z.enum(invitationReasons),
  /** Who sent it. Null for an automatic one. */
  fromName: z.string().nullable(),
});

export const invitationSchema = invitationFields.extend({ meet: meetSchema });
export type Invitation = z.output<typeof invitationSchema>;

/** What helps to decide whether to eat with a stranger. */
const introductionSchema = personSchema.extend({
  record: personRecordSchema,
  taste: tasteSchema,
  mealsHosted: z.int(),
  /** 30 for someone in their thirties who agreed to show it, on a date for two. */
  decade: z.int().nullable(),
});

export type Introduction = z.output<typeof introductionSchema>;

export const meetDetailSchema = meetSchema.extend({
  /** Null for the host. */
  hostCard: introductionSchema.nullable(),
  /** For the host of a date for two: who asks for the seat, earliest first. */
  requests: z.array(introductionSchema),
  /** For members: how many are in line. For someone in line: how many are ahead. */
  waiting: z.int(),
  /** The fields and aims at the table, with nothing to say whose they are. */
  mix: z.object({ fields: z.array(z.enum(workFields)), aims: z.array(z.enum(workAims)) }),
  /** What the host changed since the viewer agreed. Leaving then gives the join back. */
  changedTerms: z.array(z.enum(meetTerms)),
  /** For members of a friendly meet: what they have in common, to talk about. */
  topics: z.array(tableTopicSchema),
  usualPrice: dishSchema.shape.usualPrice,
  placePhone: z.string().nullable(),
  /** The place's state at the start. Null where its hours are unknown. */
  opening: openingSchema.nullable(),
  cancelCause: z.enum(cancelCauses).nullable(),
  /** Those that the host chose to show. */
  hostBadges: z.array(achievementCodeSchema),
  /** For members, to find each other by. */
  tableWord: z.string().nullable(),
  /** Cuisines that both the viewer and the host like, on a type that shows them. */
  sharedCuisines: z.array(cuisineSchema),
  /** The viewer's own, while it waits for an answer. */
  invitation: invitationFields.nullable(),
  /** For the hosts. */
  invitationCounts: z.object({ sent: z.int(), accepted: z.int(), declined: z.int() }).nullable(),
  /** For the host: the friend who has yet to answer. */
  askedCoHost: z.object({ id: idSchema, displayName: z.string() }).nullable(),
  /** True only for a guest who has blocked another guest. */
  sharesTableWithBlocked: z.boolean(),
  descRejectionReason: z.string().nullable(),
  /** A moderator's, for the members. */
  cancelReason: z.string().nullable(),
  shareUrl: z.string().nullable(),
});

export type MeetDetail = z.output<typeof meetDetailSchema>;
