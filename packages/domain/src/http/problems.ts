import { businessProblems } from "@dish/domain/business/problems";
import { coinProblems } from "@dish/domain/coins/problems";
import { dishProblems } from "@dish/domain/dishes/problems";
import { meetProblems } from "@dish/domain/meets/problems";
import { peopleProblems } from "@dish/domain/people/problems";
import { placeProblems } from "@dish/domain/places/problems";
import { z } from "zod";

export const commonProblems = {
  invalid: 400,
  photo_damaged: 400,
  unauthenticated: 401,
  invalid_token: 401,
  forbidden: 403,
  under_18: 403,
  suspended: 403,
  own_place: 403,
  conflict_of_interest: 403,
  not_found: 404,
  no_account: 404,
  conflict: 409,
  idempotency_mismatch: 409,
  media_expired: 409,
  already_decided: 409,
  superseded: 409,
  too_large: 413,
  not_a_picture: 415,
  update_required: 426,
  too_often: 429,
  internal: 500,
  unavailable: 503,
  storage_unavailable: 503,
  provider_unavailable: 503,
} as const;

/** Every stable error code, with its HTTP status. */
export const problemStatuses = {
  ...commonProblems,
  ...businessProblems,
  ...coinProblems,
  ...dishProblems,
  ...meetProblems,
  ...peopleProblems,
  ...placeProblems,
} as const;

export type ProblemCode = keyof typeof problemStatuses;

/** RFC 9457. Some codes add members of their own, such as `nextFreeJoinAt`. */
export const problemSchema = z.looseObject({
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(problemStatuses) as ProblemCode[]),
  detail: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type ProblemBody = z.output<typeof problemSchema>;
