import type { Route } from "../../http/route";

export const placeRoutes: Route[] = [];
