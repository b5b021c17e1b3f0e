import { listCoinTransactions, purchaseCoins, spendCoins } from "@dish/domain/coins/endpoints";
import { type Route, route } from "../../http/route";
import { coinHistoryPage } from "../../services/coins/history";
import { buyCoinPack } from "../../services/coins/purchase";
import { spend } from "../../services/coins/spend";

export const coinRoutes: Route[] = [
  route(purchaseCoins, (context, { body }) => buyCoinPack(context, body)),
  route(spendCoins, (context, { body }) => spend(context, body)),
  route(listCoinTransactions, (context, { query }) => coinHistoryPage(context, query.cursor)),
];
