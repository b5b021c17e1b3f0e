import { users } from "@dish/api/db/schema/users";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { dishAtPlace, logDecision } from "@dish/api/services/queue/log";
import { answerReporters, closeReports } from "@dish/api/services/queue/reports";
import type { EndpointRequest } from "@dish/domain/http/endpoint";
import type * as endpoints from "@dish/domain/moderation/endpoints";
import { isSuspension, type ReportAction, reportActions } from "@dish/domain/moderation/kinds";
import { and, eq, isNotNull } from "drizzle-orm";
import { eraseFromModeration } from "./personal-data";
import { reportHandlers } from "./registry";

type Resolution = EndpointRequest<typeof endpoints.resolveReports>["body"];

function requireFittingAction({ targetType, action }: Resolution): void {
  const allowed: readonly ReportAction[] = reportActions[targetType];
  if (action === "dismiss" || allowed.includes(action)) return;
  throw fieldProblem("action", `For a ${targetType}, use one of: dismiss, ${allowed.join(", ")}.`);
}

/** Finishes the erasure that waited for this decision. */
async function eraseIfClosed(context: ViewerContext, id: string): Promise<void> {
  const isClosed = await context.db.$count(users, and(eq(users.id, id), isNotNull(users.closedAt)));
  if (isClosed) await eraseFromModeration(context, id);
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
  const decided = await closeReports(context, targetType, [targetId], outcome);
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
  await answerReporters(context, targetType, decided, outcome);
  if (personId) await eraseIfClosed(context, personId);
}
