import type { Route } from "../../http/route";

export const dishRoutes: Route[] = [];
