import { countAgainst } from "@dish/api/http/rate-limits";
import { type Route, route, stagedRoute } from "@dish/api/http/route";
import { verifyReceipt } from "@dish/api/services/core/redeem-receipt";
import { listCoinTransactions } from "@dish/api/services/shop/history";
import { purchaseCoins } from "@dish/api/services/shop/purchase";
import { spendCoins } from "@dish/api/services/shop/spend";
import { heedStore, readAppStoreNotice } from "@dish/api/services/shop/store-news";
import * as endpoints from "@dish/domain/coins/endpoints";

export const coinRoutes: Route[] = [
  stagedRoute(endpoints.purchaseCoins, async (context, { body }, commit) => {
    const payment = await verifyReceipt(context, body);
    return commit((transaction) => purchaseCoins(transaction, payment));
  }),
  stagedRoute(endpoints.postAppStoreNotice, async (context, { body }, commit) => {
    const news = await readAppStoreNotice(context, body.signedPayload);
    await commit((transaction) => heedStore(transaction, news));
  }),
  stagedRoute(endpoints.spendCoins, async (context, { body }, commit) => {
    if (body.kind === "invite") await countAgainst(context, "paidInvitations", context.viewer.id);
    return commit((transaction) => spendCoins(transaction, body));
  }),
  route(endpoints.listCoinTransactions, (context, { query }) =>
    listCoinTransactions(context, query.cursor),
  ),
];
