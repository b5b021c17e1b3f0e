import {
  acceptFriendLink,
  blockPerson,
  createFriendLink,
  getOwnFriendLink,
  getProfile,
  liftSuspension,
  listBlockedPeople,
  listFriends,
  listMutualInterests,
  listReceivedInterests,
  listSuspensions,
  markInterest,
  previewFriendLink,
  removeFriend,
  unblockPerson,
  withdrawInterest,
} from "@dish/domain/people/endpoints";
import { type Route, route } from "../../http/route";
import { block, blockedPeoplePage, unblock } from "../../services/people/blocks";
import { ownFriendLink, renewFriendLink } from "../../services/people/friend-links";
import { befriendByLink, offerOfFriendLink, unfriend } from "../../services/people/friends";
import { markInterestIn, withdrawInterestIn } from "../../services/people/interests";
import {
  friendsPage,
  mutualInterestsPage,
  receivedInterestsPage,
} from "../../services/people/lists";
import { readProfile } from "../../services/people/profile";
import { reinstate, suspensionsPage } from "../../services/people/suspensions";

export const peopleRoutes: Route[] = [
  route(getProfile, (context, { params }) => readProfile(context, params.id)),

  route(markInterest, (context, { body }) => markInterestIn(context, body.toId)),
  route(withdrawInterest, (context, { params }) => withdrawInterestIn(context, params.id)),
  route(listReceivedInterests, (context, { query }) =>
    receivedInterestsPage(context, query.cursor),
  ),
  route(listMutualInterests, (context, { query }) => mutualInterestsPage(context, query.cursor)),

  route(listFriends, (context, { query }) => friendsPage(context, query.cursor)),
  route(removeFriend, (context, { params }) => unfriend(context, params.id)),
  route(getOwnFriendLink, async (context) => ({ link: await ownFriendLink(context) })),
  route(createFriendLink, renewFriendLink),
  route(previewFriendLink, (context, { params }) => offerOfFriendLink(context, params.token)),
  route(acceptFriendLink, (context, { params }) => befriendByLink(context, params.token)),

  route(blockPerson, (context, { body }) => block(context, body.blockedId)),
  route(listBlockedPeople, (context, { query }) => blockedPeoplePage(context, query.cursor)),
  route(unblockPerson, (context, { params }) => unblock(context, params.id)),

  route(listSuspensions, (context, { query }) => suspensionsPage(context, query.cursor)),
  route(liftSuspension, (context, { params, body }) => reinstate(context, params.id, body.reason)),
];
