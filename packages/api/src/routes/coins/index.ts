import type { Route } from "../../http/route";

export const coinRoutes: Route[] = [];
