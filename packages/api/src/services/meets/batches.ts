import { nearestFirst, withinReach } from "@dish/api/db/nearest";
import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { invitations } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { takeLock } from "@dish/api/services/core/transaction";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { nextBatchTime } from "@dish/domain/meets/schedule";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, gt, isNotNull, sql } from "drizzle-orm";
import { announceInvitations } from "./announce";
import { isInvitable } from "./conditions";
import type { MeetRow } from "./lock";
import { updateMeet } from "./seats";

const BATCH_SIZE = 10;
const REACH_METRES = 10_000;
const DAILY_LIMIT = 10;

/** The nearest people who like the cuisine, are open to the type and have not been asked. */
export async function chooseBatch(
  { db, now }: Context,
  meet: MeetRow,
  cuisine: Cuisine,
): Promise<string[]> {
  const home = { lat: users.homeLat, lng: users.homeLng };
  const theirs = eq(invitations.toUserId, users.id);
  const today = and(
    theirs,
    eq(invitations.reason, "nearby"),
    gt(invitations.createdAt, addMs(now, -DAY_MS)),
  );
  const chosen = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        isNotNull(users.homeLat),
        withinReach(home, meet, REACH_METRES),
        sql`${cuisine} = any(${users.cuisineLikes})`,
        sql`(${users.meetTypes} = '{}' or ${meet.type} = any(${users.meetTypes}))`,
        // As one subquery, these run on each person that the scan reaches, and never as joins.
        sql`(select ${isInvitable(meet)}
          and ${db.$count(invitations, and(theirs, eq(invitations.meetId, meet.id)))} = 0
          and ${db.$count(invitations, today)} < ${DAILY_LIMIT})`,
      ),
    )
    .orderBy(nearestFirst(home, meet))
    .limit(BATCH_SIZE);
  return chosen.map(({ id }) => id);
}

export async function sendBatch(context: Context, meet: MeetRow): Promise<void> {
  const { db, now } = context;
  if (meet.audience !== "open" || meet.state !== "open") return;
  if (meet.startsAt <= now) return;
  await updateMeet(context, meet, { nextBatchAt: nextBatchTime(meet.startsAt, now) });
  const { cuisine } = onlyRow(
    await db.select({ cuisine: dishes.cuisine }).from(dishes).where(eq(dishes.id, meet.dishId)),
  );
  // Two meets choosing at once would each find room under someone's daily limit.
  await takeLock(context, "invitation-batches");
  const people = await chooseBatch(context, meet, cuisine);
  if (people.length === 0) return;
  const automatic = { meetId: meet.id, reason: "nearby", state: "sent", createdAt: now } as const;
  const sent = await db
    .insert(invitations)
    .values(people.map((toUserId) => ({ ...automatic, toUserId })))
    .returning();
  await announceInvitations(context, meet, sent);
}
