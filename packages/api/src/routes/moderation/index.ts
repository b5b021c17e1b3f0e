import { type Route, route, stagedRoute } from "@dish/api/http/route";
import { purgeExpiredMedia } from "@dish/api/services/media/purge";
import { decideQueueEntry } from "@dish/api/services/moderation/decide";
import { listModerationLog } from "@dish/api/services/moderation/log";
import { getActivity, getBacklog } from "@dish/api/services/moderation/overview";
import { listQueue } from "@dish/api/services/moderation/queue";
import { createReport, listReportGroups } from "@dish/api/services/moderation/reports";
import { resolveReports } from "@dish/api/services/moderation/resolve";
import { takeDownQueueEntry } from "@dish/api/services/moderation/take-down";
import { continueRemovingReviews } from "@dish/api/services/safety/review-removals";
import * as endpoints from "@dish/domain/moderation/endpoints";
import * as overviewEndpoints from "@dish/domain/moderation/overview";

export const moderationRoutes: Route[] = [
  route(endpoints.listQueue, (context, { query }) => listQueue(context, query)),
  stagedRoute(endpoints.decideQueueEntry, async (context, { params, body }, commit) => {
    const answer = await commit((transaction) => decideQueueEntry(transaction, params.id, body));
    await purgeExpiredMedia(context);
    return answer;
  }),
  route(endpoints.takeDownQueueEntry, (context, { params, body }) =>
    takeDownQueueEntry(context, params.id, body.reason),
  ),
  route(overviewEndpoints.getBacklog, (context) => getBacklog(context, context.viewer.id)),
  route(overviewEndpoints.getActivity, getActivity),
  route(endpoints.createReport, (context, { body }) => createReport(context, body)),
  route(endpoints.listReportGroups, (context, { query }) =>
    listReportGroups(context, query.cursor),
  ),
  stagedRoute(endpoints.resolveReports, async (context, { body }, commit) => {
    await commit((transaction) => resolveReports(transaction, body));
    if (body.action === "suspend_and_remove_reviews") await continueRemovingReviews(context);
  }),
  route(endpoints.listModerationLog, (context, { query }) =>
    listModerationLog(context, query.cursor),
  ),
];
