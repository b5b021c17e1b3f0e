import { z } from "zod";

export const meetTypes = ["friendly", "romantic", "professional", "leisure", "other"] as const;
export const meetTypeSchema = z.enum(meetTypes);
export type MeetType = z.output<typeof meetTypeSchema>;
