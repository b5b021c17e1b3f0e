import { achievementCodeSchema } from "@dish/domain/achievements/catalogue";
import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { z } from "zod";
import { choicesSchema, payers, tableLanguages } from "./choices";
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

/** Outsiders get nothing of a guest but the role, and nobody's attendance. */
const memberSchema = z.object({
  id: idSchema.nullable(),
  displayName: z.string().nullable(),
  role: z.enum(memberRoles),
  /** Always the blurred photo. */
  photoUrl: z.string().nullable(),
  attendance: z.enum(attendances).nullable(),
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
  /** Both are null for others until the description is approved. */
  description: z.string().nullable(),
  descStatus: moderationStatusSchema.nullable(),
  private: z.boolean(),
  audience: z.enum(audiences),
  state: z.enum(meetStates),
  members: z.array(memberSchema),
  myRole: z.enum(memberRoles).nullable(),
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

export const meetDetailSchema = meetSchema.extend({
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
