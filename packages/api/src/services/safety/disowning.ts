import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { disownings } from "@dish/api/db/schema/moderation-carried";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { eq, inArray } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

const ROWS_PER_PASS = 250;

/**
 * Takes a closed account's id off the photos and dishes that stay, and leaves to the sweep what one
 * pass cannot hold. Call it under `lockCatalogue`.
 */
export async function disownWhatStays({ db }: Context, userId: string): Promise<void> {
  const someOf = (table: typeof media | typeof dishes, owner: PgColumn) =>
    inArray(
      table.id,
      db.select({ id: table.id }).from(table).where(eq(owner, userId)).limit(ROWS_PER_PASS),
    );
  const photos = await db
    .update(media)
    .set({ ownerId: null })
    .where(someOf(media, media.ownerId))
    .returning({ id: media.id });
  const created = await db
    .update(dishes)
    .set({ createdBy: null })
    .where(someOf(dishes, dishes.createdBy))
    .returning({ id: dishes.id });
  await (Math.max(photos.length, created.length) === ROWS_PER_PASS
    ? db.insert(disownings).values({ userId }).onConflictDoNothing()
    : db.delete(disownings).where(eq(disownings.userId, userId)));
}

export async function continueDisowning(context: Context): Promise<boolean> {
  const [due] = await context.db.select().from(disownings).limit(1);
  if (!due) return false;
  await inTransaction(context, async (transaction) => {
    await lockCatalogue(transaction);
    await disownWhatStays(transaction, due.userId);
  });
  return true;
}
