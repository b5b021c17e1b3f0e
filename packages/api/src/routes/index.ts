import type { Route } from "@dish/api/http/route";
import { accountRoutes } from "./account";
import { achievementRoutes } from "./achievements";
import { authRoutes } from "./auth";
import { baseMapRoutes } from "./base-map";
import { businessRoutes } from "./business";
import { coinRoutes } from "./coins";
import { dishRoutes } from "./dishes";
import { mediaRoutes } from "./media";
import { meetRoutes } from "./meets";
import { moderationRoutes } from "./moderation";
import { notificationRoutes } from "./notifications";
import { peopleRoutes } from "./people";
import { placeRoutes } from "./places";
import { reviewRoutes } from "./reviews";
import { serverRoutes } from "./server";
import { tasteRoutes } from "./taste";

export const routes: Route[] = [
  ...serverRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...mediaRoutes,
  ...baseMapRoutes,
  ...placeRoutes,
  ...dishRoutes,
  ...reviewRoutes,
  ...meetRoutes,
  ...peopleRoutes,
  ...tasteRoutes,
  ...coinRoutes,
  ...achievementRoutes,
  ...businessRoutes,
  ...moderationRoutes,
];
