import { type Route, route } from "@dish/api/http/route";
import { listCoinTransactions } from "@dish/api/services/shop/history";
import { purchaseCoins } from "@dish/api/services/shop/purchase";
import { spendCoins } from "@dish/api/services/shop/spend";
import * as endpoints from "@dish/domain/coins/endpoints";

export const coinRoutes: Route[] = [
  route(endpoints.purchaseCoins, (context, { body }) => purchaseCoins(context, body)),
  route(endpoints.spendCoins, (context, { body }) => spendCoins(context, body)),
  route(endpoints.listCoinTransactions, (context, { query }) =>
    listCoinTransactions(context, query.cursor),
  ),
];
