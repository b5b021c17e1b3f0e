import type { exportAccount } from "@dish/domain/account/endpoints";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { eq, getTableColumns, inArray, type SQLWrapper } from "drizzle-orm";
import { onlyRow } from "../../db/rows";
import { dishes, savedDishes } from "../../db/schema/catalogue";
import { coinTransactions } from "../../db/schema/coins";
import { reports } from "../../db/schema/moderation";
import { notifications } from "../../db/schema/notifications";
import { blocks, interests, photoUnlocks } from "../../db/schema/people";
import { users } from "../../db/schema/users";
import { readAchievements } from "../achievements/progress";
import { exportBusiness } from "../business/export";
import type { ViewerContext } from "../context";
import { exportMeets } from "../meets/export";
import { presentNotification } from "../notifications/notify";
import { friendIdsOf } from "../people/ties";
import { exportReviews } from "../reviews/read";
import { readAccount } from "./read";

/** Only the ties that the person made. Who is interested in them, or blocked them, is others' data. */
async function exportTies({ db, viewer: { id } }: ViewerContext) {
  const people = (ids: SQLWrapper) =>
    db
      .select({ id: users.id, displayName: users.displayName })
      .from(users)
      .where(inArray(users.id, ids));
  return {
    friends: await people(friendIdsOf(id)),
    interestedIn: await people(
      db.select({ id: interests.toId }).from(interests).where(eq(interests.fromId, id)),
    ),
    unlockedPhotosOf: await people(
      db
        .select({ id: photoUnlocks.targetId })
        .from(photoUnlocks)
        .where(eq(photoUnlocks.viewerId, id)),
    ),
    blocked: await people(
      db.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, id)),
    ),
  };
}

async function exportActivity({ db, viewer: { id } }: ViewerContext) {
  const { seq, reference: _internal, ...ledgerColumns } = getTableColumns(coinTransactions);
  const notices = await db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, id))
    .orderBy(notifications.seq);
  return {
    wantToTry: await db
      .select({ dishId: dishes.id, name: dishes.name })
      .from(savedDishes)
      .innerJoin(dishes, eq(dishes.id, savedDishes.dishId))
      .where(eq(savedDishes.userId, id)),
    coinTransactions: await db
      .select(ledgerColumns)
      .from(coinTransactions)
      .where(eq(coinTransactions.userId, id))
      .orderBy(seq),
    reports: await db.select().from(reports).where(eq(reports.reporterId, id)),
    notifications: notices.map(presentNotification),
  };
}

export async function exportOwnData(
  context: ViewerContext,
): Promise<EndpointResponse<typeof exportAccount>> {
  const { db, now, viewer } = context;
  return {
    exportedAt: now.toISOString(),
    account: await readAccount(context, viewer.id),
    ...onlyRow(
      await db.select({ publishedBio: users.bio }).from(users).where(eq(users.id, viewer.id)),
    ),
    reviews: await exportReviews(context),
    meets: await exportMeets(context, viewer.id),
    achievements: await readAchievements(context, viewer.id),
    business: await exportBusiness(context, viewer.id),
    ...(await exportTies(context)),
    ...(await exportActivity(context)),
  };
}
