import { onlyRow } from "@dish/api/db/rows";
import { idempotentRequests } from "@dish/api/db/schema/requests";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { hashOf } from "@dish/api/services/core/secrets";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq } from "drizzle-orm";
import type { CheckedRequest } from "./read-request";

const KEPT_MS = 30 * DAY_MS;

export interface Attempt {
  userId: string;
  path: string;
  key: string;
  request: CheckedRequest;
}

/** Call inside the write's transaction: a repeat that arrives meanwhile waits on the key's row. */
export async function oncePerKey<Answer>(
  { db, now }: Context,
  { userId, request, ...sent }: Attempt,
  write: () => Promise<Answer>,
): Promise<Answer> {
  // Either can hold any character, and a path can hold a token.
  const [path, key] = [hashOf(sent.path), hashOf(sent.key)];
  const bodyHash = hashOf(request.file ?? JSON.stringify(request.body ?? null));
  const thisAttempt = and(
    eq(idempotentRequests.userId, userId),
    eq(idempotentRequests.path, path),
    eq(idempotentRequests.key, key),
  );
  const claimed = await db
    .insert(idempotentRequests)
    .values({ userId, path, key, bodyHash, expiresAt: addMs(now, KEPT_MS) })
    .onConflictDoNothing()
    .returning({ key: idempotentRequests.key });

  if (claimed.length === 0) {
    const earlier = onlyRow(await db.select().from(idempotentRequests).where(thisAttempt));
    if (earlier.bodyHash === bodyHash) return earlier.answer as Answer;
    throw new Problem("idempotency_mismatch", "This Idempotency-Key was used with another body.");
  }
  const answer = await write();
  await db
    .update(idempotentRequests)
    .set({ answer: answer ?? null })
    .where(thisAttempt);
  return answer;
}
