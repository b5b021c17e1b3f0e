import { type Route, route, stagedRoute } from "@dish/api/http/route";
import { closeAccount } from "@dish/api/services/account/close";
import { exportAccount } from "@dish/api/services/account/export";
import { getAccount } from "@dish/api/services/account/read";
import { updateAccount } from "@dish/api/services/account/update";
import { planRevocation } from "@dish/api/services/auth/grants";
import { purgeExpiredMedia } from "@dish/api/services/media/purge";
import { continueRemovingReviews } from "@dish/api/services/safety/review-removals";
import * as endpoints from "@dish/domain/account/endpoints";

export const accountRoutes: Route[] = [
  route(endpoints.getAccount, (context) => getAccount(context, context.viewer.id)),
  route(endpoints.updateAccount, (context, { body }) => updateAccount(context, body)),
  route(endpoints.exportAccount, exportAccount),
  stagedRoute(endpoints.closeAccount, async (context, { query }, commit) => {
    const deleteReviews = query.deleteReviews === "true";
    await commit(async (transaction) => {
      await closeAccount(transaction, { deleteReviews });
      await planRevocation(transaction, context.viewer.id);
    });
    await continueRemovingReviews(context, context.viewer.id);
    await purgeExpiredMedia(context);
  }),
];
