import { reports } from "@dish/api/db/schema/moderation";
import { users } from "@dish/api/db/schema/users";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { dishAtPlace, logDecision } from "@dish/api/services/queue/log";
import type { EndpointRequest } from "@dish/domain/http/endpoint";
import type * as endpoints from "@dish/domain/moderation/endpoints";
import { isSuspension, type ReportAction, reportActions } from "@dish/domain/moderation/kinds";
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import { eraseFromModeration } from "./personal-data";
import { reportHandlers } from "./registry";
import { reportIsOpen } from "./waiting";

type Resolution = EndpointRequest<typeof endpoints.resolveReports>["body"];

function requireFittingAction({ targetType, action }: Resolution): void {
  const allowed: readonly ReportAction[] = reportActions[targetType];
  if (action === "dismiss" || allowed.includes(action)) return;
  throw fieldProblem("action", `For a ${targetType}, use one of: dismiss, ${allowed.join(", ")}.`);
}

/** Finishes the erasure that waited for this decision, and gives the ids of the closed accounts. */
async function eraseForClosed(context: ViewerContext, userIds: string[]): Promise<string[]> {
  const closed = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), isNotNull(users.closedAt)));
  for (const { id } of closed) await eraseFromModeration(context, id);
  return closed.map(({ id }) => id);
}

export async function resolveReports(
  context: ViewerContext,
  resolution: Resolution,
): Promise<void> {
  const { targetType, targetId } = resolution;
  requireFittingAction(resolution);
  const handler = reportHandlers[targetType];
  const target = (await handler.cards(context, [targetId])).get(targetId);
  const outcome = resolution.action === "dismiss" ? "dismissed" : "actioned";
  const decided = await context.db
    .update(reports)
    .set({ state: outcome })
    .where(and(eq(reports.targetType, targetType), eq(reports.targetId, targetId), reportIsOpen))
    .returning();
  // Deleting what was reported does not hide who was behind it.
  const personId = target?.author?.id ?? decided[0]?.personId;
  // Before the check for an open report, which would tell them whether there is one.
  if (personId === context.viewer.id) {
    throw new Problem("conflict_of_interest", "Another moderator must decide a report about you.");
  }
  if (decided.length === 0) throw new Problem("already_decided", "No report on this is open.");

  if (resolution.action !== "dismiss") {
    const { action, reason } = resolution;
    if (personId && isSuspension(action))
      await reportHandlers.user.act(context, personId, action, reason);
    else if (target) await handler.act(context, targetId, action, reason);
  }
  await logDecision(context, {
    ...resolution,
    personId,
    subject:
      target?.place &&
      (target.dish ? dishAtPlace(target.dish.name, target.place.name) : target.place.name),
  });
  const reporterIds = decided.map(({ reporterId }) => reporterId);
  const gone = await eraseForClosed(context, personId ? [...reporterIds, personId] : reporterIds);
  const event = { type: "report.resolved", targetType, outcome } as const;
  await notify(
    context,
    ...reporterIds.filter((id) => !gone.includes(id)).map((userId) => ({ userId, event })),
  );
}
