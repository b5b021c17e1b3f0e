import { onlyRow } from "@dish/api/db/rows";
import { users } from "@dish/api/db/schema/users";
import { exportAchievements } from "@dish/api/services/achievements/personal-data";
import { exportBusiness } from "@dish/api/services/business/personal-data";
import type { ViewerContext } from "@dish/api/services/core/context";
import { exportSavedDishes } from "@dish/api/services/dishes/personal-data";
import { exportMeets, exportMeetWishes } from "@dish/api/services/meets/personal-data";
import { exportReports } from "@dish/api/services/moderation/personal-data";
import { exportNotifications } from "@dish/api/services/notifications/personal-data";
import { exportTies } from "@dish/api/services/people/personal-data";
import { exportReviews } from "@dish/api/services/reviews/own";
import { exportCoinTransactions } from "@dish/api/services/shop/personal-data";
import type * as endpoints from "@dish/domain/account/endpoints";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { eq } from "drizzle-orm";
import { getAccount } from "./read";

export async function exportAccount(
  context: ViewerContext,
): Promise<EndpointResponse<typeof endpoints.exportAccount>> {
  const { db, now, viewer } = context;
  return {
    exportedAt: now.toISOString(),
    account: await getAccount(context, viewer.id),
    ...onlyRow(
      await db.select({ publishedBio: users.bio }).from(users).where(eq(users.id, viewer.id)),
    ),
    reviews: await exportReviews(context),
    meets: await exportMeets(context, viewer.id),
    ...(await exportMeetWishes(context, viewer.id)),
    ...(await exportAchievements(context, viewer.id)),
    business: await exportBusiness(context, viewer.id),
    ...(await exportTies(context)),
    wantToTry: await exportSavedDishes(context),
    coinTransactions: await exportCoinTransactions(context),
    reports: await exportReports(context),
    notifications: await exportNotifications(context),
  };
}
