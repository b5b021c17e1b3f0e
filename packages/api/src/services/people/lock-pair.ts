import { users } from "@dish/api/db/schema/users";
import { orNotFound, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { readPerson } from "@dish/api/services/core/person";
import type { UserRow } from "@dish/api/services/core/users";
import { inArray } from "drizzle-orm";

interface Pair {
  self: UserRow;
  other: UserRow;
}

/**
 * Every change to the ties between two people starts here. Closing and spending take the same row
 * locks, so no tie can be made behind the back of a block or a closing.
 */
export async function lockPair({ db, viewer }: ViewerContext, otherId: string): Promise<Pair> {
  const rows = await db
    .select()
    .from(users)
    .where(inArray(users.id, [viewer.id, otherId]))
    .orderBy(users.id)
    .for("no key update");
  const open = (id: string) => rows.find((row) => row.id === id && !row.closedAt);
  const self = open(viewer.id);
  if (!self) throw new Problem("unauthenticated", "This account is closed.");
  return { self, other: orNotFound(open(otherId), "person") };
}

/** Like `lockPair`, and answers 404 for someone who is hidden from the viewer. */
export async function lockVisiblePair(context: ViewerContext, otherId: string): Promise<Pair> {
  const pair = await lockPair(context, otherId);
  await readPerson(context, otherId);
  return pair;
}
