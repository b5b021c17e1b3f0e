import type { Decision } from "@dish/domain/moderation/endpoints";
import { eq } from "drizzle-orm";
import { queueEntries } from "../../db/schema/moderation";
import { orNotFound, Problem } from "../../problem";
import { lockUser } from "../coins/ledger";
import type { ViewerContext } from "../context";
import { notify } from "../notifications/notify";
import { logDecision } from "./log";
import { contentHandlers } from "./registry";

export async function decide(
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
  await lockUser(context, authorId);
  const entry = orNotFound((await readEntry().for("update"))[0], "queue entry");
  const { state } = entry;
  if (state === "decided") throw new Problem("already_decided", "This was already decided.");
  if (state === "superseded")
    throw new Problem("superseded", "This version was replaced or withdrawn.");
  if (kind === "claim" && authorId === viewer.id) {
    throw new Problem("conflict_of_interest", "Another moderator must decide your claim.");
  }

  await db.update(queueEntries).set({ state: "decided" }).where(eq(queueEntries.id, id));
  const about =
    decision.status === "approved"
      ? await handler.approve(context, entry)
      : await handler.reject(context, entry, decision.reason);
  const { status, ...why } = decision;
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
