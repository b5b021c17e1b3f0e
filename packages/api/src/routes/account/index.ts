import { getAccount } from "@dish/domain/account/endpoints";
import { type Route, route } from "../../http/route";
import { readAccount } from "../../services/account/read";

export const accountRoutes: Route[] = [
  route(getAccount, (context) => readAccount(context, context.viewer.id)),
];
