import { z } from "zod";

export const genders = ["woman", "man", "non_binary"] as const;
export type Gender = (typeof genders)[number];

/** A range is made of these steps, so that narrowing it cannot find someone's exact age. */
export const ageSteps = [25, 30, 35, 40, 50, 60] as const;
const ageStep = z.literal(ageSteps).nullable().default(null);

/** Every answer is optional, and none is ever shown, except the decade of someone who agrees. */
export const datingSchema = z
  .object({
    gender: z.enum(genders).nullable().default(null),
    /** Empty for anyone. */
    seeks: z.array(z.enum(genders)).max(genders.length).default([]),
    fromAge: ageStep,
    underAge: ageStep,
    showsDecade: z.boolean().default(false),
  })
  .refine(({ fromAge, underAge }) => !fromAge || !underAge || fromAge < underAge, {
    path: ["underAge"],
  });

export type Dating = z.output<typeof datingSchema>;
export type AgeStep = (typeof ageSteps)[number];
