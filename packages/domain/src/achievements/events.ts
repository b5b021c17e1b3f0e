import { z } from "zod";
import { achievementCodeSchema } from "./catalogue";
import { challengeCodeSchema } from "./challenges";

export const achievementEventSchemas = [
  z.object({ type: z.literal("achievement.unlocked"), code: achievementCodeSchema }),
  /** How often others saved or rated the dishes that one listed, since the last such notice. */
  z.object({ type: z.literal("achievement.useful"), saves: z.int(), ratings: z.int() }),
  z.object({ type: z.literal("challenge.completed"), code: challengeCodeSchema, coins: z.int() }),
] as const;
