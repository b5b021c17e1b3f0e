import type { Route } from "../../http/route";

export const businessRoutes: Route[] = [];
