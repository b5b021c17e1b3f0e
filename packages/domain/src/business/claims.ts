import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, idSchema, instantSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { proseText } from "@dish/domain/text/user-text";
import { z } from "zod";

export const CLAIM_NOTE_LIMIT = 500;

export const claimSubmissionSchema = z.object({
  placeId: idSchema,
  /** A picture of the proof. */
  mediaId: idSchema,
  note: proseText(0, CLAIM_NOTE_LIMIT).optional(),
});

export type ClaimSubmission = z.output<typeof claimSubmissionSchema>;

const claimSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  placeName: z.string(),
  placeAddress: z.string(),
  note: z.string().nullable(),
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
  createdAt: instantSchema,
});

export type Claim = z.output<typeof claimSchema>;

export const createClaim = endpoint({
  method: "post",
  path: "/claims",
  summary: "Claim a place that has no owner. It replaces one's earlier claim there",
  access: "member",
  changes: ["business", "moderation"],
  limit: { allowed: 30, per: "day" },
  body: claimSubmissionSchema,
  response: claimSchema,
  creates: true,
});

export const listOwnClaims = endpoint({
  method: "get",
  path: "/account/claims",
  summary: "One's own claims in every status, newest first",
  access: "member",
  shows: ["business"],
  query: pageQuery,
  response: listOf(claimSchema),
});

export const deleteClaim = endpoint({
  method: "delete",
  path: "/claims/:id",
  summary: "Withdraw a claim. If it was approved, the place loses its replies and highlights",
  access: "member",
  changes: ["account", "business", "dishes", "moderation", "places", "reviews"],
  params: idParams,
});
