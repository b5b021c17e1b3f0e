import { isOneOf } from "@dish/api/db/columns";
import { datingAnswers, meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import type { UserRef } from "@dish/api/services/core/visibility";
import { type Dating, datingSchema } from "@dish/domain/meets/dating";
import { isOptedIn, type MeetType, optInMeetTypes } from "@dish/domain/meets/types";
import { eq, type SQL, sql } from "drizzle-orm";

/** At a table of several, whom one hopes to meet says nothing of who else may sit there. */
function hopesFor(seekerId: UserRef, otherId: UserRef): SQL {
  const age = sql`extract(year from age(${meets.localDay}, other.birth_date))`;
  return sql`not exists (
    select from ${datingAnswers} as hope
    join ${users} as other on other.id = ${otherId}
    left join ${datingAnswers} as theirs on theirs.user_id = other.id
    where hope.user_id = ${seekerId} and (
      ${age} < hope.from_age or ${age} >= hope.under_age
      or (${meets.seats} = 2 and hope.seeks <> '{}'
        and not coalesce(theirs.gender = any(hope.seeks), false))
    )
  )`;
}

/** On `meets`: this person and the host are each what the other hopes for, where that matters. */
export function suitsHost(userId: UserRef): SQL {
  return sql`(not ${isOneOf(meets.type, optInMeetTypes)} or ${meets.audience} = 'unlisted'
    or (${hopesFor(userId, meets.hostId)} and ${hopesFor(meets.hostId, userId)}))`;
}

/** On `users`. Null unless they agreed to show it. */
export function decadeShown(now: Date): SQL<number | null> {
  return sql`(
    select extract(year from age(${now.toISOString()}::date, ${users.birthDate}))::int / 10 * 10
    from ${datingAnswers} where ${datingAnswers.userId} = ${users.id} and ${datingAnswers.showsDecade}
  )`;
}

export async function getDating({ db }: Context, userId: string): Promise<Dating> {
  const [answers] = await db.select().from(datingAnswers).where(eq(datingAnswers.userId, userId));
  return datingSchema.parse(answers ?? {});
}

export async function setDating(context: ViewerContext, answers: Dating): Promise<Dating> {
  const user = await lockOwnAccount(context);
  if (!isOptedIn(user.meetTypes)) {
    throw new Problem("forbidden", "Only someone open to romantic meets can answer.");
  }
  await context.db
    .insert(datingAnswers)
    .values({ userId: user.id, ...answers })
    .onConflictDoUpdate({ target: datingAnswers.userId, set: answers });
  return answers;
}

/** Call whenever the types that someone is open to change. */
export async function forgetDatingUnlessOptedIn(
  { db }: Context,
  userId: string,
  openTo: MeetType[],
): Promise<void> {
  if (!isOptedIn(openTo)) await db.delete(datingAnswers).where(eq(datingAnswers.userId, userId));
}
