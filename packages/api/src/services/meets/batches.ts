import { nearestFirst, withinReach } from "@dish/api/db/nearest";
import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { invitations, meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { takeLock } from "@dish/api/services/core/transaction";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { Position } from "@dish/domain/geo/position";
import { INVITATION_REACH_METRES, nextBatchTime } from "@dish/domain/meets/schedule";
import type { MeetType } from "@dish/domain/meets/types";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, gt, inArray, isNotNull, notInArray, type SQL, sql } from "drizzle-orm";
import { announceInvitations } from "./announce";
import { consentsTo, isInvitable } from "./conditions";
import type { MeetRow } from "./lock";
import { countFreeSeats, updateMeet } from "./seats";

const BATCH_SIZE = 10;
/** Free invitations to one person in 24 hours: automatic ones in all, and any from one host. */
const DAILY_LIMIT = 10;
const HOST_SHARE = 3;

const home = { lat: users.homeLat, lng: users.homeLng };

/** On `users`: they live near, like the cuisine and are open to the type. */
export function wouldLike(meal: Position & { type: MeetType }, cuisine: Cuisine): SQL | undefined {
  return and(
    isNotNull(users.homeLat),
    withinReach(home, meal, INVITATION_REACH_METRES),
    sql`${cuisine} = any(${users.cuisineLikes})`,
    sql`(${users.meetTypes} = '{}' or ${meal.type} = any(${users.meetTypes}))`,
    consentsTo(meal.type),
  );
}

/** On `users`: this host's free invitations have not had their share of the person's day. */
export function hasRoomFor(hostId: string, now: Date): SQL {
  return sql`(
    select count(*) from ${invitations} join ${meets} on ${meets.id} = ${invitations.meetId}
    where ${invitations.toUserId} = ${users.id} and ${gt(invitations.createdAt, addMs(now, -DAY_MS))}
      and ${invitations.reason} in ('nearby', 'friends') and ${meets.hostId} = ${hostId}
  ) < ${HOST_SHARE}`;
}

export async function cuisineOf({ db }: Context, { dishId }: MeetRow): Promise<Cuisine> {
  const rows = await db
    .select({ cuisine: dishes.cuisine })
    .from(dishes)
    .where(eq(dishes.id, dishId));
  return onlyRow(rows).cuisine;
}

/** On `users`: a day after the tenth latest of their automatic invitations, if they have had ten. */
const nextTurn = sql`(
  select ${invitations.createdAt} + interval '24 hours' from ${invitations}
  where ${invitations.toUserId} = ${users.id} and ${invitations.reason} = 'nearby'
  order by ${invitations.createdAt} desc offset ${DAILY_LIMIT - 1} limit 1
)`;

function hasRoomToday(meet: MeetRow, now: Date): SQL {
  return sql`(coalesce(${nextTurn} <= ${now.toISOString()}::timestamptz, true)
    and ${hasRoomFor(meet.hostId, now)})`;
}

/** The nearest people who would like the meet and have not been asked. */
export async function chooseBatch(
  { db, now }: Context,
  meet: MeetRow,
  cuisine: Cuisine,
): Promise<string[]> {
  const asked = db
    .select({ id: invitations.toUserId })
    .from(invitations)
    .where(eq(invitations.meetId, meet.id));
  const chosen = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        wouldLike(meet, cuisine),
        // The index holds this, so the scan never visits a crowd that has had its day's fill.
        sql`tstzrange(${users.invitableFrom}, null) @> ${now.toISOString()}::timestamptz`,
        // As one subquery, these run on each person that the scan reaches, and never as joins.
        sql`(select ${notInArray(users.id, asked)} and ${hasRoomToday(meet, now)} and ${isInvitable(meet)})`,
      ),
    )
    .orderBy(nearestFirst(home, meet))
    .limit(BATCH_SIZE);
  return chosen.map(({ id }) => id);
}

/** Two meets choosing at once would each find room under someone's limit, so they take turns for each person. */
async function reserve(context: Context, meet: MeetRow, people: string[]): Promise<string[]> {
  for (const id of [...people].sort()) await takeLock(context, `invitations ${id}`);
  const still = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, people), hasRoomToday(meet, context.now)));
  return people.filter((id) => still.some((each) => each.id === id));
}

/** Only a short cut for the scan. People are locked before meets, so a busy row is left as it is. */
async function noteNextTurns({ db }: Context, people: string[]): Promise<void> {
  const filled = db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, people), isNotNull(nextTurn)))
    .for("no key update", { skipLocked: true });
  await db.update(users).set({ invitableFrom: nextTurn }).where(inArray(users.id, filled));
}

export async function sendBatch(context: Context, meet: MeetRow): Promise<void> {
  const { db, now } = context;
  if (meet.audience !== "open" || meet.state !== "open") return;
  if (meet.startsAt <= now) return;
  await updateMeet(context, meet, { nextBatchAt: nextBatchTime(meet.startsAt, now) });
  if ((await countFreeSeats(context, meet.id)) === 0) return;
  const chosen = await chooseBatch(context, meet, await cuisineOf(context, meet));
  const people = chosen.length > 0 ? await reserve(context, meet, chosen) : [];
  if (people.length === 0) return;
  const automatic = { meetId: meet.id, reason: "nearby", state: "sent", createdAt: now } as const;
  const sent = await db
    .insert(invitations)
    .values(people.map((toUserId) => ({ ...automatic, toUserId })))
    .returning();
  await noteNextTurns(context, people);
  await announceInvitations(context, meet, sent);
}
