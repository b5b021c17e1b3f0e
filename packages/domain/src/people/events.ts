import { idSchema } from "@dish/domain/http/fields";
import { z } from "zod";

const otherPerson = { userId: idSchema, displayName: z.string() };

export const peopleEventSchemas = [
  z.object({ type: z.literal("interest.mutual"), ...otherPerson }),
  z.object({ type: z.literal("friend.added"), ...otherPerson }),
  z.object({ type: z.literal("account.suspended"), reason: z.string() }),
  z.object({ type: z.literal("account.reinstated") }),
  z.object({ type: z.literal("account.renamed"), displayName: z.string(), reason: z.string() }),
] as const;
