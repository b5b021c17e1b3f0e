import { reviews } from "@dish/api/db/schema/reviews";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockUser } from "@dish/api/services/core/users";
import { requireDish } from "@dish/api/services/dishes/identity";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { logDecision } from "@dish/api/services/queue/log";
import { eq } from "drizzle-orm";
import { requireVersion } from "./approve";
import { foldReview } from "./settle";
import { findOwnReview } from "./subject";

/** The review goes on waiting, now as one of the listed dish. */
export async function fileReview(
  context: ViewerContext,
  versionId: string,
  dishId: string,
): Promise<void> {
  await lockCatalogue(context);
  await lockUser(context, (await requireVersion(context, versionId)).review.authorId);
  const { review } = await requireVersion(context, versionId);
  const { id, placeId, name, nameKey, cuisine } = await requireDish(context, dishId);
  if (review.dishId === id) return;
  if (review.dishId) throw new Problem("superseded", "This review is of a listed dish by now.");
  if (placeId !== review.placeId) throw fieldProblem("dishId", "This dish is at another place.");

  const subject = { dishId: id, placeId, dishName: name, nameKey, cuisine };
  const earlier = await findOwnReview(context, review.authorId, subject);
  if (earlier) await foldReview(context, review, earlier.id);
  else await context.db.update(reviews).set(subject).where(eq(reviews.id, review.id));
  await logDecision(context, {
    action: "merge",
    targetType: "dish",
    targetId: id,
    subject: name,
    reason: `${review.dishName} → ${name}`,
  });
}
