import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { friendships, interests } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
} from "@dish/api/services/core/person";
import { personVisibleTo } from "@dish/api/services/core/visibility";
import type { List } from "@dish/domain/http/fields";
import type { Person } from "@dish/domain/people/person";
import { and, desc, eq, or, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { isInterestedIn } from "./ties";

/** Rows of a table that tie the viewer to other people. */
interface Ties {
  table: typeof friendships | typeof interests;
  where: SQL | undefined;
  personId: SQLWrapper;
}

/** A subquery is one lookup for each tie. As a join, the planner may choose to read every user. */
function isVisible({ db, viewer }: ViewerContext, personId: SQLWrapper): SQL {
  return sql`${db
    .select({ visible: personVisibleTo(viewer.id) })
    .from(users)
    .where(eq(users.id, personId))}`;
}

async function peoplePage(
  context: ViewerContext,
  { table, where, personId }: Ties,
  cursor: string | undefined,
): Promise<List<Person>> {
  const { db, viewer } = context;
  const page = db
    .select({ seq: table.seq, personId: sql`${personId}`.as("person_id") })
    .from(table)
    .where(and(where, isVisible(context, personId), beforeCursor(table.seq, cursor)))
    .orderBy(desc(table.seq))
    .limit(PAGE_LIMIT)
    .as("page");
  const rows = await db
    .select({ seq: page.seq, person: personColumns(viewer) })
    .from(page)
    .innerJoin(users, eq(users.id, page.personId))
    .leftJoin(avatars, avatarOfUser)
    .orderBy(desc(page.seq));
  return pageOf(rows, ({ person }) => presentPerson(context, person));
}

export function listFriends(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Person>> {
  const { userA, userB } = friendships;
  const { id } = context.viewer;
  const where = or(eq(userA, id), eq(userB, id));
  const personId = sql`case when ${userA} = ${id} then ${userB} else ${userA} end`;
  return peoplePage(context, { table: friendships, where, personId }, cursor);
}

export function listMutualInterests(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Person>> {
  const { id } = context.viewer;
  const where = and(eq(interests.fromId, id), isInterestedIn(interests.toId, id));
  return peoplePage(context, { table: interests, where, personId: interests.toId }, cursor);
}

export async function listReceivedInterests(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Person> & { count: number }> {
  const { db, viewer } = context;
  const where = eq(interests.toId, viewer.id);
  const personId = interests.fromId;
  const [count, page] = await Promise.all([
    db.$count(interests, and(where, isVisible(context, personId))),
    viewer.premium
      ? peoplePage(context, { table: interests, where, personId }, cursor)
      : { items: [] },
  ]);
  return { ...page, count };
}
