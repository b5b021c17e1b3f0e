import { dishes } from "@dish/api/db/schema/catalogue";
import { queueEntries } from "@dish/api/db/schema/moderation";
import { orNotFound, Problem } from "@dish/api/problem";
import { grantEarnedAchievements } from "@dish/api/services/achievements/grant";
import { creditReview } from "@dish/api/services/achievements/published";
import type { ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { lockUser } from "@dish/api/services/core/users";
import type { ResultSubject } from "@dish/api/services/queue/handlers";
import { logDecision } from "@dish/api/services/queue/log";
import { removeFormerVoices } from "@dish/api/services/safety/former-voices";
import type { Decision } from "@dish/domain/moderation/endpoints";
import type { ContentKind } from "@dish/domain/moderation/kinds";
import { eq, type SQL } from "drizzle-orm";
import { contentHandlers } from "./registry";

/** One sign-in has one voice on a dish, and an owner has none at their place. */
function dishesVoiced(kind: ContentKind, { dishId, placeId }: ResultSubject): SQL | undefined {
  if (kind === "review" && dishId) return eq(dishes.id, dishId);
  if (kind === "claim" && placeId) return eq(dishes.placeId, placeId);
}

export async function decideQueueEntry(
  context: ViewerContext,
  id: string,
  decision: Decision,
): Promise<{ id: string; status: Decision["status"] }> {
  const { db, viewer } = context;
  const readEntry = () => db.select().from(queueEntries).where(eq(queueEntries.id, id));
  const { authorId, kind, targetId } = orNotFound((await readEntry())[0], "queue entry");
  const handler = contentHandlers[kind];
  // In the order that the author's own writes take them, so that the two cannot deadlock.
  await handler.lockFirst?.(context);
  const author = await lockUser(context, authorId);
  const entry = orNotFound((await readEntry().for("update"))[0], "queue entry");
  const { state } = entry;
  if (state === "decided") throw new Problem("already_decided", "This was already decided.");
  if (state === "superseded")
    throw new Problem("superseded", "This version was replaced or withdrawn.");
  if (author.suspendedAt) throw new Problem("superseded", "Its author is suspended.");
  if (kind === "claim" && authorId === viewer.id) {
    throw new Problem("conflict_of_interest", "Another moderator must decide your claim.");
  }

  const approvedAt = decision.status === "approved" ? context.now : null;
  await db
    .update(queueEntries)
    .set({ state: "decided", approvedAt })
    .where(eq(queueEntries.id, id));
  const about =
    decision.status === "approved"
      ? await handler.approve(context, entry)
      : await handler.reject(context, entry, decision.reason);
  const { status, ...why } = decision;
  const voiced = status === "approved" && dishesVoiced(kind, about);
  if (voiced) await removeFormerVoices(context, author, voiced);
  if (status === "approved" && kind === "review" && about.dishId) {
    await creditReview(context, author, about.dishId);
  }
  if (status === "approved" && handler.raises) {
    await grantEarnedAchievements(context, authorId, handler.raises);
  }
  await logDecision(context, {
    action: status,
    targetType: kind,
    targetId,
    personId: authorId,
    subject: about.subject,
    ...why,
  });
  await notify(context, {
    userId: authorId,
    event: { type: "moderation.result", kind, targetId, ...decision, ...about },
  });
  return { id, status };
}
