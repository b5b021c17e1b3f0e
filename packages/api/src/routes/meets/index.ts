import type { Route } from "../../http/route";

export const meetRoutes: Route[] = [];
