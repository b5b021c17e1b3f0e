import { type Route, route } from "@dish/api/http/route";
import type { ViewerContext } from "@dish/api/services/core/context";
import { dismissAfterwards, sayWhoCame, stayInTouch } from "@dish/api/services/meets/afterwards";
import { setAttendance, setBooking, setSeatAnswers } from "@dish/api/services/meets/attendance";
import { getMeetCalendar } from "@dish/api/services/meets/calendar";
import { cancelMeet } from "@dish/api/services/meets/cancel";
import { getDating, setDating } from "@dish/api/services/meets/dating";
import { getMeet, meetAfterWrite } from "@dish/api/services/meets/detail";
import { editMeet } from "@dish/api/services/meets/edit";
import { hostMeet } from "@dish/api/services/meets/host";
import { declineInvitation, listInvitations } from "@dish/api/services/meets/invitations";
import { listInvitees } from "@dish/api/services/meets/invitees";
import { joinMeet, joinWaitlist } from "@dish/api/services/meets/join";
import { leaveMeet, removeGuest } from "@dish/api/services/meets/leave";
import {
  listDishMeets,
  listOpenMeets,
  listOwnMeets,
  listPlaceMeets,
} from "@dish/api/services/meets/lists";
import { getMeetProspects, listLovedCuisines } from "@dish/api/services/meets/prospects";
import { acceptRequest, declineRequest } from "@dish/api/services/meets/requests";
import * as endpoints from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";

/** Makes a change to one meet, and answers with that meet. */
async function change<Rest extends unknown[]>(
  write: (context: ViewerContext, id: string, ...rest: Rest) => Promise<void>,
  context: ViewerContext,
  id: string,
  ...rest: Rest
): Promise<MeetDetail> {
  await write(context, id, ...rest);
  return meetAfterWrite(context, id);
}

export const meetRoutes: Route[] = [
  route(endpoints.hostMeet, async (context, { body }) =>
    meetAfterWrite(context, await hostMeet(context, body)),
  ),
  route(endpoints.editMeet, (context, { params, body }) =>
    change(editMeet, context, params.id, body),
  ),
  route(endpoints.joinMeet, (context, { params }) => change(joinMeet, context, params.id)),
  route(endpoints.joinWaitlist, (context, { params }) => change(joinWaitlist, context, params.id)),
  route(endpoints.acceptRequest, (context, { params }) =>
    change(acceptRequest, context, params.id, params.userId),
  ),
  route(endpoints.declineRequest, (context, { params }) =>
    change(declineRequest, context, params.id, params.userId),
  ),
  route(endpoints.leaveMeet, (context, { params }) => change(leaveMeet, context, params.id)),
  route(endpoints.cancelMeet, (context, { params }) => change(cancelMeet, context, params.id)),
  route(endpoints.removeGuest, (context, { params }) =>
    change(removeGuest, context, params.id, params.userId),
  ),
  route(endpoints.setAttendance, (context, { params, body }) =>
    change(setAttendance, context, params.id, body.attendance),
  ),
  route(endpoints.setSeatAnswers, (context, { params, body }) =>
    change(setSeatAnswers, context, params.id, body),
  ),
  route(endpoints.setBooking, (context, { params, body }) =>
    change(setBooking, context, params.id, body.booked),
  ),
  route(endpoints.sayWhoCame, (context, { params, body }) =>
    change(sayWhoCame, context, params.id, body.absentIds),
  ),
  route(endpoints.stayInTouch, (context, { params, body }) =>
    stayInTouch(context, params.id, params.userId, body.wanted),
  ),
  route(endpoints.getMeetProspects, (context, { params, query }) =>
    getMeetProspects(context, params.id, query),
  ),
  route(endpoints.listLovedCuisines, listLovedCuisines),
  route(endpoints.getDating, (context) => getDating(context, context.viewer.id)),
  route(endpoints.setDating, (context, { body }) => setDating(context, body)),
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
