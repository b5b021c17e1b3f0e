import { type Route, route } from "@dish/api/http/route";
import {
  choosePublicBadges,
  claimCelebration,
  markCelebrated,
} from "@dish/api/services/achievements/badges";
import { listChallenges } from "@dish/api/services/achievements/challenges/list";
import {
  chooseCredit,
  findFirstRater,
  isCredited,
} from "@dish/api/services/achievements/discoverers";
import { listEvidence } from "@dish/api/services/achievements/evidence";
import { suggestNextDishes } from "@dish/api/services/achievements/next-dishes";
import { getPassport } from "@dish/api/services/achievements/passport";
import { listAchievements } from "@dish/api/services/achievements/progress";
import * as endpoints from "@dish/domain/achievements/endpoints";

export const achievementRoutes: Route[] = [
  route(endpoints.listAchievements, async (context) => ({
    items: await listAchievements(context, context.viewer.id),
  })),
  route(endpoints.listEvidence, (context, { params, query }) =>
    listEvidence(context, params.code, query.cursor),
  ),
  route(endpoints.markCelebrated, (context, { params }) => markCelebrated(context, params.code)),
  route(endpoints.choosePublicBadges, (context, { body }) =>
    choosePublicBadges(context, body.codes),
  ),
  route(endpoints.getPassport, async (context) => ({ items: await getPassport(context) })),
  route(endpoints.suggestNextDishes, (context, { query }) => suggestNextDishes(context, query)),
  route(endpoints.claimCelebration, async (context) => ({
    items: await claimCelebration(context),
  })),
  route(endpoints.listChallenges, (context, { query }) => listChallenges(context, query)),
  route(endpoints.getCredit, async (context) => ({
    credited: await isCredited(context, context.viewer.id),
  })),
  route(endpoints.chooseCredit, (context, { body }) => chooseCredit(context, body.credited)),
  route(endpoints.getFirstRater, async (context, { params }) => ({
    person: await findFirstRater(context, params.id),
  })),
];
