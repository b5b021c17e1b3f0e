import { type Route, route } from "@dish/api/http/route";
import { dismissAfterwards, setAttendance } from "@dish/api/services/meets/attendance";
import { getMeetCalendar } from "@dish/api/services/meets/calendar";
import { cancelMeet } from "@dish/api/services/meets/cancel";
import { getMeet, meetAfterWrite } from "@dish/api/services/meets/detail";
import { editMeet } from "@dish/api/services/meets/edit";
import { hostMeet } from "@dish/api/services/meets/host";
import { declineInvitation, listInvitations } from "@dish/api/services/meets/invitations";
import { listInvitees } from "@dish/api/services/meets/invitees";
import { joinMeet } from "@dish/api/services/meets/join";
import { leaveMeet, removeGuest } from "@dish/api/services/meets/leave";
import {
  listDishMeets,
  listOpenMeets,
  listOwnMeets,
  listPlaceMeets,
} from "@dish/api/services/meets/lists";
import * as endpoints from "@dish/domain/meets/endpoints";

export const meetRoutes: Route[] = [
  route(endpoints.hostMeet, async (context, { body }) =>
    meetAfterWrite(context, await hostMeet(context, body)),
  ),
  route(endpoints.editMeet, async (context, { params, body }) => {
    await editMeet(context, params.id, body);
    return meetAfterWrite(context, params.id);
  }),
  route(endpoints.joinMeet, async (context, { params }) => {
    await joinMeet(context, params.id);
    return meetAfterWrite(context, params.id);
  }),
  route(endpoints.leaveMeet, async (context, { params }) => {
    await leaveMeet(context, params.id);
    return meetAfterWrite(context, params.id);
  }),
  route(endpoints.cancelMeet, async (context, { params }) => {
    await cancelMeet(context, params.id);
    return meetAfterWrite(context, params.id);
  }),
  route(endpoints.removeGuest, async (context, { params }) => {
    await removeGuest(context, params.id, params.userId);
    return meetAfterWrite(context, params.id);
  }),
  route(endpoints.setAttendance, async (context, { params, body }) => {
    await setAttendance(context, params.id, body.attendance);
    return meetAfterWrite(context, params.id);
  }),
  route(endpoints.dismissAfterwards, (context, { params }) =>
    dismissAfterwards(context, params.id),
  ),
  route(endpoints.getMeet, (context, { params }) => getMeet(context, params.id)),
  route(endpoints.getMeetCalendar, (context, { params }) => getMeetCalendar(context, params.id)),
  route(endpoints.listInvitees, (context, { params }) => listInvitees(context, params.id)),
  route(endpoints.listOpenMeets, (context, { query }) => listOpenMeets(context, query)),
  route(endpoints.listOwnMeets, (context, { query }) => listOwnMeets(context, query)),
  route(endpoints.listDishMeets, (context, { params, query }) =>
    listDishMeets(context, params.id, query.cursor),
  ),
  route(endpoints.listPlaceMeets, (context, { params, query }) =>
    listPlaceMeets(context, params.id, query.cursor),
  ),
  route(endpoints.listInvitations, (context, { query }) => listInvitations(context, query.cursor)),
  route(endpoints.declineInvitation, (context, { params }) =>
    declineInvitation(context, params.id),
  ),
];
