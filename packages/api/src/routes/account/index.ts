import {
  closeAccount,
  exportAccount,
  getAccount,
  updateAccount,
} from "@dish/domain/account/endpoints";
import { type Route, route, stagedRoute } from "../../http/route";
import { closeOwnAccount } from "../../services/account/close";
import { exportOwnData } from "../../services/account/export";
import { readAccount } from "../../services/account/read";
import { changeAccount } from "../../services/account/update";
import { purgeExpiredMedia } from "../../services/media/purge";

export const accountRoutes: Route[] = [
  route(getAccount, (context) => readAccount(context, context.viewer.id)),
  route(updateAccount, (context, { body }) => changeAccount(context, body)),
  route(exportAccount, exportOwnData),
  stagedRoute(closeAccount, async (context, { query }, commit) => {
    const deleteReviews = query.deleteReviews === "true";
    await commit((transaction) => closeOwnAccount(transaction, { deleteReviews }));
    await purgeExpiredMedia(context);
  }),
];
