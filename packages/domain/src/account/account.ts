import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { daySchema, idSchema, instantSchema } from "@dish/domain/http/fields";
import { meetTypeSchema } from "@dish/domain/meets/types";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { z } from "zod";

export const roles = ["user", "owner", "moderator"] as const;

/**
 * One's own User. The bio and photo are the latest sent, whatever their status, except that a
 * rejected photo is deleted, which leaves the approved one.
 */
export const accountSchema = z.object({
  id: idSchema,
  /** The name that others see. */
  displayName: z.string(),
  /** A new name, which waits for a moderator unless `nameRejection` is set. */
  submittedName: z.string().nullable(),
  nameRejection: z.string().nullable(),
  birthDate: daySchema,
  bio: z.string().nullable(),
  bioStatus: moderationStatusSchema.nullable(),
  bioRejection: z.string().nullable(),
  photoUrl: z.string().nullable(),
  photoStatus: moderationStatusSchema.nullable(),
  photoRejection: z.string().nullable(),
  coins: z.int(),
  premiumUntil: instantSchema.nullable(),
  usageStats: z.boolean(),
  /** Listed among the people with someone's taste. */
  discoverable: z.boolean(),
  /** They have chosen `discoverable`, either way, and are not asked again. */
  discoverableChosen: z.boolean(),
  participations: z.int(),
  role: z.enum(roles),
  /** Told apart from `role`, since a moderator can own a place too. */
  ownsPlace: z.boolean(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  cuisineLikes: z.array(cuisineSchema),
  meetTypes: z.array(meetTypeSchema),
  suspensionReason: z.string().nullable(),
  createdAt: instantSchema,
});

export type Account = z.output<typeof accountSchema>;
