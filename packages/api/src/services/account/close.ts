import { releasePlaces } from "@dish/api/services/business/release";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { endSessions } from "@dish/api/services/core/sessions";
import { lockOwnAccount, lockUser } from "@dish/api/services/core/users";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { leaveAllMeets } from "@dish/api/services/meets/leave-all";
import { forgetDiary } from "@dish/api/services/reviews/remove";
import { rememberVoices } from "@dish/api/services/safety/former-voices";
import { startRemovingReviews } from "@dish/api/services/safety/review-removals";
import { keepForNextAccount } from "./carry-over";
import { erasePerson } from "./erase";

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

export async function closeAccount(
  context: ViewerContext,
  { deleteReviews }: { deleteReviews: boolean },
): Promise<void> {
  const { id } = context.viewer;
  await lockCatalogue(context);
  const user = await lockOwnAccount(context);
  await keepForNextAccount(context, user);
  await releasePlaces(context, id);
  await forgetDiary(context, id);
  await (deleteReviews ? startRemovingReviews(context, id) : rememberVoices(context, user));
  await leaveAllMeets(context, id);
  // After the meets, whose cancellation may refund this very person.
  await forfeitCoins(context, id);
  await erasePerson(context, id);
  await endSessions(context, id);
}
