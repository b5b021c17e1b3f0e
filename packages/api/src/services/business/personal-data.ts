import { replies } from "@dish/api/db/schema/business";
import type { Context } from "@dish/api/services/core/context";
import type { Claim } from "@dish/domain/business/claims";
import type { Reply } from "@dish/domain/business/endpoints";
import type { Plan } from "@dish/domain/business/plans";
import { eq } from "drizzle-orm";
import { presentClaim, selectClaims } from "./claims";
import { replyFields } from "./replies";
import { planOf } from "./subscription";

interface BusinessExport extends Pick<Plan, "subscription"> {
  claims: Claim[];
  replies: (Reply & { reviewId: string })[];
}

export async function exportBusiness(context: Context, userId: string): Promise<BusinessExport> {
  return {
    claims: (await selectClaims(context, userId)).map(presentClaim),
    replies: await context.db
      .select({ ...replyFields, reviewId: replies.reviewId })
      .from(replies)
      .where(eq(replies.authorId, userId))
      .orderBy(replies.createdAt),
    subscription: (await planOf(context, userId)).subscription,
  };
}
