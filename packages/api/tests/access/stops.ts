import { randomUUID } from "node:crypto";
import { PARIS } from "../support/server";

const near = PARIS;
const bbox = "2.2,48.8,2.5,48.9";
const startsAt = "2027-01-15T19:00:00Z";

/** One request, with the status that a stranger gets, and a blocked person's where it differs. */
const stop = (route, stranger, { id, token, code, ...rest } = {}) => ({
  route,
  stranger,
  params: { id, token, code },
  ...rest,
});

const openTo = (access, stops) => stops.map((one) => ({ ...one, access }));

function publicStops() {
  return [
    stop("GET /health", 200),
    stop("GET /server-info", 200),
    stop("GET /base-map/{sheet}", 200, { params: { sheet: "world" } }),
    stop("GET /cities", 200, { query: { q: "Lyon" } }),
    stop("POST /auth/session", 401, { body: { idToken: "not.a.token" } }),
  ];
}

function dishStops({ review: { dishId: id, placeId }, proposal, atHerPlace }) {
  const queries = [{ bbox }, { bbox, q: "ramen" }];
  return [
    ...queries.map((query) => stop("GET /dishes", 200, { query })),
    ...queries.map((query) => stop("GET /dishes/list", 200, { query })),
    stop("GET /dishes/trending", 200, { query: near }),
    stop("GET /dishes/{id}", 200, { id }),
    stop("GET /dishes/{id}/photos", 200, { id }),
    stop("GET /dishes/{id}/related", 200, { id }),
    stop("GET /dishes/{id}/reviews", 200, { id }),
    stop("GET /dishes/{id}/reviews", 200, { id: atHerPlace.dishId }),
    stop("PUT /account/saved-dishes/{id}", 204, { id }),
    stop("GET /account/saved-dishes", 200),
    stop("DELETE /account/saved-dishes/{id}", 204, { id }),
    stop("GET /places", 200, { query: { ...near, q: "kitchen" } }),
    stop("GET /places/{id}", 200, { id: atHerPlace.placeId }),
    stop("GET /places/{id}", 404, { id: proposal.placeId }),
    stop("GET /places/{id}/dishes", 200, { id: placeId }),
    stop("GET /places/{id}/dish-suggestions", 200, { id: placeId, query: { name: "ramen" } }),
  ];
}

function reviewStops({ review: { id, dishId }, edit, unattachedId }) {
  return [
    stop("POST /media", 201),
    stop("POST /reviews", 409, { body: { dishId, rating: 5, mediaId: unattachedId } }),
    stop("GET /reviews/{id}", 200, { id, blocked: 404 }),
    stop("GET /reviews/{id}", 404, { id: edit.id }),
    stop("POST /reviews/{id}/versions", 404, { id, body: { rating: 1 } }),
    stop("POST /reports", 201, {
      body: { targetType: "review", targetId: id, reason: "Odd" },
      blocked: 404,
    }),
    stop("POST /coins/spend", 403, { body: { kind: "boost", refId: id }, blocked: 404 }),
  ];
}

function achievementStops() {
  return [
    stop("GET /account/achievements/{code}/evidence", 200, { code: "reviews-1" }),
    stop("POST /account/achievements/{code}/celebration", 404, { code: "reviews-1" }),
    stop("PUT /account/badges", 400, { body: { codes: ["reviews-1"] } }),
    stop("GET /account/passport", 200),
    stop("GET /account/next-dishes", 200, { query: near }),
  ];
}

function meetStops({ meet: { id, dishId }, draft, privateMeet, invitation, friend, ana }) {
  const plan = { dishId, startsAt, type: "friendly" };
  const blocked = 404;
  return [
    stop("GET /meets", 200, { query: near }),
    stop("GET /dishes/{id}/meets", 200, { id: dishId }),
    stop("GET /meets/{id}", 200, { id, blocked }),
    ...[draft, privateMeet].flatMap((hidden) => [
      stop("GET /meets/{id}", 404, { id: hidden.id }),
      stop("POST /meets/{id}/join", 404, { id: hidden.id }),
    ]),
    stop("GET /meets/{id}/invitees", 403, { id, blocked }),
    stop("POST /meets/{id}/join", 200, { id, blocked }),
    stop("GET /meets/{id}/calendar", 200, { id, blocked }),
    stop("GET /meets/{id}/invitees", 200, { id, blocked }),
    stop("PUT /meets/{id}/attendance", 200, { id, body: { attendance: "confirmed" }, blocked }),
    stop("PUT /meets/{id}", 403, { id, body: plan, blocked }),
    stop("POST /meets/{id}/cancel", 403, { id, blocked }),
    stop("DELETE /meets/{id}/guests/{userId}", 403, { params: { id, userId: friend.id }, blocked }),
    stop("DELETE /meets/{id}/afterwards", 204, { id, blocked }),
    stop("POST /meets/{id}/leave", 200, { id, blocked }),
    stop("POST /meets", 409, { body: { ...plan, withUserId: ana.id } }),
    stop("GET /invitations", 200),
    stop("POST /invitations/{id}/decline", 404, { id: invitation.id }),
  ];
}

function businessStops({ atHerPlace: { id, placeId, dishId }, pendingClaim, unattachedId }) {
  return [
    stop("POST /claims", 409, { body: { placeId, mediaId: unattachedId } }),
    stop("GET /account/claims", 200),
    stop("DELETE /claims/{id}", 404, { id: pendingClaim.id }),
    stop("GET /business", 200),
    stop("GET /business/places/{id}/reviews", 403, { id: placeId }),
    stop("GET /business/places/{id}/dishes", 403, { id: placeId }),
    stop("GET /business/dishes/{id}/statistics", 403, { id: dishId }),
    stop("PUT /dishes/{id}/highlight", 403, { id: dishId, body: { highlighted: true } }),
    stop("PUT /reviews/{id}/reply", 403, { id, body: { text: "Thanks" } }),
    stop("DELETE /reviews/{id}/reply", 403, { id }),
    stop("POST /business/subscription", 403, {
      body: { productId: "owner-monthly", receipt: "a" },
    }),
    stop("POST /business/subscription/cancel", 404),
  ];
}

function peopleStops({ ana: { id }, link: { token } }) {
  const blocked = 404;
  return [
    stop("GET /users/{id}", 200, { id, blocked }),
    stop("GET /users/{id}/reviews", 200, { id, blocked }),
    stop("POST /reports", 201, {
      body: { targetType: "user", targetId: id, reason: "Odd" },
      blocked,
    }),
    stop("POST /coins/spend", 402, { body: { kind: "unlock", refId: id }, blocked }),
    stop("POST /coins/purchases", 201, {
      body: { productId: "coins-20", receipt: randomUUID() },
      blocked: 409,
    }),
    stop("POST /interests", 201, { body: { toId: id }, blocked }),
    stop("GET /interests/received", 200),
    stop("GET /interests/mutual", 200),
    stop("DELETE /interests/{id}", 204, { id, blocked }),
    stop("POST /friend-links", 201),
    stop("GET /account/friend-link", 200),
    stop("GET /friend-links/{token}", 200, { token, blocked }),
    stop("GET /friends", 200),
    // Each of these two ties is undone at once, so that the walker stays a stranger.
    stop("POST /friend-links/{token}/accept", 201, { token, blocked }),
    stop("DELETE /friends/{id}", 204, { id }),
    stop("POST /blocks", 201, { body: { blockedId: id } }),
    stop("DELETE /blocks/{id}", 204, { id }),
    stop("GET /blocks", 200),
  ];
}

function moderatorStops({ ana, entry, review: { dishId: id }, atHerPlace }) {
  const resolution = { targetType: "user", targetId: ana.id, action: "dismiss" };
  return [
    stop("GET /moderation/queue", 403),
    stop("POST /moderation/queue/{id}/decision", 403, {
      id: entry.id,
      body: { status: "approved" },
    }),
    stop("GET /moderation/reports", 403),
    stop("POST /moderation/reports/resolution", 403, { body: resolution }),
    stop("GET /moderation/log", 403),
    stop("GET /moderation/suspensions", 403),
    stop("POST /moderation/suspensions/{id}/lift", 403, { id: ana.id, body: { reason: "Mine" } }),
    stop("GET /moderation/dishes", 403),
    stop("PATCH /moderation/dishes/{id}", 403, { id, body: { name: "Renamed" } }),
    stop("POST /moderation/dishes/{id}/merge", 403, { id, body: { intoId: atHerPlace.dishId } }),
    stop("POST /moderation/dishes/{id}/restore", 403, { id }),
  ];
}

function accountStops({ review }) {
  return [
    stop("GET /account", 200),
    stop("PATCH /account", 200, { body: { usageStats: true } }),
    stop("GET /account/reviews", 200),
    stop("DELETE /reviews/{id}", 404, { id: review.id }),
    stop("GET /account/achievements", 200),
    stop("GET /account/meets", 200),
    stop("GET /account/coin-transactions", 200),
    stop("GET /account/notifications", 200),
    stop("POST /account/notifications/read", 204, { body: { upToId: randomUUID() } }),
    stop("GET /account/export", 200),
    stop("DELETE /auth/session", 204),
    stop("DELETE /account", 204),
  ];
}

/** In the order that they are visited. */
export function stopsIn(world) {
  const ofMembers = [
    dishStops,
    reviewStops,
    achievementStops,
    meetStops,
    businessStops,
    peopleStops,
  ];
  return [
    ...openTo("public", publicStops()),
    ...openTo(
      "member",
      ofMembers.flatMap((stops) => stops(world)),
    ),
    ...openTo("moderator", moderatorStops(world)),
    ...openTo("account", accountStops(world)),
  ];
}
