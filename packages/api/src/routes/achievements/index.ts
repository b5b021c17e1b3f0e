import type { Route } from "../../http/route";

export const achievementRoutes: Route[] = [];
