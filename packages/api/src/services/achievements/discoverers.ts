import { rowsOf } from "@dish/api/db/rows";
import { discoverers } from "@dish/api/db/schema/achievements";
import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { users } from "@dish/api/db/schema/users";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { onePassOf } from "@dish/api/services/core/sweep-step";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { personVisibleTo } from "@dish/api/services/core/visibility";
import { currentDishId } from "@dish/api/services/dishes/identity";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, lte, sql } from "drizzle-orm";
import { listedBy } from "./review-facts";

const PEOPLE_PER_PASS = 50;

const inAWeek = (now: Date): Date => addMs(now, 7 * DAY_MS);

export async function enrolDiscoverer({ db, now }: Context, userId: string): Promise<void> {
  await db
    .insert(discoverers)
    .values({ userId, noticeDueAt: inAWeek(now) })
    .onConflictDoNothing();
}

export async function isCredited({ db }: Context, userId: string): Promise<boolean> {
  const chosen = and(eq(discoverers.userId, userId), eq(discoverers.credited, true));
  return (await db.$count(discoverers, chosen)) > 0;
}

export async function chooseCredit(context: ViewerContext, credited: boolean): Promise<void> {
  const { id } = await lockOwnAccount(context);
  await enrolDiscoverer(context, id);
  await context.db.update(discoverers).set({ credited }).where(eq(discoverers.userId, id));
}

export async function findFirstRater(
  { db, viewer }: ViewerContext,
  dishId: string,
): Promise<{ id: string; displayName: string } | null> {
  const [person] = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(dishes)
    .innerJoin(users, listedBy(sql`${users.id}`))
    .innerJoin(discoverers, eq(discoverers.userId, users.id))
    .where(
      and(
        eq(dishes.id, currentDishId(dishId)),
        eq(discoverers.credited, true),
        personVisibleTo(viewer.id),
      ),
    );
  return person ?? null;
}

/** A sweep step. A week in which nobody saved or rated anything passes in silence. */
export function tellOfUsefulDishes(context: Context): Promise<boolean> {
  return inTransaction(context, async (inside) => {
    const due = onePassOf(discoverers, lte(discoverers.noticeDueAt, inside.now), PEOPLE_PER_PASS);
    const weeks = await rowsOf<{ userId: string; saves: number; ratings: number }>(
      inside.db,
      sql`
        with weeks as (
          select user_id, greatest(0, saves - saves_told) as saves,
            greatest(0, ratings - ratings_told) as ratings
          from ${discoverers}, lateral (
            select sum(${dishes.reviewCount} - 1) as ratings, sum((
              select count(*) from ${savedDishes} saved
              where saved.dish_id = ${dishes.id} and saved.user_id <> ${dishes.createdBy}
            )) as saves
            from ${dishes} where ${listedBy(sql`${discoverers.userId}`)}
          ) totals
          where ${due}
        )
        update ${discoverers} set notice_due_at = ${inAWeek(inside.now).toISOString()},
          saves_told = saves_told + saves, ratings_told = ratings_told + ratings
        from weeks where weeks.user_id = ${discoverers.userId}
        returning weeks.user_id as "userId", saves::int, ratings::int`,
    );
    const notices = weeks
      .filter(({ saves, ratings }) => saves + ratings > 0)
      .map(({ userId, ...news }) => ({
        userId,
        event: { type: "achievement.useful", ...news } as const,
      }));
    await notify(inside, ...notices);
    return weeks.length === PEOPLE_PER_PASS;
  });
}
