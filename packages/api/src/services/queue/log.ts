import { moderationLog } from "@dish/api/db/schema/moderation";
import type { ViewerContext } from "@dish/api/services/core/context";

type LoggedDecision = Omit<typeof moderationLog.$inferInsert, "moderatorId" | "createdAt">;

/** A log entry's `subject`, for a dish. */
export function dishAtPlace(dishName: string, placeName: string): string {
  return `${dishName}, ${placeName}`;
}

export async function logDecision(
  { db, now, viewer }: ViewerContext,
  decision: LoggedDecision,
): Promise<void> {
  await db.insert(moderationLog).values({ ...decision, moderatorId: viewer.id, createdAt: now });
}
