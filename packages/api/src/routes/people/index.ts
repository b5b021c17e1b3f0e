import type { Route } from "../../http/route";

export const peopleRoutes: Route[] = [];
