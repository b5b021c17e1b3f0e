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
  route(endpoints.spendCoins, (context, { body }) => spendCoins(context, body)),
  route(endpoints.listCoinTransactions, (context, { query }) =>
    listCoinTransactions(context, query.cursor),
  ),
];
