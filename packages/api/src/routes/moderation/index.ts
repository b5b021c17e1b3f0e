import {
  createReport,
  decideQueueEntry,
  listModerationLog,
  listQueue,
  listReportGroups,
  resolveReports,
} from "@dish/domain/moderation/endpoints";
import { type Route, route, stagedRoute } from "../../http/route";
import { purgeExpiredMedia } from "../../services/media/purge";
import { decide } from "../../services/moderation/decide";
import { logPage } from "../../services/moderation/log";
import { queuePage } from "../../services/moderation/queue";
import { fileReport, reportGroupsPage, resolveReportsOn } from "../../services/moderation/reports";

export const moderationRoutes: Route[] = [
  route(listQueue, (context, { query }) => queuePage(context, query)),
  stagedRoute(decideQueueEntry, async (context, { params, body }, commit) => {
    const answer = await commit((transaction) => decide(transaction, params.id, body));
    await purgeExpiredMedia(context);
    return answer;
  }),
  route(createReport, (context, { body }) => fileReport(context, body)),
  route(listReportGroups, (context, { query }) => reportGroupsPage(context, query.cursor)),
  route(resolveReports, (context, { body }) => resolveReportsOn(context, body)),
  route(listModerationLog, (context, { query }) => logPage(context, query.cursor)),
];
