import {
  choosePublicBadges,
  getPassport,
  listAchievements,
  listEvidence,
  markCelebrated,
  suggestNextDishes,
} from "@dish/domain/achievements/endpoints";
import { type Route, route } from "../../http/route";
import { noteCelebrated, showBadges } from "../../services/achievements/badges";
import { evidencePage } from "../../services/achievements/evidence";
import { nextDishes } from "../../services/achievements/next-dishes";
import { passportOf } from "../../services/achievements/passport";
import { achievementsOf } from "../../services/achievements/progress";

export const achievementRoutes: Route[] = [
  route(listAchievements, async (context) => ({
    items: await achievementsOf(context, context.viewer.id),
  })),
  route(listEvidence, (context, { params, query }) =>
    evidencePage(context, params.code, query.cursor),
  ),
  route(markCelebrated, (context, { params }) => noteCelebrated(context, params.code)),
  route(choosePublicBadges, (context, { body }) => showBadges(context, body.codes)),
  route(getPassport, async (context) => ({ items: await passportOf(context) })),
  route(suggestNextDishes, (context, { query }) => nextDishes(context, query)),
];
