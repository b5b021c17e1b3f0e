import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, idSchema, instantSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import { allTopics } from "@dish/domain/http/topics";
import { reasonSchema } from "@dish/domain/moderation/endpoints";
import { reviewSchema } from "@dish/domain/reviews/review";
import { z } from "zod";
import { friendLinkSchema, friendshipSchema } from "./friends";
import { personSchema } from "./person";
import { profileSchema } from "./profile";

export const getProfile = endpoint({
  method: "get",
  path: "/users/:id",
  summary: "Someone's profile, as the viewer may see it",
  access: "member",
  shows: ["dishes", "people", "reviews", "saved"],
  params: idParams,
  response: profileSchema,
});

export const markInterest = endpoint({
  method: "post",
  path: "/interests",
  summary: "Mark interest in someone. Both are told once it is mutual",
  access: "member",
  changes: ["people"],
  body: z.object({ toId: idSchema }),
  response: z.object({ fromId: idSchema, toId: idSchema, mutual: z.boolean() }),
  creates: true,
});

export const withdrawInterest = endpoint({
  method: "delete",
  path: "/interests/:id",
  summary: "Withdraw one's interest in the person with this id",
  access: "member",
  changes: ["meets", "people"],
  params: idParams,
});

export const listReceivedInterests = endpoint({
  method: "get",
  path: "/interests/received",
  summary: "Who is interested in oneself. Without Premium, only how many",
  access: "member",
  shows: ["people"],
  query: pageQuery,
  response: listOf(personSchema).extend({ count: z.int() }),
});

export const listMutualInterests = endpoint({
  method: "get",
  path: "/interests/mutual",
  summary: "The people with whom interest is mutual",
  access: "member",
  shows: ["people"],
  query: pageQuery,
  response: listOf(personSchema),
});

export const listFriends = endpoint({
  method: "get",
  path: "/friends",
  summary: "One's friends, newest first",
  access: "member",
  shows: ["people"],
  query: pageQuery,
  response: listOf(personSchema),
});

export const listFriendsMeals = endpoint({
  method: "get",
  path: "/friends/meals",
  summary: "Friends' published reviews, newest first",
  access: "member",
  shows: ["people", "reviews"],
  query: pageQuery,
  response: listOf(reviewSchema),
});

export const removeFriend = endpoint({
  method: "delete",
  path: "/friends/:id",
  summary: "End a friendship. The other is not told, and one's running link stops working for them",
  access: "member",
  changes: ["dishes", "meets", "people", "reviews"],
  params: idParams,
});

export const getOwnFriendLink = endpoint({
  method: "get",
  path: "/account/friend-link",
  summary: "One's friend link, while it lasts",
  access: "member",
  shows: ["people"],
  response: z.object({ link: friendLinkSchema.nullable() }),
});

export const createFriendLink = endpoint({
  method: "post",
  path: "/friend-links",
  summary: "Make a friend link that lasts 7 days, ending the earlier one",
  access: "member",
  changes: ["people"],
  response: friendLinkSchema,
  creates: true,
});

// Any other text is no link at all, and is answered like an expired one.
const tokenParams = z.object({ token: z.string().max(200) });

export const previewFriendLink = endpoint({
  method: "get",
  path: "/friend-links/:token",
  summary: "Whose friend link this is, to confirm before accepting",
  access: "member",
  shows: ["people"],
  params: tokenParams,
  response: z.object({ owner: personSchema, friend: z.boolean() }),
});

export const acceptFriendLink = endpoint({
  method: "post",
  path: "/friend-links/:token/accept",
  summary: "Become friends with the link's owner, who is told",
  access: "member",
  changes: ["dishes", "meets", "people", "reviews"],
  params: tokenParams,
  response: friendshipSchema,
  creates: true,
});

const namedSchema = personSchema.pick({ id: true, displayName: true });

export const blockPerson = endpoint({
  method: "post",
  path: "/blocks",
  summary: "Block someone: each is hidden from the other, and their ties end",
  access: "member",
  changes: allTopics,
  body: z.object({ blockedId: idSchema }),
  response: z.object({ blockerId: idSchema, blockedId: idSchema }),
  creates: true,
});

export const listBlockedPeople = endpoint({
  method: "get",
  path: "/blocks",
  summary: "The people one has blocked, newest first",
  access: "member",
  shows: ["people"],
  query: pageQuery,
  response: listOf(namedSchema),
});

export const unblockPerson = endpoint({
  method: "delete",
  path: "/blocks/:id",
  summary: "Lift one's block of the person with this id. Ended ties stay ended",
  access: "member",
  changes: allTopics,
  params: idParams,
});

const suspensionSchema = namedSchema.extend({ reason: z.string(), suspendedAt: instantSchema });

export type Suspension = z.output<typeof suspensionSchema>;

export const listSuspensions = endpoint({
  method: "get",
  path: "/moderation/suspensions",
  summary: "Suspended accounts, latest first",
  access: "moderator",
  shows: ["moderation"],
  query: pageQuery,
  response: listOf(suspensionSchema),
});

export const liftSuspension = endpoint({
  method: "post",
  path: "/moderation/suspensions/:id/lift",
  summary: "Give a suspended account back to its holder, who is told",
  access: "moderator",
  changes: allTopics,
  params: idParams,
  body: z.object({ reason: reasonSchema }),
});
