import { dishes, mergedDishes } from "@dish/api/db/schema/catalogue";
import { formerVoices } from "@dish/api/db/schema/moderation-carried";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { keyedHashOf } from "@dish/api/services/core/secrets";
import type { UserRow } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { removeReviews } from "@dish/api/services/reviews/remove";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { HASHES_KEPT_MS } from "./closed-accounts";

function voiceHashOf(
  { platform }: Context,
  { authSubject }: UserRow,
  dishId: string | null,
): string {
  return keyedHashOf(platform.secret, "former-voice", `${dishId} ${authSubject}`);
}

/** For an account that closes and leaves its reviews up. */
export async function rememberVoices(context: Context, user: UserRow): Promise<void> {
  const { db, now } = context;
  const kept = await db
    .select({ id: reviews.id, dishId: reviews.dishId })
    .from(reviews)
    .where(and(eq(reviews.authorId, user.id), reviewIsApproved));
  const hashes = sql.param(kept.map(({ dishId }) => voiceHashOf(context, user, dishId)));
  const ids = sql.param(kept.map(({ id }) => id));
  const expiresAt = addMs(now, HASHES_KEPT_MS).toISOString();
  await db
    .insert(formerVoices)
    .select(sql`select *, ${expiresAt}::timestamptz from unnest(${hashes}::text[], ${ids}::uuid[])`)
    .onConflictDoNothing();
}

/** Removes what the person's closed accounts said of these dishes. Call it under `lockCatalogue`. */
export async function removeFormerVoices(
  context: Context,
  user: UserRow,
  ofDishes: SQL,
): Promise<void> {
  const { db } = context;
  const named = await db
    .select({ id: dishes.id, formerId: mergedDishes.formerId })
    .from(dishes)
    .leftJoin(mergedDishes, eq(mergedDishes.dishId, dishes.id))
    .where(ofDishes);
  const hashes = named
    .flatMap(({ id, formerId }) => (formerId ? [id, formerId] : [id]))
    .map((dishId) => voiceHashOf(context, user, dishId));
  const voices = await db
    .select()
    .from(formerVoices)
    .where(inArray(formerVoices.voiceHash, hashes));
  if (voices.length === 0) return;
  await removeReviews(
    context,
    inArray(
      reviews.id,
      voices.map(({ reviewId }) => reviewId),
    ),
  );
}
