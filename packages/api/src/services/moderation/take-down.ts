import { replies } from "@dish/api/db/schema/business";
import { queueEntries } from "@dish/api/db/schema/moderation";
import { orNotFound, Problem } from "@dish/api/problem";
import { takeDownReply } from "@dish/api/services/business/reply-moderation";
import type { ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { lockUser } from "@dish/api/services/core/users";
import { dropOwnersDetails } from "@dish/api/services/places/disown";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { logDecision } from "@dish/api/services/queue/log";
import { requireVersion } from "@dish/api/services/reviews/approve";
import { takeDownVisit } from "@dish/api/services/reviews/moderation";
import type { ContentKind } from "@dish/domain/moderation/kinds";
import { and, eq, gt, isNotNull } from "drizzle-orm";
import { contentHandlers, reportHandlers } from "./registry";

type Entry = typeof queueEntries.$inferSelect;
type TakeDown = (context: ViewerContext, entry: Entry, reason: string) => Promise<void>;

/** For content whose rejection also unpublishes it. */
const rejectAfterAll: TakeDown = async (context, entry, reason) => {
  const { kind, targetId, authorId } = entry;
  await withdrawFromQueue(context, kind, targetId);
  const about = await contentHandlers[kind].reject(context, entry, reason);
  await notify(context, {
    userId: authorId,
    event: { type: "moderation.result", kind, targetId, status: "rejected", reason, ...about },
  });
};

const { user } = reportHandlers;

/** An earlier visit too, which would turn public if its author deleted the later ones. */
const takeDownVersion: TakeDown = async (context, { targetId }, reason) => {
  const visit = await requireVersion(context, targetId);
  if (visit.version.status !== "approved") {
    throw new Problem("already_decided", "This is already down.");
  }
  await takeDownVisit(context, visit, reason);
};

const takeDownOwnersWords: TakeDown = async (context, entry, reason) => {
  await dropOwnersDetails(context, entry.targetId, ["website", "otherNames"]);
  await rejectAfterAll(context, entry, reason);
};

/** Each tells the author, with the reason. */
const takeDowns: Record<ContentKind, TakeDown> = {
  name: (context, { authorId }, reason) => user.act(context, authorId, "reset_name", reason),
  review: takeDownVersion,
  bio: (context, { authorId }, reason) => user.act(context, authorId, "remove_bio", reason),
  profile_photo: (context, { authorId }, reason) =>
    user.act(context, authorId, "remove_photo", reason),
  reply: (context, { targetId }, reason) =>
    takeDownReply(context, eq(replies.id, targetId), reason),
  meet: rejectAfterAll,
  claim: rejectAfterAll,
  place_details: takeDownOwnersWords,
};

function countLaterApprovals({ db }: ViewerContext, { authorId, kind, targetId, seq }: Entry) {
  return db.$count(
    queueEntries,
    and(
      eq(queueEntries.authorId, authorId),
      eq(queueEntries.kind, kind),
      eq(queueEntries.targetId, targetId),
      gt(queueEntries.seq, seq),
      isNotNull(queueEntries.approvedAt),
    ),
  );
}

export async function takeDownQueueEntry(
  context: ViewerContext,
  id: string,
  reason: string,
): Promise<void> {
  const { db } = context;
  const thisEntry = eq(queueEntries.id, id);
  const entry = orNotFound(
    (await db.select().from(queueEntries).where(thisEntry))[0],
    "queue entry",
  );
  const { kind, targetId, authorId } = entry;
  await contentHandlers[kind].lockFirst?.(context);
  await lockUser(context, authorId);
  const [wasUp] = await db
    .update(queueEntries)
    .set({ approvedAt: null })
    .where(and(thisEntry, isNotNull(queueEntries.approvedAt)))
    .returning();
  if (!wasUp) throw new Problem("already_decided", "This was not approved, or is already down.");
  if ((await countLaterApprovals(context, entry)) > 0) {
    throw new Problem("superseded", "A later version was approved.");
  }
  await takeDowns[kind](context, entry, reason);
  await logDecision(context, {
    action: "take_down",
    targetType: kind,
    targetId,
    personId: authorId,
    reason,
  });
}
