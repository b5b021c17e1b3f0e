import type { Route } from "../../http/route";

export const baseMapRoutes: Route[] = [];
