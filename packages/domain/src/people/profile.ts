import { achievementCodeSchema } from "@dish/domain/achievements/catalogue";
import { z } from "zod";
import { personSchema } from "./person";

export const profileSchema = personSchema.extend({
  bio: z.string().nullable(),
  participations: z.int(),
  badges: z.array(achievementCodeSchema),
  friend: z.boolean(),
  /** The viewer's own mark. The other's shows only through `mutualInterest`. */
  interested: z.boolean(),
  mutualInterest: z.boolean(),
});

export type Profile = z.output<typeof profileSchema>;
