import { and, eq, not } from "drizzle-orm";
import { reviews } from "../../db/schema/reviews";
import { endSessions } from "../auth/sessions";
import { releasePlaces } from "../business/release";
import { lockUser, moveCoins } from "../coins/ledger";
import type { Context, ViewerContext } from "../context";
import { lockCatalogue } from "../dishes/totals";
import { leaveAllMeets } from "../meets/leave-all";
import { removeReviews } from "../reviews/remove";
import { reviewIsApproved } from "../visibility";
import { keepForNextAccount } from "./carry-over";
import { eraseAnswersNaming, erasePerson } from "./erase";
import { lockOwnAccount } from "./lock-own";

async function forfeitCoins(context: Context, userId: string): Promise<void> {
  const { coins } = await lockUser(context, userId);
  if (coins === 0) return;
  await moveCoins(context, {
    userId,
    delta: -coins,
    kind: "forfeit",
    reference: `forfeit:${userId}`,
  });
}

export async function closeOwnAccount(
  context: ViewerContext,
  { deleteReviews }: { deleteReviews: boolean },
): Promise<void> {
  const { id } = context.viewer;
  await eraseAnswersNaming(context, id);
  await lockCatalogue(context);
  await keepForNextAccount(context, await lockOwnAccount(context));
  await releasePlaces(context, id);
  await removeReviews(
    context,
    and(eq(reviews.authorId, id), deleteReviews ? undefined : not(reviewIsApproved)),
  );
  await leaveAllMeets(context, id);
  // After the meets, whose cancellation may refund this very person.
  await forfeitCoins(context, id);
  await erasePerson(context, id);
  await endSessions(context, id);
}
