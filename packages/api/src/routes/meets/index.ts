import {
  cancelMeet,
  declineInvitation,
  dismissAfterwards,
  editMeet,
  getMeet,
  getMeetCalendar,
  hostMeet,
  joinMeet,
  leaveMeet,
  listDishMeets,
  listInvitations,
  listInvitees,
  listOpenMeets,
  listOwnMeets,
  removeGuest,
  setAttendance,
} from "@dish/domain/meets/endpoints";
import { type Route, route } from "../../http/route";
import { putAwayAfterwards, tellAttendance } from "../../services/meets/attendance";
import { calendarFile } from "../../services/meets/calendar";
import { cancelOwnMeet } from "../../services/meets/cancel";
import { meetAfterWrite, visibleMeet } from "../../services/meets/detail";
import { changeMeet } from "../../services/meets/edit";
import { createMeet } from "../../services/meets/host";
import { decline, invitationsPage } from "../../services/meets/invitations";
import { suggestInvitees } from "../../services/meets/invitees";
import { takeSeat } from "../../services/meets/join";
import { barGuest, leaveTable } from "../../services/meets/leave";
import { meetsOfDish, openMeetsNear, ownMeets } from "../../services/meets/lists";

export const meetRoutes: Route[] = [
  route(hostMeet, async (context, { body }) =>
    meetAfterWrite(context, await createMeet(context, body)),
  ),
  route(editMeet, async (context, { params, body }) => {
    await changeMeet(context, params.id, body);
    return meetAfterWrite(context, params.id);
  }),
  route(joinMeet, async (context, { params }) => {
    await takeSeat(context, params.id);
    return meetAfterWrite(context, params.id);
  }),
  route(leaveMeet, async (context, { params }) => {
    await leaveTable(context, params.id);
    return meetAfterWrite(context, params.id);
  }),
  route(cancelMeet, async (context, { params }) => {
    await cancelOwnMeet(context, params.id);
    return meetAfterWrite(context, params.id);
  }),
  route(removeGuest, async (context, { params }) => {
    await barGuest(context, params.id, params.userId);
    return meetAfterWrite(context, params.id);
  }),
  route(setAttendance, async (context, { params, body }) => {
    await tellAttendance(context, params.id, body.attendance);
    return meetAfterWrite(context, params.id);
  }),
  route(dismissAfterwards, (context, { params }) => putAwayAfterwards(context, params.id)),
  route(getMeet, (context, { params }) => visibleMeet(context, params.id)),
  route(getMeetCalendar, (context, { params }) => calendarFile(context, params.id)),
  route(listInvitees, (context, { params }) => suggestInvitees(context, params.id)),
  route(listOpenMeets, (context, { query }) => openMeetsNear(context, query)),
  route(listOwnMeets, (context, { query }) => ownMeets(context, query)),
  route(listDishMeets, (context, { params, query }) =>
    meetsOfDish(context, params.id, query.cursor),
  ),
  route(listInvitations, (context, { query }) => invitationsPage(context, query.cursor)),
  route(declineInvitation, (context, { params }) => decline(context, params.id)),
];
