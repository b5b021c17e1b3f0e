import type { List } from "@dish/domain/http/fields";
import type { Person } from "@dish/domain/people/person";
import { and, count, desc, eq, or, type SQL, sql } from "drizzle-orm";
import { beforeCursor, PAGE_LIMIT, pageOf } from "../../db/paging";
import { onlyRow } from "../../db/rows";
import { friendships, interests } from "../../db/schema/people";
import { users } from "../../db/schema/users";
import type { ViewerContext } from "../context";
import { personVisibleTo } from "../visibility";
import { avatarOfUser, avatars, personColumns, presentPerson } from "./person";
import { isInterestedIn } from "./ties";

/** Rows of a table that tie the viewer to other people. */
interface Ties {
  table: typeof friendships | typeof interests;
  where: SQL | undefined;
  toPerson: SQL;
}

async function peoplePage(
  context: ViewerContext,
  { table, where, toPerson }: Ties,
  cursor: string | undefined,
): Promise<List<Person>> {
  const rows = await context.db
    .select({ seq: table.seq, person: personColumns(context.viewer) })
    .from(table)
    .innerJoin(users, toPerson)
    .leftJoin(avatars, avatarOfUser)
    .where(and(where, personVisibleTo(context.viewer.id), beforeCursor(table.seq, cursor)))
    .orderBy(desc(table.seq))
    .limit(PAGE_LIMIT);
  return pageOf(rows, ({ person }) => presentPerson(context, person));
}

export function friendsPage(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Person>> {
  const { userA, userB } = friendships;
  const { id } = context.viewer;
  const where = or(eq(userA, id), eq(userB, id));
  const toPerson = eq(users.id, sql`case when ${userA} = ${id} then ${userB} else ${userA} end`);
  return peoplePage(context, { table: friendships, where, toPerson }, cursor);
}

export function mutualInterestsPage(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Person>> {
  const { id } = context.viewer;
  const where = and(eq(interests.fromId, id), isInterestedIn(interests.toId, id));
  const toPerson = eq(users.id, interests.toId);
  return peoplePage(context, { table: interests, where, toPerson }, cursor);
}

export async function receivedInterestsPage(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Person> & { count: number }> {
  const { db, viewer } = context;
  const where = eq(interests.toId, viewer.id);
  const toPerson = eq(users.id, interests.fromId);
  const [total, page] = await Promise.all([
    db
      .select({ count: count() })
      .from(interests)
      .innerJoin(users, toPerson)
      .where(and(where, personVisibleTo(viewer.id))),
    viewer.premium
      ? peoplePage(context, { table: interests, where, toPerson }, cursor)
      : { items: [] },
  ]);
  return { ...page, ...onlyRow(total) };
}
