import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { breaks } from "@dish/domain/http/field-rules";
import { idSchema, latitudeSchema, longitudeSchema } from "@dish/domain/http/fields";
import { meetTypeSchema } from "@dish/domain/meets/types";
import { displayNameSchema } from "@dish/domain/people/display-name";
import { proseText } from "@dish/domain/text/user-text";
import { z } from "zod";

export const BIO_LIMIT = 300;
const BIO_LINES = 6;

/** Lines past the sixth run on, so that no bio pushes its profile off the screen. */
export function foldedBio(bio: string): string {
  const lines = bio.split("\n");
  const last = lines.slice(BIO_LINES - 1).filter(Boolean);
  return [...lines.slice(0, BIO_LINES - 1), last.join(" ")].join("\n").trim();
}

export const bioSchema = proseText(0, BIO_LIMIT).overwrite(foldedBio);

export const checkedParts = ["photo", "name", "bio"] as const;
export type CheckedPart = (typeof checkedParts)[number];

/** A hundredth of a degree is about a kilometre. */
export function roundedHomeDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function setOf<Item extends z.ZodType>(item: Item) {
  return z.array(item).overwrite((items) => [...new Set(items)]);
}

const presence = (value: number | null | undefined) => (typeof value === "number" ? "set" : value);

/** What is left out stays. Null removes the bio, the photo or the home. */
export const accountChangesSchema = z
  .object({
    displayName: displayNameSchema,
    bio: bioSchema.nullable(),
    mediaId: idSchema.nullable(),
    /** Drops the replacement that waits or was rejected, and leaves what is published. */
    withdraw: z.enum(checkedParts),
    discoverable: z.boolean(),
    cuisineLikes: setOf(cuisineSchema),
    homeLat: latitudeSchema.overwrite(roundedHomeDegrees).nullable(),
    homeLng: longitudeSchema.overwrite(roundedHomeDegrees).nullable(),
    meetTypes: setOf(meetTypeSchema),
    usageStats: z.boolean(),
  })
  .partial()
  .refine(
    ({ homeLat, homeLng }) => presence(homeLat) === presence(homeLng),
    breaks("required", "homeLng"),
  );

export type AccountChanges = z.output<typeof accountChangesSchema>;
