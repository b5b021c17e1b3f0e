import { type Route, route } from "@dish/api/http/route";
import { endPlansWith } from "@dish/api/services/meets/cancel";
import { mealsSharedBy } from "@dish/api/services/meets/shared-meals";
import { createFriendLink, getOwnFriendLink } from "@dish/api/services/people/friend-links";
import {
  acceptFriendLink,
  previewFriendLink,
  removeFriend,
} from "@dish/api/services/people/friends";
import { listFriendsMeals } from "@dish/api/services/people/friends-meals";
import { markInterest, withdrawInterest } from "@dish/api/services/people/interests";
import {
  listFriends,
  listMutualInterests,
  listReceivedInterests,
} from "@dish/api/services/people/lists";
import { getProfile } from "@dish/api/services/people/profile";
import { recordsOf } from "@dish/api/services/people/record";
import { blockPerson, listBlockedPeople, unblockPerson } from "@dish/api/services/safety/blocks";
import { liftSuspension, listSuspensions } from "@dish/api/services/safety/suspensions";
import { tasteOnProfile } from "@dish/api/services/taste/favourites";
import * as endpoints from "@dish/domain/people/endpoints";

export const peopleRoutes: Route[] = [
  route(endpoints.getProfile, async (context, { params: { id } }) => {
    const profile = await getProfile(context, id);
    const [recordOf, taste] = await Promise.all([
      recordsOf(context, [id], mealsSharedBy),
      id === context.viewer.id ? null : tasteOnProfile(context, id),
    ]);
    return { ...profile, ...recordOf(id), taste };
  }),

  route(endpoints.markInterest, (context, { body }) => markInterest(context, body.toId)),
  route(endpoints.withdrawInterest, async (context, { params }) => {
    await withdrawInterest(context, params.id);
    await endPlansWith(context, params.id);
  }),
  route(endpoints.listReceivedInterests, (context, { query }) =>
    listReceivedInterests(context, query.cursor),
  ),
  route(endpoints.listMutualInterests, (context, { query }) =>
    listMutualInterests(context, query.cursor),
  ),

  route(endpoints.listFriends, (context, { query }) => listFriends(context, query.cursor)),
  route(endpoints.listFriendsMeals, (context, { query }) =>
    listFriendsMeals(context, query.cursor),
  ),
  route(endpoints.removeFriend, (context, { params }) => removeFriend(context, params.id)),
  route(endpoints.getOwnFriendLink, async (context) => ({ link: await getOwnFriendLink(context) })),
  route(endpoints.createFriendLink, createFriendLink),
  route(endpoints.previewFriendLink, (context, { params }) =>
    previewFriendLink(context, params.token),
  ),
  route(endpoints.acceptFriendLink, (context, { params }) =>
    acceptFriendLink(context, params.token),
  ),

  route(endpoints.blockPerson, (context, { body }) => blockPerson(context, body.blockedId)),
  route(endpoints.listBlockedPeople, (context, { query }) =>
    listBlockedPeople(context, query.cursor),
  ),
  route(endpoints.unblockPerson, (context, { params }) => unblockPerson(context, params.id)),

  route(endpoints.listSuspensions, (context, { query }) => listSuspensions(context, query.cursor)),
  route(endpoints.liftSuspension, (context, { params, body }) =>
    liftSuspension(context, params.id, body.reason),
  ),
];
