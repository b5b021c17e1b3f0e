import { achievementCodeSchema } from "@dish/domain/achievements/catalogue";
import { profileTasteSchema } from "@dish/domain/taste/taste";
import { z } from "zod";
import { personSchema } from "./person";
import { personRecordSchema } from "./record";

export const profileSchema = personSchema.extend({
  ...personRecordSchema.shape,
  bio: z.string().nullable(),
  participations: z.int(),
  badges: z.array(achievementCodeSchema),
  /** Null on one's own profile. */
  taste: profileTasteSchema.nullable(),
  /** The viewer paid to see the photo, which a block would undo. */
  photoUnlocked: z.boolean(),
  friend: z.boolean(),
  /** The viewer's own mark. The other's shows only through `mutualInterest`. */
  interested: z.boolean(),
  mutualInterest: z.boolean(),
});

export type Profile = z.output<typeof profileSchema>;
